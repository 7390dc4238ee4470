import { useEffect, useState } from 'react';

import type { Flower } from '../domain/entities';
import type { EpochMs } from '../domain/time';

/**
 * Returns the newest of `flowers` for `durationMs` after it arrives, and otherwise null. Flowers in the first
 * loaded list are not new, and neither is an older one that a removal uncovers.
 */
export function useNewFlower(flowers: readonly Flower[] | undefined, durationMs: number): Flower | null {
  const [seenUntil, setSeenUntil] = useState<EpochMs | null>(null);
  const newestTime = Math.max(0, ...(flowers ?? []).map((flower) => flower.createdAt));
  if (seenUntil === null && flowers) setSeenUntil(newestTime);
  const hasNewFlower = seenUntil !== null && newestTime > seenUntil;

  useEffect(() => {
    if (!hasNewFlower) return;
    const timer = setTimeout(() => setSeenUntil(newestTime), durationMs);
    return () => clearTimeout(timer);
  }, [hasNewFlower, newestTime, durationMs]);

  return flowers?.find((flower) => hasNewFlower && flower.createdAt === newestTime) ?? null;
}
