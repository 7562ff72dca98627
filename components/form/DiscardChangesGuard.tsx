import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before any way of going back (button, swipe, Android's back) loses unsaved input. */
export function DiscardChangesGuard({ hasChanges, onDiscard }: DiscardChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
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
