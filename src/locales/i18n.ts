import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/generated/api';

import { getMessages, type Messages } from './catalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export const LANGUAGES: readonly Language[] = ['en', 'zh'];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: getMessages('en') }, zh: { translation: getMessages('zh') } },
  initAsync: false,
  // React renders values as text, and documents escape them in the `html` template tag.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'zh' ? 'zh' : 'en';
}
