import { useTranslation } from 'react-i18next';

import type { Assignment } from '../../domain/assignments';
import { getTaskStatus } from '../../domain/taskSchedule';
import { toDateKey, type EpochMs } from '../../domain/time';
import { buildAssignmentQuery, type AssignmentWork } from '../../hooks/useAssignmentWork';
import { useDailyLogs } from '../../hooks/useDailyLogs';
import { useLiveQuery } from '../../hooks/useLive';
import { formatShortTime } from '../../i18n/format';
import { getLiveData } from '../../services/live';
import { Badge } from '../ui/Badge';
import { StatusLines } from './StatusLines';

interface AssignmentProps {
  assignment: Assignment;
  now: EpochMs;
}

function ReminderBadge({ assignment, now }: AssignmentProps) {
  const { t } = useTranslation();
  const remindedAt = getLiveData(useLiveQuery(buildAssignmentQuery('taskProgress', assignment)))?.[0]
    ?.remindedAt;
  if (remindedAt === undefined) return null;
  return (
    <Badge
      tone="warning"
      icon="bell"
      label={t('work.list.reminded', { time: formatShortTime(remindedAt, now) })}
    />
  );
}

function DailyLogBadge({ assignment, now }: AssignmentProps) {
  const { t } = useTranslation();
  const logs = useDailyLogs(assignment);
  if (!logs) return null;
  const count = logs.filter((log) => log.unsentRecord).length;
  if (count > 0)
    return <Badge tone="info" icon="smartphone" label={t('work.list.unsentLogCount', { count })} />;
  if (getTaskStatus(assignment.task, now) !== 'active') return null;
  return logs.some((log) => log.date === toDateKey(now)) ? (
    <Badge tone="success" icon="check" label={t('work.list.loggedToday')} />
  ) : (
    <Badge tone="warning" icon="calendar" label={t('work.list.notLoggedToday')} />
  );
}

/** The state of a listed task: its work, today's log and the teacher's reminder. */
export function AssignmentStatus({ assignment, work, now }: AssignmentProps & { work: AssignmentWork }) {
  const showsReminder = work.serverStatus?.kind === 'todo' && work.isEditable;
  return (
    <StatusLines status={work.local?.status ?? work.serverStatus}>
      {assignment.task.type === 'book_reading' && <DailyLogBadge assignment={assignment} now={now} />}
      {showsReminder && <ReminderBadge assignment={assignment} now={now} />}
    </StatusLines>
  );
}
