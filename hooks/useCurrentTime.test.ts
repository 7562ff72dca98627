import { act } from '@testing-library/react-native';

import { generatedApi } from '@/services/api/generated';
import { apiStandIn } from '@/test/apiStandIn';
import { renderHookWithProviders } from '@/test/renderScreen';

import { useCurrentTime } from './useCurrentTime';

test('follows the clock of the server when that of the phone is wrong', async () => {
  apiStandIn.currentTime = new Date('2020-05-04T12:00:30Z');
  const { result, store } = await renderHookWithProviders(useCurrentTime);

  await act(() => store.dispatch(generatedApi.endpoints.getSignInOptions.initiate()));

  expect(new Date(result.current).toISOString()).toMatch(/^2020-05-04T12:00/);
});
