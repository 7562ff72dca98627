import { Button, Card, Chip, Column, Icon, Notice, Row, Text } from '@/components/ui';
import { listingDetailStrings as strings } from '@/constants/strings/listingDetail';
import { showErrorToast } from '@/hooks/toasts';
import type { AlternativeDates } from '@/services/api/generated';
import {
  useCreateAvailabilityAlertMutation,
  useDeleteAvailabilityAlertMutation,
} from '@/services/api/search';
import { useAppDispatch } from '@/stores/hooks';
import { datesChanged } from '@/stores/searchSlice';
import { formatDateRange } from '@/utils/calendarDates';
import type { DateRange } from '@/utils/dateSelection';

interface AlternativeDatesCardProps {
  listingId: string;
  dates: DateRange;
  alternatives: AlternativeDates;
}

export function AlternativeDatesCard({
  listingId,
  dates,
  alternatives: { items, isTaken, alertId },
}: AlternativeDatesCardProps) {
  const dispatch = useAppDispatch();
  const [createAlert, { isLoading: isCreating }] = useCreateAvailabilityAlertMutation();
  const [deleteAlert] = useDeleteAvailabilityAlertMutation();

  return (
    <Card>
      <Column gap="xs">
        <Row>
          <Icon name="calendar-remove-outline" size={20} color="error" />
          <Text role="heading" variant="cardTitle">
            {strings.takenTitle(formatDateRange(dates.startDate, dates.endDate))}
          </Text>
        </Row>
        <Text variant="small" color="textSecondary">
          {items.length > 0 ? strings.alternativesHint : strings.noAlternatives}
        </Text>
        <Row wrap>
          {items.map((range) => (
            <Chip
              key={range.startDate}
              label={formatDateRange(range.startDate, range.endDate)}
              onPress={() => dispatch(datesChanged(range))}
            />
          ))}
        </Row>
      </Column>
      {alertId !== null && (
        <Notice
          tone="success"
          icon="bell-check-outline"
          message={strings.alertSet}
          action={{
            label: strings.removeAlert,
            onPress: () => deleteAlert({ alertId }).unwrap().catch(showErrorToast),
          }}
        />
      )}
      {alertId === null && isTaken && (
        <Button
          haptic
          variant="outline"
          size="small"
          icon="bell-ring-outline"
          label={strings.createAlert}
          loading={isCreating}
          onPress={() =>
            createAlert({ listingId, searchedDates: dates }).unwrap().catch(showErrorToast)
          }
        />
      )}
    </Card>
  );
}
