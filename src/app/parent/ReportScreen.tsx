import { useTranslation } from 'react-i18next';

import { AttemptTabs } from '../../components/reports/AttemptTabs';
import { FamilyReport } from '../../components/reports/FamilyReport';
import { FamilyReportActions } from '../../components/reports/FamilyReportActions';
import { PendingScoreCard } from '../../components/reports/PendingScoreCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveContent } from '../../components/ui/LiveContent';
import { Screen } from '../../components/ui/Screen';
import { isPinyinShownByDefault } from '../../domain/pinyinDisplay';
import { findAttempt } from '../../domain/results';
import { useAssignment } from '../../hooks/useAssignment';
import { useChildren } from '../../hooks/useChildren';
import { useFamilyResult } from '../../hooks/useFamilyResults';
import { getLiveData } from '../../services/live';
import type { ScreenProps } from '../navigation/routes';

export function ReportScreen({ route: { params }, navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const student = getLiveData(useChildren())?.find(({ id }) => id === params.studentId);
  const assignment = getLiveData(useAssignment(params.taskId, params.studentId)) ?? null;
  const liveResult = useFamilyResult(params.taskId, params.studentId);
  const result = getLiveData(liveResult);
  const latestSubmission = result?.latestAttempt.submission;
  const attemptCount = Math.max(latestSubmission?.attempt ?? 0, params.attempt ?? 0);
  const attemptNumber = params.attempt ?? attemptCount;
  const attempt = result && findAttempt(result.attempts, attemptNumber);

  function renderReport() {
    if (attemptNumber === 0) {
      return (
        <EmptyState
          drawing="results"
          title={t('reports.family.emptyTitle')}
          message={t('reports.family.emptyMessage')}
        />
      );
    }
    // The server acknowledges an attempt before its first snapshot arrives.
    if (!attempt) return <PendingScoreCard state="scoring" failureReason={null} />;
    return (
      <>
        <AttemptTabs
          attempts={result.attempts}
          attemptNumber={attemptNumber}
          onChange={(selectedNumber) => navigation.setParams({ attempt: selectedNumber })}
        />
        <FamilyReport
          key={attempt.submission.id}
          result={result}
          attempt={attempt}
          task={assignment?.task ?? null}
          showsPinyinInitially={student !== undefined && isPinyinShownByDefault(student.grade)}
        />
      </>
    );
  }

  return (
    <Screen
      title={latestSubmission?.taskTitle ?? assignment?.task.title ?? t('reports.title')}
      subtitle={student && `${student.name} · ${student.className}`}
      classColor={student?.classColor}
      footer={attemptCount > 0 && <FamilyReportActions assignment={assignment} attemptCount={attemptCount} />}
    >
      <LiveContent live={liveResult}>{renderReport}</LiveContent>
    </Screen>
  );
}
