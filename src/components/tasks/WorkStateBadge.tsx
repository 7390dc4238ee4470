import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';
import { WORK_STATE_STYLES, type WorkState } from './workStates';

interface WorkStateBadgeProps {
  state: WorkState;
  count?: number;
}

export function WorkStateBadge({ state, count }: WorkStateBadgeProps) {
  const { t } = useTranslation();
  const label = t(`live.states.${state}`);
  return <Badge {...WORK_STATE_STYLES[state]} label={count === undefined ? label : `${label} ${count}`} />;
}
