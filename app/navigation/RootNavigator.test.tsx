import { act, fireEvent, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AppProviders } from '@/app/AppProviders';
import { buildMe, STAND_IN_TOKEN } from '@/dev/api-stand-in/account';
import { buildBooking } from '@/dev/api-stand-in/bookings';
import { buildConversation } from '@/dev/api-stand-in/chat';
import { generatedApi } from '@/services/api/generated';
import { signOut, startSession } from '@/stores/sessionActions';
import type { AppStore } from '@/stores/store';
import { pressAndroidBack, testOnAndroid } from '@/test/androidBack';
import { apiStandIn } from '@/test/apiStandIn';
import { createTestDevice } from '@/test/createTestDevice';
import { createTestStore, type TestStoreOptions } from '@/test/createTestStore';
import '@/test/configureRendering';
import { pressButton } from '@/test/pressButton';

import { RootNavigator } from './RootNavigator';

async function renderApp(options: TestStoreOptions = {}) {
  const { store, device } = await createTestStore(options);
  await renderAsync(
    <AppProviders apiUrl={apiStandIn.url} device={device} store={store}>
      <RootNavigator />
    </AppProviders>,
  );
  return { store, device };
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

function listTabLabels() {
  const tabs = screen.getAllByLabelText(
    /^(Explore|Trips|My Listings|Requests|Inbox|Earnings|Profile)$/,
  );
  return tabs.map((tab) => tab.props.accessibilityLabel);
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('roadstead://profile');
});

test('starts on Welcome without a session', async () => {
  await renderApp({ user: null });

  expect(await findHeading('Sign in or join')).toBeOnTheScreen();
});

test('keeps a user with an incomplete profile on Profile Setup', async () => {
  await renderApp({ user: { profileComplete: false } });

  expect(await findHeading('Set up your profile')).toBeOnTheScreen();
});

test('shows the owner tabs after a switch to owning', async () => {
  await renderApp();

  await userEvent.press(await screen.findByRole('tab', { name: 'Owning' }));

  expect(listTabLabels()).toEqual(['My Listings', 'Requests', 'Inbox', 'Earnings', 'Profile']);
});

test('leaves a suspended user no way to explore', async () => {
  await renderApp({ user: { suspended: true } });

  await screen.findByText('Your account is suspended');

  expect(listTabLabels()).toEqual(['Trips', 'Inbox', 'Profile']);
});

testOnAndroid('the back button returns to the first tab of the role', async () => {
  await renderApp();
  await findHeading('Sofia Lopez');

  await pressAndroidBack();

  expect(screen.getByLabelText('Explore')).toBeSelected();
});

test('returns to Welcome after a 401', async () => {
  const { store } = await renderApp();
  await findHeading('Sofia Lopez');
  apiStandIn.fail('GET /me', 401);

  act(() => void store.dispatch(generatedApi.util.invalidateTags(['Me'])));

  expect(await findHeading('Sign in or join')).toBeOnTheScreen();
});

test('opens the screen of a roadstead:// link', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('roadstead://licences');

  await renderApp();

  expect(await findHeading('Licences')).toBeOnTheScreen();
});

test('opens the screen of the notification that launched the app', async () => {
  const device = createTestDevice();
  jest.mocked(device.localNotifications.getInitialLink).mockResolvedValue('licences');

  await renderApp({ device });

  expect(await findHeading('Licences')).toBeOnTheScreen();
});

test('opens the screen of a notification that is pressed while the app runs', async () => {
  const { device } = await renderApp();
  await findHeading('Sofia Lopez');

  act(() => jest.mocked(device.localNotifications.onPress).mock.lastCall?.[0]('licences'));

  expect(await findHeading('Licences')).toBeOnTheScreen();
});

test('a notification for another chat shows that chat with an empty composer', async () => {
  apiStandIn.state.chat.conversations.push(
    buildConversation(),
    buildConversation({ id: 'conversation-2' }),
  );
  jest.mocked(Linking.getInitialURL).mockResolvedValue('roadstead://chat/conversation-1');
  const { device } = await renderApp();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');

  act(() =>
    jest.mocked(device.localNotifications.onPress).mock.lastCall?.[0]('chat/conversation-2'),
  );

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('leaving a form with Discard deletes its draft', async () => {
  apiStandIn.state.bookings.booking = buildBooking({ allowedActions: ['review'] });
  jest.mocked(Linking.getInitialURL).mockResolvedValue('roadstead://trips/booking-1/review');
  const { store } = await renderApp();
  await userEvent.press(await screen.findByRole('radio', { name: '4 stars' }));

  await pressButton('Back');
  await pressButton(/^Discard/);

  expect(store.getState().formDrafts).toEqual({});
});

describe('a link that is opened while signed out', () => {
  async function renderWelcome(initialUrl: string | null) {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
    const context = await renderApp({ user: null });
    await findHeading('Sign in or join');
    return context;
  }

  function openUrl(url: string) {
    act(() => jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url }));
  }

  async function signIn(store: AppStore, user = buildMe()) {
    apiStandIn.state.account.me = user;
    await act(() => store.dispatch(startSession({ token: STAND_IN_TOKEN, user })));
  }

  test('opens after sign-in if it launched the app', async () => {
    const { store } = await renderWelcome('roadstead://licences');

    await signIn(store);

    expect(await findHeading('Licences')).toBeOnTheScreen();
  });

  test('opens after sign-in if the app was running', async () => {
    const { store } = await renderWelcome(null);
    openUrl('roadstead://licences');

    await signIn(store);

    expect(await findHeading('Licences')).toBeOnTheScreen();
  });

  test('opens after sign-in if it came from a notification', async () => {
    const { store, device } = await renderWelcome(null);
    act(() => jest.mocked(device.localNotifications.onPress).mock.lastCall?.[0]('licences'));

    await signIn(store);

    expect(await findHeading('Licences')).toBeOnTheScreen();
  });

  test('opens after Profile Setup', async () => {
    const { store } = await renderWelcome('roadstead://licences');
    await signIn(store, buildMe({ profileComplete: false }));
    await findHeading('Set up your profile');

    apiStandIn.state.account.me = buildMe();
    act(() => void store.dispatch(generatedApi.util.invalidateTags(['Me'])));

    expect(await findHeading('Licences')).toBeOnTheScreen();
  });

  test('has the tabs to go back to', async () => {
    const { store } = await renderWelcome(null);
    openUrl('roadstead://licences');
    await signIn(store);

    await pressButton('Back');

    expect(await screen.findByLabelText('Explore')).toBeOnTheScreen();
  });

  test('has Welcome to go back to if it needs no session', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('roadstead://legal/terms');
    await renderApp({ user: null });

    await pressButton('Back');

    expect(await findHeading('Sign in or join')).toBeOnTheScreen();
  });

  test('does not open again at the next sign-in', async () => {
    const { store } = await renderWelcome('roadstead://licences');
    await signIn(store);
    await findHeading('Licences');
    await act(() => store.dispatch(signOut()));

    await signIn(store);

    expect(await screen.findByLabelText('Explore')).toBeOnTheScreen();
  });
});
