import type { InitOptions } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en };

export const I18N_OPTIONS: InitOptions = {
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
  ),
  // React Native renders text as text, so HTML escaping would corrupt values.
  interpolation: { escapeValue: false },
};
