import { useNavigation } from '@react-navigation/native';

import {
  BackHeader,
  EmptyState,
  ErrorState,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { radius } from '@/constants/radius';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';

interface ListingPlaceholderProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  isGone: boolean;
}

/** The screen while there is no listing to show. It has a header, since there is no gallery. */
export function ListingPlaceholder({ query, isGone }: ListingPlaceholderProps) {
  const navigation = useNavigation();

  function renderBody() {
    if (isGone) {
      return (
        <ScrollBody>
          <EmptyState
            icon="eye-off-outline"
            title={strings.goneTitle}
            message={strings.goneMessage}
            action={{ label: strings.goneAction, onPress: () => navigation.goBack() }}
          />
        </ScrollBody>
      );
    }
    if (query.error && !query.isFetching)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <SkeletonGroup>
        <Skeleton height={200} radius={radius.card} />
        <Skeleton width="75%" height={24} />
        <Skeleton width="50%" height={16} />
        <Skeleton height={90} radius={radius.card} />
        <Skeleton height={130} radius={radius.card} />
      </SkeletonGroup>
    );
  }

  return <Screen header={<BackHeader title={strings.title} />}>{renderBody()}</Screen>;
}
