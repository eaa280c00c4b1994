import { useEffect, useState } from 'react';

import { useSession } from '@/security/useSession';

import { useFormatter } from './formatter';

const TICK_INTERVAL_MS = 30_000;

function useClockReading(method: 'getCurrentTime' | 'getExpiryCheckTime'): number {
  const { clock } = useSession().engine;
  const [time, setTime] = useState(() => clock[method]());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock[method]()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, method]);
  return time;
}

/** The server's time in epoch milliseconds, renewed every 30 seconds. */
export function useCurrentTime(): number {
  return useClockReading('getCurrentTime');
}

/** The time to hold expiry dates against: the later of the device's and the server's. */
export function useExpiryCheckTime(): number {
  return useClockReading('getExpiryCheckTime');
}

/** The `yyyy-MM-dd` date in the center's time zone. */
export function useToday(): string {
  return useFormatter().formatIsoDate(useCurrentTime());
}
