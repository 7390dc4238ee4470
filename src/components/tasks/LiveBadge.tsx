import { useTranslation } from 'react-i18next';

import { formatShortTime } from '../../i18n/format';
import type { Live } from '../../services/live';
import { Badge } from '../ui/Badge';

/** Says "Live" only while the server confirms every listener; otherwise, when the data was last current. */
export function LiveBadge({ live }: { live: Live<unknown> }) {
  const { t } = useTranslation();
  if (live.status === 'ready') return <Badge tone="success" icon="radio" label={t('live.isLive')} />;
  if (live.status !== 'cached') return null;
  return <Badge tone="warning" icon="clock" label={t('live.asOf', { time: formatShortTime(live.asOf) })} />;
}
