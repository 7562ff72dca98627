import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/providers/ThemeProvider';

import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Notice } from './Notice';
import { QueryView, type QueryState } from './QueryView';
import { ScrollBody, useBodyBottomPadding } from './ScreenBody';
import { ListSkeleton } from './Skeleton';

/** The part of an RTK Query infinite query result that a list uses. */
interface PagedQueryState<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  empty: ReactElement;
  header?: ReactElement | null;
  skeleton?: ReactNode;
  /** Removes the gutter and the gaps, for rows that draw their own dividers. */
  isFullBleed?: boolean;
  hasFloatingButton?: boolean;
  keyExtractor?: (item: Item) => string;
}

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton = <ListSkeleton />,
  isFullBleed,
  hasFloatingButton,
  keyExtractor = (item) => item.id,
}: PagedListProps<Item>) {
  const bodyBottomPadding = useBodyBottomPadding();
  const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : bodyBottomPadding;
  const { isRefreshing, refresh } = usePullToRefresh(async () => query.refetch());
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  // A list that is mounted beneath a deep-linked screen has no size, and would render every row.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  if (!hasBeenFocused) return null;

  function loadNextPage() {
    if (isFocused && query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {() =>
        items.length === 0 ? (
          <ScrollBody
            onRefresh={query.refetch}
            contentStyle={[isFullBleed && styles.fullBleed, { paddingBottom }]}
          >
            {header}
            {empty}
          </ScrollBody>
        ) : (
          <FlashList
            data={items}
            keyExtractor={keyExtractor}
            renderItem={({ item, index }) => (
              <View style={!isFullBleed && styles.item}>{renderItem(item, index, items)}</View>
            )}
            ListHeaderComponent={
              <View style={!isFullBleed && [styles.top, header && styles.item]}>{header}</View>
            }
            ListFooterComponent={<NextPageStatus query={query} />}
            contentContainerStyle={{ paddingBottom }}
            // New rows are inserted at the top and must scroll into view.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            refreshing={isRefreshing}
            onRefresh={refresh}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1}
          />
        )
      }
    </QueryView>
  );
}

function NextPageStatus<Item>({ query }: { query: PagedQueryState<Item> }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={commonStrings.loading}
        color={colors.accentIcon}
        style={styles.top}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={[styles.top, styles.item]}>
      <Notice
        tone="error"
        message={commonStrings.loadMoreFailed}
        action={{ label: commonStrings.retry, onPress: () => query.fetchNextPage() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: spacing.lg },
  item: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  fullBleed: { paddingHorizontal: 0, paddingTop: 0 },
});
