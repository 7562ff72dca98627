import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingToken } from '@/constants/spacing';
import { useTheme } from '@/providers/ThemeProvider';

interface ColumnProps extends ViewProps {
  gap?: SpacingToken;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  justify?: 'between' | 'center';
  wrap?: boolean;
}

export function Row({ gap = 'sm', fill, justify, wrap, style, ...props }: RowProps) {
  const modifiers = [fill && styles.fill, justify && styles[justify], wrap && styles.wrap];
  const gaps = { columnGap: spacing[gap], rowGap: spacing[gap] };
  return <View style={[styles.row, gaps, modifiers, style]} {...props} />;
}

export function Column({ gap = 'md', fill, style, ...props }: ColumnProps) {
  return <View style={[{ gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  between: { justifyContent: 'space-between' },
  center: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1 },
});
