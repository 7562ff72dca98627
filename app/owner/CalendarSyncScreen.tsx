import type { RootScreenProps } from '@/app/navigation/types';
import { CalendarExportCard } from '@/components/calendar-sync/CalendarExportCard';
import { CalendarImportCard } from '@/components/calendar-sync/CalendarImportCard';
import { ImportedCalendarCard } from '@/components/calendar-sync/ImportedCalendarCard';
import { BackHeader, CardsSkeleton, FormBody, Notice, QueryView, Screen } from '@/components/ui';
import { calendarSyncStrings as strings } from '@/constants/strings/calendarSync';
import { useGetCalendarSyncQuery } from '@/services/api/calendars';
import { formatDateRange } from '@/utils/calendarDates';

export function CalendarSyncScreen({ route, navigation }: RootScreenProps<'CalendarSync'>) {
  const { listingId } = route.params;
  const query = useGetCalendarSyncQuery({ listingId });
  return (
    <Screen header={<BackHeader title={strings.title} />}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {({ conflicts, calendars, exportUrl }) => (
          <FormBody>
            {conflicts.map(({ bookingId, calendarName, startDate, endDate }) => (
              <Notice
                key={bookingId + calendarName}
                tone="error"
                title={strings.conflictTitle(formatDateRange(startDate, endDate))}
                message={strings.conflictMessage(calendarName)}
                action={{
                  label: strings.openTrip,
                  onPress: () => navigation.navigate('TripDetail', { bookingId }),
                }}
              />
            ))}
            {calendars.map((calendar) => (
              <ImportedCalendarCard key={calendar.id} listingId={listingId} calendar={calendar} />
            ))}
            <CalendarImportCard listingId={listingId} />
            <CalendarExportCard listingId={listingId} exportUrl={exportUrl} />
          </FormBody>
        )}
      </QueryView>
    </Screen>
  );
}
