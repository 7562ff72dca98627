import { randomUUID } from 'expo-crypto';
import { useMemo, useRef } from 'react';

interface IdempotencyKeys {
  /** Returns the previous key while `payload` is unchanged, so a retry replays the first result. */
  getKey: (payload: unknown) => string;
  /** Call when the same payload should count as a new request. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKeys {
  const lastRequest = useRef<{ serializedPayload: string; key: string } | null>(null);

  return useMemo(
    () => ({
      getKey(payload) {
        const serializedPayload = JSON.stringify(payload);
        if (lastRequest.current?.serializedPayload !== serializedPayload) {
          lastRequest.current = { serializedPayload, key: randomUUID() };
        }
        return lastRequest.current.key;
      },
      resetKey() {
        lastRequest.current = null;
      },
    }),
    [],
  );
}
