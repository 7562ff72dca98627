import { View } from 'react-native';

import { Icon, RemoteImage, Row, Text, Touchable, type IconName } from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { formatTime } from '@/utils/instants';

import type { DeliveryStatus, TimelineEntry } from './timeline';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'clock-outline',
  sent: 'check',
  read: 'check-all',
  failed: 'alert-circle-outline',
};

type StampProps = Pick<TimelineEntry, 'sentAt' | 'status'>;

function Stamp({ sentAt, status }: StampProps) {
  const styles = useStyles();
  const statusLabel = status && chatStrings.deliveryStatuses[status];
  const isQueued = status === 'sending' || status === 'failed';
  const color = status ? 'onSelectedMuted' : 'textSecondary';
  return (
    <Row gap="xs" style={styles.stamp}>
      <Text variant="caption" color={color}>
        {isQueued ? statusLabel : formatTime(sentAt)}
      </Text>
      {status && (
        <View accessible={!isQueued} role="img" aria-label={chatStrings.deliveryStatuses[status]}>
          <Icon
            name={STATUS_ICONS[status]}
            size={15}
            color={status === 'read' ? 'accent' : color}
          />
        </View>
      )}
    </Row>
  );
}

interface MessageBubbleProps extends StampProps, Pick<TimelineEntry, 'body' | 'imageUrl'> {
  senderName: string;
  onOpenPhoto: (url: string) => void;
}

export function MessageBubble({
  body,
  imageUrl,
  sentAt,
  status,
  senderName,
  onOpenPhoto,
}: MessageBubbleProps) {
  const styles = useStyles();
  const isOwn = status !== null;
  const isErased = body === '' && imageUrl === null;
  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
      {imageUrl !== null && (
        <Touchable
          aria-label={chatStrings.photoFrom(senderName)}
          onPress={() => onOpenPhoto(imageUrl)}
        >
          <RemoteImage url={imageUrl} style={styles.photo} />
        </Touchable>
      )}
      {body !== '' && (
        <Text
          selectable
          accessibilityHint={senderName}
          color={isOwn ? 'onSelected' : 'text'}
          style={styles.body}
        >
          {body}
        </Text>
      )}
      {isErased && (
        <Text color="textSecondary" style={[styles.body, styles.erased]}>
          {chatStrings.erasedMessage}
        </Text>
      )}
      <Stamp sentAt={sentAt} status={status} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radius.card },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.selected,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  photo: { width: 220, height: 156, borderRadius: radius.photo },
  body: { paddingHorizontal: 10, paddingTop: 5 },
  erased: { fontStyle: 'italic' },
  stamp: { alignSelf: 'flex-end', paddingHorizontal: 10, paddingTop: 2, paddingBottom: spacing.xs },
}));
