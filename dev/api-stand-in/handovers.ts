import type {
  BookingDetail,
  BookingLookupResult,
  DamageRecordPage,
  DamageRecordUpdate,
  DisputeStatementInput,
  HandoverComparison,
  HandoverPhoto,
  ListingDamageRecord,
  ListingReviewSummary,
  ReviewItem,
  ReviewPage,
  TripDamageRecord,
  TripDispute,
  TripReviews,
  UserProfile,
} from '@/services/api/generated';

import { buildBooking } from './bookings';
import { defineRoute } from './routes';

const CHECK_IN_TIME = '2027-03-12T15:05:00Z';
const CHECK_OUT_TIME = '2027-03-15T13:40:00Z';

function buildHandoverPhoto(imageId: string): HandoverPhoto {
  return {
    id: `photo-${imageId}`,
    bookingId: 'booking-1',
    stage: 'checkin',
    imageId,
    url: `/images/${imageId}`,
    authorRole: 'renter',
    takenAt: CHECK_IN_TIME,
  };
}

/** A vehicle's handovers before check-in. */
export function buildHandovers(overrides: Partial<HandoverComparison> = {}): HandoverComparison {
  return {
    checkIn: null,
    checkOut: null,
    pairs: [],
    usage: null,
    damageRecords: [],
    angles: ['front', 'left', 'rear', 'right', 'interior', 'dashboard'],
    minPhotoCount: 4,
    meterUnits: ['km', 'mi'],
    openStage: null,
    ...overrides,
  };
}

export function buildCheckedInHandovers(
  overrides: Partial<HandoverComparison> = {},
): HandoverComparison {
  return buildHandovers({
    checkIn: {
      authorRole: 'renter',
      createdAt: CHECK_IN_TIME,
      fuelPercent: 100,
      meterReading: 48210,
      meterUnit: 'mi',
    },
    pairs: [{ angle: 'front', checkIn: [buildHandoverPhoto('front-1')], checkOut: [] }],
    meterUnits: ['mi'],
    ...overrides,
  });
}

export function buildDamageRecord(): ListingDamageRecord & TripDamageRecord {
  return {
    id: 'damage-1',
    bookingId: 'booking-0',
    stage: 'checkout',
    angle: 'rear',
    note: 'Scuff on the bumper',
    imageId: 'damage-photo-1',
    photoUrl: '/images/damage-photo-1',
    createdAt: '2027-02-10T15:00:00Z',
    repairedAt: null,
    predatesTrip: true,
  };
}

