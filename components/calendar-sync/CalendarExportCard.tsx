import { setStringAsync } from 'expo-clipboard';
import { toast } from 'sonner-native';

import { Button, Card, ConfirmSheet, Row, Text } from '@/components/ui';
import { calendarSyncStrings as strings } from '@/constants/strings/calendarSync';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import { showErrorToast } from '@/hooks/toasts';
import {
  useCreateCalendarExportMutation,
  useRevokeCalendarExportMutation,
} from '@/services/api/calendars';

interface CalendarExportCardProps {
  listingId: string;
  exportUrl: string | null;
}

async function copyLink(url: string) {
  await setStringAsync(url);
  toast.success(strings.copied);
}

export function CalendarExportCard({ listingId, exportUrl }: CalendarExportCardProps) {
  const [createExport, creation] = useCreateCalendarExportMutation();
  const [revokeExport] = useRevokeCalendarExportMutation();
  const revocation = useConfirmation(() => revokeExport({ listingId }).unwrap(), strings.revoked);

  return (
    <Card title={strings.exportTitle}>
      <Text variant="small" color="textSecondary">
        {strings.exportHint}
      </Text>
      {exportUrl === null ? (
        <Button
          variant="outline"
          icon="link-variant-plus"
          label={strings.createLink}
          loading={creation.isLoading}
          onPress={() => createExport({ listingId }).unwrap().catch(showErrorToast)}
        />
      ) : (
        <>
          <Text selectable variant="smallStrong" numberOfLines={1}>
            {exportUrl}
          </Text>
          <Row>
            <Button
              fill
              size="small"
              variant="outline"
              label={strings.copyLink}
              onPress={() => copyLink(exportUrl)}
            />
            <Button
              fill
              size="small"
              variant="destructive"
              label={strings.revoke}
              onPress={revocation.open}
            />
          </Row>
        </>
      )}
      <ConfirmSheet
        {...revocation.sheetProps}
        isDestructive
        title={strings.revokeTitle}
        message={strings.revokeMessage}
        confirmLabel={strings.revokeConfirm}
      />
    </Card>
  );
}
