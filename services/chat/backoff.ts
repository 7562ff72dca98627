const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps clients from returning to a server all at once. */
export function calculateBackoffDelay(failureCount: number): number {
  if (failureCount === 0) return 0;
  const delay = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (0.5 + Math.random() / 2);
}
