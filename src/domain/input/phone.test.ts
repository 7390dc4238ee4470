import { parsePhone, parseSmsCode } from './phone';

describe('parsePhone', () => {
  test.each([
    '13800138000',
    '138 0013 8000',
    '138\u00a00013\u30008000\n',
    '138.0013.8000',
    '138–0013−8000',
    '+86 138-0013-8000',
    '（＋86）13800138000',
    '0086 13800138000',
    '8613800138000',
    '１３８００１３８０００',
    '\u202d13800138000\u202c',
    'tel:+8613800138000',
    '手机：13800138000',
    '手机号13800138000',
    '13800138000（微信同号）',
    '13800138000。',
  ])('accepts %j', (text) => {
    expect(parsePhone(text)).toEqual({ ok: true, value: '13800138000' });
  });

  test.each([
    ['', 'phone-length'],
    ['1380013800', 'phone-length'],
    ['138001380000', 'phone-length'],
    ['138OO138000', 'phone-length'],
    ['+1 380 013 8000', 'phone-length'],
    ['23800138000', 'phone-prefix'],
    ['010-12345678', 'phone-prefix'],
  ])('rejects %j with %s', (text, code) => {
    expect(parsePhone(text)).toMatchObject({ ok: false, error: { code } });
  });
});

describe('parseSmsCode', () => {
  test.each(['042917', '042 917', '０４２９１７', '【墨芽】验证码 042917，5 分钟内有效'])(
    'accepts %j',
    (text) => {
      expect(parseSmsCode(text)).toEqual({ ok: true, value: '042917' });
    },
  );

  test.each(['', '04291', '0429178', '13800138000'])('rejects %j', (text) => {
    expect(parseSmsCode(text)).toMatchObject({ ok: false, error: { code: 'sms-code-format' } });
  });
});
