import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../domain/entities';
import { getBoardState } from '../../domain/statistics/board';
import { isSubmittedWork, type StudentWork } from '../../domain/statistics/studentWork';
import { buildTimeline } from '../../domain/statistics/timeline';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { ScoreBadge } from '../ui/ScoreBadge';
import { FlowerToggle } from './FlowerToggle';
import { StudentAvatar } from './StudentAvatar';
import { WorkStateBadge } from './WorkStateBadge';
import { WorkTimeline } from './WorkTimeline';

interface StudentProcessProps {
  taskId: string;
  work: StudentWork;
  reminders: readonly Reminder[];
}

/** One student's current state in one task, and the timeline that led to it. */
export function StudentProcess({ taskId, work, reminders }: StudentProcessProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { student, countedReport, flower } = work;
  const events = buildTimeline(work, reminders);

  return (
    <>
      <ListRow
        title={student.name}
        leading={<StudentAvatar student={student} />}
        trailing={countedReport && <ScoreBadge score={countedReport.finalScore} />}
        action={
          isSubmittedWork(work) && (
            <FlowerToggle key={student.id} taskId={taskId} student={student} hasFlower={flower !== null} />
          )
        }
      >
        <WorkStateBadge state={getBoardState(work, now)} />
      </ListRow>
      {events.length === 0 ? (
        <EmptyState drawing="tasks" title={t('live.timeline.empty')} />
      ) : (
        <Card>
          <WorkTimeline
            events={events}
            onOpenAttempt={(attempt) =>
              navigation.navigate('SubmissionReview', { taskId, studentId: student.id, attempt })
            }
          />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="trending-up"
        label={t('live.timeline.studentPage')}
        onPress={() => navigation.navigate('StudentDetail', { studentId: student.id })}
      />
    </>
  );
}
