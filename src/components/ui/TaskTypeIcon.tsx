import type { TaskType } from '../../domain/entities';
import { taskTypeTints } from '../../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const TASK_TYPE_ICONS: Record<TaskType, IconName> = {
  read_aloud: 'mic',
  handwriting: 'edit-3',
  book_reading: 'book-open',
};

export function TaskTypeIcon({ type, size }: { type: TaskType; size?: number }) {
  return <IconTile icon={TASK_TYPE_ICONS[type]} tint={taskTypeTints[type]} size={size} />;
}
