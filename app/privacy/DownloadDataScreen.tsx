import { PrivacyIntroduction } from '@/components/privacy/PrivacyIntroduction';
import { BackHeader, Button, Card, FactRow, Notice, Screen, ScrollBody } from '@/components/ui';
import { downloadStrings as strings } from '@/constants/strings/privacy';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useShareDownload } from '@/hooks/useShareDownload';

const ARCHIVE = { url: '/me/export', fileName: 'roadstead-data.zip', mimeType: 'application/zip' };

export function DownloadDataScreen() {
  const isOffline = useIsOffline();
  const { shareDownload, isDownloading } = useShareDownload();
  return (
    <Screen
      header={<BackHeader title={strings.title} />}
      offlineMessage={strings.offline}
      footer={
        <Button
          icon="download-outline"
          label={strings.submit}
          disabled={isOffline}
          loading={isDownloading}
          onPress={() => shareDownload(ARCHIVE)}
        />
      }
    >
      <ScrollBody>
        <PrivacyIntroduction
          icon="folder-zip-outline"
          heading={strings.heading}
          text={strings.introduction}
        />
        <Card title={strings.contentsTitle}>
          <FactRow icon="card-account-details-outline" text={strings.profile} />
          <FactRow icon="bag-suitcase-outline" text={strings.trips} />
          <FactRow icon="message-outline" text={strings.messages} />
          <FactRow icon="wallet-outline" text={strings.money} />
          <FactRow icon="image-multiple-outline" text={strings.photos} />
        </Card>
        <Notice icon="shield-lock-outline" message={strings.caution} />
      </ScrollBody>
    </Screen>
  );
}
