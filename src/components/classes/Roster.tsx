import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Student } from '../../domain/entities';
import { searchRoster, type RosterSort } from '../../domain/roster';
import { useStudentRemoval } from '../../hooks/useStudentRemoval';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { ActionMenu } from '../ui/ActionMenu';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { RenameStudentSheet } from './RenameStudentSheet';
import { RosterRow } from './RosterRow';

interface RosterProps {
  activeStudents: Student[];
  /** Scrolls with the list. Hidden during a search, so that the results stay above the keyboard. */
  header: ReactNode;
  footer: ReactNode;
  onExport: () => void;
}

export function Roster({ activeStudents, header, footer, onExport }: RosterProps) {
  const { t } = useTranslation();
  const { removeStudent } = useStudentRemoval();
  const [openedAt] = useState(Date.now);
  const [query, setQuery] = useState('');
  const [sort, setSort] = useState<RosterSort>('pinyin');
  const [managedStudent, setManagedStudent] = useState<Student | null>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const hasStudents = activeStudents.length > 0;
  const isSearching = hasStudents && query !== '';

  const manageStudent = useCallback((student: Student) => {
    setManagedStudent(student);
    setOpenSheet('menu');
  }, []);

  const listHeader = (
    <View style={styles.header}>
      {!isSearching && header}
      {hasStudents && (
        <>
          <SectionHeader
            title={t('classes.roster.title')}
            count={activeStudents.length}
            action={{ icon: 'download', label: t('classes.roster.export'), onPress: onExport }}
          />
          <View style={layout.row}>
            <SearchField
              label={t('classes.roster.search')}
              value={query}
              onChangeText={setQuery}
              style={layout.fill}
            />
            <Chip
              icon="sliders"
              label={t(`classes.roster.sorts.${sort}`)}
              aria-label={t('classes.roster.sortLabel', { order: t(`classes.roster.sorts.${sort}`) })}
              onPress={() => setSort(sort === 'pinyin' ? 'flowers' : 'pinyin')}
            />
          </View>
        </>
      )}
    </View>
  );

  const emptyState = hasStudents ? (
    <EmptyState
      drawing="search"
      title={t('classes.roster.noMatchTitle')}
      message={t('classes.roster.noMatchMessage')}
    />
  ) : (
    <EmptyState
      drawing="students"
      title={t('classes.roster.emptyTitle')}
      message={t('classes.roster.emptyMessage')}
    />
  );

  return (
    <>
      <FlatList
        data={searchRoster(activeStudents, query, sort)}
        keyExtractor={(student) => student.id}
        renderItem={({ item }) => (
          <RosterRow student={item} isNew={item.joinedAt > openedAt} onManage={manageStudent} />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        ListFooterComponent={<View>{footer}</View>}
        contentContainerStyle={layout.listContent}
        keyboardShouldPersistTaps="handled"
      />
      {managedStudent && (
        <ActionMenu
          visible={openSheet === 'menu'}
          title={managedStudent.name}
          onClose={() => setOpenSheet(null)}
          actions={[
            { icon: 'edit-2', label: t('classes.roster.rename'), onPress: () => setOpenSheet('rename') },
            {
              icon: 'user-x',
              label: t('classes.roster.remove'),
              description: t('classes.roster.removeDescription'),
              destructive: true,
              onPress: () => removeStudent(managedStudent),
            },
          ]}
        />
      )}
      {managedStudent && openSheet === 'rename' && (
        <RenameStudentSheet student={managedStudent} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
