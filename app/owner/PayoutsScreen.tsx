import { NoEarningsState } from '@/components/earnings/NoEarningsState';
import { PayoutRow } from '@/components/earnings/PayoutRow';
import { BackHeader, Card, PagedList, Screen } from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import { useListPayoutPagesInfiniteQuery } from '@/services/api/earnings';

export function PayoutsScreen() {
  const query = useListPayoutPagesInfiniteQuery();
  return (
    <Screen header={<BackHeader title={strings.payouts} />}>
      <PagedList
        query={query}
        renderItem={(payout) => (
          <Card>
            <PayoutRow payout={payout} />
          </Card>
        )}
        empty={
          <NoEarningsState title={strings.noPayoutsTitle} message={strings.noPayoutsMessage} />
        }
      />
    </Screen>
  );
}
