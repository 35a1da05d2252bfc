// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES, stringsIn, type Language } from './resources';

/** The first of the phone's languages that the app speaks. */
export function chooseLanguage(locales: readonly Pick<Locale, 'languageCode'>[]): Language {
  const spoken = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: chooseLanguage(getLocales()),
  fallbackLng: 'en',
  resources: { en: { translation: stringsIn('en') }, ko: { translation: stringsIn('ko') } },
  initAsync: false,
  // Strings are drawn as native text, never as HTML.
  interpolation: { escapeValue: false },
});
