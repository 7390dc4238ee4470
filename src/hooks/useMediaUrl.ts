import { useEffect, useState } from 'react';

import { SECOND_MS } from '../domain/durations';
import { mapLive, type Live } from '../services/live';
import { getMediaStore } from '../services/mediaService';
import { useRequest } from './useRequest';

/** Most checks make no request: `mediaService` reuses a URL for the first half of its lifetime. */
const RENEWAL_CHECK_INTERVAL_MS = 10 * SECOND_MS;

function loadMediaUrl(key: string): Promise<string> {
  return getMediaStore().getUrl(key);
}

/** Resolves a media key to a temporary URL, for media that is downloaded at once. */
export function useMediaUrl(key: string | null): Live<string> {
  return useRequest(key, loadMediaUrl);
}

/** `useMediaUrl` for media that may be downloaded later. The URL is replaced before it expires. */
export function useRenewedMediaUrl(key: string | null): Live<string> {
  const initialUrl = useMediaUrl(key);
  const [renewal, setRenewal] = useState<{ initialUrl: Live<string>; url: string } | null>(null);

  useEffect(() => {
    if (key === null || initialUrl.status !== 'ready') return;
    const timer = setInterval(() => {
      loadMediaUrl(key).then(
        (url) => setRenewal((current) => (current?.url === url ? current : { initialUrl, url })),
        // The previous URL stays, and the next check retries.
        (error: unknown) => console.info('Media URL renewal failed', error),
      );
    }, RENEWAL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [key, initialUrl]);

  return renewal?.initialUrl === initialUrl ? mapLive(initialUrl, () => renewal.url) : initialUrl;
}
