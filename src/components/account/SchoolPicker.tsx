import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { School } from '../../domain/entities';
import { listCities, listProvinces } from '../../domain/regions';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Field } from '../ui/Field';
import { Select } from '../ui/Select';
import { ValueBox } from '../ui/ValueBox';
import { SchoolSearchSheet } from './SchoolSearchSheet';

interface SchoolPickerProps {
  school: School | null;
  onChange: (school: School | null) => void;
  error?: string;
}

function toOptions(names: string[]) {
  return names.map((name) => ({ value: name, label: name }));
}

export function SchoolPicker({ school, onChange, error }: SchoolPickerProps) {
  const { t } = useTranslation();
  const [province, setProvince] = useState(school?.province ?? null);
  const [city, setCity] = useState(school?.city ?? null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function selectCity(nextCity: string | null) {
    setCity(nextCity);
    onChange(null);
  }

  function selectProvince(nextProvince: string) {
    const [firstCity = null, ...otherCities] = listCities(nextProvince);
    setProvince(nextProvince);
    selectCity(otherCities.length === 0 ? firstCity : null);
  }

  function selectSchool(nextSchool: School) {
    setIsSearchOpen(false);
    onChange(nextSchool);
  }

  return (
    <>
      <View style={styles.region}>
        <Select
          label={t('auth.school.province')}
          value={province}
          options={toOptions(listProvinces())}
          onChange={selectProvince}
          style={layout.fill}
        />
        <Select
          label={t('auth.school.city')}
          value={city}
          options={toOptions(province === null ? [] : listCities(province))}
          onChange={selectCity}
          disabled={province === null}
          style={layout.fill}
        />
      </View>
      <Field label={t('auth.school.label')} error={error}>
        <ValueBox
          icon="search"
          text={school?.name ?? t(city === null ? 'auth.school.regionFirst' : 'auth.school.searchOrAdd')}
          isPlaceholder={school === null}
          isInvalid={error !== undefined}
          disabled={city === null}
          button={{ label: t('auth.school.label'), onPress: () => setIsSearchOpen(true) }}
        />
      </Field>
      {isSearchOpen && province !== null && city !== null && (
        <SchoolSearchSheet
          province={province}
          city={city}
          onSelect={selectSchool}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  region: { flexDirection: 'row', gap: space.md },
});
