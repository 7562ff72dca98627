import { priceStrings } from '@/constants/strings/checkout';
import { moneyStrings as strings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';
import { formatDateTime } from '@/utils/instants';
import { formatMoney } from '@/utils/money';

import { buildChargeLines, buildRateLine, type PriceLine } from './PriceRows';

interface MoneySummary {
  title: string;
  /** Null when no money moved. */
  breakdown: { lines: PriceLine[]; total: PriceLine } | null;
  status: string;
}

function describeRefundTerms(booking: BookingDetail): string {
  const { deadlines, timeZone } = booking;
  const lateRefund = formatMoney(booking.lateRefund, booking.currency);
  if (!booking.allowedActions.includes('cancel')) return '';
  return deadlines.fullRefundUntil
    ? strings.fullRefundUntil(formatDateTime(deadlines.fullRefundUntil, timeZone), lateRefund)
    : strings.lateRefund(lateRefund);
}

function describePayment(booking: BookingDetail): string {
  const { refundedAmount, currency } = booking;
  const card = strings.card(booking.cardLastDigits);
  if (refundedAmount > 0) return strings.refunded(formatMoney(refundedAmount, currency), card);
  if (booking.capturedAmount > 0) {
    return `${strings.charged(card)} ${describeRefundTerms(booking)}`.trim();
  }
  return booking.paidAt
    ? strings.authorized(card, booking.otherParty.firstName)
    : strings.notCharged;
}

function summarizePayment(booking: BookingDetail): MoneySummary {
  const { total, refundedAmount, capturedAmount } = booking;
  const title = strings.renterTitle;
  if (booking.endedAt && capturedAmount === 0) {
    return { title, breakdown: null, status: strings.neverCharged };
  }
  const lines = [
    ...buildChargeLines(booking),
    { label: priceStrings.refund, amount: -refundedAmount },
  ];
  const label = capturedAmount > 0 ? priceStrings.totalPaid : priceStrings.total;
  return {
    title,
    breakdown: { lines, total: { label, amount: total - refundedAmount } },
    status: describePayment(booking),
  };
}

function listEarningLines(booking: BookingDetail): PriceLine[] {
  const award = booking.depositState === 'captured' ? booking.depositAward : 0;
  if (booking.endReason === 'dispute_decided') {
    return [
      { label: strings.decidedShare, amount: booking.ownerEarning - award },
      { label: priceStrings.depositCharge, amount: award },
    ];
  }
  if (booking.state === 'cancelled') {
    return [{ label: strings.lateCancellationShare, amount: booking.ownerEarning }];
  }
  return [buildRateLine(booking), { label: strings.ownerFee, amount: -booking.ownerFee }];
}

function describeEarning({ state, deadlines, timeZone }: BookingDetail): string {
  if (state === 'disputed') return strings.earningDisputed;
  if (!deadlines.earningAvailableAt) return strings.earningExpected;
  return strings.earningFrom(formatDateTime(deadlines.earningAvailableAt, timeZone));
}

function summarizeEarning(booking: BookingDetail): MoneySummary {
  const title = strings.ownerTitle;
  if (booking.ownerEarning === 0) return { title, breakdown: null, status: strings.noEarning };
  const total = { label: strings.youEarn, amount: booking.ownerEarning };
  return {
    title,
    breakdown: { lines: listEarningLines(booking), total },
    status: describeEarning(booking),
  };
}

export function summarizeMoney(booking: BookingDetail): MoneySummary {
  return booking.role === 'renter' ? summarizePayment(booking) : summarizeEarning(booking);
}

/** Null when the booking has no deposit, or ended as a request. */
export function summarizeDeposit(booking: BookingDetail): PriceLine | null {
  const { depositState, depositAmount, deadlines, timeZone } = booking;
  if (depositState === 'none' || (booking.endedAt && !booking.confirmedAt)) return null;
  if (depositState === 'awarded' || depositState === 'captured') {
    return { label: strings.deposit[depositState], amount: booking.depositAward };
  }
  let label = strings.deposit[depositState];
  if (deadlines.depositHoldAt) {
    label = strings.deposit.scheduledFor(formatDateTime(deadlines.depositHoldAt, timeZone));
  } else if (depositState === 'held' && deadlines.reportUntil) {
    label = strings.deposit.heldUntil(formatDateTime(deadlines.reportUntil, timeZone));
  }
  return { label, amount: depositAmount };
}
