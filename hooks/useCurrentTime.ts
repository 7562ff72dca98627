import { useEffect, useState } from 'react';

import { selectClockOffset } from '@/stores/clockSlice';
import { useAppSelector } from '@/stores/hooks';

const TICK_INTERVAL_MS = 30_000;

/** The server's current instant in milliseconds, for text such as "21 h left" that must keep moving. */
export function useCurrentTime(): number {
  const offsetMs = useAppSelector(selectClockOffset);
  const [deviceTime, setDeviceTime] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return deviceTime + offsetMs;
}
