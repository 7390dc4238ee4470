import type { Task } from '../../domain/entities';
import { toShanghaiClock } from '../../domain/time';
import type { TrendPoint } from '../ui/TrendChart';

/** More points than this overlap on a phone. */
const MAX_POINT_COUNT = 24;

/** Returns the chart points of the latest `items` that have a value, labelled with their task's start date. */
export function buildTrendPoints<Item extends { task: Task }>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): TrendPoint[] {
  return items
    .flatMap((item) => {
      const value = getValue(item);
      return value === null ? [] : [{ label: toShanghaiClock(item.task.startsAt).format('M/D'), value }];
    })
    .slice(-MAX_POINT_COUNT);
}
