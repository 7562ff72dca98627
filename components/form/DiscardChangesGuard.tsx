import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

/** Asks before any way of going back (button, swipe, Android's back) loses unsaved input. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onDiscard={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
