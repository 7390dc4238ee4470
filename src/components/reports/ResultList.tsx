import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Student } from '../../domain/entities';
import { isProvisionalScore, listScoreTrends, type FamilyResult } from '../../domain/results';
import { getAttemptState } from '../../domain/statistics/studentWork';
import type { EpochMs } from '../../domain/time';
import { useFamilyResults } from '../../hooks/useFamilyResults';
import { useNow } from '../../hooks/useNow';
import { formatRelativeDate } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { LiveContent } from '../ui/LiveContent';
import { PagingFooter } from '../ui/PagingFooter';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { Text } from '../ui/Text';
import { StatusLines } from '../work/StatusLines';
import { WorkScore } from '../work/WorkScore';
import { ScoreTrendCard } from './ScoreTrendCard';

interface ResultListProps {
  student: Student;
  onOpenTasks: () => void;
}

export function ResultList({ student, onOpenTasks }: ResultListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const paging = useFamilyResults(student);
  const emptyState = (
    <EmptyState
      drawing="results"
      title={t('reports.results.noReportsTitle')}
      message={t('reports.results.noReportsMessage')}
      action={{ label: t('reports.results.openTasks'), onPress: onOpenTasks }}
    />
  );
  return (
    <LiveContent padded live={paging.live}>
      {(results) => {
        const trends = listScoreTrends(results, now);
        return (
          <FlatList
            data={results}
            keyExtractor={(result) => result.taskId}
            renderItem={({ item }) => <ResultRow result={item} now={now} />}
            ListHeaderComponent={trends.length > 0 ? <ScoreTrendCard trends={trends} /> : null}
            ListEmptyComponent={emptyState}
            ListFooterComponent={<PagingFooter {...paging} />}
            contentContainerStyle={layout.listContent}
          />
        );
      }}
    </LiveContent>
  );
}

function ResultRow({ result, now }: { result: FamilyResult; now: EpochMs }) {
  const { attempts, latestAttempt, countedReport, hasFlower } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { taskId, studentId, taskTitle, type, submittedAt } = latestAttempt.submission;
  const state = getAttemptState(latestAttempt);
  const scores = attempts.flatMap(({ report }) => report?.finalScore ?? []);
  const details = [formatRelativeDate(submittedAt, now)];
  if (countedReport)
    details.push(t(countedReport.teacherScore === null ? 'common.aiScore' : 'common.teacherScore'));
  if (countedReport && isProvisionalScore(countedReport, now)) details.push(t('reports.provisional'));

  return (
    <ListRow
      title={taskTitle}
      subtitle={details.join(' · ')}
      leading={<TaskTypeIcon type={type} />}
      trailing={countedReport && <WorkScore score={countedReport.finalScore} hasFlower={hasFlower} />}
      hideChevron={countedReport !== null}
      onPress={() => navigation.navigate('Report', { taskId, studentId })}
    >
      {scores.length > 1 && (
        <Text variant="small" secondary>
          {t('reports.results.attemptScores', { count: scores.length, scores: scores.join(' → ') })}
        </Text>
      )}
      {countedReport?.teacherComment ? (
        <Text kai color={colors.textOnTint} numberOfLines={1}>
          “{countedReport.teacherComment}”
        </Text>
      ) : null}
      {state !== 'scored' && <StatusLines status={{ kind: state }} />}
    </ListRow>
  );
}
