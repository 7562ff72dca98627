import type { PropsWithChildren } from 'react';

import { Badge, Card, Notice, Row, Text, type BadgeTone, type IconName } from '@/components/ui';
import { licenceStrings } from '@/constants/strings/account';
import type { LicenceStatus } from '@/services/api/generated';

import type { LicenceKind } from './LicencePhotoField';
import { LicenceUpload } from './LicenceUpload';

const STATUS_BADGES: Record<LicenceStatus, { tone: BadgeTone; icon?: IconName }> = {
  missing: { tone: 'neutral' },
  pending: { tone: 'waiting', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check-decagram' },
  rejected: { tone: 'error', icon: 'alert-circle-outline' },
};

interface LicenceCardProps extends PropsWithChildren {
  kind: LicenceKind;
  status: LicenceStatus;
  rejectionReason: string | null;
}

export function LicenceCard({ kind, status, rejectionReason, children }: LicenceCardProps) {
  return (
    <Card>
      <Row justify="between" wrap>
        <Text role="heading" variant="cardTitle">
          {licenceStrings.names[kind]}
        </Text>
        <Badge label={licenceStrings.statuses[status]} {...STATUS_BADGES[status]} />
      </Row>
      {status === 'pending' && (
        <Text variant="small" color="textSecondary">
          {licenceStrings.pendingExplanation}
        </Text>
      )}
      {rejectionReason !== null && (
        <Notice tone="error" title={licenceStrings.rejectedTitle} message={rejectionReason} />
      )}
      <LicenceUpload kind={kind} />
      {children}
    </Card>
  );
}
