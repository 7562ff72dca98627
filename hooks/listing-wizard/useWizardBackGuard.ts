import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { ListingWizard } from './useListingWizard';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface BackGuardOptions {
  wizard: ListingWizard;
  hasUnsavedChanges: boolean;
  /** Resolves to whether the changes were saved. */
  autosave?: () => Promise<boolean>;
}

/**
 * Turns every way of going back (buttons, Android's back, iOS's swipe) into one step back, and
 * asks before it drops changes that cannot be saved.
 */
export function useWizardBackGuard({ wizard, hasUnsavedChanges, autosave }: BackGuardOptions) {
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ leaveStep: () => void } | null>(null);
  const { previousStep } = wizard;

  usePreventRemove(
    hasUnsavedChanges || previousStep !== undefined,
    async ({ data: { action } }) => {
      const isStepBack = previousStep !== undefined && BACK_ACTION_TYPES.includes(action.type);
      function leaveStep() {
        wizard.discardStepDraft();
        if (isStepBack) wizard.openStep(previousStep);
        else navigation.dispatch(action);
      }
      if (!hasUnsavedChanges || (await autosave?.())) leaveStep();
      else setPendingExit({ leaveStep });
    },
  );

  return {
    isDiscardPromptOpen: pendingExit !== null,
    discardChanges: () => pendingExit?.leaveStep(),
    keepEditing: () => setPendingExit(null),
  };
}
