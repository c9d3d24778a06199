import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishTexts } from '../locales/en/index.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: { app: typeof englishTexts };
  }
}

// Hermes has no Intl.PluralRules; i18next then applies the English one/other rule.
void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'app',
  resources: { en: { app: englishTexts } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
