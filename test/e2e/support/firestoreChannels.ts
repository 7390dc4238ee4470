import type { BrowserContext, Request } from '@playwright/test';

/** The client's side of one WebChannel session of Firestore's Listen stream. */
interface ListenChannel {
  url: URL;
  requestId: number;
  messageCount: number;
  targetIds: Set<number>;
}

async function readSessionId(request: Request): Promise<string | undefined> {
  const sessionId = new URL(request.url()).searchParams.get('SID');
  if (sessionId) return sessionId;
  const handshake = await (await request.response())?.text();
  return /"c","([^"]+)"/.exec(handshake ?? '')?.[1];
}

async function recordRequest(channels: Map<string, ListenChannel>, request: Request): Promise<void> {
  const url = new URL(request.url());
  const form = new URLSearchParams(
    url.pathname.endsWith('/Listen/channel') ? (request.postData() ?? '') : '',
  );
  const sessionId = form.has('ofs') && (await readSessionId(request));
  if (!sessionId) return;

  const count = Number(form.get('count'));
  const targetIds = channels.get(sessionId)?.targetIds ?? new Set<number>();
  for (let index = 0; index < count; index++) {
    const { addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`) ?? '{}');
    if (addTarget) targetIds.add(addTarget.targetId);
    targetIds.delete(removeTarget);
  }
  url.searchParams.set('SID', sessionId);
  const requestId = Number(url.searchParams.get('RID'));
  channels.set(sessionId, { url, requestId, messageCount: Number(form.get('ofs')) + count, targetIds });
}

async function removeTargets({ url, requestId, messageCount, targetIds }: ListenChannel): Promise<void> {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(messageCount) });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  url.searchParams.set('RID', String(requestId + 1));
  url.searchParams.set('AID', url.searchParams.get('AID') ?? '0');
  await fetch(url, { method: 'POST', body });
}

/**
 * Records the Firestore listeners that `context` opens, and returns a function that removes them from the
 * emulator. The emulator keeps the listeners of a closed page, and runs their queries again on every write.
 */
export function trackFirestoreChannels(context: BrowserContext): () => Promise<unknown> {
  const channels = new Map<string, ListenChannel>();
  // A response that arrives while its page closes cannot be read.
  context.on('requestfinished', (request) => recordRequest(channels, request).catch(() => {}));
  return () => Promise.all([...channels.values()].map(removeTargets));
}
