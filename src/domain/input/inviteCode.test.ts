import { findInviteCode, parseInviteCode } from './inviteCode';

describe('findInviteCode', () => {
  test.each([
    'ab3k7m',
    ' ａｂ３ ｋ７ｍ\n',
    'AB3-K7M',
    'A B 3 K 7 M',
    "a'b3k7m",
    'a\u2006b3k7m',
    '\u202dAB3K7M\u202c',
    '【AB3K7M】',
    'AB3K7M。',
  ])('reads the typed code %j', (text) => {
    expect(findInviteCode(text)).toBe('AB3K7M');
  });

  test.each([
    'inksprout://join/AB3K7M',
    'inksprout://join/ab3k7m/',
    'https://example.com/invite/AB3K7M#wechat_redirect',
    'https://server.example.com/abc234/invite/AB3K7M?from=XY5Z8W',
    'https://example.com/redirect?url=https%3A%2F%2Fexample.com%2Finvite%2FAB3K7M',
  ])('reads the link %j', (text) => {
    expect(findInviteCode(text)).toBe('AB3K7M');
  });

  test.each([
    '请家长加入三年级2班，邀请码：AB3K7M https://example.com/invite/AB3K7M?from=groupmessage',
    '邀请码：AB3K7M',
    '邀请码是“ab3 k7m”，今晚加入',
    '邀请码AB3K7M请尽快加入',
    '旧的 CD4E8N 作废了，新邀请码：\nAB3K7M',
    '请在墨芽里输入ab3k7m加入班级，电话13800138000',
    'Dear Parent, please use AB3K7M in WeChat. Thanks',
    'PLEASE JOIN. Invite code: AB3K7M',
    '👉AB3K7M👈',
    '邀请码：AB 3K 7M',
    '邀请码：A B 3 K 7 M',
  ])('reads the message %j', (text) => {
    expect(findInviteCode(text)).toBe('AB3K7M');
  });

  test.each([
    ['邀请码：234567', '234567'],
    ['邀请码👉234567', '234567'],
    ['The code is abcdef', 'ABCDEF'],
  ])('reads the labelled code of only digits or letters in %j', (text, expected) => {
    expect(findInviteCode(text)).toBe(expected);
  });

  test.each([
    '',
    'AB3K7O',
    'AB3K70',
    'AB3K7I',
    'AB3K71',
    'AB3K7',
    'AB3K7MX',
    '邀请码：AB3K7MX',
    'inksprout://join/AB3K7MX',
    'https://example.com/abc234',
    'please ask the parent',
    '验证码 234567，5 分钟内有效',
  ])('finds no code in %j', (text) => {
    expect(findInviteCode(text)).toBeNull();
  });

  test.each([
    '邀请码改成CD4E8N了，https://example.com/invite/AB3K7M 不能用了',
    '新邀请码：CD4E8N\n「王老师：邀请码：AB3K7M https://example.com/invite/AB3K7M」',
  ])('prefers the new code to the old one quoted in %j', (text) => {
    expect(findInviteCode(text)).toBe('CD4E8N');
  });

  test('does not substitute another word for a mistyped labelled code', () => {
    expect(findInviteCode('邀请码：AB3K7O 微信 wang88')).toBeNull();
  });

  test('does not choose between two different codes', () => {
    expect(findInviteCode('1班邀请码：AB3K7M，2班邀请码：CD4E8N')).toBeNull();
  });
});

test('parseInviteCode names the cause of a rejection', () => {
  expect(parseInviteCode('AB3K7O')).toMatchObject({ ok: false, error: { code: 'invite-code-format' } });
});
