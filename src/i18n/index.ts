// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ar: { translation: ar } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

export function isRightToLeft(): boolean {
  return i18n.language === 'ar';
}
