import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import { type InterfaceLanguage, selectLanguage } from '@/lib/languages';

import { I18N_OPTIONS } from './translations';

export function getDeviceLanguage(): InterfaceLanguage {
  return selectLanguage(getLocales().map((locale) => locale.languageCode));
}

export function createI18n(language: InterfaceLanguage): i18n {
  const instance = createInstance();
  void instance.init({ ...I18N_OPTIONS, lng: language });
  return instance;
}
