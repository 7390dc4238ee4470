import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { zh } from './zh';

export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof zh };
  }
}

export function initializeI18n(language: Language): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'zh',
    resources: { zh: { translation: zh }, en: { translation: en } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
}

export function getLanguage(): Language {
  return i18next.language === 'en' ? 'en' : 'zh';
}
