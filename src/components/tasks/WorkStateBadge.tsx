import { useTranslation } from 'react-i18next';

import { tones } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { WORK_STATE_STYLES, type WorkState } from './workStates';

interface WorkStateBadgeProps {
  state: WorkState;
  count?: number;
}

export function WorkStateBadge({ state, count }: WorkStateBadgeProps) {
  const { t } = useTranslation();
  const label = t(`live.states.${state}`);
  const { icon, tint } = WORK_STATE_STYLES[state];
  return (
    <Badge
      icon={icon}
      tint={count === 0 ? tones.neutral : tint}
      label={count === undefined ? label : `${label} ${count}`}
    />
  );
}
