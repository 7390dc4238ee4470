import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SchoolClass, Student, Task } from '../../domain/entities';
import { countSubmitted } from '../../domain/statistics/taskSummary';
import { getTaskStatus } from '../../domain/taskSchedule';
import type { EpochMs } from '../../domain/time';
import { useLiveDocument } from '../../hooks/useLive';
import { getLiveData } from '../../services/live';
import { layout } from '../../theme/layout';
import { classTints, colors } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { Text } from '../ui/Text';
import { formatSchedule } from './formatSchedule';

interface TaskRowProps {
  task: Task;
  schoolClass: SchoolClass;
  /** The students of `schoolClass`. */
  students: readonly Student[];
  now: EpochMs;
}

export function TaskRow({ task, schoolClass, students, now }: TaskRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stats = getLiveData(useLiveDocument('taskStats', task.id));
  const counts = stats && countSubmitted(students, stats.submittedStudentIds);
  const isActive = getTaskStatus(task, now) === 'active';
  const schedule = formatSchedule(task, now);
  const labelParts = [task.title, t(`common.taskTypes.${task.type}`), schoolClass.name, schedule];
  if (counts) labelParts.push(t('tasks.submittedOfTotal', counts));

  return (
    <ListRow
      testID="task-row"
      aria-label={labelParts.join(', ')}
      title={task.title}
      leading={<TaskTypeIcon type={task.type} />}
      hideChevron
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      trailing={
        <View style={layout.centered}>
          <Text variant="heading" color={isActive ? colors.primary : colors.textOnTint}>
            {counts ? `${counts.submittedCount}/${counts.studentCount}` : '–'}
          </Text>
          <Text variant="caption" secondary>
            {t('tasks.submitted')}
          </Text>
        </View>
      }
    >
      <View style={[layout.wrap, styles.details]}>
        <Badge label={schoolClass.name} tint={classTints[schoolClass.color]} />
        <Text variant="caption" secondary>
          {schedule}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 2, columnGap: 6, marginTop: 2 },
});
