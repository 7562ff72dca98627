import { Text } from '@/components/ui';
import { priceStrings } from '@/constants/strings/checkout';
import type { BookingSummary } from '@/services/api/generated';
import { formatDateTime } from '@/utils/instants';
import { getTown } from '@/utils/listingFacts';

type Trip = Pick<BookingSummary, 'startsAt' | 'timeZone' | 'listing'>;

/** Shown only when the listing's time differs from the device's. */
export function LocalTimeNote({ trip: { startsAt, timeZone, listing } }: { trip: Trip }) {
  if (formatDateTime(startsAt, timeZone) === formatDateTime(startsAt)) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {priceStrings.localTime(getTown(listing))}
    </Text>
  );
}
