import { Timeline, type TimelineItem } from '@/components/ui';
import { disputeStrings, reasonStrings } from '@/constants/strings/disputes';
import type { Role } from '@/services/api/generated';
import { formatWeekdayDateTime } from '@/utils/instants';
import { joinFacts } from '@/utils/text';

import type { DisputeProps } from './DisputeStatusBadge';

const ROLES: Role[] = ['renter', 'owner'];

function describeReport({ booking, dispute: { reporterRole } }: DisputeProps): string {
  if (reporterRole === null) return disputeStrings.nobodyCheckedIn;
  if (reporterRole === booking.role) return disputeStrings.reportedByYou;
  return disputeStrings.reportedBy(booking.otherParty.firstName);
}

function describeMissingAnswer({ booking, dispute }: DisputeProps): string {
  if (dispute.decision) return disputeStrings.noAnswer;
  if (dispute.isDecidable) return disputeStrings.answerOverdue;
  return disputeStrings.answerDue(formatWeekdayDateTime(dispute.answerDeadline, booking.timeZone));
}

function buildAnswerItem({ booking, dispute }: DisputeProps, role: Role): TimelineItem {
  const statement = dispute.statements.find(({ authorRole }) => authorRole === role);
  const isOwn = role === booking.role;
  const name = booking.otherParty.firstName;
  if (!statement) {
    const title = isOwn ? disputeStrings.yourAnswer : disputeStrings.answerOf(name);
    return { title, description: describeMissingAnswer({ booking, dispute }) };
  }
  return {
    title: isOwn ? disputeStrings.youAnswered : disputeStrings.answeredBy(name),
    description: formatWeekdayDateTime(statement.createdAt, booking.timeZone),
    isDone: true,
  };
}

export function DisputeTimeline(props: DisputeProps) {
  const { createdAt, decision, reason, reporterRole } = props.dispute;
  const formatInstant = (instant: string) => formatWeekdayDateTime(instant, props.booking.timeZone);
  const items: TimelineItem[] = [
    {
      title: describeReport(props),
      description: joinFacts(reasonStrings[reason].label, formatInstant(createdAt)),
      isDone: true,
    },
    ...ROLES.filter((role) => role !== reporterRole).map((role) => buildAnswerItem(props, role)),
    decision
      ? {
          title: disputeStrings.weDecided,
          description: formatInstant(decision.decidedAt),
          isDone: true,
        }
      : { title: disputeStrings.weDecide, description: disputeStrings.noMoneyMoves },
  ];
  return <Timeline items={items} />;
}
