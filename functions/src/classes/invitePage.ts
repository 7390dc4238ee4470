import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { findInviteCode } from '../../../src/domain/input/inviteCode';
import { buildJoinLink } from '../../../src/domain/links';
import { PAGE_SCRIPT, PAGE_STYLE, renderInvalidLinkPage, renderInvitePage } from './invitePageHtml';
import { INVITE_PAGE_TEXT } from './invitePageText';

/**
 * Captures the leading alphanumerics of the code segment, because chat apps append trailing punctuation to
 * links. Cloud Functions strips the `/invite` prefix; a proxy in front of the function may keep it.
 */
const CODE_SEGMENT = /^(?:\/invite\b)?\/?([a-z0-9]*)/i;

function formatHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

const RESPONSE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': [
    "default-src 'none'",
    'img-src data:',
    `style-src ${formatHashSource(PAGE_STYLE)}`,
    `script-src ${formatHashSource(PAGE_SCRIPT)}`,
    "frame-ancestors 'none'",
  ].join('; '),
  'Cache-Control': 'private, max-age=3600',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/**
 * Returns the HTTP handler of `/invite/CODE`, whose page links to `${appLinkBase}join/CODE`.
 * It reads no database, so a response does not reveal whether a code exists.
 */
export function createInvitePageHandler(appLinkBase: string) {
  return (request: IncomingMessage, response: ServerResponse): void => {
    const { 'accept-language': acceptLanguage = '', 'user-agent': userAgent = '' } = request.headers;
    const text = INVITE_PAGE_TEXT[acceptLanguage.startsWith('en') ? 'en' : 'zh'];
    const code = findInviteCode(CODE_SEGMENT.exec(request.url ?? '')?.[1] ?? '');
    if (code === null) {
      response.writeHead(404, RESPONSE_HEADERS).end(renderInvalidLinkPage(text));
      return;
    }
    const invite = {
      code,
      appLink: buildJoinLink(code, appLinkBase),
      isWeChat: /MicroMessenger/i.test(userAgent),
    };
    response.writeHead(200, RESPONSE_HEADERS).end(renderInvitePage(text, invite));
  };
}
