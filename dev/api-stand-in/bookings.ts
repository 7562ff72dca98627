import type {
  BookingCounts,
  BookingDetail,
  BookingInput,
  BookingPage,
  BookingSegment,
  CancellationPreview,
  PaymentInputWrite,
  Quote,
  Receipt,
} from '@/services/api/generated';

import { defineRoute, StandInError, type RoutePattern } from './routes';

const DECLINED_CARD_NUMBER = '4000000000000002';

const LISTING = {
  id: 'listing-1',
  title: 'Aldren Meridian sedan',
  kind: 'vehicle',
  photoUrl: '/images/photo-1',
  placeLabel: 'Miami, Florida',
} as const;

const TERMS = {
  startDate: '2027-03-12',
  endDate: '2027-03-15',
  startsAt: '2027-03-12T15:00:00Z',
  dueBackAt: '2027-03-15T14:00:00Z',
  timeZone: 'America/New_York',
  days: 3,
  currency: 'USD',
  dailyPrice: 5000,
  subtotal: 15000,
  serviceFee: 1500,
  total: 16500,
  depositAmount: 30000,
};

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    ...TERMS,
    listing: { ...LISTING, rules: '', ratingAvg: 4.9, ratingCount: 112, ownerFirstName: 'Daniel' },
    instantBook: false,
    missingLicence: null,
    timeline: {
      answerDeadline: '2027-03-02T12:00:00Z',
      fullRefundDeadline: '2027-03-10T15:00:00Z',
      lateRefund: 9000,
      depositHoldAt: null,
      depositReleaseAt: '2027-03-16T14:00:00Z',
    },
    ...overrides,
  };
}

/** A confirmed trip as its renter sees it. */
export function buildBooking(overrides: Partial<BookingDetail> = {}): BookingDetail {
  return {
    ...TERMS,
    id: 'booking-1',
    listingId: LISTING.id,
    renterId: 'user-1',
    ownerId: 'user-2',
    state: 'confirmed',
    endReason: null,
    role: 'renter',
    allowedActions: ['cancel', 'view_receipt'],
    listing: LISTING,
    otherParty: {
      id: 'user-2',
      firstName: 'Daniel',
      avatarUrl: null,
      ratingAvg: 4.9,
      ratingCount: 112,
      tripCount: 120,
      licenceStatus: 'approved',
      superOwner: false,
      answerRate: null,
    },
    otherPartyContact: {
      fullName: 'Daniel Kim',
      phone: '+13055550113',
      displayPhone: '+1 305-555-0113',
    },
    addressText: '420 Harbor Lane, Miami',
    pickupPoint: { lat: 25.77, lng: -80.19 },
    rules: 'No smoking.',
    deadlines: {
      fullRefundUntil: '2027-03-10T15:00:00Z',
      checkInFrom: '2027-03-12T13:00:00Z',
      depositHoldAt: null,
      reportUntil: null,
      reviewUntil: null,
      earningAvailableAt: null,
    },
    isInstant: false,
    cancelledBy: null,
    weatherProposedBy: null,
    requestedAt: '2027-03-01T12:00:00Z',
    paidAt: '2027-03-01T12:00:00Z',
    expiresAt: null,
    respondedAt: '2027-03-01T14:00:00Z',
    confirmedAt: '2027-03-01T14:00:00Z',
    checkedInAt: null,
    completedAt: null,
    disputedAt: null,
    endedAt: null,
    paymentIntentId: 'payment-1',
    cardLastDigits: '4242',
    capturedAmount: 16500,
    refundedAmount: 0,
    lateRefund: 9000,
    ownerFee: 2250,
    ownerEarning: 12750,
    depositState: 'held',
    depositHoldId: 'hold-1',
    depositAward: 0,
    ...overrides,
  };
}

/** A paid request as its renter sees it. */
export function buildRequest(overrides: Partial<BookingDetail> = {}): BookingDetail {
  return buildBooking({
    state: 'requested',
    allowedActions: ['withdraw'],
    expiresAt: '2027-03-02T12:00:00Z',
    respondedAt: null,
    confirmedAt: null,
    capturedAmount: 0,
    addressText: null,
    pickupPoint: null,
    otherPartyContact: null,
    ...overrides,
  });
}

interface BookingsState {
  quote: Quote;
  booking: BookingDetail;
  segments: Partial<Record<BookingSegment, BookingDetail[]>>;
  counts: BookingCounts;
  preview: CancellationPreview;
}

export function createBookingsStandIn() {
  const state: BookingsState = {
    quote: buildQuote(),
    booking: buildBooking(),
    segments: {},
    counts: { pending: 0, confirmed: 0, active: 0, nextStartsAt: null, hasPast: false },
    preview: {
      currency: 'USD',
      chargedAmount: 16500,
      refund: 9000,
      ownerShare: 7500,
      countsAgainstOwner: false,
    },
  };

  function defineChange(pattern: RoutePattern, changes: Partial<BookingDetail>) {
    return defineRoute<BookingDetail, Partial<PaymentInputWrite> | undefined>(
      pattern,
      ({ body }) => {
        if (body?.card?.number === DECLINED_CARD_NUMBER) {
          throw new StandInError(402, 'card_declined', 'Your card was declined.');
        }
        state.booking = { ...state.booking, ...changes };
        state.segments.pending = [];
        return state.booking;
      },
    );
  }

  const routes = [
    defineRoute<Quote>('GET /listings/:id/quote', () => state.quote),
    defineRoute<BookingDetail, BookingInput>('POST /bookings', ({ body }) => {
      if (body.expectedTotal !== state.quote.total) {
        throw new StandInError(409, 'price_changed', 'The price has changed.');
      }
      state.booking = buildRequest({ paidAt: null, allowedActions: ['pay', 'withdraw'] });
      return state.booking;
    }),
    defineRoute<BookingPage>('GET /bookings', ({ query }) => ({
      items: state.segments[query.segment as BookingSegment] ?? [],
      nextCursor: null,
    })),
    defineRoute<BookingCounts>('GET /me/booking-counts', () => state.counts),
    defineRoute<BookingDetail>('GET /bookings/:id', () => state.booking),
    defineRoute<CancellationPreview>('GET /bookings/:id/cancellation-preview', () => state.preview),
    defineRoute<Receipt>('GET /bookings/:id/receipt', () => ({
      ...TERMS,
      number: '4F2A-91C0-77D3',
      renterName: 'Sofia Lopez',
      ownerName: 'Daniel',
      listing: LISTING,
      cardLastDigits: '4242',
      chargedAt: '2027-03-01T14:00:00Z',
      refundedAmount: 9000,
      refundedAt: '2027-03-11T14:00:00Z',
      depositCharge: 0,
      netAmount: 7500,
    })),
    defineChange('POST /bookings/:id/pay', buildRequest()),
    defineChange('POST /bookings/:id/accept', { state: 'confirmed', allowedActions: [] }),
    defineChange('POST /bookings/:id/decline', { state: 'declined', allowedActions: [] }),
    defineChange('POST /bookings/:id/cancel', { state: 'cancelled', allowedActions: [] }),
    defineChange('PUT /bookings/:id/deposit-card', { depositState: 'held', allowedActions: [] }),
  ];
  return { state, routes };
}
