import type { PropsWithChildren } from 'react';

import { DiscardChangesSheet } from '@/components/form/DiscardChangesSheet';
import { Button, ConfirmSheet } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { formStrings } from '@/constants/strings/form';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import { useWizardBackGuard } from '@/hooks/listing-wizard/useWizardBackGuard';
import type { WizardStepControls } from '@/hooks/listing-wizard/useWizardStep';

import { WizardLayout } from './WizardLayout';

function getContinueLabel({ wizard, isSkipOffered }: WizardStepControls): string {
  if (isSkipOffered) return strings.skip;
  if (wizard.isSubmitted) return strings.saveChanges;
  return wizard.returnsToSummary ? commonStrings.done : commonStrings.next;
}

interface WizardFormProps extends PropsWithChildren {
  controls: WizardStepControls;
  /** Set while the step holds work outside its form, which leaving would lose. */
  hasPendingWork?: boolean;
}

/** A step with fields: its buttons, and the questions before a review or a loss of changes. */
export function WizardForm({ controls, hasPendingWork = false, children }: WizardFormProps) {
  const guard = useWizardBackGuard({
    wizard: controls.wizard,
    hasUnsavedChanges: controls.hasUnsavedChanges || hasPendingWork,
    autosave: hasPendingWork ? undefined : controls.autosave,
  });

  return (
    <>
      <WizardLayout
        wizard={controls.wizard}
        errorMessage={controls.errorMessage}
        onSaveAndClose={controls.saveAndClose}
        primaryButton={
          <Button
            label={getContinueLabel(controls)}
            variant={controls.isSkipOffered ? 'outline' : 'primary'}
            loading={controls.isSaving}
            disabled={hasPendingWork}
            onPress={controls.saveAndContinue}
          />
        }
      >
        {children}
      </WizardLayout>
      <ConfirmSheet
        isOpen={controls.isReviewWarningOpen}
        title={strings.reviewWarningTitle}
        message={strings.reviewWarningMessage}
        confirmLabel={strings.reviewWarningConfirm}
        cancelLabel={formStrings.keepEditing}
        loading={controls.isSaving}
        onConfirm={controls.confirmReviewWarning}
        onClose={controls.closeReviewWarning}
      />
      <DiscardChangesSheet
        isOpen={guard.isDiscardPromptOpen}
        onDiscard={guard.discardChanges}
        onClose={guard.keepEditing}
      />
    </>
  );
}
