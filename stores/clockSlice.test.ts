import { createTestStore } from '@/test/createTestStore';

import { selectClockOffset, synchronizeClock } from './clockSlice';

test('ignores a difference that the delay of a response explains', async () => {
  const { store } = await createTestStore();

  store.dispatch(synchronizeClock(Date.now() - 5000));

  expect(selectClockOffset(store.getState())).toBe(0);
});
