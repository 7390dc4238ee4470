import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { HOUR_MS } from './durations';

dayjs.extend(utc);

/** Milliseconds since the Unix epoch. Stored in Firestore as a Timestamp. */
export type EpochMs = number;

/** A calendar date in Asia/Shanghai, formatted as YYYY-MM-DD. */
export type DateKey = string;

/** Asia/Shanghai has had no daylight saving time since 1991, so a fixed offset is exact. */
const SHANGHAI_OFFSET_MS = 8 * HOUR_MS;

/** Returns a UTC-mode Dayjs whose fields are the Asia/Shanghai wall-clock time at `time`. */
export function toShanghaiClock(time: EpochMs): Dayjs {
  return dayjs.utc(time + SHANGHAI_OFFSET_MS);
}

/** Inverse of `toShanghaiClock`. A string is read as Asia/Shanghai time, e.g. "2027-03-01T21:00". */
export function fromShanghaiClock(clock: Dayjs | string): EpochMs {
  return dayjs.utc(clock).valueOf() - SHANGHAI_OFFSET_MS;
}

export function toDateKey(time: EpochMs): DateKey {
  return toShanghaiClock(time).format('YYYY-MM-DD');
}

/** Returns the calendar year in which the school year containing `time` began. It begins on 1 August. */
export function getSchoolYear(time: EpochMs): number {
  return toShanghaiClock(time).subtract(7, 'month').year();
}
