// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { languages, type Language } from '@moving-quotes/core';
import type { Locale } from 'expo-localization';
import { createInstance, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as texts from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof texts]: (typeof texts)[Feature]['en'] } };
  }
}

function textsIn(language: Language): ResourceKey {
  return Object.fromEntries(
    Object.entries(texts).map(([feature, both]) => [feature, both[language]]),
  );
}

/** The language that the user chose, or else the first of the device's that the app speaks. */
export function languageFor(chosen: Language | 'system', locales: Locale[]): Language {
  if (chosen !== 'system') return chosen;
  const [language = 'en'] = locales.flatMap(({ languageCode }) =>
    languages.filter((known) => known === languageCode),
  );
  return language;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: textsIn(language) }]),
  ),
  initAsync: false,
  // React already shows every value as text.
  interpolation: { escapeValue: false },
});
