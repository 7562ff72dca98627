import { apiStandIn } from '@/test/apiStandIn';
import { renderHookWithProviders } from '@/test/renderScreen';

import { useImageSource } from './useImageSource';

test('resolves a server image with its size and the bearer header', async () => {
  const { result } = await renderHookWithProviders(() => useImageSource('/images/a', 'card'));

  expect(result.current).toEqual({
    uri: `${apiStandIn.url}/images/a?size=card`,
    headers: { Authorization: 'Bearer stand-in-token' },
  });
});

test.each(['file:///cache/a.jpg', 'https://example.com/a.jpg'])(
  'gives %s no token',
  async (uri) => {
    const { result } = await renderHookWithProviders(() => useImageSource(uri, 'card'));

    expect(result.current).toEqual({ uri });
  },
);
