import {
  Avatar,
  BackHeader,
  Button,
  Card,
  Column,
  EmptyState,
  ListSkeleton,
  PagedList,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { blockStrings as strings } from '@/constants/strings/privacy';
import { showErrorToast } from '@/hooks/toasts';
import type { PublicUser } from '@/services/api/generated';
import {
  useListBlockedUserPagesInfiniteQuery,
  useUnblockUserMutation,
} from '@/services/api/privacy';

export function BlockedUsersScreen() {
  const query = useListBlockedUserPagesInfiniteQuery();
  return (
    <Screen header={<BackHeader title={strings.title} />}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton variant="avatar" />}
        renderItem={(user) => <BlockedUserCard user={user} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={strings.emptyTitle}
            message={strings.emptyMessage}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserCard({ user }: { user: PublicUser }) {
  const [unblockUser, { isLoading }] = useUnblockUserMutation();
  return (
    <Card padding="compact">
      <Row gap="md">
        <Avatar name={user.firstName} url={user.avatarUrl} />
        <Column fill>
          <Text variant="cardTitle" numberOfLines={2}>
            {user.firstName}
          </Text>
        </Column>
        <Button
          size="small"
          variant="outline"
          label={strings.unblock}
          accessibilityLabel={strings.unblockLabel(user.firstName)}
          loading={isLoading}
          onPress={() => unblockUser({ userId: user.id }).unwrap().catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}
