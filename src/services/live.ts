import type { AppError } from '../domain/errors';
import type { EpochMs } from '../domain/time';

/** Server data. It is `ready` only while the server confirms it; `cached` data was current at `asOf`. */
export type Live<T> =
  | { status: 'loading' }
  | { status: 'ready'; data: T }
  | { status: 'cached'; data: T; asOf: EpochMs }
  | { status: 'failed'; error: AppError; retry: () => void };

export const LOADING: Live<never> = { status: 'loading' };

export function getLiveData<T>(live: Live<T>): T | undefined {
  return 'data' in live ? live.data : undefined;
}

export function mapLive<T, Result>(live: Live<T>, transform: (data: T) => Result): Live<Result> {
  return 'data' in live ? { ...live, data: transform(live.data) } : live;
}

/** Returns the worst status among `parts`: failed, then loading, then cached, then ready. */
export function combineLiveList<T>(parts: readonly Live<T>[]): Live<T[]> {
  const failures = parts.filter((part) => part.status === 'failed');
  if (failures[0]) return { ...failures[0], retry: () => failures.forEach((failure) => failure.retry()) };

  const loadedParts = parts.filter((part) => 'data' in part);
  if (loadedParts.length < parts.length) return LOADING;

  const data = loadedParts.map((part) => part.data);
  const cacheTimes = loadedParts.flatMap((part) => (part.status === 'cached' ? [part.asOf] : []));
  return cacheTimes.length > 0
    ? { status: 'cached', data, asOf: Math.min(...cacheTimes) }
    : { status: 'ready', data };
}

/** `combineLiveList` for named parts. */
export function combineLive<T extends object>(parts: { [Key in keyof T]: Live<T[Key]> }): Live<T> {
  const names = Object.keys(parts);
  return mapLive(
    combineLiveList<unknown>(Object.values(parts)),
    (values) => Object.fromEntries(names.map((name, index) => [name, values[index]])) as T,
  );
}
