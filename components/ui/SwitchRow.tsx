import { Switch as NativeSwitch, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { useTheme } from '@/providers/ThemeProvider';

import { Row } from './Layout';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.fieldBorder, true: colors.accentIcon }}
      ios_backgroundColor={colors.fieldBorder}
      thumbColor={colors.onHeader}
    />
  );
}

export function SwitchRow({ description, ...props }: SwitchProps & RowLabelProps) {
  return (
    <Row gap="lg" style={styles.row}>
      <RowLabel label={props.label} description={description} />
      <Switch {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET },
});
