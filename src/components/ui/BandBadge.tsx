import { useTranslation } from 'react-i18next';

import type { ScoreBand } from '../../domain/bands';
import { bandTints } from '../../theme/tokens';
import { Badge } from './Badge';

export function BandBadge({ band }: { band: ScoreBand }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.bands.${band}`)} tint={bandTints[band]} />;
}
