import { listingFactStrings } from '@/constants/strings/listingDetail';

import { formatNumber } from './numbers';
import { joinFacts, pluralize } from './text';

export const LISTING_KIND_ICONS = { vehicle: 'car-outline', boat: 'sail-boat' } as const;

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
