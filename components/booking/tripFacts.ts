import type { BookedListing } from '@/services/api/generated';

/** "Miami" of "Miami, Florida". */
export function getTown({ placeLabel }: BookedListing): string {
  return placeLabel.replace(/,.*/, '');
}
