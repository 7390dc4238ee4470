import type { Assignment } from '../../domain/assignments';
import type { Task } from '../../domain/entities';
import type { EpochMs } from '../../domain/time';
import type { AssignmentWork } from '../../hooks/useAssignmentWork';

export interface TaskViewProps<ShownTask extends Task = Task> {
  assignment: Assignment<ShownTask>;
  work: AssignmentWork;
  now: EpochMs;
}
