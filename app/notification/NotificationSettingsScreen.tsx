import {
  CategorySettingsRow,
  ChannelHeadings,
  type Channel,
} from '@/components/notification/CategorySettingsRow';
import {
  BackHeader,
  CardsSkeleton,
  MenuCard,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  Text,
} from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';
import { notificationStrings } from '@/constants/strings/notifications';
import { useNotificationPermission } from '@/hooks/notification/useNotificationPermission';
import { showErrorToast } from '@/hooks/toasts';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { NotificationSettings } from '@/services/api/generated';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '@/services/api/notifications';

function listAvailableChannels(settings: NotificationSettings): Channel[] {
  const availability = { push: settings.pushAvailable, email: settings.emailAvailable };
  return (['push', 'email'] as const).filter((channel) => availability[channel]);
}

function SettingsTable({ settings }: { settings: NotificationSettings }) {
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const channels = listAvailableChannels(settings);
  if (channels.length === 0) return <Notice tone="info" message={notificationStrings.noChannels} />;

  return (
    <>
      <Text variant="small" color="textSecondary">
        {notificationStrings.settingsIntroduction}
      </Text>
      <MenuCard>
        <ChannelHeadings channels={channels} />
        {settings.categories.map((setting) => (
          <CategorySettingsRow
            key={setting.category}
            setting={setting}
            channels={channels}
            onChange={(channelChoice) =>
              updateSettings({ category: setting.category, channelChoice })
                .unwrap()
                .catch(showErrorToast)
            }
          />
        ))}
      </MenuCard>
    </>
  );
}

export function NotificationSettingsScreen() {
  const device = useDeviceServices();
  const permission = useNotificationPermission();
  const query = useGetNotificationSettingsQuery();

  return (
    <Screen header={<BackHeader title={notificationStrings.settingsTitle} />}>
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(settings) => (
          <ScrollBody onRefresh={query.refetch}>
            {permission === 'denied' && (
              <Notice
                icon="bell-off-outline"
                title={notificationStrings.permissionTitle}
                message={notificationStrings.permissionMessage}
                action={{ label: commonStrings.openSettings, onPress: () => device.openSettings() }}
              />
            )}
            <SettingsTable settings={settings} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
