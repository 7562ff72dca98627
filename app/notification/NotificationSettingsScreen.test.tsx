import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { apiStandIn } from '@/test/apiStandIn';
import { createTestDevice } from '@/test/createTestDevice';
import { renderScreen } from '@/test/renderScreen';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function switchOff(label: string) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', false);
}

/** `toBeChecked` does not know Android's native switch, whose state is in the prop `on`. */
function isSwitchOn(label: string) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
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
  await waitFor(() => expect(isSwitchOn('Messages: E-mail')).toBe(true));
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
