import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LibraryItem } from '../../domain/entities';
import { useLibrarySearch } from '../../hooks/useLibrary';
import { useLibraryFilter } from '../../hooks/useLibraryFilter';
import { space } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';
import { LibraryFilters } from './LibraryFilters';
import { LibraryList } from './LibraryList';

interface LibraryPickerSheetProps {
  kind: LibraryItem['kind'];
  onSelect: (item: LibraryItem) => void;
  onClose: () => void;
}

/** Mount it only while it is open, because it subscribes to the library. */
export function LibraryPickerSheet({ kind, onSelect, onClose }: LibraryPickerSheetProps) {
  const { t } = useTranslation();
  const filterState = useLibraryFilter();
  const results = useLibrarySearch(kind, filterState.filter);
  // The sheet takes its maximum height, so the search field does not move as the results change.
  const { height } = useWindowDimensions();
  return (
    <BottomSheet visible scroll={false} title={t(`library.sections.${kind}`)} onClose={onClose}>
      <View style={[styles.body, { height }]}>
        <LibraryFilters kind={kind} state={filterState} />
        <LibraryList flat kind={kind} results={results} filterState={filterState} onSelect={onSelect} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: space.md },
});
