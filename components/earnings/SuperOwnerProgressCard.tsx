import { Card, Column, Icon, Notice, ProgressBar, Row, Skeleton, Text } from '@/components/ui';
import { radius } from '@/constants/radius';
import { commonStrings } from '@/constants/strings/common';
import { superOwnerStrings as strings } from '@/constants/strings/earnings';
import { useGetSuperOwnerProgressQuery } from '@/services/api/earnings';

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
  const { data: progress, isFetching, refetch } = useGetSuperOwnerProgressQuery();
  if (!progress && isFetching) return <Skeleton height={CARD_HEIGHT} radius={radius.card} />;
  if (!progress) {
    const action = { label: commonStrings.retry, onPress: refetch };
    return <Notice tone="neutral" message={strings.loadFailed} action={action} />;
  }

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
