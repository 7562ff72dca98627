import { impactAsync } from 'expo-haptics';
import { useRef, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, type IconName } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/ThemeProvider';

const ACTION_WIDTH = 96;

export function getArchiveAction(isArchived: boolean): { icon: IconName; label: string } {
  return isArchived
    ? { icon: 'archive-arrow-up-outline', label: chatStrings.unarchive }
    : { icon: 'archive-arrow-down-outline', label: chatStrings.archive };
}

interface SwipeToArchiveProps extends PropsWithChildren {
  label: string;
  isArchived: boolean;
  onPress: () => void;
  onToggleArchived: () => Promise<void>;
}

/** A pressable row. Screen readers get the swipe as an action of the row. */
export function SwipeToArchive({
  label,
  isArchived,
  onPress,
  onToggleArchived,
  children,
}: SwipeToArchiveProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row moves with the pointer, so the end of a swipe can also count as a press.
  const hasDraggedRef = useRef(false);
  const action = getArchiveAction(isArchived);

  async function completeSwipe() {
    void impactAsync();
    await onToggleArchived();
    // The row is still mounted if the request failed.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableOpenStartDrag={() => (hasDraggedRef.current = true)}
      onSwipeableWillOpen={completeSwipe}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name={action.icon} size={24} color="accent" />
          <Text variant="caption" color="onSelected" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {action.label}
          </Text>
        </View>
      )}
    >
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'toggleArchived', label: action.label }]}
        onAccessibilityAction={onToggleArchived}
        onPressIn={() => (hasDraggedRef.current = false)}
        onPress={() => hasDraggedRef.current || onPress()}
        style={({ pressed }) => pressed && styles.pressedRow}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.surface },
  pressedRow: { backgroundColor: colors.page },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.selected,
  },
}));
