import { useNavigation } from '@react-navigation/native';

import { Notice, Skeleton } from '@/components/ui';
import type { QueryState } from '@/components/ui/QueryView';
import { radius } from '@/constants/radius';
import { commonStrings } from '@/constants/strings/common';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import type { TripEarningPage } from '@/services/api/generated';

import { RecentRowsCard } from './RecentRowsCard';
import { TripEarningRow } from './TripEarningRow';

export function RecentTripsCard({ query }: { query: QueryState<TripEarningPage> }) {
  const navigation = useNavigation();
  if (!query.currentData && query.isFetching) return <Skeleton height={150} radius={radius.card} />;
  if (!query.currentData) {
    const action = { label: commonStrings.retry, onPress: query.refetch };
    return <Notice tone="neutral" message={strings.tripsFailed} action={action} />;
  }
  return (
    <RecentRowsCard
      title={strings.trips}
      items={query.currentData.items}
      renderItem={(trip) => <TripEarningRow trip={trip} />}
      seeAllLabel={strings.allTrips}
      onSeeAll={() => navigation.navigate('TripEarnings')}
    />
  );
}
