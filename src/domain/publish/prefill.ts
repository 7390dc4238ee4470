import type {
  BookTask,
  HandwritingTask,
  KeyTerms,
  LibraryItem,
  ReadAloudTask,
  SchoolClass,
  Task,
} from '../entities';
import { getTaskText } from '../taskContent';
import { getScoredCharacters } from '../text';
import { createBookDraft, getKeyTermsText, joinKeyTerms } from './book';
import {
  createDraft,
  EMPTY_BOOK,
  getDefaultClassIds,
  type BookDraft,
  type Draft,
  type PassageSource,
} from './draft';
import { findSentenceIndexes, trimPassage } from './excerpt';
import { createPassage, toPassageSource, toTargetCharacters } from './passage';
import type { DraftOrigin } from './savedDrafts';
import { getFollowUpTitle, setTitle, suggestTitle } from './title';

/** A task and the documents that a draft needs to reproduce it. Only a book task uses the other two. */
export interface TaskTemplate {
  task: Task;
  keyTerms: KeyTerms | null;
  libraryItem: LibraryItem | null;
}

/** A classic fills the handwriting section too, so that changing the type keeps the choice. */
function prefillFromLibrary(draft: Draft, item: LibraryItem): Draft {
  if (item.kind === 'book') return { ...draft, type: 'book_reading', book_reading: createBookDraft(item) };
  const source = toPassageSource(item);
  return {
    ...draft,
    type: 'read_aloud',
    read_aloud: createPassage('read_aloud', source),
    handwriting: createPassage('handwriting', source),
  };
}

function getTaskSource(task: ReadAloudTask | HandwritingTask): PassageSource {
  const { libraryItemId, title, author, dynasty, pinyin } = task;
  return { libraryItemId, title, author, dynasty, pinyin, text: getTaskText(task) };
}

function copyBookTask(task: BookTask, { keyTerms, libraryItem }: TaskTemplate): BookDraft {
  const libraryBook = libraryItem?.kind === 'book' ? libraryItem : null;
  const hasTitledChapters = libraryBook?.chapters?.some((chapter) => chapter.title !== '') ?? false;
  const book = {
    ...(libraryBook ? createBookDraft(libraryBook) : EMPTY_BOOK),
    bookTitle: task.bookTitle,
    isOtherEdition: hasTitledChapters && task.chapters.length === 0,
    chapterFrom: String(task.chapterFrom),
    chapterTo: String(task.chapterTo),
    dailyMinutes: task.dailyMinutes,
  };
  const keyTermsText = joinKeyTerms(keyTerms?.rangeTerms ?? []);
  return keyTermsText === getKeyTermsText(book) ? book : { ...book, keyTerms: keyTermsText };
}

/** Copies a task's content. A title or key terms that were suggested keep following the content. */
function prefillFromTask(draft: Draft, template: TaskTemplate): Draft {
  const { task } = template;
  const section =
    task.type === 'book_reading'
      ? copyBookTask(task, template)
      : createPassage(task.type, getTaskSource(task));
  const copy = { ...draft, type: task.type, [task.type]: section };
  return suggestTitle(copy) === task.title ? copy : setTitle(copy, task.title);
}

/** Selects the missed characters for handwriting, and the sentences that contain them for reading aloud. */
function prefillFollowUp(
  draft: Draft,
  task: ReadAloudTask | HandwritingTask,
  characterIndexes: readonly number[],
): Draft {
  const source = getTaskSource(task);
  const title = getFollowUpTitle(task.title);
  const characters = getScoredCharacters(source.text);
  const missedText = characterIndexes.map((index) => characters[index]).join('');
  const handwriting = {
    ...createPassage('handwriting', source),
    title,
    text: toTargetCharacters(missedText),
    // A repeated character takes the reading of the occurrence that was missed.
    correction: { text: missedText, pinyin: characterIndexes.flatMap((index) => task.pinyin[index] ?? []) },
  };
  const followUp = { ...draft, type: task.type, classIds: [task.classId], handwriting };
  if (task.type === 'handwriting') return followUp;
  const excerpt = trimPassage(
    createPassage('read_aloud', source),
    findSentenceIndexes(task.text, characterIndexes),
  );
  return { ...followUp, read_aloud: { ...excerpt, title } };
}

export interface PrefillSources {
  classes: SchoolClass[];
  /** The item of a `library` origin. */
  libraryItem: LibraryItem | null;
  /** The task of a `copy`, `correction` or `followUp` origin. */
  template: TaskTemplate | null;
}

export function createInitialDraft(
  origin: DraftOrigin,
  { classes, libraryItem, template }: PrefillSources,
): Draft {
  const draft = createDraft(getDefaultClassIds(classes));
  if (libraryItem) return prefillFromLibrary(draft, libraryItem);
  if (!template) return draft;
  const { task } = template;
  if (origin.kind === 'followUp' && task.type !== 'book_reading') {
    return prefillFollowUp(draft, task, origin.characterIndexes);
  }
  const copy = { ...prefillFromTask(draft, template), classIds: [task.classId] };
  return origin.kind === 'correction' ? { ...copy, startsAt: task.startsAt, deadline: task.deadline } : copy;
}
