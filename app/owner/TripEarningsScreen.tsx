import { HistoryCard } from '@/components/earnings/HistoryCard';
import { NoEarningsState } from '@/components/earnings/NoEarningsState';
import { TripEarningRow } from '@/components/earnings/TripEarningRow';
import { BackHeader, PagedList, Screen } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import { useListTripEarningPagesInfiniteQuery } from '@/services/api/earnings';

export function TripEarningsScreen() {
  const query = useListTripEarningPagesInfiniteQuery();
  return (
    <Screen header={<BackHeader title={strings.tripsTitle} />}>
      <PagedList
        query={query}
        renderItem={(trip, index, trips) => (
          <HistoryCard date={trip.endDate} previousDate={trips[index - 1]?.endDate}>
            <TripEarningRow trip={trip} />
          </HistoryCard>
        )}
        empty={<NoEarningsState />}
      />
    </Screen>
  );
}
