import { NoEarningsState } from '@/components/earnings/NoEarningsState';
import { TripEarningRow } from '@/components/earnings/TripEarningRow';
import { BackHeader, Card, PagedList, Screen } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import { useListTripEarningPagesInfiniteQuery } from '@/services/api/earnings';

export function TripEarningsScreen() {
  const query = useListTripEarningPagesInfiniteQuery();
  return (
    <Screen header={<BackHeader title={strings.tripsTitle} />}>
      <PagedList
        query={query}
        renderItem={(trip) => (
          <Card>
            <TripEarningRow trip={trip} />
          </Card>
        )}
        empty={<NoEarningsState />}
      />
    </Screen>
  );
}
