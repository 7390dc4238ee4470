import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityFeed } from '../../../components/tasks/ActivityFeed';
import { ClassBoard } from '../../../components/tasks/ClassBoard';
import { HandwritingInsights } from '../../../components/tasks/HandwritingInsights';
import { PriorityList } from '../../../components/tasks/PriorityList';
import { ReadingHeatMap } from '../../../components/tasks/ReadingHeatMap';
import { ReadingLogGrid } from '../../../components/tasks/ReadingLogGrid';
import { TaskScreen } from '../../../components/tasks/TaskScreen';
import { LiveContent } from '../../../components/ui/LiveContent';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import type { Task } from '../../../domain/entities';
import { useTaskSummary, type TaskOverview } from '../../../hooks/useTaskSummary';
import { colors, space } from '../../../theme/tokens';
import type { RootStackParams, ScreenProps } from '../../navigation/routes';

type InsightView = RootStackParams['TaskInsights']['view'];

function listViews(task: Task): InsightView[] {
  return ['priority', task.type === 'book_reading' ? 'logs' : 'characters', 'board', 'activity'];
}

export function TaskInsightsScreen({ route, navigation }: ScreenProps<'TaskInsights'>) {
  const { t } = useTranslation();
  const { taskId, view } = route.params;
  const live = useTaskSummary(taskId);

  return (
    <TaskScreen
      taskId={taskId}
      live={live}
      onSwitchTask={(otherTaskId) => navigation.setParams({ taskId: otherTaskId })}
    >
      <LiveContent padded live={live}>
        {(overview) => (
          <>
            <View style={styles.tabs}>
              <SegmentedTabs
                value={view}
                options={listViews(overview.task).map((value) => ({
                  value,
                  label: t(`live.views.${value}`),
                }))}
                onChange={(value) => navigation.setParams({ view: value })}
              />
            </View>
            <Insight key={taskId} view={view} overview={overview} />
          </>
        )}
      </LiveContent>
    </TaskScreen>
  );
}

function Insight({ view, overview }: { view: InsightView; overview: TaskOverview }) {
  if (view === 'priority') return <PriorityList overview={overview} />;
  if (view === 'board') return <ClassBoard overview={overview} />;
  if (view === 'activity') return <ActivityFeed overview={overview} />;

  const { task, summary } = overview;
  switch (task.type) {
    case 'read_aloud':
      return <ReadingHeatMap task={task} scored={summary.scored} />;
    case 'handwriting':
      return <HandwritingInsights task={task} scored={summary.scored} />;
    case 'book_reading':
      return <ReadingLogGrid task={task} summary={summary} />;
  }
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
});
