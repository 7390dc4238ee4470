import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Task } from '../../domain/entities';
import type { FamilyResult } from '../../domain/results';
import { getAttemptState, type Attempt } from '../../domain/statistics/studentWork';
import { space } from '../../theme/tokens';
import { Entrance } from '../ui/Entrance';
import { Notice } from '../ui/Notice';
import { AiScoreCard } from './AiScoreCard';
import { AttemptProgressCard } from './AttemptProgressCard';
import { PendingScoreCard } from './PendingScoreCard';
import { ReportFootnotes } from './ReportFootnotes';
import { SubmittedWorkView } from './SubmittedWorkView';
import { TeacherFeedbackCard } from './TeacherFeedbackCard';

interface FamilyReportProps {
  result: FamilyResult;
  attempt: Attempt;
  task: Task | null;
  showsPinyinInitially: boolean;
}

export function FamilyReport({ result, attempt, task, showsPinyinInitially }: FamilyReportProps) {
  const { t } = useTranslation();
  const { submission, report } = attempt;
  const state = getAttemptState(attempt);
  const countedNumber = result.countedReport?.attempt ?? 0;
  return (
    <>
      {countedNumber > submission.attempt && (
        <Notice tone="neutral" message={t('reports.superseded', { attempt: countedNumber })} />
      )}
      <Entrance key={state} style={styles.scores}>
        <TeacherFeedbackCard
          score={report?.teacherScore}
          comment={report?.teacherComment}
          hasFlower={result.hasFlower}
        />
        {state !== 'scored' && <PendingScoreCard state={state} failureReason={submission.failureReason} />}
        {report && <AiScoreCard report={report} />}
        <AttemptProgressCard attempts={result.attempts} report={report} />
      </Entrance>
      <SubmittedWorkView attempt={attempt} task={task} showsPinyinInitially={showsPinyinInitially} />
      <ReportFootnotes attempt={attempt} />
    </>
  );
}

const styles = StyleSheet.create({
  scores: { gap: space.md },
});
