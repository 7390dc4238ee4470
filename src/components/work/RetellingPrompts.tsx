import { useTranslation } from 'react-i18next';

import { taskTypeTints } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const PROMPTS = [
  { name: 'who', icon: 'users' },
  { name: 'what', icon: 'map' },
  { name: 'feeling', icon: 'heart' },
] as const;

export function RetellingPrompts() {
  const { t } = useTranslation();
  return (
    <Card title={t('work.book.retellTitle')}>
      {PROMPTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          flat
          title={t(`work.book.retellPrompts.${name}`)}
          leading={<IconTile icon={icon} tint={taskTypeTints.book_reading} />}
        />
      ))}
    </Card>
  );
}
