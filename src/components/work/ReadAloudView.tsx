import type { ReadAloudTask } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { useTakeRecorder } from '../../hooks/useTakeRecorder';
import { ReadingPage } from '../library/ReadingPage';
import { TaskFrame } from './TaskFrame';
import type { TaskViewProps } from './taskViewProps';

export function ReadAloudView(props: TaskViewProps<ReadAloudTask>) {
  const { task, student } = props.assignment;
  const recorder = useTakeRecorder(props.assignment, LIMITS.maxReadingDurationMs);
  return (
    <TaskFrame {...props} recorder={recorder}>
      <ReadingPage passage={task} grade={student.grade} />
    </TaskFrame>
  );
}
