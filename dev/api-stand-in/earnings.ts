import type {
  EarningsBalance,
  EarningsOverview,
  MonthlyEarningList,
  PayoutAccountLink,
  PayoutAccountStatus,
  PayoutAccountSummary,
  PayoutInput,
  PayoutPage,
  PayoutSummary,
  SuperOwnerProgress,
  TripEarning,
  TripEarningPage,
} from '@/services/api/generated';

import { defineRoute, StandInError } from './routes';

export function buildBalance(overrides: Partial<EarningsBalance> = {}): EarningsBalance {
  const { currency = 'USD' } = overrides;
  return {
    currency,
    available: 30000,
    pending: 54400,
    disputed: 0,
    nextAvailableAt: '2027-03-11T15:00:00Z',
    lastAvailableAt: '2027-03-11T15:00:00Z',
    minimumWithdrawal: 2000,
    months: [
      { month: '2026-12-01', currency, amount: 120000 },
      { month: '2027-01-01', currency, amount: 30000 },
      { month: '2027-02-01', currency, amount: 54400 },
    ],
    monthsTotal: 204400,
    ...overrides,
  };
}

export function buildPayout(overrides: Partial<PayoutSummary> = {}): PayoutSummary {
  return {
    id: 'payout-1',
    ownerId: 'user-1',
    providerRef: 'po_1',
    amount: 120000,
    currency: 'USD',
    state: 'paid',
    accountLastDigits: '4821',
    createdAt: '2027-03-01T12:00:00Z',
    settledAt: '2027-03-02T12:00:00Z',
    ...overrides,
  };
}

export function buildTripEarning(overrides: Partial<TripEarning> = {}): TripEarning {
  return {
    id: 'booking-1',
    listingTitle: 'Aldren Meridian sedan',
    listingKind: 'vehicle',
    photoUrl: null,
    startDate: '2027-02-12',
    endDate: '2027-02-15',
    isCancelled: false,
    currency: 'USD',
    gross: 15000,
    fee: 2250,
    depositAward: 0,
    net: 12750,
    status: 'available',
    availableAt: '2027-02-17T15:00:00Z',
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<SuperOwnerProgress> = {}): SuperOwnerProgress {
  return {
    superOwner: false,
    qualifies: false,
    trips: { value: 8, threshold: 10, isMet: false },
    rating: { value: 4.9, threshold: 4.8, isMet: true },
    cancellationRate: { value: 0, threshold: 0.01, isMet: true },
    answerRate: { value: 0.96, threshold: 0.9, isMet: true },
    ...overrides,
  };
}

export function createEarningsStandIn() {
  const state = {
    balances: [buildBalance()],
    payouts: [buildPayout()],
    trips: [buildTripEarning()],
    payoutAccount: { lastDigits: '4821' } as PayoutAccountSummary | null,
    progress: buildProgress(),
  };
  const findPendingPayout = () => state.payouts.find((payout) => payout.state === 'pending');

  function createPayout({ amount, currency }: PayoutInput): PayoutSummary {
    const balance = state.balances.find((item) => item.currency === currency);
    if (findPendingPayout()) {
      throw new StandInError(409, 'payout_pending', 'Your payout is still on its way.');
    }
    if (!balance || amount > balance.available) {
      const message = 'That is more than your balance.';
      throw new StandInError(422, 'insufficient_balance', message, { amount: message });
    }
    const id = `payout-${state.payouts.length + 1}`;
    const payout = buildPayout({ id, amount, state: 'pending', settledAt: null });
    balance.available -= amount;
    state.payouts.unshift(payout);
    return payout;
  }

  const routes = [
    defineRoute<EarningsOverview>('GET /earnings', () => ({
      balances: state.balances,
      payouts: state.payouts,
      payoutAccount: state.payoutAccount,
      pendingPayout: findPendingPayout() ?? null,
    })),
    defineRoute<TripEarningPage>('GET /earnings/trips', () => ({
      items: state.trips,
      nextCursor: null,
    })),
    defineRoute<MonthlyEarningList>('GET /earnings/months', () => ({
      items: state.balances.flatMap(({ months }) => months).reverse(),
    })),
    defineRoute<string>('GET /earnings/statement', () => 'Date (UTC),Type'),
    defineRoute<PayoutPage>('GET /payouts', () => ({ items: state.payouts, nextCursor: null })),
    defineRoute<PayoutSummary, PayoutInput>('POST /payouts', ({ body }) => createPayout(body)),
    defineRoute<PayoutAccountLink>('POST /payout-account/link', () => ({
      url: 'https://gateway.example/link',
    })),
    defineRoute<PayoutAccountStatus>('POST /payout-account/sync', () => ({
      payoutAccount: state.payoutAccount,
    })),
    defineRoute<SuperOwnerProgress>('GET /me/super-owner-progress', () => state.progress),
  ];
  return { state, routes };
}
