import { skipToken } from '@reduxjs/toolkit/query';
import type { ComponentType } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { QueryScreen } from '@/components/ui';
import { listingWizardStrings as strings } from '@/constants/strings/listingWizard';
import {
  useListingWizard,
  type WizardOptions,
  type WizardStepProps,
} from '@/hooks/listing-wizard/useListingWizard';
import { useGetMyListingQuery } from '@/services/api/listings';
import { WIZARD_STEPS, type WizardStep } from '@/utils/wizardSteps';

import { AvailabilityStep } from './AvailabilityStep';
import { DetailsStep } from './DetailsStep';
import { LocationStep } from './LocationStep';
import { PhotosStep } from './PhotosStep';
import { PriceStep } from './PriceStep';
import { SummaryStep } from './SummaryStep';
import { TypeStep } from './TypeStep';

const STEP_COMPONENTS: Record<WizardStep, ComponentType<WizardStepProps>> = {
  type: TypeStep,
  details: DetailsStep,
  photos: PhotosStep,
  location: LocationStep,
  price: PriceStep,
  availability: AvailabilityStep,
  summary: SummaryStep,
};

export function ListingWizardScreen({ navigation, route }: RootScreenProps<'ListingWizard'>) {
  const listingId = route.params?.listingId;
  const query = useGetMyListingQuery(listingId ? { listingId } : skipToken);

  if (listingId && !query.currentData) {
    return (
      <QueryScreen title={strings.editTitle} query={query}>
        {() => null}
      </QueryScreen>
    );
  }
  return (
    <CurrentStep
      // A new draft gets its id here, and the wizard then resumes it like any other.
      key={listingId}
      listing={query.currentData ?? null}
      // The parameter can come from a link, so it may be any text.
      requestedStep={WIZARD_STEPS.find((step) => step === route.params?.step)}
      onCreate={(createdId) => navigation.setParams({ listingId: createdId })}
    />
  );
}

function CurrentStep(options: WizardOptions) {
  const wizard = useListingWizard(options);
  if (!wizard.listing) return <TypeStep wizard={wizard} />;
  const Step = STEP_COMPONENTS[wizard.step];
  return <Step wizard={wizard} listing={wizard.listing} />;
}
