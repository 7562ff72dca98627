import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { apiStandIn } from '@/test/apiStandIn';
import { renderHookWithProviders } from '@/test/renderScreen';

import { useCurrentUser } from './useCurrentUser';
import { useRefetchOnForeground } from './useRefetchOnForeground';

test('shows what changed while the app was in the background', async () => {
  const { result } = await renderHookWithProviders(() => {
    useRefetchOnForeground();
    return useCurrentUser();
  });
  apiStandIn.state.account.me = { ...result.current, superOwner: true };

  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  await waitFor(() => expect(result.current.superOwner).toBe(true));
});
