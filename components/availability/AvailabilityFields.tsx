import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, Column, Divider, Stepper, SwitchRow, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { availabilityStrings as strings } from '@/constants/strings/availability';
import { formatAdvanceNotice } from '@/utils/listingFacts';
import type { AvailabilitySettings } from '@/utils/listingForms';
import { pluralize } from '@/utils/text';

const NOTICE_HOURS = [0, 3, 12, 24, 48, 72, 168];
const MAX_MINIMUM_DAYS = 30;

export function AvailabilityFields({ control }: { control: Control<AvailabilitySettings> }) {
  const { field: notice } = useController({ control, name: 'advanceNoticeHours' });
  const { field: minimumDays } = useController({ control, name: 'minimumDays' });
  const { field: turnaround } = useController({ control, name: 'sameDayTurnaround' });

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="bodyStrong">{strings.advanceNotice}</Text>
        <Text variant="small" color="textSecondary">
          {strings.advanceNoticeHint}
        </Text>
        <View role="radiogroup" aria-label={strings.advanceNotice} style={styles.chips}>
          {NOTICE_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={hours === 0 ? strings.noNotice : formatAdvanceNotice(hours)}
              selected={hours === notice.value}
              onPress={() => notice.onChange(hours)}
            />
          ))}
        </View>
      </Column>
      <Divider />
      <Stepper
        label={strings.minimumDays}
        description={strings.minimumDaysHint}
        value={minimumDays.value}
        min={1}
        max={MAX_MINIMUM_DAYS}
        formatValue={(days) => pluralize(days, strings.day)}
        onChange={minimumDays.onChange}
      />
      <Divider />
      <SwitchRow
        label={strings.turnaround}
        description={strings.turnaroundHint}
        value={turnaround.value}
        onChange={turnaround.onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
