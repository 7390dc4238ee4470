import { useTranslation } from 'react-i18next';

import {
  getAttemptState,
  isResubmittedAfterReview,
  type Attempt,
  type SubmittedWork,
} from '../../domain/statistics/studentWork';
import { Notice } from '../ui/Notice';

interface ReviewNoticesProps {
  work: SubmittedWork;
  attempt: Attempt;
  onOpenAttempt: (attemptNumber: number) => void;
}

/** What the teacher should know before scoring `attempt`. */
export function ReviewNotices({ work, attempt, onOpenAttempt }: ReviewNoticesProps) {
  const { t } = useTranslation();
  const state = getAttemptState(attempt);
  const { failureReason } = attempt.submission;
  const latestNumber = work.latestAttempt.submission.attempt;
  const isLatest = attempt.submission.attempt === latestNumber;
  return (
    <>
      {!isLatest && (
        <Notice
          tone="info"
          message={t('reports.review.newerAttempt')}
          action={{
            label: t('reports.review.openAttempt', { attempt: latestNumber }),
            onPress: () => onOpenAttempt(latestNumber),
          }}
        />
      )}
      {isLatest && isResubmittedAfterReview(work) && (
        <Notice tone="info" icon="repeat" message={t('reports.review.resubmitted')} />
      )}
      {(state === 'scoring' || state === 'delayed') && (
        <Notice
          tone="info"
          icon="clock"
          title={t(state === 'scoring' ? 'common.scoring' : 'common.scoringDelayed')}
          message={t('reports.states.pendingForTeacher')}
        />
      )}
      {state === 'needsTeacher' && (
        <Notice
          tone="warning"
          title={t('reports.states.needsYou')}
          message={t(`reports.failureReasons.${failureReason ?? 'scoring-error'}`)}
        />
      )}
    </>
  );
}
