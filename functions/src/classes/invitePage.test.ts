import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createInvitePageHandler } from './invitePage';

const server = createServer(createInvitePageHandler('inksprout://'));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function fetchPage(path: string, headers: Record<string, string> = {}) {
  const { port } = server.address() as AddressInfo;
  const response = await fetch(`http://127.0.0.1:${port}${path}`, { headers });
  return { status: response.status, html: await response.text() };
}

test.each(['/AB3K7M', '/invite/AB3K7M', '/ab3k7m/', '/AB3K7M?from=groupmessage', '/AB3K7M，请加入'])(
  'links %s to the app',
  async (path) => {
    expect(await fetchPage(path)).toEqual({
      status: 200,
      html: expect.stringContaining('href="inksprout://join/AB3K7M"'),
    });
  },
);

test.each(['/', '/invite', '/AB3K7O', '/AB3K7MX', '/%E0%A4%A', '//', `/${'A'.repeat(4000)}`])(
  'responds to malformed path %# with the incomplete-link page',
  async (path) => {
    expect(await fetchPage(path)).toEqual({ status: 404, html: expect.stringContaining('邀请链接不完整') });
  },
);

test.each(['/<b>marker</b>', '/AB3K7M"><b>marker</b>', '/AB3K7M?next=marker'])(
  'does not echo the rest of %s',
  async (path) => {
    expect((await fetchPage(path)).html).not.toContain('marker');
  },
);

test('tells a WeChat user to open the page in a browser', async () => {
  const { html } = await fetchPage('/AB3K7M', { 'User-Agent': 'Mozilla/5.0 MicroMessenger/8.0.50' });
  expect(html).toContain('在浏览器打开');
});

test('omits the WeChat guidance in other browsers', async () => {
  expect((await fetchPage('/AB3K7M')).html).not.toContain('在浏览器打开');
});

test('uses English when the browser prefers it', async () => {
  const { html } = await fetchPage('/AB3K7M', { 'Accept-Language': 'en-GB,zh;q=0.8' });
  expect(html).toContain('Open the app');
});
