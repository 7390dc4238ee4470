import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { SchoolClass, Student, Task } from '../../domain/entities';
import { groupBy } from '../../domain/statistics/aggregates';
import { groupTasksByStatus } from '../../domain/statistics/taskGroups';
import { useNow } from '../../hooks/useNow';
import { layout } from '../../theme/layout';
import { SectionHeader } from '../ui/SectionHeader';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  tasks: readonly Task[];
  classes: readonly SchoolClass[];
  students: readonly Student[];
  emptyState: ReactElement;
  footer: ReactElement;
}

/** The teacher's tasks under the headings Active, Scheduled and Ended. */
export function TaskList({ tasks, classes, students, emptyState, footer }: TaskListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const studentsByClassId = groupBy(students, (student) => student.classId);
  // Grouping sorts stably, so the tasks of one publication stay in the order of `classes`.
  const tasksInClassOrder = classes.flatMap(({ id }) => tasks.filter((task) => task.classId === id));
  const items = groupTasksByStatus(tasksInClassOrder, now).flatMap((group) => [group.status, ...group.tasks]);

  function renderTask(task: Task) {
    const schoolClass = classes.find(({ id }) => id === task.classId);
    if (!schoolClass) return null;
    const classStudents = studentsByClassId.get(task.classId) ?? [];
    return <TaskRow task={task} schoolClass={schoolClass} students={classStudents} now={now} />;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`common.taskStatuses.${item}`)} />
        ) : (
          renderTask(item)
        )
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      contentContainerStyle={layout.listContentWithFab}
    />
  );
}
