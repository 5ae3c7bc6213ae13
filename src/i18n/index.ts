import { createInstance } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  defaultNS: 'common',
  initAsync: false,
  // Translations are rendered as text, never as HTML.
  interpolation: { escapeValue: false },
  lng: 'en',
  resources: { en, es },
});
