import { Controller } from 'react-hook-form';

import { Card, Field, FormTextField, SegmentedControl, Text } from '@/components/ui';
import { readingStrings } from '@/constants/strings/handovers';
import type { HandoverFormState } from '@/hooks/handover/useHandoverForm';
import type { HandoverComparison, ListingKind } from '@/services/api/generated';
import { formatFuelLevel, formatMeterReading } from '@/utils/readings';

const MAX_READING_LENGTH = 11;
const FUEL_OPTIONS = Object.entries(readingStrings.fuelLevels).map(([percent, label]) => ({
  value: Number(percent),
  label,
}));

interface ReadingsCardProps {
  form: HandoverFormState['form'];
  kind: ListingKind;
  handovers: HandoverComparison;
}

function describeCheckInReading(reading: string | null): string | undefined {
  return reading === null ? undefined : readingStrings.atCheckIn(reading);
}

export function ReadingsCard({
  form,
  kind,
  handovers: { checkIn, meterUnits },
}: ReadingsCardProps) {
  const fuelHint = describeCheckInReading(checkIn && formatFuelLevel(checkIn.fuelPercent));
  const meterHint = describeCheckInReading(
    checkIn && formatMeterReading(checkIn.meterReading, checkIn.meterUnit),
  );

  return (
    <Card title={readingStrings.title}>
      <Text variant="small" color="textSecondary">
        {readingStrings.optional}
      </Text>
      <Field label={readingStrings.fuelLevel} hint={fuelHint}>
        <Controller
          control={form.control}
          name="fuelPercent"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              tone="surface"
              label={readingStrings.fuelLevel}
              options={FUEL_OPTIONS}
              value={value}
              onChange={(percent) => onChange(percent === value ? null : percent)}
            />
          )}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="meterReading"
        label={readingStrings.meter[kind]}
        hint={meterHint}
        inputMode="decimal"
        maxLength={MAX_READING_LENGTH}
        right={meterUnits.length === 1 && <Text color="textSecondary">{meterUnits[0]}</Text>}
      />
      {meterUnits.length > 1 && (
        <Controller
          control={form.control}
          name="meterUnit"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              tone="surface"
              label={readingStrings.unit}
              options={meterUnits.map((unit) => ({ value: unit, label: unit }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
    </Card>
  );
}
