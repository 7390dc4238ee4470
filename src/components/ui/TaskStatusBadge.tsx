import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '../../domain/entities';
import type { Tone } from '../../theme/tokens';
import { Badge } from './Badge';

const STATUS_TONES: Record<TaskStatus, Tone> = { scheduled: 'info', active: 'success', ended: 'neutral' };

export function TaskStatusBadge({ status }: { status: TaskStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.taskStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
