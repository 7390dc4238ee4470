import { useEffect, useState } from 'react';

import { toAppError } from '../domain/errors';
import { LOADING, type Live } from '../services/live';
import { useIsOnline } from './useIsOnline';

/**
 * Returns the result of `load(key)`. Stays `loading` while `key` is null. A failure is retried when the
 * network state changes. `load` must have a stable identity.
 */
export function useRequest<T>(key: string | null, load: (key: string) => Promise<T>): Live<T> {
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ key: string; isOnline: boolean; live: Live<T> } | null>(null);
  const isCurrent = result?.key === key && (result.live.status === 'ready' || result.isOnline === isOnline);

  useEffect(() => {
    if (key === null || isCurrent) return;
    let isCancelled = false;
    const applyResult = (live: Live<T>) => !isCancelled && setResult({ key, isOnline, live });
    load(key).then(
      (data) => applyResult({ status: 'ready', data }),
      (error) => applyResult({ status: 'failed', error: toAppError(error), retry: () => setResult(null) }),
    );
    return () => {
      isCancelled = true;
    };
  }, [key, load, isOnline, isCurrent]);

  return isCurrent ? result.live : LOADING;
}
