import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Sheet, Touchable } from '@/components/ui';
import { lightColors } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';

import { getFlag } from '../settings';
import { DevPanel } from './DevPanel';

/** A handle on the screen's edge that opens the test logins and the device switches. */
export function DevOverlay() {
  const [isHidden, setIsHidden] = useState(() => getFlag('isOverlayHidden'));
  const [isOpen, setIsOpen] = useState(false);
  if (isHidden) return null;

  return (
    <>
      <Touchable aria-label="Dev tools" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="wrench-outline" size={16} color="onAccent" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dev tools">
        <DevPanel onClose={() => setIsOpen(false)} onHide={() => setIsHidden(true)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    paddingHorizontal: 2,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radius.field,
    borderBottomLeftRadius: radius.field,
    backgroundColor: lightColors.accent,
  },
});
