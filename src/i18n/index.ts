import { createInstance } from 'i18next';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, de: { translation: de } },
  initAsync: false,
  // Nothing here is rendered as HTML, and a rider's "&" must stay "&".
  interpolation: { escapeValue: false },
});
