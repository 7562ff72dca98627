import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  Button,
  CalendarMonth,
  CalendarStateContext,
  Card,
  Column,
  IconButton,
  Notice,
  Row,
  Skeleton,
  Text,
  WeekdayRow,
} from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import { useTripCalendar } from '@/hooks/explore/useTripCalendar';
import type { ListingDetail } from '@/services/api/generated';
import { formatMonth } from '@/utils/calendarDates';
import { addCalendarMonths, getMonthStart } from '@/utils/calendarMonths';
import { EMPTY_SELECTION } from '@/utils/dateSelection';

/** Shows one month at a time. A press on a free day opens the full calendar from that day. */
export function AvailabilityCard({ listing }: { listing: ListingDetail }) {
  const navigation = useNavigation();
  const { query, tripOptions, bookableDates, lastDate } = useTripCalendar(listing.id);
  const [browsedMonth, setBrowsedMonth] = useState<string | null>(null);

  if (!query.currentData) {
    return (
      <Card title={strings.availabilityTitle}>
        {query.isError ? (
          <Notice
            tone="error"
            message={strings.availabilityFailed}
            action={{ label: commonStrings.retry, onPress: query.refetch }}
          />
        ) : (
          <Skeleton height={300} />
        )}
      </Card>
    );
  }

  const { today } = query.currentData;
  const maxDate = lastDate ?? today;
  const month = browsedMonth ?? getMonthStart(bookableDates?.startDate ?? today);
  const nextMonth = addCalendarMonths(month, 1);

  function openCalendar(startDate: string) {
    if (listing.isOwn) navigation.navigate('OwnerCalendar', { listingId: listing.id });
    else navigation.navigate('ChooseDates', { listingId: listing.id, startDate });
  }

  return (
    <Card title={strings.availabilityTitle}>
      <Column gap="xs">
        <Row justify="between">
          <IconButton
            icon="chevron-left"
            label={strings.previousMonth}
            disabled={month <= today}
            onPress={() => setBrowsedMonth(addCalendarMonths(month, -1))}
          />
          <Text variant="bodyStrong">{formatMonth(month)}</Text>
          <IconButton
            icon="chevron-right"
            label={strings.nextMonth}
            disabled={nextMonth > maxDate}
            onPress={() => setBrowsedMonth(nextMonth)}
          />
        </Row>
        <WeekdayRow color="textSecondary" />
        <CalendarStateContext
          value={{
            range: bookableDates ?? EMPTY_SELECTION,
            minDate: today,
            maxDate,
            isDayDisabled: (date) => !tripOptions.has(date),
            onPressDay: openCalendar,
          }}
        >
          <CalendarMonth month={month} />
        </CalendarStateContext>
        {!listing.isOwn && query.currentData.items.length > 0 && (
          <Button
            variant="text"
            size="small"
            icon="bell-ring-outline"
            label={strings.askForTakenDates}
            onPress={() => navigation.navigate('ChooseDates')}
          />
        )}
      </Column>
    </Card>
  );
}
