import { useEffect, useState } from 'react';

import type { EpochMs } from '../domain/time';

const DEFAULT_INTERVAL_MS = 10_000;

/** Returns the current time, refreshed every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): EpochMs {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
