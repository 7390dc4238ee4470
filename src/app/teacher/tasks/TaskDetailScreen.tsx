import { useCallback, useState } from 'react';

import { ExcellentFlowersButton } from '../../../components/tasks/ExcellentFlowersButton';
import { ReminderBar } from '../../../components/tasks/ReminderBar';
import { TaskActions } from '../../../components/tasks/TaskActions';
import { TaskResults } from '../../../components/tasks/TaskResults';
import { TaskScreen } from '../../../components/tasks/TaskScreen';
import { LiveContent } from '../../../components/ui/LiveContent';
import { listExcellentWithoutFlower } from '../../../domain/statistics/taskSummary';
import { getTaskStatus } from '../../../domain/taskSchedule';
import { useNow } from '../../../hooks/useNow';
import { useTaskSummary, type TaskOverview } from '../../../hooks/useTaskSummary';
import { useWorkList } from '../../../hooks/useWorkList';
import { getLiveData } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const now = useNow();
  const live = useTaskSummary(taskId);
  const list = useWorkList(live);
  const loadedOverview = getLiveData(live);

  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectStudent = useCallback((studentId: string, isSelected: boolean) => {
    setSelectedIds((ids) => (isSelected ? [...ids, studentId] : ids.filter((id) => id !== studentId)));
  }, []);

  function renderFooter(overview: TaskOverview) {
    if (list.filter.tab === 'submitted') {
      const studentIds = listExcellentWithoutFlower(overview.summary).map((work) => work.student.id);
      return studentIds.length > 0 ? (
        <ExcellentFlowersButton taskId={taskId} studentIds={studentIds} />
      ) : null;
    }
    if (getTaskStatus(overview.task, now) !== 'active' || overview.summary.notSubmitted.length === 0)
      return null;
    return (
      <ReminderBar
        overview={overview}
        selectedIds={selectedIds}
        now={now}
        onSent={() => setSelectedIds([])}
      />
    );
  }

  return (
    <TaskScreen
      taskId={taskId}
      live={live}
      onSwitchTask={(otherTaskId) => navigation.setParams({ taskId: otherTaskId })}
      actions={loadedOverview && <TaskActions overview={loadedOverview} now={now} />}
      footer={loadedOverview && renderFooter(loadedOverview)}
    >
      <LiveContent padded live={live}>
        {(overview) => (
          <TaskResults
            overview={overview}
            list={list}
            now={now}
            selectedIds={selectedIds}
            onSelect={selectStudent}
          />
        )}
      </LiveContent>
    </TaskScreen>
  );
}
