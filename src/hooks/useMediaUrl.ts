import { useEffect, useState } from 'react';

import { toAppError } from '../domain/errors';
import { LOADING, type Live } from '../services/live';
import { getMediaStore } from '../services/mediaService';
import { useIsOnline } from './useIsOnline';

/** Resolves a media key to a temporary URL. A failure is retried when the network changes. */
export function useMediaUrl(key: string | null): Live<string> {
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ key: string; isOnline: boolean; live: Live<string> } | null>(null);
  const isCurrent = result?.key === key && (result.live.status === 'ready' || result.isOnline === isOnline);

  useEffect(() => {
    if (key === null || isCurrent) return;
    let isCancelled = false;
    const applyResult = (live: Live<string>) => !isCancelled && setResult({ key, isOnline, live });
    getMediaStore()
      .getUrl(key)
      .then(
        (url) => applyResult({ status: 'ready', data: url }),
        (error) => applyResult({ status: 'failed', error: toAppError(error), retry: () => setResult(null) }),
      );
    return () => {
      isCancelled = true;
    };
  }, [key, isOnline, isCurrent]);

  return isCurrent ? result.live : LOADING;
}
