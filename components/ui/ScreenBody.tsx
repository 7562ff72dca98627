import { use, type PropsWithChildren, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/providers/ThemeProvider';

import { FooterOverlapContext } from './Screen';

/** Room below the focused field for its error or its button, at the default text size. */
const FIELD_CLEARANCE = 72;

interface BodyProps extends PropsWithChildren {
  contentStyle?: StyleProp<ViewStyle>;
}

export function useBodyBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.xl;
}

export function ScrollBody({
  onRefresh,
  contentStyle,
  children,
}: BodyProps & { onRefresh?: () => unknown }) {
  const { colors } = useTheme();
  const paddingBottom = useBodyBottomPadding();
  const { isRefreshing, refresh } = usePullToRefresh(async () => onRefresh?.());
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accentIcon}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

export function FormBody({
  ref,
  contentStyle,
  children,
}: BodyProps & { ref?: Ref<KeyboardAwareScrollViewRef> }) {
  const paddingBottom = useBodyBottomPadding();
  const footerOverlap = use(FooterOverlapContext);
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerOverlap + FIELD_CLEARANCE * Math.min(fontScale, MAX_FONT_SCALE)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, styles.form, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
  form: { gap: spacing.lg },
});
