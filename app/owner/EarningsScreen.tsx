import { useNavigation } from '@react-navigation/native';

import { BalanceCard } from '@/components/earnings/BalanceCard';
import { EarningsSkeleton } from '@/components/earnings/EarningsSkeleton';
import { MonthlyChart } from '@/components/earnings/MonthlyChart';
import { PayoutAccountMenu } from '@/components/earnings/PayoutAccountMenu';
import { PayoutAccountPrompt } from '@/components/earnings/PayoutAccountPrompt';
import { PayoutRow } from '@/components/earnings/PayoutRow';
import { RecentRowsCard } from '@/components/earnings/RecentRowsCard';
import { RecentTripsCard } from '@/components/earnings/RecentTripsCard';
import { NotificationBell } from '@/components/notification/NotificationBell';
import {
  Button,
  Card,
  ChipGroup,
  EmptyState,
  QueryView,
  Screen,
  ScrollBody,
  TabHeader,
} from '@/components/ui';
import { earningsStrings as strings } from '@/constants/strings/earnings';
import { useEarnings } from '@/hooks/earnings/useEarnings';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { EarningsBalance } from '@/services/api/generated';
import { formatMoney } from '@/utils/money';

function describeRecentTotal(balance: EarningsBalance | undefined): string {
  if (!balance) return strings.emptySubtitle;
  const { monthsTotal, currency, months } = balance;
  return strings.recentTotal(formatMoney(monthsTotal, currency), months.length);
}

export function EarningsScreen() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { query, tripsQuery, balances, balance, chooseCurrency, refresh } = useEarnings();

  return (
    <Screen
      offlineMessage={strings.offline}
      header={
        <TabHeader
          title={strings.title}
          subtitle={describeRecentTotal(balance)}
          right={<NotificationBell />}
        />
      }
    >
      <QueryView query={query} skeleton={<EarningsSkeleton />}>
        {({ payoutAccount, payouts }) => (
          <ScrollBody onRefresh={refresh}>
            {balance && balances.length > 1 && (
              <ChipGroup
                label={strings.currency}
                options={balances.map(({ currency }) => ({ value: currency, label: currency }))}
                value={balance.currency}
                onChange={chooseCurrency}
              />
            )}
            {balance ? (
              <BalanceCard balance={balance}>
                <Button
                  label={strings.withdraw}
                  disabled={isOffline}
                  onPress={() => navigation.navigate('Withdraw', { currency: balance.currency })}
                />
              </BalanceCard>
            ) : (
              <EmptyState
                icon="wallet-outline"
                title={strings.emptyTitle}
                message={strings.emptyMessage}
                action={{
                  label: strings.openListings,
                  onPress: () => navigation.navigate('Tabs', { screen: 'MyListings' }),
                }}
              />
            )}
            {!payoutAccount && <PayoutAccountPrompt />}
            {balance && (
              <>
                <Card
                  title={strings.byMonth}
                  action={{
                    label: strings.statement,
                    onPress: () => navigation.navigate('Statement'),
                  }}
                >
                  <MonthlyChart months={balance.months} />
                </Card>
                <RecentRowsCard
                  title={strings.payouts}
                  items={payouts}
                  renderItem={(payout) => <PayoutRow payout={payout} />}
                  seeAllLabel={strings.allPayouts}
                  onSeeAll={() => navigation.navigate('Payouts')}
                />
                <RecentTripsCard query={tripsQuery} />
              </>
            )}
            {payoutAccount && <PayoutAccountMenu account={payoutAccount} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
