import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { SuperOwnerBadge } from '@/components/listing/SuperOwnerBadge';
import { ReputationCard } from '@/components/review/ReputationCard';
import { ReviewRow } from '@/components/review/ReviewRow';
import {
  Avatar,
  BackHeader,
  Card,
  Column,
  EmptyState,
  IconButton,
  ListSkeleton,
  PagedList,
  QueryScreen,
  Row,
  Screen,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { reviewStrings, userProfileStrings } from '@/constants/strings/reviews';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Role, UserProfile } from '@/services/api/generated';
import {
  useGetUserProfileQuery,
  useListUserReviewPagesInfiniteQuery,
} from '@/services/api/reviews';

const ROLE_OPTIONS = (['owner', 'renter'] as const).map((role) => ({
  value: role,
  label: userProfileStrings.roles[role],
}));

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>) {
  const { userId, role } = route.params;
  const query = useGetUserProfileQuery({ userId });
  return (
    <QueryScreen title={userProfileStrings.title} query={query}>
      {(profile) => (
        <Profile profile={profile} initialRole={role ?? (profile.isOwner ? 'owner' : 'renter')} />
      )}
    </QueryScreen>
  );
}

function describeStatus({ isClosed, asRenter }: UserProfile): string {
  if (isClosed) return userProfileStrings.closed;
  return asRenter.licenceStatus === 'approved'
    ? userProfileStrings.verified
    : userProfileStrings.unverified;
}

function Profile({ profile, initialRole }: { profile: UserProfile; initialRole: Role }) {
  const navigation = useNavigation();
  const [role, setRole] = useState(initialRole);
  const reviewsQuery = useListUserReviewPagesInfiniteQuery({ userId: profile.id, role });
  const canReport = useCurrentUser().id !== profile.id && !profile.isClosed;
  const user = role === 'owner' ? profile.asOwner : profile.asRenter;

  const reportButton = canReport && (
    <IconButton
      icon="flag-outline"
      variant="headerPlain"
      label={userProfileStrings.reportOrBlock(user.firstName)}
      onPress={() => navigation.navigate('Report', { userId: profile.id })}
    />
  );
  const header = (
    <BackHeader title={userProfileStrings.title} right={reportButton}>
      <Row gap="md" style={styles.identity}>
        <Avatar name={user.firstName} url={user.avatarUrl} size={64} hasRing />
        <Column fill gap="none">
          <Text role="heading" variant="heading" color="onHeader" numberOfLines={1}>
            {user.firstName}
          </Text>
          <Row wrap style={styles.status}>
            <Text variant="small" color="accent">
              {describeStatus(profile)}
            </Text>
            {user.superOwner && <SuperOwnerBadge />}
          </Row>
        </Column>
      </Row>
      {profile.isOwner && (
        <SegmentedControl options={ROLE_OPTIONS} value={role} onChange={setRole} />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={reviewsQuery}
        skeleton={<ListSkeleton variant="avatar" />}
        header={<ReputationCard user={user} role={role} />}
        empty={
          <EmptyState
            icon="star-outline"
            title={reviewStrings.emptyTitle}
            message={reviewStrings.emptyUser(user.firstName)}
          />
        }
        renderItem={(review) => (
          <Card>
            <ReviewRow review={review} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingBottom: spacing.xs },
  status: { rowGap: spacing.xs },
});
