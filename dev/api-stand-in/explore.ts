import type {
  AlternativeDates,
  AvailabilityAlertPage,
  AvailabilityAlertResponse,
  ListingCard,
  ListingCardPage,
  ListingDetail,
  ListingUnavailability,
  MapMarkers,
  PlaceResult,
  PlaceResultList,
  SavedListingIds,
  SearchedDates,
  SearchPage,
  SearchSort,
} from '@/services/api/generated';

import { defineRoute, StandInError, type StandInRequest } from './routes';

const PAGE_SIZE = 20;

export const MIAMI: PlaceResult = {
  id: 1,
  name: 'Miami',
  label: 'Miami, Florida',
  region: 'Florida',
  country: 'United States',
  countryCode: 'US',
  currency: 'USD',
  lat: 25.77,
  lng: -80.19,
};

/** One record serves as both the card and the detail of a listing. */
type PublicListing = ListingDetail & ListingCard;

export function buildPublicListing(overrides: Partial<PublicListing> = {}): PublicListing {
  return {
    id: 'listing-1',
    kind: 'vehicle',
    state: 'live',
    isOwn: false,
    title: 'Aldren Meridian sedan',
    description: 'Clean, comfortable and well kept.',
    make: 'Aldren',
    model: 'Meridian',
    year: 2023,
    seats: 5,
    transmission: 'auto',
    lengthFt: null,
    needsSkipper: null,
    rules: 'No smoking.',
    dailyPrice: 5000,
    depositAmount: 20000,
    currency: 'USD',
    instantBook: false,
    ratingAvg: 4.9,
    ratingCount: 12,
    tripCount: 14,
    superOwner: false,
    photos: ['/images/front', '/images/side', '/images/back', '/images/inside'],
    placeLabel: 'Miami, Florida',
    lat: 25.77,
    lng: -80.2,
    areaRadiusMeters: 750,
    ownerId: 'owner-1',
    createdAt: '2026-03-01T12:00:00Z',
    distanceKm: null,
    tripTotal: null,
    handoverTime: '10:00:00',
    timeZone: 'America/New_York',
    minimumDays: 1,
    advanceNoticeHours: 0,
    owner: {
      id: 'owner-1',
      firstName: 'Daniel',
      avatarUrl: null,
      ratingAvg: 4.9,
      ratingCount: 40,
      tripCount: 46,
      licenceStatus: 'approved',
      superOwner: false,
      answerRate: 0.98,
    },
    ...overrides,
  };
}

function createState() {
  const unavailability: ListingUnavailability = {
    items: [],
    today: '2027-03-01',
    minimumDays: 1,
    maximumDays: 30,
    advanceNoticeHours: 0,
    tripOptions: [],
  };
  const markers: MapMarkers = { pins: [], clusters: [] };
  return {
    listings: [buildPublicListing()],
    places: [MIAMI],
    savedListingIds: new Set<string>(),
    alerts: new Map<string, AvailabilityAlertResponse>(),
    /** Null means that any dates are available. */
    alternativeDates: null as SearchedDates[] | null,
    hidesOtherCurrencies: false,
    unavailability,
    markers,
  };
}

export function createExploreStandIn() {
  const state = createState();

  function findListing({ params }: StandInRequest): PublicListing {
    const listing = state.listings.find(({ id }) => id === params.id);
    if (!listing) throw new StandInError(404, 'listing_not_found', 'This listing isn’t available.');
    return listing;
  }

  function buildSearchPage({ query }: StandInRequest): SearchPage {
    const matches = state.listings.filter(({ kind }) => kind === (query.kind ?? kind));
    const offset = Number(query.cursor ?? 0);
    const nextOffset = offset + PAGE_SIZE;
    return {
      items: matches.slice(offset, nextOffset),
      nextCursor: nextOffset < matches.length ? String(nextOffset) : null,
      matchCount: offset === 0 ? matches.length : null,
      sort: (query.sort ?? 'nearest') as SearchSort,
      priceCurrency: state.hidesOtherCurrencies ? MIAMI.currency : null,
      hidesOtherCurrencies: state.hidesOtherCurrencies,
    };
  }

  function createAlert(request: StandInRequest<SearchedDates>): AvailabilityAlertResponse {
    const { id: listingId, title: listingTitle } = findListing(request);
    const alert = {
      id: `alert-${state.alerts.size + 1}`,
      listingId,
      listingTitle,
      listingPhoto: null,
      ...request.body,
    };
    state.alerts.set(alert.id, alert);
    return alert;
  }

  const routes = [
    defineRoute<PlaceResultList>('GET /places', ({ query }) => ({
      items: state.places.filter(({ name }) =>
        name.toLowerCase().startsWith(query.query?.toLowerCase() ?? ''),
      ),
    })),
    defineRoute<PlaceResult>('GET /places/nearest', () => MIAMI),
    defineRoute('GET /listings', buildSearchPage),
    defineRoute<MapMarkers>('GET /map-markers', () => state.markers),
    defineRoute<ListingDetail>('GET /listings/:id', findListing),
    defineRoute<ListingUnavailability>(
      'GET /listings/:id/unavailability',
      () => state.unavailability,
    ),
    defineRoute<AlternativeDates>('GET /listings/:id/alternative-dates', () => ({
      isAvailable: state.alternativeDates === null,
      isTaken: state.alternativeDates !== null,
      items: state.alternativeDates ?? [],
      alertId: [...state.alerts.keys()][0] ?? null,
    })),
    defineRoute('POST /listings/:id/availability-alerts', createAlert),
    defineRoute<AvailabilityAlertPage>('GET /me/availability-alerts', () => ({
      items: [...state.alerts.values()],
      nextCursor: null,
    })),
    defineRoute(
      'DELETE /me/availability-alerts/:id',
      ({ params }) => void state.alerts.delete(params.id ?? ''),
    ),
    defineRoute<SavedListingIds>('GET /me/saved-listing-ids', () => ({
      listingIds: [...state.savedListingIds],
    })),
    defineRoute<ListingCardPage>('GET /me/saved-listings', () => ({
      items: state.listings.filter(({ id }) => state.savedListingIds.has(id)),
      nextCursor: null,
    })),
    defineRoute(
      'PUT /me/saved-listings/:id',
      (request) => void state.savedListingIds.add(findListing(request).id),
    ),
    defineRoute(
      'DELETE /me/saved-listings/:id',
      (request) => void state.savedListingIds.delete(findListing(request).id),
    ),
  ];
  return { state, routes };
}
