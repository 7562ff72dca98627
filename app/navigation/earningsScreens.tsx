import { PayoutsScreen } from '@/app/owner/PayoutsScreen';
import { StatementScreen } from '@/app/owner/StatementScreen';
import { TripEarningsScreen } from '@/app/owner/TripEarningsScreen';
import { WithdrawScreen } from '@/app/owner/WithdrawScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type EarningsParamList = {
  Withdraw: { currency: string };
  Statement: undefined;
  Payouts: undefined;
  TripEarnings: undefined;
};

export const earningsLinks: LinkPaths<EarningsParamList> = {
  Withdraw: 'earnings/withdraw/:currency',
  Statement: 'earnings/statement',
  Payouts: 'earnings/payouts',
  TripEarnings: 'earnings/trips',
};

export const earningsScreens = (
  <Stack.Group>
    <Stack.Screen name="Withdraw" component={WithdrawScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="Payouts" component={PayoutsScreen} />
    <Stack.Screen name="TripEarnings" component={TripEarningsScreen} />
  </Stack.Group>
);
