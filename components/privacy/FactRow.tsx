import { Column, Icon, Row, Text, type IconName } from '@/components/ui';

export function FactRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md">
      <Icon name={icon} color="accentIcon" />
      <Column fill>
        <Text variant="small">{text}</Text>
      </Column>
    </Row>
  );
}
