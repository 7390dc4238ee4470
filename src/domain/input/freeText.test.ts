import { parseTargetCharacters, parseTaskText, parseTaskTitle } from './freeText';

function createDistinctCharacters(count: number): string {
  return String.fromCodePoint(...Array.from({ length: count }, (_, index) => 0x4e00 + index));
}

describe('parseTargetCharacters', () => {
  it.each([
    ['春、风，花 草\n春', '春风花草'],
    ['chūn 春 fēng 风', '春风'],
    ['1.春 2.𠮷', '春𠮷'],
    [createDistinctCharacters(40).repeat(2), createDistinctCharacters(40)],
  ])('keeps the distinct characters of %j', (text, expected) => {
    expect(parseTargetCharacters(text)).toEqual({ ok: true, value: expected });
  });

  it.each([
    ['abc，。', 'text-not-chinese'],
    [' ', 'text-required'],
    [createDistinctCharacters(41), 'target-character-count'],
  ])('rejects %j with %s', (text, code) => {
    expect(parseTargetCharacters(text)).toMatchObject({ ok: false, error: { code } });
  });
});

describe('parseTaskText', () => {
  it('removes indentation, blank lines and invisible characters', () => {
    expect(parseTaskText('\u3000\u3000春天\u200b来了。\r\n\r\n 花开了。')).toEqual({
      ok: true,
      value: '春天来了。\n花开了。',
    });
  });

  it('replaces the radical code points of text copied from a PDF', () => {
    expect(parseTaskText('\u2f2d\u2f54')).toEqual({ ok: true, value: '山水' });
  });

  it('accepts 2,000 code points', () => {
    expect(parseTaskText('𠮷'.repeat(2000)).ok).toBe(true);
  });

  it.each([
    ['2,001 code points', '字'.repeat(2001), 'text-too-long'],
    ['a text without Chinese', 'hello', 'text-not-chinese'],
    ['a blank text', '\n', 'text-required'],
  ])('rejects %s', (_description, text, code) => {
    expect(parseTaskText(text)).toMatchObject({ ok: false, error: { code } });
  });
});

describe('parseTaskTitle', () => {
  it('joins pasted lines with a space', () => {
    expect(parseTaskTitle(' 静夜思\n李白 ')).toEqual({ ok: true, value: '静夜思 李白' });
  });
});
