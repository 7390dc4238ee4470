import { buildBookTask, buildClass, buildReadAloudTask } from '../../../test/builders';
import { findBook, findClassic } from '../../../test/libraryFixtures';
import type { LibraryItem, SchoolClass } from '../entities';
import { createInitialDraft, type TaskTemplate } from './prefill';
import { getKnownReadings } from './readings';
import type { DraftOrigin } from './savedDrafts';
import { parseDraftContent } from './validateDraft';

const poem = findClassic('jing-ye-si');
const task = buildReadAloudTask({ title: '晨读', pinyin: poem.pinyin ?? [] });

function prefillFromTask(origin: DraftOrigin, template: Partial<TaskTemplate> = {}) {
  return createInitialDraft(origin, {
    classes: [],
    libraryItem: null,
    template: { task, keyTerms: null, libraryItem: null, ...template },
  });
}

function prefillFromLibrary(libraryItem: LibraryItem) {
  return createInitialDraft(
    { kind: 'library', itemId: libraryItem.id },
    { classes: [], libraryItem, template: null },
  );
}

function getInitialClassIds(classes: SchoolClass[]) {
  return createInitialDraft({ kind: 'blank' }, { classes, libraryItem: null, template: null }).classIds;
}

describe('a blank draft', () => {
  it('selects the classes of the latest school year', () => {
    expect(
      getInitialClassIds([
        buildClass({ id: 'a' }),
        buildClass({ id: 'b' }),
        buildClass({ id: 'old', grade: 2, schoolYear: 2025 }),
      ]),
    ).toEqual(['a', 'b']);
  });

  it('selects no class when the grades differ', () => {
    expect(getInitialClassIds([buildClass({ id: 'a' }), buildClass({ id: 'b', grade: 5 })])).toEqual([]);
  });
});

describe('a draft from the library', () => {
  it('offers the characters of a classic for handwriting too', () => {
    expect(prefillFromLibrary(poem)).toMatchObject({
      type: 'read_aloud',
      handwriting: { text: '床前明月光疑是地上霜举头望低思故乡' },
    });
  });

  it('is a book task for a book', () => {
    expect(prefillFromLibrary(findBook('dao-cao-ren'))).toMatchObject({
      type: 'book_reading',
      book_reading: { bookTitle: '稻草人' },
    });
  });
});

describe('a draft from a task', () => {
  const copyOrigin = { kind: 'copy', taskId: task.id } as const;

  it('copies the content and resets the times', () => {
    const draft = prefillFromTask(copyOrigin);
    expect(parseDraftContent(draft).content).toMatchObject({ title: '晨读', text: task.text });
    expect(draft).toMatchObject({ classIds: [task.classId], startsAt: null, deadline: null });
  });

  it('keeps the times for a correction', () => {
    expect(prefillFromTask({ kind: 'correction', taskId: task.id })).toMatchObject({
      startsAt: task.startsAt,
      deadline: task.deadline,
    });
  });

  it("keeps a book task's title, range, minutes and edited terms", () => {
    const fields = { title: '寒假阅读', chapterFrom: 4, chapterTo: 7, dailyMinutes: 35 };
    const draft = prefillFromTask(copyOrigin, {
      task: buildBookTask(fields),
      keyTerms: { rangeTerms: ['弼马温', '蟠桃'], bookTerms: [] },
      libraryItem: findBook('xi-you-ji'),
    });
    expect(parseDraftContent(draft).content).toMatchObject({
      ...fields,
      keyTerms: { rangeTerms: ['弼马温', '蟠桃'] },
    });
  });

  it('lets a suggested title and suggested terms follow a new range', () => {
    const libraryItem = findBook('xi-you-ji');
    const chapters = libraryItem.chapters?.slice(0, 1) ?? [];
    const draft = prefillFromTask(copyOrigin, {
      task: buildBookTask({ title: '《西游记》第1回', chapterTo: 1, chapters }),
      keyTerms: { rangeTerms: chapters.flatMap((chapter) => chapter.keyTerms), bookTerms: [] },
      libraryItem,
    });
    expect(draft.book_reading).toMatchObject({ title: null, keyTerms: null });
  });
});

describe('a follow-up draft', () => {
  const origin: DraftOrigin = { kind: 'followUp', taskId: task.id, characterIndexes: [5, 9] };

  it('assigns the sentences with missed characters for reading aloud', () => {
    expect(parseDraftContent(prefillFromTask(origin)).content).toMatchObject({
      title: '巩固练习：晨读',
      text: '床前明月光，疑是地上霜。',
    });
  });

  it('offers the missed characters for handwriting', () => {
    expect(prefillFromTask(origin).handwriting.text).toBe('疑霜');
  });

  it('gives a repeated character the reading that was missed', () => {
    const repeatTask = buildReadAloudTask({ text: '长江长大', pinyin: ['cháng', 'jiāng', 'zhǎng', 'dà'] });
    const { handwriting } = prefillFromTask({ ...origin, characterIndexes: [2] }, { task: repeatTask });
    expect(getKnownReadings('handwriting', handwriting, '长')).toEqual(['zhǎng']);
  });
});
