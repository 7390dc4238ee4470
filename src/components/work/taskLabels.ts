import { t } from 'i18next';

import type { BookTask, Task } from '../../domain/entities';
import { getChapterUnit } from '../../domain/library/chapters';
import { getTaskEndTime, getTaskStatus } from '../../domain/taskSchedule';
import { fromShanghaiClock, type DateKey, type EpochMs } from '../../domain/time';
import { formatDateTime, formatRelativeDate } from '../../i18n/format';

export type BookScope = Pick<
  BookTask,
  'bookTitle' | 'chapterFrom' | 'chapterTo' | 'chapters' | 'dailyMinutes'
>;

/** "今天 21:00 截止", or the end time of an ended task. */
export function formatTaskEnd(task: Task, now: EpochMs): string {
  const time = formatDateTime(getTaskEndTime(task), now);
  return t(getTaskStatus(task, now) === 'ended' ? 'work.list.endedAt' : 'work.list.dueAt', { time });
}

/** "第1–3章 · 每天 20 分钟". */
export function formatBookScope({
  chapterFrom: from,
  chapterTo: to,
  chapters,
  dailyMinutes,
}: BookScope): string {
  const unit = getChapterUnit(chapters);
  const range =
    from === to
      ? t('library.chapterNumber', { no: from, unit })
      : t('work.book.chapterRange', { from, to, unit });
  return `${range} · ${t('work.book.dailyTarget', { count: dailyMinutes })}`;
}

export function formatLogDate(date: DateKey): string {
  return formatRelativeDate(fromShanghaiClock(date));
}
