import { HistoryCard } from '@/components/earnings/HistoryCard';
import { NoEarningsState } from '@/components/earnings/NoEarningsState';
import { PayoutRow } from '@/components/earnings/PayoutRow';
import { BackHeader, ListSkeleton, PagedList, Screen } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import { useListPayoutPagesInfiniteQuery } from '@/services/api/earnings';
import type { PayoutSummary } from '@/services/api/generated';
import { getDateInZone } from '@/utils/calendarDates';

function renderPayout(payout: PayoutSummary, index: number, payouts: PayoutSummary[]) {
  const previous = payouts[index - 1];
  return (
    <HistoryCard
      date={getDateInZone(payout.createdAt)}
      previousDate={previous && getDateInZone(previous.createdAt)}
    >
      <PayoutRow payout={payout} />
    </HistoryCard>
  );
}

export function PayoutsScreen() {
  const query = useListPayoutPagesInfiniteQuery();
  return (
    <Screen header={<BackHeader title={strings.payouts} />}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton variant="avatar" />}
        renderItem={renderPayout}
        empty={
          <NoEarningsState title={strings.noPayoutsTitle} message={strings.noPayoutsMessage} />
        }
      />
    </Screen>
  );
}
