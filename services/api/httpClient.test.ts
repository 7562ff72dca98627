import { apiStandIn } from '@/test/apiStandIn';
import { STAND_IN_TOKEN } from '@/dev/api-stand-in/account';

import { createHttpClient } from './httpClient';

function createClient(overrides: Partial<Parameters<typeof createHttpClient>[0]> = {}) {
  const options = {
    apiUrl: apiStandIn.url,
    getToken: () => STAND_IN_TOKEN,
    isNetworkConnected: () => true,
    onUnauthorized: jest.fn(),
    onServerTime: jest.fn(),
    onReachabilityChange: jest.fn(),
    ...overrides,
  };
  return { client: createHttpClient(options), ...options };
}

test('rejects with the code, message and fields of the server', async () => {
  const body = { code: 'underage', message: 'Too young.', fields: { birthDate: 'Too young.' } };
  apiStandIn.fail('GET /me', 422, body);

  await expect(createClient().client.get('/me')).rejects.toEqual({
    kind: 'response',
    status: 422,
    ...body,
  });
});

test('times out after 15 seconds', () => {
  expect(createClient().client.defaults.timeout).toBe(15_000);
});

test('rejects a request that outlasts its timeout as a timeout', async () => {
  apiStandIn.override('GET /me', () => new Promise(() => undefined));

  await expect(createClient().client.get('/me', { timeout: 20 })).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('reports a refused connection as an unreachable server', async () => {
  const { client, onReachabilityChange } = createClient();
  await apiStandIn.stop();

  await client.get('/me').catch(() => undefined);

  await apiStandIn.start();
  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
});

test('sends nothing without a network', async () => {
  const { client } = createClient({ isNetworkConnected: () => false });

  await client.get('/me').catch(() => undefined);

  expect(apiStandIn.getRequests('GET /me')).toEqual([]);
});

test('reports a 401 for the current session', async () => {
  const { client, onUnauthorized } = createClient({ getToken: () => 'revoked-token' });

  await client.get('/me').catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a late 401 for an earlier session', async () => {
  const getToken = jest.fn(() => STAND_IN_TOKEN).mockReturnValueOnce('earlier-token');
  const { client, onUnauthorized } = createClient({ getToken });

  await client.get('/me').catch(() => undefined);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('repeats the key of a list parameter without brackets', () => {
  const uri = createClient({ apiUrl: 'https://api.example.com' }).client.getUri({
    url: '/listings',
    params: { id: [1, 2], cursor: null },
  });

  expect(uri).toBe('https://api.example.com/listings?id=1&id=2');
});
