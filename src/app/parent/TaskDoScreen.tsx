import { BookView } from '../../components/work/BookView';
import { HandwritingView } from '../../components/work/HandwritingView';
import { ReadAloudView } from '../../components/work/ReadAloudView';
import { UnavailableTask } from '../../components/work/UnavailableTask';
import type { Assignment } from '../../domain/assignments';
import { useAssignment } from '../../hooks/useAssignment';
import { useAssignmentWork } from '../../hooks/useAssignmentWork';
import { useNow } from '../../hooks/useNow';
import { getLiveData } from '../../services/live';
import type { ScreenProps } from '../navigation/routes';

function TaskView({ assignment }: { assignment: Assignment }) {
  const { task, student } = assignment;
  const now = useNow();
  const work = useAssignmentWork(assignment, now);
  switch (task.type) {
    case 'read_aloud':
      return <ReadAloudView assignment={{ task, student }} work={work} now={now} />;
    case 'handwriting':
      return <HandwritingView assignment={{ task, student }} work={work} now={now} />;
    case 'book_reading':
      return <BookView assignment={{ task, student }} work={work} now={now} />;
  }
}

export function TaskDoScreen({ route }: ScreenProps<'TaskDo'>) {
  const { taskId, studentId } = route.params;
  const live = useAssignment(taskId, studentId);
  const assignment = getLiveData(live);
  if (!assignment) return <UnavailableTask taskId={taskId} studentId={studentId} live={live} />;
  return <TaskView assignment={assignment} />;
}
