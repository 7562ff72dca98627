import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function IconRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={17} color="accentIcon" />
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
