import { Card, Column, Icon, ProgressBar, QuerySection, Row, Text } from '@/components/ui';
import { superOwnerStrings as strings } from '@/constants/strings/earnings';
import { useGetSuperOwnerProgressQuery } from '@/services/api/earnings';
import type { SuperOwnerProgress } from '@/services/api/generated';

import {
  describeCriteria,
  describeStatus,
  type CriterionDescription,
} from './superOwnerDescriptions';

const CARD_HEIGHT = 208;

function CriterionRow({ label, valueText, progress, isMet }: CriterionDescription) {
  return (
    <Column gap="xs">
      <Row justify="between">
        <Text variant="small">{label}</Text>
        <Row gap="xs">
          <Text variant="smallStrong">{valueText}</Text>
          {isMet && <Icon name="check-circle" size={17} color="success" />}
        </Row>
      </Row>
      <ProgressBar
        progress={progress}
        label={`${label}: ${valueText}, ${isMet ? strings.met : strings.notMet}`}
      />
    </Column>
  );
}

export function SuperOwnerProgressCard() {
  const query = useGetSuperOwnerProgressQuery();
  return (
    <QuerySection query={query} errorMessage={strings.loadFailed} skeletonHeight={CARD_HEIGHT}>
      {(progress) => <ProgressCard progress={progress} />}
    </QuerySection>
  );
}

function ProgressCard({ progress }: { progress: SuperOwnerProgress }) {
  const { title, note } = describeStatus(progress);
  return (
    <Card>
      <Row>
        <Icon name="crown" size={20} color="accentIcon" />
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      </Row>
      {note !== undefined && (
        <Text variant="small" color="textSecondary">
          {note}
        </Text>
      )}
      <Column gap="sm">
        {describeCriteria(progress).map((criterion) => (
          <CriterionRow key={criterion.label} {...criterion} />
        ))}
      </Column>
    </Card>
  );
}
