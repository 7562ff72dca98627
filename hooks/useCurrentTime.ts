import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current instant in milliseconds, for text such as "21 h left" that must keep moving. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}
