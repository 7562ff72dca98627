import { screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildNotification } from '@/dev/api-stand-in/notifications';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { NotificationsScreen } from './NotificationsScreen';

function addNotifications(...agesInDays: number[]) {
  apiStandIn.state.notifications.items = agesInDays.map((age, index) =>
    buildNotification({
      id: `notification-${index}`,
      createdAt: subDays(new Date(), age).toISOString(),
    }),
  );
}

test('shows one heading for each day', async () => {
  addNotifications(0, 0, 1);
  await renderScreen(NotificationsScreen);

  const headings = await screen.findAllByRole('heading', { name: /Today|Yesterday/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Yesterday']);
});

test('marks all notifications as read', async () => {
  addNotifications(0, 1);
  await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findAllByLabelText(/^Ivan accepted/)).toHaveLength(2);
});

test('leads from the empty state to the settings', async () => {
  const { navigate } = await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Choose notifications' }));

  expect(navigate).toHaveBeenCalledWith('NotificationSettings');
});
