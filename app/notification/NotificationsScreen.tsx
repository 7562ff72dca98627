import { isSameDay } from 'date-fns/isSameDay';

import type { RootScreenProps } from '@/app/navigation/types';
import { NotificationRow } from '@/components/notification/NotificationRow';
import {
  BackHeader,
  Column,
  EmptyState,
  IconButton,
  ListSkeleton,
  PagedList,
  Row,
  Screen,
  Text,
  TextLink,
} from '@/components/ui';
import { notificationStrings } from '@/constants/strings/notifications';
import { showErrorToast } from '@/hooks/toasts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { NotificationItem } from '@/services/api/generated';
import {
  useCountUnreadNotificationsQuery,
  useListNotificationPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/services/api/notifications';
import { formatRelativeDay } from '@/utils/instants';

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>) {
  const openLink = useOpenLink();
  const now = useCurrentTime();
  const query = useListNotificationPagesInfiniteQuery();
  const unreadCount = useCountUnreadNotificationsQuery().data?.count ?? 0;
  const [markRead] = useMarkNotificationsReadMutation();
  const openSettings = () => navigation.navigate('NotificationSettings');

  function openNotification({ id, link, readAt }: NotificationItem) {
    if (readAt === null) void markRead({ readNotificationsRequest: { notificationId: id } });
    openLink(link);
  }

  function markAllRead() {
    markRead({ readNotificationsRequest: {} }).unwrap().catch(showErrorToast);
  }

  function renderItem(notification: NotificationItem, index: number, items: NotificationItem[]) {
    const previous = items[index - 1];
    const startsDay = !previous || !isSameDay(previous.createdAt, notification.createdAt);
    return (
      <Column>
        {startsDay && (
          <Row justify="between">
            <Text role="heading" variant="cardTitle">
              {formatRelativeDay(notification.createdAt, now)}
            </Text>
            {index === 0 && unreadCount > 0 && (
              <TextLink label={notificationStrings.markAllRead} onPress={markAllRead} />
            )}
          </Row>
        )}
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </Column>
    );
  }

  const header = (
    <BackHeader
      title={notificationStrings.title}
      right={
        <IconButton
          icon="cog-outline"
          variant="headerPlain"
          label={notificationStrings.settingsTitle}
          onPress={openSettings}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton variant="avatar" />}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="bell-outline"
            title={notificationStrings.emptyTitle}
            message={notificationStrings.emptyMessage}
            action={{ label: notificationStrings.chooseNotifications, onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
