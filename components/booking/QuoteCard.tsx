import { Card, Divider, Notice, Rating, ThumbnailRow } from '@/components/ui';
import { checkoutStrings, priceStrings } from '@/constants/strings/checkout';
import type { Quote } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { formatTime } from '@/utils/instants';
import { formatMoney } from '@/utils/money';
import { joinFacts } from '@/utils/text';

import { buildChargeLines, PriceRows } from './PriceRows';

export function QuoteCard({ quote }: { quote: Quote }) {
  const { listing, currency } = quote;
  const subtitle = joinFacts(
    formatDateRange(quote.startDate, quote.endDate),
    checkoutStrings.pickUpAt(formatTime(quote.startsAt, quote.timeZone)),
  );
  return (
    <Card>
      <ThumbnailRow imageUrl={listing.photoUrl} title={listing.title} subtitle={subtitle}>
        <Rating average={listing.ratingAvg} count={listing.ratingCount} />
      </ThumbnailRow>
      <Divider />
      <PriceRows
        currency={currency}
        lines={buildChargeLines(quote)}
        total={{ label: priceStrings.total, amount: quote.total }}
      />
      {quote.depositAmount > 0 && (
        <Notice
          icon="shield-check-outline"
          message={priceStrings.deposit}
          value={formatMoney(quote.depositAmount, currency)}
        />
      )}
    </Card>
  );
}
