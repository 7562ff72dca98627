import type { BadgeTone, IconName } from '@/components/ui';
import { statusStrings } from '@/constants/strings/trips';
import type { BookingState, BookingSummary } from '@/services/api/generated';
import { formatTimeLeft } from '@/utils/instants';
import { joinFacts } from '@/utils/text';

interface BookingStatus {
  label: string;
  tone: BadgeTone;
  icon: IconName;
}

const STATE_STYLES: Record<BookingState, Omit<BookingStatus, 'label'>> = {
  requested: { tone: 'waiting', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check-circle' },
  active: { tone: 'info', icon: 'key-outline' },
  completed: { tone: 'neutral', icon: 'flag-checkered' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  expired: { tone: 'neutral', icon: 'timer-sand-complete' },
  cancelled: { tone: 'error', icon: 'close-circle-outline' },
  disputed: { tone: 'error', icon: 'alert-outline' },
};

function describeRequest({ role, paidAt, otherParty }: BookingSummary): string {
  if (!paidAt) return statusStrings.cardNeeded;
  if (role === 'owner') return statusStrings.needsAnswer;
  return statusStrings.waitingFor(otherParty.firstName);
}

/** Whatever needs the user's attention takes precedence over the name of the state. */
export function getBookingStatus(booking: BookingSummary, now: number): BookingStatus {
  const { state, expiresAt, role } = booking;
  const style = STATE_STYLES[state];
  if (expiresAt) {
    return { ...style, label: joinFacts(describeRequest(booking), formatTimeLeft(expiresAt, now)) };
  }
  if (booking.depositState === 'declined' && (state === 'confirmed' || state === 'active')) {
    const label = role === 'renter' ? statusStrings.cardNeeded : statusStrings.noDeposit;
    return { label, tone: 'error', icon: 'credit-card-off-outline' };
  }
  if (booking.weatherProposedBy) {
    return { label: statusStrings.weatherProposed, tone: 'waiting', icon: 'weather-windy' };
  }
  if (state === 'active' && now > Date.parse(booking.dueBackAt)) {
    return { label: statusStrings.overdue, tone: 'error', icon: 'clock-alert-outline' };
  }
  if (state === 'completed' && booking.allowedActions.includes('review')) {
    return { label: statusStrings.awaitingReview, tone: 'waiting', icon: 'star-outline' };
  }
  if (booking.endReason === 'withdrawn') {
    return { ...STATE_STYLES.declined, label: statusStrings.withdrawn };
  }
  return { ...style, label: statusStrings[state] };
}
