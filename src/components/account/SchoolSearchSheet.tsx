import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { School } from '../../domain/entities';
import { getNameKey, normalizeName } from '../../domain/input/names';
import { searchSchools } from '../../domain/schools';
import { queries } from '../../firebase/queries';
import { useAction } from '../../hooks/useAction';
import { useLiveQuery } from '../../hooks/useLive';
import { formatError } from '../../i18n/format';
import { addSchool } from '../../services/accountService';
import { space, tones } from '../../theme/tokens';
import { BottomSheet } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { LiveContent } from '../ui/LiveContent';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MAX_VISIBLE_RESULTS = 20;

interface SchoolSearchSheetProps {
  province: string;
  city: string;
  onSelect: (school: School) => void;
  onClose: () => void;
}

export function SchoolSearchSheet({ province, city, onSelect, onClose }: SchoolSearchSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const citySchools = useLiveQuery(queries.schoolsInCity(province, city));
  const addAction = useAction(async () => onSelect(await addSchool({ name: query, province, city })));

  function renderResults(schools: School[]) {
    const matches = searchSchools(schools, query);
    const queryKey = getNameKey(query);
    const canAdd = queryKey !== '' && !matches.some((school) => getNameKey(school.name) === queryKey);
    return (
      <>
        {matches.slice(0, MAX_VISIBLE_RESULTS).map((school) => (
          <ListRow
            key={school.id}
            flat
            title={school.name}
            leading={<IconTile icon="home" tint={tones.neutral} size={40} />}
            onPress={() => onSelect(school)}
          />
        ))}
        {matches.length > MAX_VISIBLE_RESULTS && (
          <Text variant="small" secondary centered>
            {t('auth.school.moreResults', { count: matches.length - MAX_VISIBLE_RESULTS })}
          </Text>
        )}
        {canAdd && (
          <ListRow
            flat
            title={t('auth.school.add', { name: normalizeName(query) })}
            subtitle={t('auth.school.addDescription', { city })}
            leading={<IconTile icon="plus" size={40} />}
            disabled={addAction.isPending}
            onPress={() => addAction.run()}
          />
        )}
        {schools.length === 0 && !canAdd && (
          <Text secondary centered style={styles.empty}>
            {t('auth.school.emptyCity')}
          </Text>
        )}
      </>
    );
  }

  return (
    <BottomSheet visible title={t('auth.school.sheetTitle', { city })} onClose={onClose}>
      <TextField
        label={t('auth.school.search')}
        hint={t('auth.school.searchHint')}
        error={addAction.error && formatError(addAction.error)}
        value={query}
        onChangeText={(text) => {
          addAction.clearError();
          setQuery(text);
        }}
        enterKeyHint="search"
      />
      <View style={styles.results}>
        <LiveContent live={citySchools}>{renderResults}</LiveContent>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A minimum height keeps the search field from moving as the result count changes.
  results: { minHeight: 280, gap: space.xs },
  empty: { padding: space.xl },
});
