import { Stack } from './stack';
import type { LinkPaths } from './types';

export type EarningsParamList = {
  Withdraw: { currency: string };
  Statement: undefined;
};

export const earningsLinks: LinkPaths<EarningsParamList> = {
  Withdraw: 'earnings/withdraw/:currency',
  Statement: 'earnings/statement',
};

export const earningsScreens = <Stack.Group>{null}</Stack.Group>;
