import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { StudentOverview } from '../../../components/statistics/StudentOverview';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Flower } from '../../../components/ui/Flower';
import { ListRow } from '../../../components/ui/ListRow';
import { LiveContent } from '../../../components/ui/LiveContent';
import { ScoreBadge } from '../../../components/ui/ScoreBadge';
import { Screen } from '../../../components/ui/Screen';
import { TaskTypeIcon } from '../../../components/ui/TaskTypeIcon';
import type { TaskResult } from '../../../domain/statistics/studentStatistics';
import { getTaskStatus } from '../../../domain/taskSchedule';
import { useTeacherStudents } from '../../../hooks/useClasses';
import { useNow } from '../../../hooks/useNow';
import { useStudentStatistics } from '../../../hooks/useStudentStatistics';
import { formatDate } from '../../../i18n/format';
import { getLiveData } from '../../../services/live';
import { layout } from '../../../theme/layout';
import type { ScreenProps } from '../../navigation/routes';

export function StudentDetailScreen({ route, navigation }: ScreenProps<'StudentDetail'>) {
  const { t } = useTranslation();
  const { studentId } = route.params;
  const now = useNow();
  const live = useStudentStatistics(studentId);
  // The roster is already loaded, so the header does not wait for the statistics.
  const student = getLiveData(useTeacherStudents())?.find(({ id }) => id === studentId);

  function renderResult({ task, score, isProvisional, hasFlower }: TaskResult) {
    const isActive = getTaskStatus(task, now) === 'active';
    const date = isActive ? t('common.taskStatuses.active') : formatDate(task.startsAt, now);
    const details = [
      date,
      score === null && t('statistics.noScore'),
      isProvisional && t('reports.provisional'),
    ];
    return (
      <ListRow
        testID="student-result-row"
        title={task.title}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<TaskTypeIcon type={task.type} />}
        trailing={
          <View style={layout.row}>
            {hasFlower && (
              <View role="img" aria-label={t('common.flower')}>
                <Flower size={22} />
              </View>
            )}
            <ScoreBadge score={score} />
          </View>
        }
        hideChevron
        onPress={() => navigation.navigate('StudentTimeline', { taskId: task.id, studentId })}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={student?.name ?? t('statistics.studentTitle')}
      subtitle={student?.className}
      classColor={student?.classColor}
    >
      <LiveContent padded live={live}>
        {(history) => (
          <FlatList
            data={[...history.results].reverse()}
            keyExtractor={({ task }) => task.id}
            renderItem={({ item }) => renderResult(item)}
            contentContainerStyle={layout.listContent}
            ListHeaderComponent={<StudentOverview history={history} />}
            ListEmptyComponent={
              <EmptyState
                drawing="results"
                title={t('statistics.empty.title')}
                message={t('statistics.empty.message')}
              />
            }
          />
        )}
      </LiveContent>
    </Screen>
  );
}
