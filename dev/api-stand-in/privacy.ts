import type { BlockedUserPage, DeletionStatus, PublicUser } from '@/services/api/generated';

import { defineRoute } from './routes';

export function createPrivacyStandIn() {
  const state: { deletion: DeletionStatus; blockedUsers: PublicUser[] } = {
    deletion: {
      requestedAt: null,
      earliestClosureAt: '2027-03-15T12:00:00Z',
      deadline: '2027-03-31T12:00:00Z',
      activeListingCount: 0,
      openRequestCount: 0,
      cancelledTrips: [],
      remainingTrips: [],
      owedAmounts: [],
      blockers: [],
    },
    blockedUsers: [],
  };
  const routes = [
    defineRoute<DeletionStatus>('GET /me/deletion', () => state.deletion),
    defineRoute<DeletionStatus>('POST /me/deletion', () => {
      state.deletion.requestedAt = '2027-03-01T12:00:00Z';
      return state.deletion;
    }),
    defineRoute<void>('DELETE /me/deletion', () => {
      state.deletion.requestedAt = null;
    }),
    defineRoute<string>('GET /me/export', () => 'archive'),
    defineRoute<void>('POST /reports', () => undefined),
    defineRoute<BlockedUserPage>('GET /me/blocks', () => ({
      items: state.blockedUsers,
      nextCursor: null,
    })),
    defineRoute<void>('PUT /me/blocks/:id', () => undefined),
    defineRoute<void>('DELETE /me/blocks/:id', ({ params }) => {
      state.blockedUsers = state.blockedUsers.filter((user) => user.id !== params.id);
    }),
  ];
  return { state, routes };
}
