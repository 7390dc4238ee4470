import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewEditor } from '../../../components/reports/ReviewEditor';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Screen } from '../../../components/ui/Screen';
import { findAttempt } from '../../../domain/results';
import { findNextWork } from '../../../domain/review';
import type { SubmittedWork } from '../../../domain/statistics/studentWork';
import { useBaselines } from '../../../hooks/useBaselines';
import { useTaskSummary, type TaskOverview } from '../../../hooks/useTaskSummary';
import { getLiveData } from '../../../services/live';
import type { ScreenProps } from '../../navigation/routes';

export function SubmissionReviewScreen(props: ScreenProps<'SubmissionReview'>) {
  const { t } = useTranslation();
  const { taskId, studentId } = props.route.params;
  const liveOverview = useTaskSummary(taskId);
  const overview = getLiveData(liveOverview);
  const work = overview?.summary.submitted.find(({ student }) => student.id === studentId);
  if (overview && work) return <ReviewSequence {...props} overview={overview} work={work} />;

  return (
    <Screen title={t('reports.review.title')}>
      <LiveContent live={liveOverview}>
        {() => (
          <EmptyState
            drawing="tasks"
            title={t('reports.review.emptyTitle')}
            message={t('reports.review.emptyMessage')}
          />
        )}
      </LiveContent>
    </Screen>
  );
}

interface ReviewSequenceProps extends ScreenProps<'SubmissionReview'> {
  overview: TaskOverview;
  work: SubmittedWork;
}

/** Chooses the attempt to show, and the student that "Save and next" opens. */
function ReviewSequence({ route: { params }, navigation, overview, work }: ReviewSequenceProps) {
  const baselines = useBaselines(overview.task);
  const [savedStudentIds, setSavedStudentIds] = useState<string[]>([]);
  const visitedStudentIds = [...savedStudentIds, work.student.id];
  const nextWork = findNextWork(overview.summary.submitted, baselines, visitedStudentIds);
  const latestNumber = work.latestAttempt.submission.attempt;
  const attempt = findAttempt(work.attempts, params.attempt ?? latestNumber) ?? work.latestAttempt;

  // Pinning the attempt keeps a resubmission from replacing the form while the teacher types.
  useEffect(() => {
    if (params.attempt === undefined) navigation.setParams({ attempt: latestNumber });
  }, [params.attempt, latestNumber, navigation]);

  function openWork({ student, latestAttempt }: SubmittedWork) {
    setSavedStudentIds(visitedStudentIds);
    navigation.setParams({ studentId: student.id, attempt: latestAttempt.submission.attempt });
  }

  return (
    <ReviewEditor
      key={attempt.submission.id}
      overview={overview}
      work={work}
      attempt={attempt}
      onOpenAttempt={(attemptNumber) => navigation.setParams({ attempt: attemptNumber })}
      onOpenNext={nextWork && (() => openWork(nextWork))}
    />
  );
}
