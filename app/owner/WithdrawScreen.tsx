import type { RootScreenProps } from '@/app/navigation/types';
import { NoEarningsState } from '@/components/earnings/NoEarningsState';
import { WithdrawalForm } from '@/components/earnings/WithdrawalForm';
import { BackHeader, CardsSkeleton, QueryView, Screen, ScrollBody } from '@/components/ui';
import { earningsStrings, withdrawStrings as strings } from '@/constants/strings/earnings';
import { useGetEarningsQuery } from '@/services/api/earnings';

export function WithdrawScreen({ route }: RootScreenProps<'Withdraw'>) {
  const query = useGetEarningsQuery();
  const earnings = query.currentData;
  const balance = earnings?.balances.find(({ currency }) => currency === route.params.currency);
  const header = <BackHeader title={strings.title} />;

  if (earnings && balance) {
    return <WithdrawalForm header={header} earnings={earnings} balance={balance} />;
  }
  return (
    <Screen header={header} offlineMessage={earningsStrings.offline}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {() => (
          <ScrollBody>
            <NoEarningsState />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
