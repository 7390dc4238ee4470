import { useNavigation } from '@react-navigation/native';

import type { Assignment } from '../../domain/assignments';
import type { EpochMs } from '../../domain/time';
import { useAssignmentWork } from '../../hooks/useAssignmentWork';
import { useHasSeveralChildren } from '../../hooks/useChildren';
import { ListRow } from '../ui/ListRow';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { AssignmentStatus } from './AssignmentStatus';
import { NextTaskCard } from './NextTaskCard';
import { formatTaskEnd } from './taskLabels';
import { WorkScore } from './WorkScore';

interface AssignmentRowProps {
  assignment: Assignment;
  now: EpochMs;
  /** Renders the large card of the task that is due first. */
  isNext: boolean;
}

export function AssignmentRow({ assignment, now, isNext }: AssignmentRowProps) {
  const { task, student } = assignment;
  const navigation = useNavigation();
  const work = useAssignmentWork(assignment, now);
  const endLabel = formatTaskEnd(task, now);
  const subtitle = useHasSeveralChildren() ? `${student.name} · ${endLabel}` : endLabel;
  const status = <AssignmentStatus assignment={assignment} work={work} now={now} />;
  const openTask = () => navigation.navigate('TaskDo', { taskId: task.id, studentId: student.id });

  if (isNext) return <NextTaskCard task={task} subtitle={subtitle} status={status} onPress={openTask} />;
  return (
    <ListRow
      title={task.title}
      subtitle={subtitle}
      leading={<TaskTypeIcon type={task.type} />}
      trailing={work.score !== null && <WorkScore score={work.score} hasFlower={work.hasFlower} />}
      onPress={openTask}
    >
      {status}
    </ListRow>
  );
}
