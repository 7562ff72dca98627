import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { toast } from 'sonner-native';
import type { ZodType } from 'zod';

import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import { setFormErrors } from '@/hooks/form/formErrors';
import type { ListingChanges, OwnedListing } from '@/services/api/generated';
import { parseDraftValues } from '@/stores/formDraftActions';
import { draftValuesChanged } from '@/stores/formDraftsSlice';
import { useAppStore } from '@/stores/hooks';
import { getStepOfField } from '@/utils/wizardSteps';

import type { ListingWizard } from './useListingWizard';

const AUTOSAVE_DELAY_MS = 700;

function needsReview(listing: OwnedListing | null, changes: ListingChanges): boolean {
  const currentValues: Record<string, unknown> = { ...listing };
  return Object.entries(changes).some(
    ([field, value]) =>
      listing?.reviewedFields.includes(field) &&
      JSON.stringify(value) !== JSON.stringify(currentValues[field]),
  );
}

/** The form of one wizard step, with its autosave and the actions of its buttons. */
export function useWizardStep<Values extends FieldValues, Changes extends ListingChanges>(
  wizard: ListingWizard,
  schema: ZodType<Changes, Values>,
  savedValues: DefaultValues<NoInfer<Values>>,
) {
  const { dispatch, getState } = useAppStore();
  const draftId = wizard.formDraftId;
  const [defaultValues] = useState(() => ({
    ...savedValues,
    ...parseDraftValues<Values>(getState(), draftId),
  }));
  const form = useForm<Values, unknown, Changes>({ resolver: zodResolver(schema), defaultValues });
  const valuesJson = JSON.stringify(useWatch({ control: form.control }));
  const [savedJson, setSavedJson] = useState(() => JSON.stringify(savedValues));
  // The values for which "Next" reported missing fields. With them, a second press skips ahead.
  const [incompleteJson, setIncompleteJson] = useState<string | null>(null);
  const [isReviewWarningOpen, setIsReviewWarningOpen] = useState(false);

  const hasUnsavedChanges = wizard.listing !== null && valuesJson !== savedJson;
  const isSkipOffered = valuesJson === incompleteJson;

  // Values that the server does not have yet stay on the phone, in case the app is closed.
  useEffect(() => {
    dispatch(
      draftValuesChanged({ draftId, valuesJson: hasUnsavedChanges ? valuesJson : undefined }),
    );
  }, [dispatch, draftId, hasUnsavedChanges, valuesJson]);

  /** Returns whether the values were saved. A failure is reported by the next button press. */
  async function autosave(): Promise<boolean> {
    const changes = schema.safeParse(form.getValues()).data;
    if (wizard.isSubmitted || !changes) return false;
    try {
      await wizard.saveChanges(changes);
      setSavedJson(valuesJson);
      return true;
    } catch {
      return false;
    }
  }

  const handleAutosaveTimer = useEffectEvent(autosave);
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const timer = setTimeout(() => void handleAutosaveTimer(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasUnsavedChanges, valuesJson]);

  async function save(changes: Changes, onSaved: (saved: OwnedListing) => void): Promise<void> {
    try {
      const saved = await wizard.saveChanges(changes);
      setSavedJson(valuesJson);
      onSaved(saved);
    } catch (error) {
      setFormErrors(form, error);
    } finally {
      setIsReviewWarningOpen(false);
    }
  }

  function continueAfterSave(saved: OwnedListing): void {
    const missingFields = saved.missingFields.filter(
      ({ field }) => getStepOfField(field) === wizard.step,
    );
    if (missingFields.length > 0 && !isSkipOffered) {
      missingFields.forEach(({ field, message }, index) =>
        form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
      );
      setIncompleteJson(valuesJson);
      return;
    }
    if (wizard.isSubmitted) toast.success(strings.changesSaved);
    wizard.openNextStep();
  }

  function closeAfterSave(): void {
    toast.success(strings.draftSaved);
    wizard.closeWizard();
  }

  return {
    form,
    controls: {
      wizard,
      hasUnsavedChanges,
      isSkipOffered,
      isSaving: form.formState.isSubmitting,
      errorMessage: form.formState.errors.root?.message,
      isReviewWarningOpen,
      autosave,
      saveAndContinue: form.handleSubmit((changes) =>
        needsReview(wizard.listing, changes)
          ? setIsReviewWarningOpen(true)
          : save(changes, continueAfterSave),
      ),
      saveAndClose: form.handleSubmit((changes) => save(changes, closeAfterSave)),
      confirmReviewWarning: form.handleSubmit((changes) => save(changes, continueAfterSave)),
      closeReviewWarning: () => setIsReviewWarningOpen(false),
    },
  };
}

export type WizardStepControls = ReturnType<typeof useWizardStep>['controls'];
