import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { FontScaleLimitContext, Text } from './Text';

const ANIMATION = { duration: 220 };

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/**
 * The native modal around the sheet handles Android's back button and confines screen readers.
 * iOS can refuse a modal while another one is closing, so a sheet that leads to a second step
 * changes its own content and does not open another sheet.
 */
export function Sheet({ isOpen, onClose, title, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  if (!isOpen) return null;
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <View style={styles.root}>
          {/* A bar that opens a sheet must not pass its font scale limit on. */}
          <FontScaleLimitContext value={MAX_FONT_SCALE}>
            {' '}
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              // Sliders in the content keep their horizontal gestures.
              activeOffsetY={[-spacing.md, spacing.md]}
              topInset={insets.top + spacing.lg}
              animationConfigs={ANIMATION}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Handle}
              onClose={onClose}
            >
              <BottomSheetScrollView>
                <Column gap="lg" style={[styles.content, { paddingBottom }]}>
                  <Row justify="between">
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                    <IconButton
                      icon="close"
                      label={commonStrings.close}
                      onPress={() => sheetRef.current?.close()}
                      style={styles.closeButton}
                    />
                  </Row>
                  {children}
                </Column>
              </BottomSheetScrollView>
            </BottomSheet>
          </FontScaleLimitContext>
        </View>
        {footer ? <BottomBar>{footer}</BottomBar> : null}
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.skeleton,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  closeButton: { margin: -spacing.sm },
}));
