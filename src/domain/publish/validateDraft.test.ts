import { findBook, findClassic } from '../../../test/libraryFixtures';
import { createBookDraft } from './book';
import {
  createDraft,
  EMPTY_BOOK,
  EMPTY_PASSAGE,
  type BookDraft,
  type Passage,
  type PassageType,
} from './draft';
import { trimPassage } from './excerpt';
import { createPassage, toPassageSource } from './passage';
import { parseDraftContent } from './validateDraft';

const poem = createPassage('read_aloud', toPassageSource(findClassic('jing-ye-si')));

function parsePassage(type: PassageType, passage: Partial<Passage>) {
  return parseDraftContent({ ...createDraft([]), type, [type]: { ...EMPTY_PASSAGE, ...passage } });
}

function parseBook(book: Partial<BookDraft>) {
  return parseDraftContent({
    ...createDraft([]),
    type: 'book_reading',
    book_reading: { ...EMPTY_BOOK, ...book },
  });
}

describe('parseDraftContent for reading aloud', () => {
  it('takes the title and attribution of a library text', () => {
    expect(parsePassage('read_aloud', poem).content).toMatchObject({
      title: '静夜思',
      author: '李白',
      dynasty: '唐',
      libraryItemId: 'jing-ye-si',
    });
  });

  it('marks an excerpt in the title', () => {
    expect(parsePassage('read_aloud', trimPassage(poem, [0])).content?.title).toBe('静夜思（节选）');
  });

  it('drops the attribution when the text is replaced', () => {
    expect(parsePassage('read_aloud', { ...poem, text: '秋天来了，树叶黄了。' }).content).toMatchObject({
      title: '秋天来了',
      author: null,
      libraryItemId: null,
    });
  });

  it('uses the suggested title when the typed one is blank', () => {
    expect(parsePassage('read_aloud', { ...poem, title: ' ' }).content?.title).toBe('静夜思');
  });

  it('rejects a title of 41 characters', () => {
    expect(parsePassage('read_aloud', { ...poem, title: '长'.repeat(41) }).errors.title?.code).toBe(
      'text-too-long',
    );
  });

  it('rejects an empty text', () => {
    expect(parsePassage('read_aloud', {}).errors.text?.code).toBe('text-required');
  });
});

describe('parseDraftContent for handwriting', () => {
  it('names the task after its targets', () => {
    expect(parsePassage('handwriting', { text: '春、风 春' }).content).toMatchObject({
      title: '写字：春风',
      targetChars: '春风',
    });
  });

  it('takes the first 40 distinct characters of a long library text', () => {
    const passage = createPassage('handwriting', toPassageSource(findClassic('qian-zi-wen-01')));
    expect(parsePassage('handwriting', passage).content).toMatchObject({
      targetChars: expect.stringMatching(/^天.{39}$/),
    });
  });
});

describe('parseDraftContent for a book', () => {
  it('carries the titles of the assigned chapters', () => {
    const book = { ...createBookDraft(findBook('cao-fang-zi')), chapterTo: '2' };
    expect(parseBook(book).content).toMatchObject({
      title: '《草房子》第1–2章',
      chapters: [
        { no: 1, title: '秃鹤' },
        { no: 2, title: '纸月' },
      ],
    });
  });

  it('counts the chapters of a traditional novel in 回', () => {
    expect(parseBook(createBookDraft(findBook('xi-you-ji'))).content?.title).toBe('《西游记》第1–3回');
  });

  it('normalizes a typed title and range', () => {
    expect(
      parseBook({ bookTitle: '《青铜葵花》', chapterFrom: '２', chapterTo: ' 4' }).content,
    ).toMatchObject({
      title: '《青铜葵花》第2–4章',
      bookTitle: '青铜葵花',
      chapterFrom: 2,
      chapterTo: 4,
    });
  });

  it.each([
    [{ bookTitle: '' }, 'bookTitle', 'text-required'],
    [{ chapterFrom: '0' }, 'chapterFrom', 'number-range'],
    [{ chapterFrom: '5', chapterTo: '4' }, 'chapterTo', 'chapter-range'],
    [{ keyTerms: '山' }, 'keyTerms', 'key-term-length'],
  ])('reports %j on %s as %s', (changes, field, code) => {
    expect(parseBook({ bookTitle: '青铜葵花', ...changes }).errors).toMatchObject({ [field]: { code } });
  });
});
