import { Button, Card, ConfirmSheet, IconHeading, Notice, Row } from '@/components/ui';
import { calendarSyncStrings as strings } from '@/constants/strings/calendarSync';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { showErrorToast } from '@/hooks/toasts';
import { useRemoveCalendarMutation, useSyncCalendarMutation } from '@/services/api/calendars';
import type { ImportedCalendar } from '@/services/api/generated';
import { formatDateTime } from '@/utils/instants';
import { joinFacts, pluralize } from '@/utils/text';

interface ImportedCalendarCardProps {
  listingId: string;
  calendar: ImportedCalendar;
}

export function ImportedCalendarCard({ listingId, calendar }: ImportedCalendarCardProps) {
  const { name, isSubscription, syncedAt, lastError, isStale, blockCount } = calendar;
  const feed = { listingId, feedId: calendar.id };
  const [syncCalendar, sync] = useSyncCalendarMutation();
  const [removeCalendar] = useRemoveCalendarMutation();
  const removal = useConfirmation(() => removeCalendar(feed).unwrap(), strings.removed);
  const describeUpdate = isSubscription ? strings.syncedAt : strings.importedAt;

  return (
    <Card>
      <IconHeading
        icon={isSubscription ? 'calendar-sync-outline' : 'file-outline'}
        title={name}
        message={joinFacts(
          syncedAt && describeUpdate(formatDateTime(syncedAt)),
          pluralize(blockCount, strings.blockUnit),
        )}
      />
      {lastError !== null && (
        <Notice
          icon="alert-outline"
          title={isStale ? strings.staleTitle : undefined}
          message={strings.failure(lastError)}
        />
      )}
      <Row>
        {isSubscription && (
          <Button
            fill
            size="small"
            variant="outline"
            label={strings.syncNow}
            loading={sync.isLoading}
            onPress={() => syncCalendar(feed).unwrap().catch(showErrorToast)}
          />
        )}
        <Button
          fill
          size="small"
          variant="destructive"
          label={strings.remove}
          onPress={removal.open}
        />
      </Row>
      <ConfirmSheet
        {...removal.sheetProps}
        isDestructive
        title={strings.removeTitle(name)}
        message={strings.removeMessage}
        confirmLabel={strings.removeConfirm}
      />
    </Card>
  );
}
