import { useTranslation } from 'react-i18next';

import type { LibraryItem } from '../../domain/entities';
import { getPreviewLine } from '../../domain/library/searchLibrary';
import { colors } from '../../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { LibraryCover } from './LibraryCover';
import { formatByline, formatItemGrade } from './libraryLabels';

interface LibraryRowProps {
  item: LibraryItem;
  query: string;
  flat: boolean;
  onPress: () => void;
}

export function LibraryRow({ item, query, flat, onPress }: LibraryRowProps) {
  const { t } = useTranslation();
  const sourceLabels =
    item.kind === 'book'
      ? item.readingLists.map((list) => t(`library.readingLists.${list}`))
      : [formatByline(item)];
  return (
    <ListRow
      testID="library-row"
      flat={flat}
      title={item.title}
      subtitle={item.kind === 'book' ? item.author : undefined}
      leading={<LibraryCover kind={item.kind} title={item.title} />}
      onPress={onPress}
    >
      {item.kind === 'classic' && (
        <Text kai variant="small" color={colors.textOnTint} numberOfLines={1}>
          {getPreviewLine(item, query)}
        </Text>
      )}
      <Text variant="caption" secondary>
        {[...sourceLabels, formatItemGrade(item)].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
