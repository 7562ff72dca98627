import type { TimelineItem } from '@/components/ui';
import { progressStrings as strings } from '@/constants/strings/tripDetail';
import type { BookingDetail } from '@/services/api/generated';
import { formatWeekdayDate, getDateInZone } from '@/utils/calendarDates';
import { formatDateTime, formatTime, formatWeekdayDateTime } from '@/utils/instants';

const ENDED_EARLY_MARKER = { icon: 'close-circle', color: 'textSecondary' } as const;
const REPORTED_MARKER = { icon: 'alert-circle', color: 'error' } as const;

function getPartyNames({ role, otherParty }: BookingDetail) {
  return role === 'renter'
    ? { renter: strings.you, owner: otherParty.firstName }
    : { renter: otherParty.firstName, owner: strings.you };
}

function listPastSteps(booking: BookingDetail): TimelineItem[] {
  const { confirmedAt, disputedAt, completedAt, endReason } = booking;
  const { renter, owner } = getPartyNames(booking);
  const endedBeforeDispute = disputedAt && completedAt && completedAt !== booking.endedAt;
  const steps: [string, string | null, TimelineItem['marker']?][] = [
    [strings.requested(renter), confirmedAt ? null : booking.paidAt],
    [booking.isInstant ? strings.bookedInstantly(renter) : strings.accepted(owner), confirmedAt],
    [strings.checkedIn, booking.checkedInAt],
    [strings.tripEnded, endedBeforeDispute ? completedAt : null],
    [strings.reported, disputedAt, REPORTED_MARKER],
  ];
  if (endReason) {
    const marker = booking.state === 'completed' ? undefined : ENDED_EARLY_MARKER;
    steps.push([strings.endings(renter, owner)[endReason], booking.endedAt, marker]);
  }
  return steps.flatMap(([title, instant, marker]) =>
    instant
      ? [{ title, description: formatDateTime(instant, booking.timeZone), isDone: true, marker }]
      : [],
  );
}

function buildDeadlineStep(title: string, deadline: string, timeZone: string): TimelineItem {
  return { title, description: strings.by(formatWeekdayDateTime(deadline, timeZone)) };
}

function buildRequestStep(booking: BookingDetail, expiresAt: string): TimelineItem {
  const answerTitle =
    booking.role === 'owner' ? strings.answer : strings.awaitAnswer(booking.otherParty.firstName);
  return buildDeadlineStep(
    booking.paidAt ? answerTitle : strings.addCard,
    expiresAt,
    booking.timeZone,
  );
}

function buildHandoverSteps({ deadlines, startsAt, dueBackAt, timeZone }: BookingDetail) {
  const formatDay = (instant: string) => formatWeekdayDate(getDateInZone(instant, timeZone));
  const checkIn = strings.checkInFrom(
    formatDay(deadlines.checkInFrom),
    formatTime(deadlines.checkInFrom, timeZone),
    formatTime(startsAt, timeZone),
  );
  const checkOut = strings.checkOutBy(formatDay(dueBackAt), formatTime(dueBackAt, timeZone));
  return {
    checkIn: { title: strings.checkIn, description: checkIn },
    checkOut: { title: strings.checkOut, description: checkOut },
  };
}

function listNextSteps(booking: BookingDetail): TimelineItem[] {
  const { state, expiresAt, deadlines, timeZone } = booking;
  const { checkIn, checkOut } = buildHandoverSteps(booking);
  if (expiresAt) return [buildRequestStep(booking, expiresAt), checkIn, checkOut];
  if (state === 'confirmed') return [checkIn, checkOut];
  if (state === 'active') return [checkOut];
  if (state === 'disputed') return [{ title: strings.decision, description: strings.decisionHint }];
  if (!deadlines.reviewUntil) return [];
  return [buildDeadlineStep(strings.review, deadlines.reviewUntil, timeZone)];
}

/** What has happened to the booking, then what comes next and by when. */
export function buildTripProgress(booking: BookingDetail): TimelineItem[] {
  return [...listPastSteps(booking), ...listNextSteps(booking)];
}
