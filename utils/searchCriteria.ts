import type { DateRange } from './dateSelection';
import type { MapPoint } from './mapRegion';
import { formatNumber } from './numbers';

export interface SearchPlace extends MapPoint {
  /** Completes "near …". */
  name: string;
  label: string;
  currency: string;
}

export interface ListingFilters {
  /** In minor units of the place's currency. */
  minPrice?: number;
  maxPrice?: number;
  minSeats?: number;
  transmission?: 'auto' | 'manual';
  minLengthFt?: number;
  maxLengthFt?: number;
  instantBook?: boolean;
}

export interface SearchCriteria {
  place: SearchPlace | null;
  dates: DateRange | null;
  kind: 'all' | 'vehicle' | 'boat';
  filters: ListingFilters;
}

const MAX_MATCH_COUNT = 100;
const PRICE_STOP_MANTISSAS = [10, 15, 20, 25, 30, 40, 50, 60, 80];
const PRICE_STOP_COUNT = 16;

/** Leaves out the filters that the sheet hides for `kind`. They apply again with another kind. */
function getApplicableFilters({ kind, filters }: SearchCriteria): ListingFilters {
  const { transmission, minLengthFt, maxLengthFt, ...sharedFilters } = filters;
  return {
    ...sharedFilters,
    ...(kind !== 'boat' && { transmission }),
    ...(kind !== 'vehicle' && { minLengthFt, maxLengthFt }),
  };
}

/** Builds the parameters that the list and the map have in common. */
export function buildSearchParameters(criteria: SearchCriteria) {
  const { place, dates, kind } = criteria;
  return {
    lat: place?.lat,
    lng: place?.lng,
    kind: kind === 'all' ? undefined : kind,
    ...dates,
    ...getApplicableFilters(criteria),
  };
}

/** A range counts once, whether one or both of its bounds are set. */
export function countActiveFilters(criteria: SearchCriteria): number {
  const filters = getApplicableFilters(criteria);
  return [
    filters.minPrice ?? filters.maxPrice,
    filters.minSeats,
    filters.transmission,
    filters.minLengthFt ?? filters.maxLengthFt,
    filters.instantBook,
  ].filter(Boolean).length;
}

/** The API stops counting at 100. */
export function formatMatchCount(matchCount: number): string {
  return formatNumber(matchCount) + (matchCount >= MAX_MATCH_COUNT ? '+' : '');
}

/** Lists round prices below `highestPrice`, so that the price slider suits any currency. */
export function listPriceStops(highestPrice: number): number[] {
  const stops: number[] = [];
  for (let scale = 1; scale < highestPrice; scale *= 10) {
    stops.push(...PRICE_STOP_MANTISSAS.map((mantissa) => mantissa * scale));
  }
  return stops.filter((stop) => stop < highestPrice).slice(-PRICE_STOP_COUNT);
}
