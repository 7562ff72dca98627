import { Card, Timeline, type TimelineItem } from '@/components/ui';
import { checkoutStrings } from '@/constants/strings/checkout';
import type { Quote } from '@/services/api/generated';
import { formatDateTime, formatInstantDate } from '@/utils/instants';
import { formatMoney } from '@/utils/money';

import { LocalTimeNote } from './LocalTimeNote';

const strings = checkoutStrings.timeline;

function buildChargeItem({ timeline, listing, total, currency, timeZone }: Quote): TimelineItem {
  const value = formatMoney(total, currency);
  if (!timeline.answerDeadline) return { title: strings.now, description: strings.charged, value };
  return {
    title: strings.onAcceptance(listing.ownerFirstName),
    description: strings.chargedIfAnswered(formatInstantDate(timeline.answerDeadline, timeZone)),
    value,
  };
}

function buildRefundItem({ timeline, startsAt, currency, timeZone }: Quote): TimelineItem {
  const describeRefund = timeline.fullRefundDeadline ? strings.fullRefund : strings.lateRefund;
  return {
    title: strings.until(formatDateTime(timeline.fullRefundDeadline ?? startsAt, timeZone)),
    description: describeRefund(formatMoney(timeline.lateRefund, currency)),
  };
}

function buildDepositItems({ timeline, depositAmount, currency, timeZone }: Quote): TimelineItem[] {
  const { depositHoldAt, depositReleaseAt } = timeline;
  if (!depositReleaseAt) return [];
  const releaseDate = formatInstantDate(depositReleaseAt, timeZone);
  const description = depositHoldAt
    ? strings.deferredDepositReleased(formatInstantDate(depositHoldAt, timeZone), releaseDate)
    : strings.depositReleased(releaseDate);
  return [{ title: strings.afterReturn, description, value: formatMoney(depositAmount, currency) }];
}

export function MoneyTimelineCard({ quote }: { quote: Quote }) {
  return (
    <Card title={strings.title}>
      <Timeline
        items={[buildChargeItem(quote), buildRefundItem(quote), ...buildDepositItems(quote)]}
      />
      <LocalTimeNote trip={quote} />
    </Card>
  );
}
