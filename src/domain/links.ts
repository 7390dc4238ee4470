import { findInviteCode } from './input/inviteCode';

export const APP_LINK_BASE = 'inksprout://';

export type AppLink = { kind: 'invite'; code: string } | { kind: 'task'; taskId: string; studentId: string };

export function buildTaskLink(taskId: string, studentId: string): string {
  return `${APP_LINK_BASE}task/${taskId}/${studentId}`;
}

export function buildJoinLink(code: string, appLinkBase = APP_LINK_BASE): string {
  return `${appLinkBase}join/${code}`;
}

/** Returns the https form of an invite link. `inviteBaseUrl` is the URL of the `invitePage` function. */
export function buildInviteUrl(inviteBaseUrl: string, code: string): string {
  return `${inviteBaseUrl}/invite/${code}`;
}

/** Parses a deep link. A malformed invite code is kept as written, so that Join class can explain it. */
export function parseAppLink(url: string): AppLink | null {
  const [, taskId, studentId] = /\/task\/([\w-]+)\/([\w-]+)/.exec(url) ?? [];
  if (taskId && studentId) return { kind: 'task', taskId, studentId };
  const [, rawCode] = /\/(?:join|invite)\/(\w{1,20})/i.exec(url) ?? [];
  return rawCode ? { kind: 'invite', code: findInviteCode(rawCode) ?? rawCode } : null;
}
