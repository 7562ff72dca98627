export const WIZARD_STEPS = [
  'type',
  'details',
  'photos',
  'location',
  'price',
  'availability',
  'summary',
] as const;

export type WizardStep = (typeof WIZARD_STEPS)[number];

const STEPS_BY_FIELD: Record<string, WizardStep> = {
  photoIds: 'photos',
  lat: 'location',
  addressText: 'location',
  dailyPrice: 'price',
};

export function getStepNumber(step: WizardStep): number {
  return WIZARD_STEPS.indexOf(step) + 1;
}

export function getAdjacentStep(step: WizardStep, offset: 1 | -1): WizardStep | undefined {
  return WIZARD_STEPS[WIZARD_STEPS.indexOf(step) + offset];
}

/** Returns the step that asks for a required `field`, named as in the API. */
export function getStepOfField(field: string): WizardStep {
  return STEPS_BY_FIELD[field] ?? 'details';
}

/** The API lists `missingFields` in the order of the steps. */
export function findResumeStep(missingFields: readonly { field: string }[]): WizardStep {
  const [firstMissing] = missingFields;
  return firstMissing ? getStepOfField(firstMissing.field) : 'summary';
}
