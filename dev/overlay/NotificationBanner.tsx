import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Text } from '@/components/ui';
import { shadows } from '@/constants/shadows';
import { spacing } from '@/constants/spacing';
import type { DeviceNotification } from '@/services/device/types';

import { displayedNotifications, pressedLinks } from '../device/notifications';
import { useFlag } from './useFlag';

const DISPLAY_DURATION_MS = 6000;

/** Draws a local notification where a phone's system banner would be. */
export function NotificationBanner() {
  const areBannersHidden = useFlag('areBannersHidden');
  const [notification, setNotification] = useState<DeviceNotification | null>(null);

  useEffect(() => displayedNotifications.subscribe(setNotification), []);
  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification || areBannersHidden) return null;
  const { title, body, link } = notification;

  function openNotification() {
    setNotification(null);
    pressedLinks.emit(link);
  }

  return (
    <Card
      padding="compact"
      accessibilityLabel={`Notification: ${title}`}
      onPress={openNotification}
      style={styles.banner}
    >
      <Column gap="none">
        <Text variant="smallStrong">{title}</Text>
        <Text variant="small">{body}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
  },
});
