import { Button, Card, FormTextField, Notice, Text } from '@/components/ui';
import { calendarSyncStrings as strings } from '@/constants/strings/calendarSync';
import { useCalendarImport } from '@/hooks/calendar-sync/useCalendarImport';

export function CalendarImportCard({ listingId }: { listingId: string }) {
  const { control, refusal, isSubscribing, isUploading, submitUrl, importFile } =
    useCalendarImport(listingId);
  return (
    <Card title={strings.importTitle}>
      <Text variant="small" color="textSecondary">
        {strings.importHint}
      </Text>
      <FormTextField
        control={control}
        name="url"
        label={strings.url}
        icon="link-variant"
        placeholder={strings.urlPlaceholder}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitUrl}
      />
      <Button label={strings.subscribe} loading={isSubscribing} onPress={submitUrl} />
      <Button
        variant="outline"
        icon="file-upload-outline"
        label={strings.importFile}
        loading={isUploading}
        onPress={importFile}
      />
      {refusal ? <Notice tone="error" message={refusal} /> : null}
    </Card>
  );
}
