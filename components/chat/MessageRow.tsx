import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { commonStrings } from '@/constants/strings/common';
import { useAppDispatch } from '@/stores/hooks';
import { dequeueMessage, retryMessage } from '@/stores/sendQueueActions';

import { MaskingNote } from './MaskingNote';
import { MessageBubble } from './MessageBubble';
import type { TimelineEntry } from './timeline';

function SendFailure({ clientId, errorMessage }: { clientId: string; errorMessage: string }) {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.failure}>
      <Text role="alert" variant="caption" color="error" align="right">
        {errorMessage}
      </Text>
      <Row gap="none">
        <Button
          label={chatStrings.discard}
          variant="destructive"
          size="small"
          onPress={() => dispatch(dequeueMessage(clientId))}
        />
        <Button
          label={commonStrings.retry}
          variant="text"
          size="small"
          onPress={() => dispatch(retryMessage(clientId))}
        />
      </Row>
    </View>
  );
}

interface MessageRowProps extends TimelineEntry {
  /** Set on the first message of a day. */
  dayLabel: string | null;
  otherName: string;
  onOpenPhoto: (url: string) => void;
}

export const MessageRow = memo(function MessageRow({
  clientId,
  isMasked,
  errorMessage,
  dayLabel,
  otherName,
  ...bubbleProps
}: MessageRowProps) {
  return (
    <View style={styles.row}>
      {dayLabel !== null && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <MessageBubble
        {...bubbleProps}
        senderName={bubbleProps.status ? chatStrings.you : otherName}
      />
      {isMasked && <MaskingNote />}
      {errorMessage !== null && <SendFailure clientId={clientId} errorMessage={errorMessage} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  day: { paddingTop: spacing.md, paddingBottom: spacing.md },
  failure: { alignItems: 'flex-end', paddingTop: spacing.xs },
});
