import { t } from 'i18next';

import type { BookTask, Task } from '../../domain/entities';
import { getTaskEndTime, getTaskStatus } from '../../domain/taskSchedule';
import { fromShanghaiClock, type DateKey, type EpochMs } from '../../domain/time';
import { formatDateTime, formatRelativeDate } from '../../i18n/format';

/** "今天 21:00 截止", or the end time of an ended task. */
export function formatTaskEnd(task: Task, now: EpochMs): string {
  const time = formatDateTime(getTaskEndTime(task), now);
  return t(getTaskStatus(task, now) === 'ended' ? 'work.list.endedAt' : 'work.list.dueAt', { time });
}

/** "第 1–3 章 · 每天 20 分钟". */
export function formatBookScope({ chapterFrom: from, chapterTo: to, dailyMinutes }: BookTask): string {
  const chapters = t(from === to ? 'work.book.chapter' : 'work.book.chapterRange', { from, to });
  return `${chapters} · ${t('work.book.dailyTarget', { count: dailyMinutes })}`;
}

export function formatLogDate(date: DateKey): string {
  return formatRelativeDate(fromShanghaiClock(date));
}
