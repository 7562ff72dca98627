import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui';
import { appStrings } from '@/constants/strings/app';
import { notificationStrings } from '@/constants/strings/notifications';
import { useCountUnreadNotificationsQuery } from '@/services/api/notifications';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useCountUnreadNotificationsQuery().data?.count ?? 0;
  const { title } = notificationStrings;
  return (
    <IconButton
      icon="bell-outline"
      variant="header"
      label={unreadCount > 0 ? appStrings.withUnreadCount(title, unreadCount) : title}
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
