import type { EpochMs } from '../time';
import type { Chapter } from './library';

export const TASK_TYPES = ['read_aloud', 'handwriting', 'book_reading'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export type TaskStatus = 'scheduled' | 'active' | 'ended';

interface TaskBase {
  id: string;
  classId: string;
  teacherId: string;
  /** Shared by the tasks that one `publishTasks` call created. */
  batchId: string;
  title: string;
  libraryItemId: string | null;
  author: string | null;
  dynasty: string | null;
  startsAt: EpochMs;
  deadline: EpochMs;
  /** Set when the teacher ends the task early; cleared when she extends the deadline. */
  endedAt: EpochMs | null;
  /** May lag by a minute. Use `getTaskStatus` for decisions and display. */
  status: TaskStatus;
  /** Starts at 1; incremented by `correctTask`. */
  revision: number;
  createdAt: EpochMs;
}

export interface ReadAloudTask extends TaskBase {
  type: 'read_aloud';
  text: string;
  /**
   * One tone-marked reading per scored character of `text`. A digit may have several space-separated
   * syllables or none: "20" is ["èr shí", ""].
   */
  pinyin: string[];
}

export interface HandwritingTask extends TaskBase {
  type: 'handwriting';
  targetChars: string;
  /** One tone-marked reading per code point of `targetChars`. */
  pinyin: string[];
}

export interface BookTask extends TaskBase {
  type: 'book_reading';
  bookTitle: string;
  chapterFrom: number;
  chapterTo: number;
  /** Titles of the assigned chapters; empty when the book has no chapter list. */
  chapters: Chapter[];
  dailyMinutes: number;
}

export type Task = ReadAloudTask | HandwritingTask | BookTask;

export interface KeyTerms {
  /** Terms of the assigned chapter range. The teacher can edit them. */
  rangeTerms: string[];
  /** Terms of the whole book, from the library. May be empty. */
  bookTerms: string[];
}

/** Document id: the task id. */
export interface TaskKeyTerms extends KeyTerms {
  id: string;
  classId: string;
  teacherId: string;
}

/** Document id: the task id. Created with the task. */
export interface TaskStats {
  id: string;
  classId: string;
  teacherId: string;
  /** Includes removed students; intersect with the roster before counting. */
  submittedStudentIds: string[];
}

export interface Reminder {
  id: string;
  taskId: string;
  classId: string;
  teacherId: string;
  studentIds: string[];
  sentAt: EpochMs;
}

/** One character from `hanzi-writer-data`, in its 1024-unit, y-up coordinates with the top edge at y = 900. */
export interface StrokeOutline {
  strokes: string[];
  medians: [number, number][][];
}
