import { readingStrings } from '@/constants/strings/handovers';

import { formatNumber, formatPercent } from './numbers';

export function formatFuelLevel(percent: number | null): string | null {
  if (percent === null) return null;
  return readingStrings.fuelLevels[percent] ?? formatPercent(percent / 100);
}

export function formatMeterReading(reading: number | null, unit: string | null): string | null {
  return reading === null ? null : `${formatNumber(reading)} ${unit}`;
}
