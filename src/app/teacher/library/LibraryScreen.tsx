import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LibraryFilters } from '../../../components/library/LibraryFilters';
import { LibraryList } from '../../../components/library/LibraryList';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import type { LibraryItem } from '../../../domain/entities';
import { useLibrarySearch } from '../../../hooks/useLibrary';
import { useLibraryFilter } from '../../../hooks/useLibraryFilter';
import { getLiveData } from '../../../services/live';
import { space } from '../../../theme/tokens';

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pickedKind, setKind] = useState<LibraryItem['kind'] | null>(null);
  const filterState = useLibraryFilter();
  const { filter } = filterState;
  const results = { classic: useLibrarySearch('classic', filter), book: useLibrarySearch('book', filter) };
  const countResults = (value: LibraryItem['kind']) => getLiveData(results[value])?.length;
  const matchesOnlyBooks = countResults('classic') === 0 && Boolean(countResults('book'));
  const kind = pickedKind ?? (matchesOnlyBooks ? 'book' : 'classic');

  // During a search each tab shows its number of matches, so a match in the other section is not overlooked.
  const sections = (['classic', 'book'] as const).map((value) => ({
    value,
    label: t(`library.sections.${value}`),
    count: filter.query === '' ? undefined : countResults(value),
  }));

  return (
    <Screen
      variant="tab"
      scroll={false}
      title={t('library.title')}
      headerContent={<LibraryFilters kind={kind} state={filterState} />}
    >
      <View style={styles.sections}>
        <SegmentedTabs value={kind} options={sections} onChange={setKind} />
      </View>
      <LibraryList
        kind={kind}
        results={results[kind]}
        filterState={filterState}
        onSelect={(item) => navigation.navigate('LibraryItem', { itemId: item.id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
});
