import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { SummaryRows } from '@/components/listing-wizard/SummaryRows';
import { WizardLayout } from '@/components/listing-wizard/WizardLayout';
import { OwnedListingRow } from '@/components/my-listings/OwnedListingRow';
import { Button, Notice } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import { myListingsStrings } from '@/constants/strings/myListings';
import type { WizardStepProps } from '@/hooks/listing-wizard/useListingWizard';
import { useWizardBackGuard } from '@/hooks/listing-wizard/useWizardBackGuard';
import { getErrorMessage } from '@/services/api/errors';
import { useSubmitListingMutation } from '@/services/api/listings';
import type { WizardStep } from '@/utils/wizardSteps';

export function SummaryStep({ wizard, listing }: WizardStepProps) {
  const navigation = useNavigation();
  const [submitListing, { isLoading }] = useSubmitListingMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  useWizardBackGuard({ wizard, hasUnsavedChanges: false });
  const { id: listingId, missingFields, rejectionReason, state } = listing;

  const openStep = (step: WizardStep) => wizard.openStep(step, { isFromSummary: true });

  async function submit(): Promise<void> {
    setErrorMessage(missingFields[0]?.message);
    if (missingFields.length > 0) return;
    try {
      await submitListing({ listingId }).unwrap();
      toast.success(strings.submitted);
      wizard.closeWizard();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <WizardLayout
      wizard={wizard}
      heading={wizard.isSubmitted ? strings.editHeading : undefined}
      errorMessage={errorMessage}
      onSaveAndClose={wizard.closeWizard}
      primaryButton={
        wizard.isSubmitted ? (
          <Button label={commonStrings.done} onPress={() => navigation.goBack()} />
        ) : (
          <Button haptic label={strings.submit} loading={isLoading} onPress={submit} />
        )
      }
    >
      <OwnedListingRow listing={listing} />
      {state === 'pending_review' && <Notice tone="waiting" message={strings.inReview} />}
      {state === 'rejected' && rejectionReason !== null && (
        <Notice tone="error" title={strings.rejectedTitle} message={rejectionReason} />
      )}
      <SummaryRows listing={listing} canChangeType={!wizard.isSubmitted} onOpenStep={openStep} />
      {missingFields.length === 0 && (
        <Button
          variant="outline"
          size="small"
          icon="eye-outline"
          label={myListingsStrings.preview}
          onPress={() => navigation.navigate('ListingDetail', { listingId })}
        />
      )}
    </WizardLayout>
  );
}
