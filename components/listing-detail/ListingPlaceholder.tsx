import { useNavigation } from '@react-navigation/native';

import { BackHeader, EmptyState, ErrorState, Screen, ScrollBody } from '@/components/ui';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';

import { ListingSkeleton } from './ListingSkeleton';

interface ListingPlaceholderProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  isGone: boolean;
}

/** The screen while there is no listing to show. */
export function ListingPlaceholder({ query, isGone }: ListingPlaceholderProps) {
  const navigation = useNavigation();
  const hasFailed = query.error !== undefined && !query.isFetching;
  if (!isGone && !hasFailed) return <ListingSkeleton />;

  return (
    <Screen header={<BackHeader title={strings.title} />}>
      {isGone ? (
        <ScrollBody>
          <EmptyState
            icon="eye-off-outline"
            title={strings.goneTitle}
            message={strings.goneMessage}
            action={{ label: strings.goneAction, onPress: () => navigation.goBack() }}
          />
        </ScrollBody>
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
