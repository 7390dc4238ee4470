import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '../../domain/entities';
import type { TaskOverview } from '../../hooks/useTaskSummary';
import type { WorkList } from '../../hooks/useWorkList';
import { EmptyState } from '../ui/EmptyState';

interface WorkListEmptyStateProps {
  overview: TaskOverview;
  status: TaskStatus;
  list: WorkList;
}

export function WorkListEmptyState({ overview: { task, summary }, status, list }: WorkListEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (summary.roster.length === 0) {
    const openInvite = () => navigation.navigate('ClassDetail', { classId: task.classId, share: true });
    return (
      <EmptyState
        drawing="students"
        title={t('live.empty.noStudents')}
        message={t('live.empty.noStudentsMessage')}
        action={{ label: t('live.empty.invite'), onPress: openInvite }}
      />
    );
  }
  if (summary[list.filter.tab].length > 0) {
    const clearFilters = () => list.updateFilter({ band: null, searchText: '' });
    return (
      <EmptyState
        drawing="search"
        title={t('live.empty.noMatch')}
        action={{ label: t('live.empty.clearFilters'), onPress: clearFilters }}
      />
    );
  }
  if (list.filter.tab === 'notSubmitted')
    return <EmptyState drawing="done" title={t('live.empty.allSubmitted')} />;
  return (
    <EmptyState
      drawing="results"
      title={t('live.empty.noSubmissions')}
      message={t(`live.empty.noSubmissionsMessage.${status}`)}
    />
  );
}
