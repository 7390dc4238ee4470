import i18next from 'i18next';

import { getDeviceLanguageCode } from '../device/locale';
import { readJson, writeJson } from '../device/storage';
import { LANGUAGES, type Language } from '../i18n';

const STORAGE_KEY = 'language';

export function getDeviceLanguage(): Language {
  return getDeviceLanguageCode() === 'en' ? 'en' : 'zh';
}

/** Applies the language that the user chose earlier, if any. */
export async function restoreLanguage(): Promise<void> {
  const storedValue = await readJson(STORAGE_KEY);
  const language = LANGUAGES.find((candidate) => candidate === storedValue);
  if (language) await i18next.changeLanguage(language);
}

export async function changeLanguage(language: Language): Promise<void> {
  await Promise.all([i18next.changeLanguage(language), writeJson(STORAGE_KEY, language)]);
}
