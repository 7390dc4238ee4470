import { getLaunchUrl, listenForUrls } from '../device/links';
import { readJson, removeJson, writeJson } from '../device/storage';
import { parseAppLink, type AppLink } from '../domain/links';
import { createStore } from './store';

const INVITE_STORAGE_KEY = 'pendingInviteCode';

/** The link that the navigator opens next. It waits here while the user is signed out. */
export const pendingLinkStore = createStore<AppLink | null>(null);

export function openLink(url: string): void {
  const link = parseAppLink(url);
  if (!link) return;
  if (link.kind === 'invite') void writeJson(INVITE_STORAGE_KEY, link.code);
  pendingLinkStore.set(link);
}

export function startLinkMonitor(): void {
  listenForUrls(openLink);
}

/** Opens the link that launched the app, or else the invite that was open before a restart. */
export async function openLaunchLink(): Promise<void> {
  const [launchUrl, code] = await Promise.all([getLaunchUrl(), readJson(INVITE_STORAGE_KEY)]);
  if (typeof code === 'string') pendingLinkStore.set({ kind: 'invite', code });
  if (launchUrl) openLink(launchUrl);
}

/** Stops the stored invite from reopening after a restart. */
export function clearStoredInvite(): void {
  void removeJson(INVITE_STORAGE_KEY);
}
