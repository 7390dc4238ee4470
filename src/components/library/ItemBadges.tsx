import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LibraryItem } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { Badge } from '../ui/Badge';
import { formatItemGrade } from './libraryLabels';

export function ItemBadges({ item }: { item: LibraryItem }) {
  const { t } = useTranslation();
  const gradeLabel = formatItemGrade(item);
  return (
    <View style={layout.wrap}>
      {gradeLabel !== '' && <Badge label={gradeLabel} />}
      {item.kind === 'classic' && item.isCurriculumPoem && (
        <Badge tone="success" icon="star" label={t('library.curriculumPoem')} />
      )}
      {item.kind === 'book' && item.category !== null && <Badge label={item.category} />}
      {item.kind === 'book' &&
        item.readingLists.map((list) => (
          <Badge key={list} tone="success" label={t(`library.readingLists.${list}`)} />
        ))}
    </View>
  );
}
