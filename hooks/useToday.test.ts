import { act } from '@testing-library/react-native';

import { generatedApi } from '@/services/api/generated';
import { apiStandIn } from '@/test/apiStandIn';
import { renderHookWithProviders } from '@/test/renderScreen';

import { useToday } from './useToday';

// jest.config.js sets the time zone to Europe/London, which is an hour ahead of UTC in May.
test('gives the date of the server’s instant in the zone of the phone', async () => {
  apiStandIn.currentTime = new Date('2020-05-04T23:30:00Z');
  const { result, store } = await renderHookWithProviders(useToday);

  await act(() => store.dispatch(generatedApi.endpoints.getSignInOptions.initiate()));

  expect(result.current).toBe('2020-05-05');
});
