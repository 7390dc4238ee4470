import type { BrowserContext } from '@playwright/test';

/**
 * Records the Firestore sessions that `context` opens, and returns a function that terminates them. The
 * emulator never expires the listeners of a closed page, and each one slows every later write.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<unknown> {
  const terminateUrls = new Set<string>();
  context.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!pathname.endsWith('/channel') || !sessionId) return;
    const database = searchParams.get('database') ?? '';
    const parameters = new URLSearchParams({
      VER: '8',
      database,
      SID: sessionId,
      RID: '1',
      TYPE: 'terminate',
    });
    terminateUrls.add(`${origin}${pathname}?${parameters}`);
  });
  return () => Promise.all([...terminateUrls].map((url) => fetch(url, { method: 'POST' })));
}
