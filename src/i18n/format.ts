import 'dayjs/locale/zh-cn';
import { t } from 'i18next';

import { DAY_MS, SECOND_MS } from '../domain/durations';
import { toAppError } from '../domain/errors';
import { toDateKey, toShanghaiClock, type EpochMs } from '../domain/time';
import { getLanguage } from './index';

/** "20:41", in Asia/Shanghai. */
export function formatClockTime(time: EpochMs): string {
  return toShanghaiClock(time).format('HH:mm');
}

/** "3月1日", with the year when it is not the year of `now`. */
export function formatDate(time: EpochMs, now: EpochMs = Date.now()): string {
  const clock = toShanghaiClock(time);
  const isSameYear = clock.year() === toShanghaiClock(now).year();
  return clock.format(t(isSameYear ? 'time.datePattern' : 'time.dateWithYearPattern'));
}

/** "今天", "昨天", "明天", or the date. */
export function formatRelativeDate(time: EpochMs, now: EpochMs = Date.now()): string {
  const date = toDateKey(time);
  if (date === toDateKey(now)) return t('time.today');
  if (date === toDateKey(now - DAY_MS)) return t('time.yesterday');
  if (date === toDateKey(now + DAY_MS)) return t('time.tomorrow');
  return formatDate(time, now);
}

/** "今天 21:00". */
export function formatDateTime(time: EpochMs, now: EpochMs = Date.now()): string {
  return `${formatRelativeDate(time, now)} ${formatClockTime(time)}`;
}

/** "20:41" on the date of `now`; otherwise the same as `formatDateTime`. */
export function formatShortTime(time: EpochMs, now: EpochMs = Date.now()): string {
  return toDateKey(time) === toDateKey(now) ? formatClockTime(time) : formatDateTime(time, now);
}

/** "周一" or "Mon". */
export function formatWeekday(time: EpochMs): string {
  return toShanghaiClock(time)
    .locale(getLanguage() === 'zh' ? 'zh-cn' : 'en')
    .format('ddd');
}

/** "1:05". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the user-facing message for any thrown value. */
export function formatError(error: unknown): string {
  const { code, details } = toAppError(error);
  return t(`errors.${code}`, {
    min: details.min,
    max: details.max,
    retryAt: details.retryAt === undefined ? '' : formatShortTime(details.retryAt),
    taskTitles: details.taskTitles?.map((title) => `“${title}”`).join(' '),
  });
}
