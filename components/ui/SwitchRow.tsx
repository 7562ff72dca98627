import { StyleSheet, Switch } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/spacing';
import { useTheme } from '@/providers/ThemeProvider';

import { Row } from './Layout';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row gap="lg" style={styles.row}>
      <RowLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.fieldBorder, true: colors.accentIcon }}
        ios_backgroundColor={colors.fieldBorder}
        thumbColor={colors.onHeader}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET },
});
