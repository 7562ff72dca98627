import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { InboxSkeleton } from '@/components/chat/ChatSkeletons';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { NotificationBell } from '@/components/notification/NotificationBell';
import { EmptyState, PagedList, Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { chatStrings } from '@/constants/strings/chat';
import { useUnreadMessageCount } from '@/hooks/chat/useUnreadMessageCount';
import { useActiveRole } from '@/hooks/useActiveRole';
import {
  useGetUnreadMessageCountsQuery,
  useListInboxPagesInfiniteQuery,
} from '@/services/api/chat';

function EmptyInbox() {
  const navigation = useNavigation();
  const { activeRole } = useActiveRole();
  const screen = activeRole === 'owner' ? 'MyListings' : 'Explore';
  return (
    <EmptyState
      icon="message-outline"
      title={chatStrings.emptyTitle}
      message={chatStrings.emptyMessage[activeRole]}
      action={{
        label: chatStrings.emptyAction[activeRole],
        onPress: () => navigation.navigate('Tabs', { screen }),
      }}
    />
  );
}

function EmptyArchive({ onShowActive }: { onShowActive: () => void }) {
  return (
    <EmptyState
      icon="archive-outline"
      title={chatStrings.emptyArchiveTitle}
      message={chatStrings.emptyArchiveMessage}
      action={{ label: chatStrings.emptyArchiveAction, onPress: onShowActive }}
    />
  );
}

export function InboxScreen() {
  const [archived, setArchived] = useState(false);
  const inboxQuery = useListInboxPagesInfiniteQuery({ archived });
  const { data: unreadCounts } = useGetUnreadMessageCountsQuery();
  const unreadCount = useUnreadMessageCount();

  const header = (
    <TabHeader
      title={chatStrings.inboxTitle}
      subtitle={unreadCounts ? chatStrings.inboxSubtitle(unreadCount) : ' '}
      right={<NotificationBell />}
    >
      <SegmentedControl
        value={archived}
        onChange={setArchived}
        options={[
          // The rows of the open list carry their own badges.
          { value: false, label: chatStrings.active, count: archived ? unreadCounts?.active : 0 },
          { value: true, label: chatStrings.archived, count: unreadCounts?.archived },
        ]}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} offlineMessage={chatStrings.offlineBanner}>
      <PagedList
        key={String(archived)}
        isFullBleed
        query={inboxQuery}
        skeleton={<InboxSkeleton />}
        empty={archived ? <EmptyArchive onShowActive={() => setArchived(false)} /> : <EmptyInbox />}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      />
    </Screen>
  );
}
