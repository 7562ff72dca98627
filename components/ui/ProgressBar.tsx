import { View } from 'react-native';

import { radius } from '@/constants/radius';
import { createThemedStyles } from '@/providers/ThemeProvider';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    alignSelf: 'stretch',
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  bar: { flex: 1, borderRadius: radius.full, backgroundColor: colors.accent },
}));
