import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { CompactText } from './Text';

/** The bar at the bottom of a screen, padded to stay clear of the home indicator. */
export function BottomBar(props: Omit<ViewProps, 'style'>) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <CompactText>
      <View style={[styles.bar, { paddingBottom }]} {...props} />
    </CompactText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
