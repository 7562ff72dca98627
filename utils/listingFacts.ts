import { listingFactStrings } from '@/constants/strings/listingDetail';

import { formatNumber } from './numbers';
import { joinFacts, pluralize } from './text';

export const LISTING_KIND_ICONS = { vehicle: 'car-outline', boat: 'sail-boat' } as const;

const HOURS_PER_DAY = 24;

interface ListingSpecs {
  seats: number | null;
  transmission: keyof typeof listingFactStrings.transmissions | null;
  lengthFt: number | null;
}

export function formatLength(lengthFt: number): string {
  return listingFactStrings.feet(formatNumber(lengthFt));
}

/** "38 ft · 10 seats" or "Automatic · 5 seats" */
export function formatListingSpecs({ seats, transmission, lengthFt }: ListingSpecs): string {
  return joinFacts(
    lengthFt !== null && formatLength(lengthFt),
    transmission && listingFactStrings.transmissions[transmission],
    seats !== null && pluralize(seats, 'seat'),
  );
}

/** "12 hours" or "2 days" */
export function formatAdvanceNotice(hours: number): string {
  return hours % HOURS_PER_DAY === 0
    ? pluralize(hours / HOURS_PER_DAY, 'day')
    : pluralize(hours, 'hour');
}

/** "Miami" of "Miami, Florida". */
export function getTown({ placeLabel }: { placeLabel: string }): string {
  return placeLabel.replace(/,.*/, '');
}
