import { useTranslation } from 'react-i18next';

import { GRADES } from '../../domain/classes';
import type { LibraryItem } from '../../domain/entities';
import type { LibraryFilterState } from '../../hooks/useLibraryFilter';
import { formatGrade } from '../../i18n/formatGrade';
import { ChipGroup } from '../ui/ChipGroup';
import { SearchField } from '../ui/SearchField';

interface LibraryFiltersProps {
  kind: LibraryItem['kind'];
  state: LibraryFilterState;
}

/** The search field and the grade chips, with the teacher's own grade first. */
export function LibraryFilters({ kind, state: { query, filter, setQuery, setGrade } }: LibraryFiltersProps) {
  const { t } = useTranslation();
  const gradeValues = [...new Set([filter.preferredGrade ?? 'all', 'all', ...GRADES] as const)];
  return (
    <>
      <SearchField
        label={t(kind === 'book' ? 'library.searchBooks' : 'library.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ChipGroup
        scroll
        label={t('library.gradeFilter')}
        options={gradeValues.map((value) => ({
          value,
          label: value === 'all' ? t('library.allGrades') : formatGrade(value),
        }))}
        value={filter.grade ?? 'all'}
        onChange={(value) => setGrade(value === 'all' ? null : value)}
      />
    </>
  );
}
