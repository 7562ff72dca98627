import { StyleSheet } from 'react-native';

import { commonStrings } from '@/constants/strings/common';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { Text } from './Text';

interface StepperProps extends RowLabelProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: StepperProps) {
  return (
    <Row gap="xs">
      <RowLabel label={label} description={description} />
      <IconButton
        icon="minus"
        variant="tinted"
        label={commonStrings.decrease(label)}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="tinted"
        label={commonStrings.increase(label)}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});
