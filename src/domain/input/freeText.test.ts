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
    ['a label', '第3课生字：春 风'],
    ['a label on each line', '会写：春\n今天写：风'],
    ['an instruction', '春风（每个字写三遍）'],
    ['a WeChat emoji', '春风[玫瑰]'],
    ['a dot stroke used as a separator', '春丶风'],
    ['readings after colons', '春：chūn\n风：fēng'],
  ])('ignores %s', (_description, text) => {
    expect(parseTargetCharacters(text)).toEqual({ ok: true, value: '春风' });
  });

  it('reads the simplified radicals of text copied from a PDF as characters', () => {
    expect(parseTargetCharacters('春\u2edb\u2ed3\u2ee2')).toEqual({ ok: true, value: '春风长马' });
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

  it.each([
    ['footnote marks', '春天[1]来了。\n花开了〔2〕。'],
    ['paragraph numbers', '1. 春天来了。\n（2）花开了。'],
    ['bracketed pinyin', '春(chūn)天来了。\n花开（huā kāi）了。'],
    ['lines of pinyin', 'chūn tiān lái le\n春天来了。\nhuā kāi le\n花开了。'],
    ['WeChat emoji', '春天来了。[太阳]\n花开了。[玫瑰][玫瑰]'],
  ])('removes %s', (_description, text) => {
    expect(parseTaskText(text)).toEqual({ ok: true, value: '春天来了。\n花开了。' });
  });

  it.each(['[唐]李白', '3.5米高', '1、2、3，跑！', '1949年', '人工智能（AI）'])(
    'keeps %j unchanged',
    (text) => {
      expect(parseTaskText(text)).toEqual({ ok: true, value: text });
    },
  );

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
