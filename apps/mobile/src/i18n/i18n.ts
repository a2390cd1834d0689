import { type Language, languages } from '@crewlark/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each in its own words, so that its speakers find it whatever is showing. */
export const languageNames: Record<Language, string> = { en: 'English', es: 'Español' };

const isLanguage = (code: string | null): code is Language =>
  languages.some((language) => language === code);

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React already draws every string as text.
  interpolation: { escapeValue: false },
});
