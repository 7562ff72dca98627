import { useNavigation } from '@react-navigation/native';

import { Button, Card, FactRow, Timeline } from '@/components/ui';
import { deletionStrings as strings } from '@/constants/strings/privacy';
import type { DeletionStatus } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/instants';

import { AffectedTripsCard } from './AffectedTripsCard';
import { PrivacyIntroduction } from './PrivacyIntroduction';

interface PendingDeletionProps {
  status: DeletionStatus;
  requestedAt: string;
}

export function PendingDeletion({ status, requestedAt }: PendingDeletionProps) {
  const navigation = useNavigation();
  const deadline = formatInstantDate(status.deadline);
  const steps = [
    { title: strings.requestedStep, description: formatInstantDate(requestedAt), isDone: true },
    {
      title: strings.undoStep,
      description: strings.undoUntil(formatInstantDate(status.earliestClosureAt)),
    },
    { title: strings.closureStep, description: strings.closureBy(deadline) },
  ];
  return (
    <>
      <PrivacyIntroduction
        icon="timer-sand"
        heading={strings.pendingHeading}
        text={strings.pendingNotice(deadline)}
      />
      <Card>
        <Timeline items={steps} />
      </Card>
      {status.blockers.length > 0 && (
        <Card title={strings.blockersTitle}>
          {status.blockers.map((blocker) => (
            <FactRow key={blocker} icon="clock-outline" text={strings.blockers[blocker]} />
          ))}
          {status.blockers.includes('missing_payout_account') && (
            <Button
              size="small"
              variant="outline"
              label={strings.openEarnings}
              onPress={() => navigation.navigate('Tabs', { screen: 'Earnings' }, { pop: true })}
            />
          )}
        </Card>
      )}
      <AffectedTripsCard title={strings.remainingTitle} trips={status.remainingTrips} />
    </>
  );
}
