import type { RootScreenProps } from '@/app/navigation/types';
import {
  BackHeader,
  Button,
  CalendarSkeleton,
  Column,
  IconButton,
  IconRow,
  Notice,
  QueryView,
  RangeCalendar,
  Row,
  Screen,
  Text,
  TextLink,
  WeekdayRow,
  type BadgeTone,
  type DayMark,
} from '@/components/ui';
import { availabilityStrings as strings } from '@/constants/strings/availability';
import { commonStrings } from '@/constants/strings/common';
import { useOwnerCalendar, type OwnerCalendarState } from '@/hooks/my-listings/useOwnerCalendar';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { CalendarEntryKind, OwnerCalendarEntry } from '@/services/api/generated';
import { formatDateRange } from '@/utils/calendarDates';
import { joinFacts, pluralize } from '@/utils/text';

const MARK_TONES: Record<CalendarEntryKind, BadgeTone> = {
  booking: 'success',
  block: 'neutral',
  imported_block: 'info',
};

function buildDayMark(entry: OwnerCalendarEntry | undefined): DayMark | undefined {
  return (
    entry && { tone: MARK_TONES[entry.kind], label: entry.renterName ?? strings.marks[entry.kind] }
  );
}

export function OwnerCalendarScreen({ navigation, route }: RootScreenProps<'OwnerCalendar'>) {
  const { listingId, hidesSettings } = route.params;
  const calendar = useOwnerCalendar(listingId);
  const { currentData } = calendar.query;

  return (
    <Screen
      background="surface"
      offlineMessage={strings.calendarOffline}
      header={
        <BackHeader
          title={currentData?.title || strings.calendarTitle}
          right={
            !hidesSettings && (
              <IconButton
                icon="tune-variant"
                variant="headerPlain"
                label={strings.settingsTitle}
                onPress={() => navigation.navigate('AvailabilitySettings', { listingId })}
              />
            )
          }
        >
          <WeekdayRow />
        </BackHeader>
      }
      footer={currentData && <SelectionBar calendar={calendar} />}
    >
      <QueryView query={calendar.query} skeleton={<CalendarSkeleton />}>
        {({ today, lastDate }) => (
          <RangeCalendar
            range={calendar.selection}
            minDate={today}
            maxDate={lastDate}
            getDayMark={(date) => buildDayMark(calendar.getEntry(date))}
            onPressDay={calendar.pressDay}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function SelectionBar({ calendar }: { calendar: OwnerCalendarState }) {
  const { range, selectedKinds, errorMessage } = calendar;
  const isOffline = useIsOffline();
  if (!range) return <IconRow icon="gesture-tap" text={strings.calendarHint} />;
  const canBlock = selectedKinds.has('free');

  return (
    <Column>
      <Row justify="between">
        <Text variant="cardTitle" aria-live="polite">
          {joinFacts(
            formatDateRange(range.startDate, range.endDate),
            pluralize(calendar.dayCount, strings.day),
          )}
        </Text>
        <TextLink label={commonStrings.clear} onPress={calendar.clearSelection} />
      </Row>
      {selectedKinds.has('imported_block') && <Notice tone="info" message={strings.importedNote} />}
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <Row gap="md">
        {selectedKinds.has('block') && (
          <Button
            fill
            haptic
            variant={canBlock ? 'outline' : 'primary'}
            label={strings.unblock}
            loading={calendar.isUnblocking}
            disabled={isOffline}
            onPress={() => calendar.setBlocked(false)}
          />
        )}
        {canBlock && (
          <Button
            fill
            haptic
            label={strings.block}
            loading={calendar.isBlocking}
            disabled={isOffline}
            onPress={() => calendar.setBlocked(true)}
          />
        )}
      </Row>
    </Column>
  );
}
