import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, ImageViewer, Notice } from '@/components/ui';
import { shadows } from '@/constants/shadows';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { commonStrings } from '@/constants/strings/common';
import { useChatScroll } from '@/hooks/chat/useChatScroll';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTheme } from '@/providers/ThemeProvider';
import { getDateInZone } from '@/utils/calendarDates';
import { formatRelativeDay } from '@/utils/instants';

import { MessageRow } from './MessageRow';
import type { TimelineEntry } from './timeline';

const STAY_AT_LATEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface OlderMessages {
  isLoading: boolean;
  hasFailed: boolean;
  load: () => void;
}

function OlderMessagesStatus({ isLoading, hasFailed, load }: OlderMessages) {
  const { colors } = useTheme();
  if (!isLoading && !hasFailed) return null;
  return (
    <View style={styles.olderStatus}>
      {isLoading ? (
        <ActivityIndicator aria-label={commonStrings.loading} color={colors.accentIcon} />
      ) : (
        <Notice
          tone="neutral"
          message={chatStrings.olderMessagesFailed}
          action={{ label: commonStrings.retry, onPress: load }}
        />
      )}
    </View>
  );
}

interface MessageListProps {
  entries: TimelineEntry[];
  otherName: string;
  olderMessages: OlderMessages;
}

export function MessageList({ entries, otherName, olderMessages }: MessageListProps) {
  const { listRef, isFarFromEnd, trackScroll, keepEndVisible, scrollToEnd } =
    useChatScroll(entries);
  const [openPhotoUrl, setOpenPhotoUrl] = useState<string | null>(null);
  const now = useCurrentTime();

  function getDayLabel({ sentAt }: TimelineEntry, previousEntry?: TimelineEntry): string | null {
    const isSameDay = previousEntry && getDateInZone(previousEntry.sentAt) >= getDateInZone(sentAt);
    return isSameDay ? null : formatRelativeDay(sentAt, now);
  }

  return (
    <View style={styles.container} onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => (entry.imageUrl ? 'photo' : 'text')}
        renderItem={({ item, index }) => (
          <MessageRow
            {...item}
            dayLabel={getDayLabel(item, entries[index - 1])}
            otherName={otherName}
            onOpenPhoto={setOpenPhotoUrl}
          />
        )}
        ListHeaderComponent={<OlderMessagesStatus {...olderMessages} />}
        maintainVisibleContentPosition={STAY_AT_LATEST}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={trackScroll}
        onStartReached={olderMessages.load}
        onStartReachedThreshold={1}
      />
      {isFarFromEnd && (
        <IconButton
          icon="chevron-down"
          variant="accent"
          label={chatStrings.scrollToLatest}
          onPress={scrollToEnd}
          style={styles.latestButton}
        />
      )}
      {openPhotoUrl !== null && (
        <ImageViewer urls={[openPhotoUrl]} index={0} onClose={() => setOpenPhotoUrl(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  olderStatus: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  latestButton: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
  },
});
