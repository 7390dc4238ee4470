import { randomUUID } from 'node:crypto';

import { readLibraryContent } from '../../scripts/library/readContent';
import type { TaskContent } from '../../src/domain/calls/tasks';
import { DAY_MS } from '../../src/domain/durations';
import type { SchoolClass, Task } from '../../src/domain/entities';
import { getTaskStatus } from '../../src/domain/taskSchedule';
import type { EpochMs } from '../../src/domain/time';
import type { LocalBackend } from '../stack/localBackend';
import { requireDocument } from './documents';

export interface TaskOptions {
  /** Defaults to reading 静夜思 aloud. */
  content?: TaskContent;
  /** Defaults to now. A past time publishes the task at that time. */
  startsAt?: EpochMs;
  /** Defaults to one day after now or after the start, whichever is later. */
  deadline?: EpochMs;
}

const libraryItemsById = new Map(readLibraryContent().map((item) => [item.id, item]));

export function buildReadingContent(libraryItemId = 'jing-ye-si'): TaskContent {
  const item = libraryItemsById.get(libraryItemId);
  if (item?.kind !== 'classic') throw new Error(`libraryItemId ${libraryItemId} is not a classic`);
  const { title, author, dynasty, text, pinyin } = item;
  return { type: 'read_aloud', libraryItemId, title, author, dynasty, text, pinyin };
}

export function buildHandwritingContent(targetChars = '春风花草', title = '生字练习'): TaskContent {
  return {
    type: 'handwriting',
    title,
    targetChars,
    pinyin: null,
    libraryItemId: null,
    author: null,
    dynasty: null,
  };
}

export function buildBookContent(libraryItemId = 'xi-you-ji', chapterFrom = 1, chapterTo = 3): TaskContent {
  const book = libraryItemsById.get(libraryItemId);
  if (book?.kind !== 'book') throw new Error(`libraryItemId ${libraryItemId} is not a book`);
  const chapters = (book.chapters ?? []).filter(({ no }) => no >= chapterFrom && no <= chapterTo);
  const chapterTerms = [...new Set(chapters.flatMap((chapter) => chapter.keyTerms))];
  return {
    type: 'book_reading',
    libraryItemId,
    title: book.title,
    bookTitle: book.title,
    author: book.author,
    dynasty: null,
    chapterFrom,
    chapterTo,
    chapters: chapters.map(({ no, title }) => ({ no, title })),
    dailyMinutes: 20,
    keyTerms: {
      rangeTerms: chapterTerms.length > 0 ? chapterTerms : book.keyTerms,
      bookTerms: book.keyTerms,
    },
  };
}

/** Publishes one task per class. A task published in the past gets the status that the tick would give it. */
export async function publishTasks(
  backend: LocalBackend,
  classes: [SchoolClass, ...SchoolClass[]],
  {
    content = buildReadingContent(),
    startsAt = Date.now(),
    deadline = Math.max(startsAt, Date.now()) + DAY_MS,
  }: TaskOptions = {},
): Promise<Task[]> {
  const request = {
    requestId: randomUUID(),
    classIds: classes.map(({ id }) => id),
    content,
    startsAt,
    deadline,
  };
  const { taskIds } = await backend.call(
    'publishTasks',
    classes[0].teacherId,
    request,
    Math.min(startsAt, Date.now()),
  );
  const status = getTaskStatus({ startsAt, deadline, endedAt: null }, Date.now());
  return Promise.all(
    taskIds.map(async (taskId) => {
      await backend.collections.tasks.doc(taskId).update({ status });
      return requireDocument(backend.collections.tasks.doc(taskId));
    }),
  );
}

export async function publishTask(
  backend: LocalBackend,
  schoolClass: SchoolClass,
  options?: TaskOptions,
): Promise<Task> {
  const [task] = await publishTasks(backend, [schoolClass], options);
  if (!task) throw new Error(`publishTasks returned no task for classId ${schoolClass.id}`);
  return task;
}
