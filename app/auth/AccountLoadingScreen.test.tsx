import { createApiError } from '@/services/api/errors';
import { selectToken } from '@/stores/sessionSlice';
import { pressButton } from '@/test/pressButton';
import { renderWithProviders } from '@/test/renderScreen';

import { AccountLoadingScreen } from './AccountLoadingScreen';

const ERROR = createApiError('timeout');

test('Retry loads the profile again', async () => {
  const onRetry = jest.fn();
  await renderWithProviders(<AccountLoadingScreen error={ERROR} onRetry={onRetry} />);

  await pressButton('Retry');

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('a user whose profile does not load can sign out', async () => {
  const { store } = await renderWithProviders(
    <AccountLoadingScreen error={ERROR} onRetry={jest.fn()} />,
  );

  await pressButton('Sign out');

  expect(selectToken(store.getState())).toBeNull();
});
