import type { InitOptions } from 'i18next';

import type { InterfaceLanguage } from '@/lib/languages';

import { en } from './en';
import { es } from './es';
import { id } from './id';
import { ja } from './ja';
import { pt } from './pt';
import { th } from './th';
import { vi } from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Every English key except `_one` forms, which vi, ja, th and id don't have. */
type Translation<Source> = {
  [Key in keyof Source as Exclude<Key, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

export const TRANSLATIONS: Record<InterfaceLanguage, Translation<typeof en>> = { en, vi, ja, es, pt, th, id };

export const I18N_OPTIONS: InitOptions = {
  fallbackLng: 'en',
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([code, translation]) => [code, { translation }]),
  ),
  // React Native renders text as text, so HTML escaping would corrupt values.
  interpolation: { escapeValue: false },
};