/** The owner's report, as the renter sees it before answering. */
export function buildDispute(overrides: Partial<TripDispute> = {}): TripDispute {
  return {
    id: 'dispute-1',
    reason: 'damage',
    reporterRole: 'owner',
    claimedAmount: 15000,
    createdAt: CHECK_OUT_TIME,
    answerDeadline: '2027-03-18T13:40:00Z',
    isDecidable: false,
    canAnswer: true,
    statements: [
      {
        authorRole: 'owner',
        authorName: 'Daniel',
        text: 'The bumper is dented.',
        photos: [],
        createdAt: CHECK_OUT_TIME,
      },
    ],
    decision: null,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<ReviewItem> = {}): ReviewItem {
  return {
    id: 'review-1',
    bookingId: 'booking-1',
    authorId: 'user-3',
    authorRole: 'renter',
    authorName: 'Amara',
    authorAvatarUrl: null,
    targetUserId: 'user-2',
    stars: 5,
    text: 'Spotless, and easy to pick up.',
    createdAt: CHECK_OUT_TIME,
    publishedAt: CHECK_OUT_TIME,
    ...overrides,
  };
}

interface HandoversState {
  handovers: HandoverComparison;
  damageRecords: ListingDamageRecord[];
  lookupMatch: BookingLookupResult['match'];
  dispute: TripDispute;
  tripReviews: TripReviews;
  reviews: ReviewItem[];
}

function summarizeReviews(reviews: ReviewItem[]): ListingReviewSummary {
  const starSum = reviews.reduce((sum, review) => sum + review.stars, 0);
  return {
    ratingAvg: reviews.length > 0 ? starSum / reviews.length : null,
    ratingCount: reviews.length,
    starCounts: [1, 2, 3, 4, 5].map(
      (stars) => reviews.filter((review) => review.stars === stars).length,
    ),
    latestReviews: reviews.slice(0, 3),
  };
}

export function createHandoversStandIn() {
  const state: HandoversState = {
    handovers: buildHandovers(),
    damageRecords: [],
    lookupMatch: null,
    dispute: buildDispute(),
    tripReviews: {
      ownReview: null,
      receivedReview: null,
      hasOtherPartyReviewed: false,
      deadline: '2027-03-29T13:40:00Z',
    },
    reviews: [],
  };

  const routes = [
    defineRoute<HandoverComparison>('GET /bookings/:id/handovers', () => state.handovers),
    defineRoute<HandoverComparison>(
      'POST /bookings/:id/handovers/:stage/photos',
      () => state.handovers,
    ),
    defineRoute<BookingDetail>('POST /bookings/:id/check-in', () =>
      buildBooking({ state: 'active' }),
    ),
    defineRoute<BookingDetail>('POST /bookings/:id/check-out', () =>
      buildBooking({ state: 'completed' }),
    ),
    defineRoute<DamageRecordPage>('GET /listings/:id/damage-records', ({ query }) => ({
      items: state.damageRecords.filter(
        (record) => String(record.repairedAt !== null) === query.isRepaired,
      ),
      nextCursor: null,
    })),
    defineRoute<ListingDamageRecord | undefined, DamageRecordUpdate>(
      'PATCH /listings/:id/damage-records/:recordId',
      ({ params, body }) => {
        const record = state.damageRecords.find(({ id }) => id === params.recordId);
        return (
          record && Object.assign(record, { repairedAt: body.isRepaired ? CHECK_OUT_TIME : null })
        );
      },
    ),
    defineRoute<BookingLookupResult>('GET /listings/:id/booking-at-time', ({ query }) => ({
      instant: `${query.localDate}T${query.localTime}:00Z`,
      timeZone: 'UTC',
      match: state.lookupMatch,
    })),
    defineRoute<TripDispute>('GET /bookings/:id/dispute', () => state.dispute),
    defineRoute<TripDispute>('POST /bookings/:id/dispute', () => state.dispute),
    defineRoute<TripDispute, DisputeStatementInput>(
      'POST /bookings/:id/dispute/answer',
      ({ body: { text } }) => {
        state.dispute.statements.push({
          authorRole: 'renter',
          authorName: 'Sofia',
          text,
          photos: [],
          createdAt: CHECK_OUT_TIME,
        });
        return Object.assign(state.dispute, { canAnswer: false, isDecidable: true });
      },
    ),
    defineRoute<TripReviews>('GET /bookings/:id/reviews', () => state.tripReviews),
    defineRoute<TripReviews>('POST /bookings/:id/reviews', () => state.tripReviews),
    defineRoute<ListingReviewSummary>('GET /listings/:id/review-summary', () =>
      summarizeReviews(state.reviews),
    ),
    defineRoute<ReviewPage>('GET /listings/:id/reviews', () => ({
      items: state.reviews,
      nextCursor: null,
    })),
    defineRoute<ReviewPage>('GET /users/:id/reviews', ({ query }) => ({
      items: state.reviews.filter((review) => review.authorRole !== query.role),
      nextCursor: null,
    })),
    defineRoute<UserProfile>('GET /users/:id', ({ params: { id = '' } }) => {
      const asOwner = { ...buildBooking().otherParty, id };
      const asRenter = { ...asOwner, ratingAvg: null, ratingCount: 0, tripCount: 0 };
      return { id, isOwner: true, isClosed: false, asOwner, asRenter };
    }),
  ];
  return { state, routes };
}
