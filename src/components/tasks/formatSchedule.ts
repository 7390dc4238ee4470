import { t } from 'i18next';

import type { Task } from '../../domain/entities';
import { getTaskEndTime, getTaskStatus } from '../../domain/taskSchedule';
import type { EpochMs } from '../../domain/time';
import { formatDateTime } from '../../i18n/format';

/** "Due today 21:00", "Starts tomorrow 08:00" or "Ended 1 Mar 21:00". */
export function formatSchedule(task: Task, now: EpochMs): string {
  const status = getTaskStatus(task, now);
  const time = status === 'scheduled' ? task.startsAt : getTaskEndTime(task);
  return t(`tasks.schedule.${status}`, { time: formatDateTime(time, now) });
}
