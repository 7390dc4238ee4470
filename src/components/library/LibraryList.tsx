import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { LibraryItem } from '../../domain/entities';
import type { LibraryFilterState } from '../../hooks/useLibraryFilter';
import type { Live } from '../../services/live';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { LiveContent } from '../ui/LiveContent';
import { LibraryRow } from './LibraryRow';

interface LibraryListProps {
  kind: LibraryItem['kind'];
  results: Live<LibraryItem[]>;
  filterState: LibraryFilterState;
  /** Omits the row cards and the gutter, for use inside a sheet. */
  flat?: boolean;
  onSelect: (item: LibraryItem) => void;
}

function NoResults({
  kind,
  filterState: { filter, setGrade },
}: Pick<LibraryListProps, 'kind' | 'filterState'>) {
  const { t } = useTranslation();
  if (filter.grade !== null) {
    return (
      <EmptyState
        drawing="search"
        title={t('library.noResults.title')}
        message={t('library.noResults.inGrade')}
        action={{ label: t('library.noResults.searchAllGrades'), onPress: () => setGrade(null) }}
      />
    );
  }
  if (filter.query === '') {
    return (
      <EmptyState drawing="library" title={t('library.empty.title')} message={t('library.empty.message')} />
    );
  }
  return (
    <EmptyState
      drawing="search"
      title={t('library.noResults.title')}
      message={t(`library.noResults.${kind}`)}
    />
  );
}

export function LibraryList({ kind, results, filterState, flat = false, onSelect }: LibraryListProps) {
  const { query, grade } = filterState.filter;
  return (
    <LiveContent live={results} padded={!flat}>
      {(items) => (
        <FlatList
          // A new key resets the scroll position when the filter changes.
          key={`${kind}/${grade}/${query}`}
          data={items}
          renderItem={({ item }) => (
            <LibraryRow item={item} query={query} flat={flat} onPress={() => onSelect(item)} />
          )}
          ListEmptyComponent={<NoResults kind={kind} filterState={filterState} />}
          keyboardShouldPersistTaps="handled"
          style={flat && styles.flatList}
          contentContainerStyle={[layout.listContent, styles.content]}
        />
      )}
    </LiveContent>
  );
}

const styles = StyleSheet.create({
  flatList: { marginHorizontal: -space.gutter, marginBottom: -space.gutter },
  content: { paddingTop: space.xs },
});
