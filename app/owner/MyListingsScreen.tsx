import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListingMenuSheet } from '@/components/my-listings/ListingMenuSheet';
import { OwnedListingCard } from '@/components/my-listings/OwnedListingCard';
import { NotificationBell } from '@/components/notification/NotificationBell';
import {
  ChipGroup,
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  TabHeader,
  type Option,
} from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { myListingsStrings as strings } from '@/constants/strings/myListings';
import type { ListingState, OwnedListing, OwnedListingPage } from '@/services/api/generated';
import { useListMyListingPagesInfiniteQuery } from '@/services/api/listings';
import { joinFacts, pluralize } from '@/utils/text';

type StateFilter = ListingState | null;

const FILTER_ORDER: ListingState[] = ['live', 'paused', 'pending_review', 'rejected', 'draft'];

function countListings(page: OwnedListingPage, filter: StateFilter): number {
  return page.stateCounts
    .filter(({ state }) => filter === null || state === filter)
    .reduce((total, { count }) => total + count, 0);
}

function buildFilterOptions(page: OwnedListingPage, selected: StateFilter): Option<StateFilter>[] {
  const states = FILTER_ORDER.filter((state) => state === selected || countListings(page, state));
  return [null, ...states].map((filter) => ({
    value: filter,
    label: `${filter ? strings.stateFilters[filter] : strings.allFilter} ${countListings(page, filter)}`,
  }));
}

function describeActivity(page: OwnedListingPage): string {
  return joinFacts(
    strings.liveCount(countListings(page, 'live')),
    page.upcomingTripCount > 0 && pluralize(page.upcomingTripCount, strings.upcomingTrip),
  );
}

export function MyListingsScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<StateFilter>(null);
  const [menuListing, setMenuListing] = useState<OwnedListing | null>(null);

  const query = useListMyListingPagesInfiniteQuery({ state: filter });
  // `data` outlives a change of filter, so the chips stay while the next list loads.
  const page = query.data?.pages[0];
  const hasListings = page !== undefined && page.stateCounts.length > 0;
  const openWizard = () => navigation.navigate('ListingWizard');

  return (
    <Screen
      header={
        <TabHeader
          title={strings.title}
          subtitle={hasListings ? describeActivity(page) : strings.defaultSubtitle}
          right={<NotificationBell />}
        />
      }
    >
      {hasListings && (
        <View style={styles.filters}>
          <ChipGroup
            label={strings.filterLabel}
            options={buildFilterOptions(page, filter)}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <PagedList
        hasFloatingButton
        query={query}
        renderItem={(listing) => (
          <OwnedListingCard listing={listing} onOpenMenu={() => setMenuListing(listing)} />
        )}
        empty={
          hasListings ? (
            <EmptyState
              icon="filter-outline"
              title={strings.emptyFilterTitle}
              message={strings.emptyFilterMessage}
              action={{ label: strings.showAll, onPress: () => setFilter(null) }}
            />
          ) : (
            <EmptyState
              icon="key-outline"
              title={strings.emptyTitle}
              message={strings.emptyMessage}
              action={{ label: strings.newListing, onPress: openWizard }}
            />
          )
        }
      />
      {hasListings && (
        <FloatingButton icon="plus" label={strings.newListing} onPress={openWizard} />
      )}
      {menuListing && (
        <ListingMenuSheet listing={menuListing} onClose={() => setMenuListing(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
});
