import { useEffect } from 'react';

import { useOpenLink } from '@/hooks/useOpenLink';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';

/** Opens the link of a pressed notification, which can outlast the session that received it. */
export function NotificationLinkHandler() {
  const { localNotifications } = useDeviceServices();
  const openLink = useOpenLink();
  useEffect(() => localNotifications.onPress(openLink), [localNotifications, openLink]);
  return null;
}
