import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Returns the current time in milliseconds, and renders again each minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
