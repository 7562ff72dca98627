import { View } from 'react-native';

import { Card, Column, IconCircle, Row, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { notificationStrings } from '@/constants/strings/notifications';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { NotificationItem } from '@/services/api/generated';
import { formatTime } from '@/utils/instants';

import { CATEGORY_ICONS } from './categoryIcons';

interface NotificationRowProps {
  notification: NotificationItem;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { category, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = formatTime(createdAt);
  const label = [isUnread && notificationStrings.unread, title, body, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Card padding="compact" accessibilityLabel={label} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <IconCircle icon={CATEGORY_ICONS[category]} size={40} />
        <Column fill gap="none">
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
          <Text variant="small" color={isUnread ? 'textBody' : 'textSecondary'}>
            {body}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.time}>
            {time}
          </Text>
        </Column>
        {isUnread && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  time: { marginTop: 4 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.full,
    backgroundColor: colors.accentIcon,
  },
}));
