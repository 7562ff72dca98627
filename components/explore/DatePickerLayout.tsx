import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader, Button, Column, Row, Screen, Text, WeekdayRow } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { dateStrings } from '@/constants/strings/explore';
import { formatDate } from '@/utils/calendarDates';
import { formatTripDates, type DateSelection } from '@/utils/dateSelection';

interface DatePickerLayoutProps extends PropsWithChildren {
  selection: DateSelection;
  hint: string;
  isHintError?: boolean;
  canSubmit: boolean;
  onClear: () => void;
  onSubmit: () => void;
}

function describeSelection({ startDate, endDate }: DateSelection): string {
  if (startDate === null) return dateStrings.noDates;
  return endDate === null ? formatDate(startDate) : formatTripDates({ startDate, endDate });
}

export function DatePickerLayout({
  selection,
  hint,
  isHintError,
  canSubmit,
  onClear,
  onSubmit,
  children,
}: DatePickerLayoutProps) {
  const header = (
    <BackHeader title={dateStrings.title} action={{ label: commonStrings.clear, onPress: onClear }}>
      <WeekdayRow />
    </BackHeader>
  );
  const footer = (
    <Row gap="md">
      <Column fill gap="none" aria-live="polite">
        <Text variant="bodyStrong">{describeSelection(selection)}</Text>
        <Text variant="small" color={isHintError ? 'error' : 'textSecondary'}>
          {hint}
        </Text>
      </Column>
      <Button
        haptic
        label={commonStrings.done}
        disabled={!canSubmit}
        onPress={onSubmit}
        style={styles.doneButton}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer} background="surface">
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: '34%' },
});
