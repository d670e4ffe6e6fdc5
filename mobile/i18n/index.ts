import { type Locale, LOCALES } from '@kikicho/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
  { value: 'ja', label: '日本語' },
];

function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLocales[0] ?? 'en';
}

export const i18n = createInstance();

// No message uses plural forms, because Hermes has no Intl.PluralRules.
void i18n.use(initReactI18next).init({
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  resources: { en: { translation: en }, ko: { translation: ko }, ja: { translation: ja } },
  interpolation: { escapeValue: false },
});
