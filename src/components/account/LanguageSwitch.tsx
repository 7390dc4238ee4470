import { useTranslation } from 'react-i18next';

import { getLanguage, type Language } from '../../i18n';
import { changeLanguage } from '../../services/languageService';
import { ChipGroup, type ChipOption } from '../ui/ChipGroup';

/** Each language is named in itself, so that a user can find it whichever one is active. */
const LANGUAGE_OPTIONS: ChipOption<Language>[] = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
];

export function LanguageSwitch() {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('me.language')}
      options={LANGUAGE_OPTIONS}
      value={getLanguage()}
      onChange={changeLanguage}
    />
  );
}
