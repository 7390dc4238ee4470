import { findBook } from '../../../test/libraryFixtures';
import { LIMITS } from '../limits';
import {
  createBookDraft,
  getKeyTermsText,
  needsKeyTerms,
  parseKeyTerms,
  setFirstChapter,
  setOtherEdition,
  splitKeyTerms,
} from './book';
import { EMPTY_BOOK } from './draft';

const novel = findBook('xi-you-ji');
const book = createBookDraft(novel);

describe('setFirstChapter', () => {
  it.each([
    [2, '3'],
    [27, '27'],
  ])('for chapter %i leaves the last chapter at %s', (chapterNumber, expectedChapterTo) => {
    expect(setFirstChapter(book, chapterNumber).chapterTo).toBe(expectedChapterTo);
  });
});

describe('getKeyTermsText', () => {
  it('follows the chapter range', () => {
    expect(splitKeyTerms(getKeyTermsText(setFirstChapter(book, 27)))).toEqual(novel.chapters?.[26]?.keyTerms);
  });

  it("uses the book's terms for another edition", () => {
    expect(splitKeyTerms(getKeyTermsText(setOtherEdition(book, true)))).toEqual(novel.keyTerms);
  });

  it("keeps the teacher's terms when the range changes", () => {
    expect(getKeyTermsText(setFirstChapter({ ...book, keyTerms: '石猴' }, 27))).toBe('石猴');
  });

  it('stays within the limit for a whole novel, without dropping its last chapter', () => {
    const terms = splitKeyTerms(getKeyTermsText({ ...book, chapterTo: '100' }));
    expect(terms.length).toBeLessThanOrEqual(LIMITS.keyTermCount.max);
    expect(terms).toContain('八十一难');
  });
});

describe('parseKeyTerms', () => {
  it('splits on any separator and removes repeats', () => {
    expect(parseKeyTerms('石猴、花果山，水帘洞 石猴\n汤姆·索亚;')).toEqual({
      ok: true,
      value: ['石猴', '花果山', '水帘洞', '汤姆·索亚'],
    });
  });

  it('keeps a name with a variant middle dot as one term', () => {
    expect(parseKeyTerms('哈利•波特、汤姆・索亚')).toEqual({ ok: true, value: ['哈利·波特', '汤姆·索亚'] });
  });

  it.each(['石猴、山', '孙悟空大闹天宫以后被压在五行山下'])('rejects the term length in %s', (text) => {
    expect(parseKeyTerms(text)).toMatchObject({ ok: false, error: { code: 'key-term-length' } });
  });
});

describe('needsKeyTerms', () => {
  it.each([
    ['a library book with terms', book, false],
    ['a typed book with five terms', { ...EMPTY_BOOK, keyTerms: '甲甲 乙乙 丙丙 丁丁 戊戊' }, true],
    ['a typed book with six terms', { ...EMPTY_BOOK, keyTerms: '甲甲 乙乙 丙丙 丁丁 戊戊 己己' }, false],
  ])('judges %s', (_description, draft, expected) => {
    expect(needsKeyTerms(draft)).toBe(expected);
  });
});
