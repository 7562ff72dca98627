import { renderHook } from '@testing-library/react-native';

import { useIdempotencyKey } from './useIdempotencyKey';

function renderKeys() {
  return renderHook(useIdempotencyKey).result.current;
}

test('repeats the key for a retry of the same payload', () => {
  const { getKey } = renderKeys();

  expect(getKey({ amount: 12000 })).toBe(getKey({ amount: 12000 }));
});

test('changes the key with the payload', () => {
  const { getKey } = renderKeys();

  expect(getKey({ amount: 12000 })).not.toBe(getKey({ amount: 5000 }));
});

test('changes the key after a reset', () => {
  const { getKey, resetKey } = renderKeys();
  const firstKey = getKey({ amount: 12000 });

  resetKey();

  expect(getKey({ amount: 12000 })).not.toBe(firstKey);
});
