import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, CountBadge, RemoteImage, Row, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { useArchiveConversation } from '@/hooks/chat/useArchiveConversation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ConversationSummary } from '@/services/api/generated';
import { useAppSelector } from '@/stores/hooks';
import { selectLastQueuedMessage, type QueuedMessage } from '@/stores/sendQueueSlice';
import { formatListTimestamp } from '@/utils/instants';

import { SwipeToArchive } from './SwipeToArchive';

const THUMBNAIL_SIZE = 60;

function buildPreview(
  { lastMessage, otherUser }: ConversationSummary,
  queuedMessage: QueuedMessage | undefined,
): string {
  if (queuedMessage) {
    const text = queuedMessage.body || chatStrings.photo;
    const hasFailed = queuedMessage.errorMessage !== null;
    return hasFailed ? chatStrings.failedPreview(text) : chatStrings.sendingPreview(text);
  }
  const text =
    lastMessage?.body || (lastMessage?.imageUrl ? chatStrings.photo : chatStrings.erasedMessage);
  return lastMessage?.senderId === otherUser.id ? text : chatStrings.ownPreview(text);
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: ConversationSummary;
}) {
  const navigation = useNavigation();
  const toggleArchived = useArchiveConversation();
  const now = useCurrentTime();
  const { id, listing, otherUser, unreadCount, lastMessageAt } = conversation;
  const queuedMessage = useAppSelector((state) => selectLastQueuedMessage(state, id));
  const isUnread = unreadCount > 0;
  const preview = buildPreview(conversation, queuedMessage).replace(/\s+/g, ' ');
  const previewColor = isUnread ? 'text' : 'textSecondary';
  const timestamp = lastMessageAt && formatListTimestamp(lastMessageAt, now);
  const unreadLabel = isUnread && chatStrings.unreadCount(unreadCount);
  const labelParts = [otherUser.firstName, listing.title, unreadLabel, preview, timestamp];

  return (
    // The list recycles rows, and the key keeps a swipe from carrying over to another chat.
    <SwipeToArchive
      key={id}
      label={labelParts.filter(Boolean).join(', ')}
      isArchived={conversation.isArchived}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      onToggleArchived={() => toggleArchived(conversation)}
    >
      <Row gap="md" style={styles.row}>
        {listing.coverUrl ? (
          <RemoteImage url={listing.coverUrl} style={styles.thumbnail} />
        ) : (
          <Avatar name={otherUser.firstName} url={otherUser.avatarUrl} size={THUMBNAIL_SIZE} />
        )}
        <Column fill gap="none">
          <Row justify="between">
            <Text variant="cardTitle" numberOfLines={1}>
              {otherUser.firstName}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.timestamp}>
              {timestamp}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {listing.title}
          </Text>
          <Row justify="between">
            <Text
              variant={isUnread ? 'smallStrong' : 'small'}
              color={queuedMessage?.errorMessage ? 'error' : previewColor}
              numberOfLines={1}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </SwipeToArchive>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingVertical: 14 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.photo },
  timestamp: { flexShrink: 0 },
});
