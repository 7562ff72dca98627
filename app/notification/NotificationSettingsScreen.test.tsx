import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { apiStandIn } from '@/test/apiStandIn';
import { createTestDevice } from '@/test/createTestDevice';
import { renderScreen } from '@/test/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function switchOff(label: string) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', false);
}

test('saves one channel of one category', async () => {
  await renderScreen(NotificationSettingsScreen);

  await switchOff('Messages: E-mail');

  await waitFor(() =>
    expect(apiStandIn.state.notifications.settings.categories).toEqual([
      { category: 'bookings', email: true, push: true },
      { category: 'messages', email: false, push: true },
    ]),
  );
});

test('moves the switch back when the save fails', async () => {
  apiStandIn.fail('PUT /me/notification-settings/:category', 500);
  await renderScreen(NotificationSettingsScreen);

  await switchOff('Messages: E-mail');

  await waitFor(() => expect(toast.error).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText('Messages: E-mail')).toBeChecked());
});

test('offers no push switches when the server cannot push', async () => {
  apiStandIn.state.notifications.settings.pushAvailable = false;
  await renderScreen(NotificationSettingsScreen);

  await screen.findByLabelText('Messages: E-mail');

  expect(screen.queryByLabelText('Messages: Push')).toBeNull();
});

test('offers Settings when the permission is refused', async () => {
  const device = createTestDevice();
  jest.mocked(device.localNotifications.getPermission).mockResolvedValue('denied');
  await renderScreen(NotificationSettingsScreen, { device });

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.openSettings).toHaveBeenCalled();
});
