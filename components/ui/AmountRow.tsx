import { StyleSheet } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function AmountRow({ label, value, isTotal }: AmountRowProps) {
  const variant = isTotal ? 'cardTitle' : 'body';
  return (
    <Row accessible justify="between" gap="lg">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, maxWidth: '65%' },
});
