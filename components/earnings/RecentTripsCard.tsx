import { useNavigation } from '@react-navigation/native';

import { QuerySection, type QueryState } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import type { TripEarningPage } from '@/services/api/generated';

import { RecentRowsCard } from './RecentRowsCard';
import { TripEarningRow } from './TripEarningRow';

export function RecentTripsCard({ query }: { query: QueryState<TripEarningPage> }) {
  const navigation = useNavigation();

  return (
    <QuerySection query={query} errorMessage={strings.tripsFailed} skeletonHeight={150}>
      {({ items }) => (
        <RecentRowsCard
          title={strings.trips}
          items={items}
          renderItem={(trip) => <TripEarningRow trip={trip} />}
          seeAllLabel={strings.allTrips}
          onSeeAll={() => navigation.navigate('TripEarnings')}
        />
      )}
    </QuerySection>
  );
}
