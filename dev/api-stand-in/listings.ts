import type {
  BlockDates,
  EarningEstimate,
  ListingChanges,
  OwnedListing,
  OwnedListingPage,
  OwnerCalendar,
  OwnerCalendarEntry,
} from '@/services/api/generated';

import { defineRoute, StandInError, type StandInRequest } from './routes';

const PHOTO_IDS = ['photo-1', 'photo-2', 'photo-3', 'photo-4'];

/** A live vehicle at 50.00 USD a day. */
export function buildOwnedListing(overrides: Partial<OwnedListing> = {}): OwnedListing {
  const { photoIds = PHOTO_IDS } = overrides;
  return {
    id: 'listing-1',
    ownerId: 'user-1',
    state: 'live',
    rejectionReason: null,
    kind: 'vehicle',
    title: 'Aldren Meridian sedan',
    description: 'Clean and well kept.',
    make: 'Aldren',
    model: 'Meridian',
    year: 2023,
    seats: 5,
    transmission: 'auto',
    lengthFt: null,
    needsSkipper: null,
    photoIds,
    photos: photoIds.map((id) => `/images/${id}`),
    lat: 25.77,
    lng: -80.19,
    addressText: '100 Biscayne Boulevard, Miami',
    placeLabel: 'Miami, Florida',
    timeZone: 'America/New_York',
    currency: 'USD',
    dailyPrice: 5000,
    dailyEarning: 4250,
    depositAmount: 20000,
    instantBook: false,
    rules: 'No smoking.',
    handoverTime: '10:00:00',
    advanceNoticeHours: 0,
    minimumDays: 1,
    sameDayTurnaround: false,
    tripCount: 0,
    missingFields: [],
    reviewedFields: [],
    createdAt: '2027-03-01T12:00:00Z',
    ...overrides,
  };
}

export function buildCalendarEntry(overrides: Partial<OwnerCalendarEntry>): OwnerCalendarEntry {
  return {
    id: 'entry-1',
    kind: 'block',
    startDate: '2027-03-10',
    endDate: '2027-03-12',
    bookingId: null,
    renterName: null,
    ...overrides,
  };
}

export function createListingsStandIn() {
  const state = {
    listings: [] as OwnedListing[],
    calendarEntries: [] as OwnerCalendarEntry[],
    upcomingTripCount: 0,
    earningEstimate: { ownerFeePercent: 15, ownerFee: 750, earning: 4250 },
  };

  function findListing({ params }: StandInRequest): OwnedListing {
    const listing = state.listings.find(({ id }) => id === params.id);
    if (listing) return listing;
    throw new StandInError(404, 'listing_not_found', 'This listing is no longer available.');
  }

  function buildPage({ query }: StandInRequest): OwnedListingPage {
    const states = state.listings.map((listing) => listing.state);
    return {
      items: state.listings.filter((listing) => !query.state || listing.state === query.state),
      nextCursor: null,
      stateCounts: [...new Set(states)].map((listingState) => ({
        state: listingState,
        count: states.filter((other) => other === listingState).length,
      })),
      upcomingTripCount: state.upcomingTripCount,
    };
  }

  function buildCalendar(request: StandInRequest): OwnerCalendar {
    const { title } = findListing(request);
    return { title, today: '2027-03-01', lastDate: '2027-03-31', items: state.calendarEntries };
  }

  const createStateHandler = (nextState: OwnedListing['state']) => (request: StandInRequest) =>
    Object.assign(findListing(request), { state: nextState });

  const routes = [
    defineRoute('GET /me/listings', buildPage),
    defineRoute('GET /me/listings/:id', findListing),
    defineRoute<EarningEstimate>('GET /earning-estimate', () => state.earningEstimate),
    defineRoute<OwnedListing, ListingChanges>('POST /listings', ({ body }) => {
      const missingFields = [{ field: 'title', message: 'Add a title.' }];
      const draft = buildOwnedListing({ state: 'draft', title: '', missingFields, ...body });
      state.listings.unshift(draft);
      return draft;
    }),
    defineRoute<OwnedListing, ListingChanges>('PATCH /listings/:id', (request) =>
      Object.assign(findListing(request), request.body),
    ),
    defineRoute('DELETE /listings/:id', (request) => {
      state.listings.splice(state.listings.indexOf(findListing(request)), 1);
    }),
    defineRoute('POST /listings/:id/submit', createStateHandler('pending_review')),
    defineRoute('POST /listings/:id/pause', createStateHandler('paused')),
    defineRoute('POST /listings/:id/resume', createStateHandler('live')),
    defineRoute('GET /me/listings/:id/calendar', buildCalendar),
    defineRoute<OwnerCalendar, BlockDates>('POST /listings/:id/block', (request) => {
      state.calendarEntries.push(buildCalendarEntry(request.body));
      return buildCalendar(request);
    }),
    defineRoute<OwnerCalendar, BlockDates>('POST /listings/:id/unblock', (request) => {
      const { startDate, endDate } = request.body;
      state.calendarEntries = state.calendarEntries.filter(
        (entry) => entry.startDate < startDate || entry.endDate > endDate,
      );
      return buildCalendar(request);
    }),
  ];
  return { state, routes };
}
