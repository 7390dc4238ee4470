import { useTranslation } from 'react-i18next';

import { StudentProcess } from '../../../components/tasks/StudentProcess';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { useTaskHeader } from '../../../hooks/useTaskHeader';
import { useTaskSummary } from '../../../hooks/useTaskSummary';
import type { ScreenProps } from '../../navigation/routes';

export function StudentTimelineScreen({ route }: ScreenProps<'StudentTimeline'>) {
  const { t } = useTranslation();
  const { taskId, studentId } = route.params;
  const { task, schoolClass } = useTaskHeader(taskId);
  const live = useTaskSummary(taskId);

  return (
    <Screen title={t('live.timeline.title')} subtitle={task?.title} classColor={schoolClass?.color}>
      <LiveContent live={live}>
        {({ summary, reminders }) => {
          const work = summary.roster.find(({ student }) => student.id === studentId);
          if (!work) return <Notice tone="warning" message={t('statistics.removed')} />;
          return <StudentProcess taskId={taskId} work={work} reminders={reminders} />;
        }}
      </LiveContent>
    </Screen>
  );
}
