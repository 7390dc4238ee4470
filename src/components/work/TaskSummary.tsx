import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '../../domain/limits';
import { getTaskStatus } from '../../domain/taskSchedule';
import { formatDateTime } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { taskTypeTints, tones } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { TaskStatusBadge } from '../ui/TaskStatusBadge';
import { TASK_TYPE_ICONS } from '../ui/TaskTypeIcon';
import { getStatusAppearance } from './statusAppearance';
import type { TaskViewProps } from './taskViewProps';
import { WorkScore } from './WorkScore';

function LatestAttemptRow({ assignment: { task, student }, work }: Omit<TaskViewProps, 'now'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (work.attemptCount === 0 || !work.serverStatus) return null;
  const { labelKey, icon, tone } = getStatusAppearance(work.serverStatus);
  return (
    <ListRow
      title={t('work.task.viewReport')}
      subtitle={`${t('common.attempt', { attempt: work.attemptCount })} · ${t(labelKey)}`}
      leading={<IconTile icon={icon} tint={tones[tone]} />}
      trailing={work.score !== null && <WorkScore score={work.score} hasFlower={work.hasFlower} />}
      onPress={() => navigation.navigate('Report', { taskId: task.id, studentId: student.id })}
    />
  );
}

/** The top of Task do: the task's status, the attempts left and the latest attempt. */
export function TaskSummary({ assignment, work, now }: TaskViewProps) {
  const { t } = useTranslation();
  const { task } = assignment;
  const { blocker } = work;
  const attemptsKey = task.type === 'book_reading' ? 'work.task.retellingsLeft' : 'work.task.attemptsLeft';
  return (
    <>
      <View style={layout.wrap}>
        <Badge
          label={t(`common.taskTypes.${task.type}`)}
          icon={TASK_TYPE_ICONS[task.type]}
          tint={taskTypeTints[task.type]}
        />
        <TaskStatusBadge status={getTaskStatus(task, now)} />
        {!blocker && work.serverStatus && (
          <Badge label={t(attemptsKey, { count: LIMITS.maxAttempts - work.attemptCount })} />
        )}
      </View>
      {blocker && (
        <Notice
          tone="neutral"
          message={
            blocker === 'task-not-started'
              ? t('work.task.notStarted', { time: formatDateTime(task.startsAt, now) })
              : t(`errors.${blocker}`, { max: LIMITS.maxAttempts })
          }
        />
      )}
      <LatestAttemptRow assignment={assignment} work={work} />
    </>
  );
}
