// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders text, not HTML. `skipOnVariables` keeps users' text out of interpolation.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export { i18next };
