import { buildBooking, buildRequest } from '@/dev/api-stand-in/bookings';
import type { BookingDetail } from '@/services/api/generated';

import { buildTripProgress } from './tripProgress';

const checkedInAt = '2027-03-12T15:00:00Z';
const completedAt = '2027-03-15T14:00:00Z';
const disputedAt = '2027-03-15T18:00:00Z';
const endedAt = '2027-03-18T12:00:00Z';
const decided = { state: 'completed', endReason: 'dispute_decided', disputedAt, endedAt } as const;

test.each<[string, BookingDetail, string[]]>([
  ['a request', buildRequest(), ['You asked to book', 'Daniel answers', 'Check in', 'Check out']],
  [
    'a request that the owner declined',
    buildRequest({
      role: 'owner',
      state: 'declined',
      endReason: 'owner_declined',
      expiresAt: null,
      endedAt,
    }),
    ['Daniel asked to book', 'You declined'],
  ],
  [
    'an active trip',
    buildBooking({ state: 'active', checkedInAt }),
    ['Daniel accepted', 'Checked in', 'Check out'],
  ],
  [
    'a dispute after the trip',
    buildBooking({ state: 'disputed', checkedInAt, completedAt, disputedAt }),
    ['Daniel accepted', 'Checked in', 'Trip ended', 'Problem reported', 'Roadstead decides'],
  ],
  [
    'a decision that ended the trip',
    buildBooking({ ...decided, checkedInAt, completedAt: endedAt }),
    ['Daniel accepted', 'Checked in', 'Problem reported', 'Roadstead decided'],
  ],
])('lists the steps of %s', (_name, booking, expectedTitles) => {
  expect(buildTripProgress(booking).map(({ title }) => title)).toEqual(expectedTitles);
});
