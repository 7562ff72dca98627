import { unavailablePushService } from './push';

test('gives no token, so that the server sends no push', async () => {
  expect(await unavailablePushService.register()).toBeNull();
});
