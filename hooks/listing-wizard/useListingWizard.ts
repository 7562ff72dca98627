import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import type { ListingChanges, OwnedListing } from '@/services/api/generated';
import {
  listingsApi,
  useCreateListingMutation,
  useUpdateListingMutation,
} from '@/services/api/listings';
import { discardFormDraft } from '@/stores/formDraftActions';
import { selectFormDraft } from '@/stores/formDraftsSlice';
import { useAppStore } from '@/stores/hooks';
import type { RootState } from '@/stores/store';
import {
  findResumeStep,
  getAdjacentStep,
  WIZARD_STEPS,
  type WizardStep,
} from '@/utils/wizardSteps';

export interface WizardOptions {
  /** Null until the first step has created the draft. */
  listing: OwnedListing | null;
  requestedStep?: WizardStep;
  onCreate: (listingId: string) => void;
}

function buildFormDraftId(listing: OwnedListing | null, step: WizardStep): string {
  return `listing/${listing?.id ?? 'new'}/${step}`;
}

function getInitialStep(
  state: RootState,
  listing: OwnedListing | null,
  requestedStep?: WizardStep,
): WizardStep {
  if (!listing) return 'type';
  if (requestedStep) return requestedStep;
  const interruptedStep = WIZARD_STEPS.find((step) =>
    selectFormDraft(state, buildFormDraftId(listing, step)),
  );
  if (interruptedStep) return interruptedStep;
  return listing.state === 'draft' ? findResumeStep(listing.missingFields) : 'summary';
}

/** Movement between the steps, and the one way in which they save. */
export function useListingWizard({ listing, requestedStep, onCreate }: WizardOptions) {
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const [createListing] = useCreateListingMutation();
  const [updateListing] = useUpdateListingMutation();
  const [step, setStep] = useState(() => getInitialStep(getState(), listing, requestedStep));
  const [isOpenedFromSummary, setIsOpenedFromSummary] = useState(false);
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());

  const formDraftId = buildFormDraftId(listing, step);
  const isDraft = !listing || listing.state === 'draft';
  const returnsToSummary = step !== 'summary' && (isOpenedFromSummary || !isDraft);
  const precedingStep = isDraft ? getAdjacentStep(step, -1) : undefined;
  const previousStep = returnsToSummary ? 'summary' : precedingStep;

  async function sendChanges(listingChanges: ListingChanges): Promise<OwnedListing> {
    const request = listing
      ? updateListing({ listingId: listing.id, listingChanges })
      : createListing({ listingChanges });
    const saved = await request.unwrap();
    // The next step reads its initial values from the cache, before any refetch can arrive.
    dispatch(
      listingsApi.util.upsertQueryEntries([
        { endpointName: 'getMyListing', arg: { listingId: saved.id }, value: saved },
      ]),
    );
    if (!listing) onCreate(saved.id);
    return saved;
  }

  /** Saves run in order, so that a slow autosave cannot overwrite a later one. */
  function saveChanges(changes: ListingChanges): Promise<OwnedListing> {
    const send = () => sendChanges(changes);
    const save = lastSave.current.then(send, send);
    lastSave.current = save;
    return save;
  }

  function openStep(target: WizardStep, { isFromSummary = false } = {}): void {
    setIsOpenedFromSummary(isFromSummary);
    setStep(target);
  }

  function discardStepDraft(): void {
    dispatch(discardFormDraft(formDraftId));
  }

  function openNextStep(): void {
    discardStepDraft();
    openStep(returnsToSummary ? 'summary' : (getAdjacentStep(step, 1) ?? 'summary'));
  }

  return {
    listing,
    step,
    previousStep,
    isDraft,
    /** A submitted listing saves only on request, because a change can send it back to review. */
    isSubmitted: !isDraft && listing?.state !== 'rejected',
    returnsToSummary,
    saveChanges,
    openStep,
    openNextStep,
    formDraftId,
    discardStepDraft,
    closeWizard: () => navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true }),
  };
}

export type ListingWizard = ReturnType<typeof useListingWizard>;

export interface WizardStepProps {
  wizard: ListingWizard;
  listing: OwnedListing;
}
