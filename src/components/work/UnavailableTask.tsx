import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { WorkReference } from '../../domain/assignments';
import { toUnsentLog } from '../../hooks/useDailyLogs';
import { useLocalRecords, useRecordStatus } from '../../hooks/useLocalWork';
import type { Live } from '../../services/live';
import type { SubmissionRecord } from '../../services/queue/schema';
import { EmptyState } from '../ui/EmptyState';
import { LiveContent } from '../ui/LiveContent';
import { Screen } from '../ui/Screen';
import { LocalWorkCard } from './LocalWorkCard';
import { LogHistory } from './LogHistory';

function SubmissionCard({ record }: { record: SubmissionRecord }) {
  return <LocalWorkCard record={record} status={useRecordStatus(record)} />;
}

/** Task do while its task is loading, failed to load or is gone. Work on this phone stays reachable. */
export function UnavailableTask({ taskId, studentId, live }: WorkReference & { live: Live<unknown> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const taskRecords = useLocalRecords().filter(
    (record) => record.taskId === taskId && record.studentId === studentId,
  );
  const records = live.status === 'loading' ? [] : taskRecords;
  const openMyTasks = () => navigation.dispatch(StackActions.popTo('ParentTabs', { screen: 'MyTasks' }));
  return (
    <Screen title={taskRecords[0]?.taskTitle ?? t('work.task.fallbackTitle')}>
      {records.map(
        (record) => record.kind === 'submission' && <SubmissionCard key={record.id} record={record} />,
      )}
      <LogHistory logs={records.filter((record) => record.kind === 'log').map(toUnsentLog)} />
      <LiveContent live={live}>
        {() => (
          <EmptyState
            drawing="tasks"
            title={t('work.task.goneTitle')}
            message={t('work.task.goneMessage')}
            action={{ label: t('work.task.backToList'), onPress: openMyTasks }}
          />
        )}
      </LiveContent>
    </Screen>
  );
}
