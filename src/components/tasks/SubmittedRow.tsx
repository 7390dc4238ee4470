import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getAttemptState,
  isResubmittedAfterReview,
  isReviewed,
  isSameWork,
  type SubmittedWork,
} from '../../domain/statistics/studentWork';
import { formatShortTime } from '../../i18n/format';
import { colors } from '../../theme/tokens';
import { Entrance } from '../ui/Entrance';
import { ListRow } from '../ui/ListRow';
import { ScoreBadge } from '../ui/ScoreBadge';
import { Text } from '../ui/Text';
import { FlowerToggle } from './FlowerToggle';
import { StudentAvatar } from './StudentAvatar';

interface SubmittedRowProps {
  work: SubmittedWork;
  /** True for a row that arrived while the list was on screen. */
  isNew: boolean;
  isProvisional: boolean;
}

/** Has the same height in every state, so a change to one row never moves another. */
export const SubmittedRow = memo(
  function SubmittedRow({ work, isNew, isProvisional }: SubmittedRowProps) {
    const navigation = useNavigation();
    const { student, countedReport, flower } = work;
    const { taskId } = work.latestAttempt.submission;
    const row = (
      <ListRow
        testID="submitted-row"
        title={student.name}
        leading={<StudentAvatar student={student} />}
        trailing={<ScoreBadge score={countedReport?.finalScore ?? null} />}
        action={<FlowerToggle taskId={taskId} student={student} hasFlower={flower !== null} />}
        onPress={() => navigation.navigate('SubmissionReview', { taskId, studentId: student.id })}
      >
        <DetailLine work={work} isNew={isNew} isProvisional={isProvisional} />
      </ListRow>
    );
    return isNew ? <Entrance>{row}</Entrance> : row;
  },
  (previous, next) =>
    previous.isNew === next.isNew &&
    previous.isProvisional === next.isProvisional &&
    isSameWork(previous.work, next.work),
);

function DetailLine({ work, isNew, isProvisional }: SubmittedRowProps) {
  const { t } = useTranslation();
  const { attempt, submittedAt } = work.latestAttempt.submission;
  const flag = findFlag(work, isNew);
  return (
    <Text variant="caption" secondary numberOfLines={1}>
      {flag && (
        <>
          <Text variant="caption" bold color={flag.color}>
            {t(flag.labelKey)}
          </Text>
          {' · '}
        </>
      )}
      {isProvisional && `${t('reports.provisional')} · `}
      {formatShortTime(submittedAt)}
      {attempt > 1 && ` · ${t('common.attempt', { attempt })}`}
    </Text>
  );
}

/** Returns the most important thing to say about `work`, or null. */
function findFlag(work: SubmittedWork, isNew: boolean) {
  const state = getAttemptState(work.latestAttempt);
  if (state !== 'scored') {
    return {
      labelKey: `live.states.${state}`,
      color: state === 'scoring' ? colors.info : colors.warning,
    } as const;
  }
  if (isResubmittedAfterReview(work))
    return { labelKey: 'live.list.resubmitted', color: colors.warning } as const;
  if (isReviewed(work.latestAttempt))
    return { labelKey: 'live.list.reviewed', color: colors.textOnTint } as const;
  return isNew ? ({ labelKey: 'live.list.isNew', color: colors.primary } as const) : null;
}
