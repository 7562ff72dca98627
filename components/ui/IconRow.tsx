import { StyleSheet } from 'react-native';

import type { SpacingToken } from '@/constants/spacing';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconRowProps {
  icon: IconName;
  text: string;
}

/** A note or hint in secondary text. */
export function IconRow({ icon, text, gap }: IconRowProps & { gap?: SpacingToken }) {
  return (
    <Row gap={gap} style={styles.row}>
      <Icon name={icon} size={17} color="accentIcon" />
      <Text variant="small" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

/** One of the facts that a card lists as its main content. */
export function FactRow({ icon, text }: IconRowProps) {
  return (
    <Row gap="md">
      <Icon name={icon} size={20} color="accentIcon" />
      <Text variant="small">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
});
