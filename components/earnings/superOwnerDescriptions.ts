import { superOwnerStrings as strings } from '@/constants/strings/earnings';
import type { SuperOwnerCriterion, SuperOwnerProgress } from '@/services/api/generated';
import { formatNumber, formatRating } from '@/utils/numbers';

export interface CriterionDescription {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  progress: number;
  isMet: boolean;
}

const rateFormat = new Intl.NumberFormat(undefined, { style: 'percent', maximumFractionDigits: 1 });

/** Truncates, so that a value below its threshold never reads as the threshold itself. */
function roundDown(value: number, digitCount: number): number {
  const scale = 10 ** digitCount;
  // `toFixed` removes binary noise, such as the 28.999… of 0.29 × 100.
  return Math.floor(Number((value * scale).toFixed(6))) / scale;
}

function formatRate(rate: number): string {
  return rateFormat.format(roundDown(rate, 3));
}

/** The bar is full when the criterion is met, whether its threshold is a minimum or a maximum. */
function describeCriterion(
  { value, threshold, isMet }: SuperOwnerCriterion,
  label: string,
  valueText: string,
): CriterionDescription {
  const ratio = (value ?? 0) / threshold;
  return { label, valueText, isMet, progress: isMet ? 1 : Math.min(ratio, 1 / ratio, 0.95) };
}

export function describeCriteria(progress: SuperOwnerProgress): CriterionDescription[] {
  const { trips, rating, cancellationRate, answerRate } = progress;
  return [
    describeCriterion(trips, strings.trips(trips.threshold), formatNumber(trips.value ?? 0)),
    describeCriterion(
      rating,
      strings.rating(formatRating(rating.threshold)),
      rating.value === null ? strings.noRating : formatRating(roundDown(rating.value, 2)),
    ),
    describeCriterion(
      cancellationRate,
      strings.cancellations(formatRate(cancellationRate.threshold)),
      formatRate(cancellationRate.value ?? 0),
    ),
    describeCriterion(
      answerRate,
      strings.answers(formatRate(answerRate.threshold)),
      answerRate.value === null ? strings.noRequests : formatRate(answerRate.value),
    ),
  ];
}

export function describeStatus(progress: SuperOwnerProgress): { title: string; note?: string } {
  const { superOwner, qualifies, trips, rating, cancellationRate, answerRate } = progress;
  if (superOwner && qualifies) return { title: strings.granted };
  if (superOwner) return { title: strings.atRisk, note: strings.atRiskNote };
  if (qualifies) return { title: strings.qualified, note: strings.qualifiedNote };
  const lacksOnlyTrips = rating.isMet && cancellationRate.isMet && answerRate.isMet;
  const tripsLeft = trips.threshold - (trips.value ?? 0);
  return { title: lacksOnlyTrips ? strings.tripsLeft(tripsLeft) : strings.inProgress };
}
