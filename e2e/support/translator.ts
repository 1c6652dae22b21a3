import { createInstance, type TFunction } from 'i18next';

import { I18N_OPTIONS } from '@/locales/translations';
import type { InterfaceLanguage } from '@/lib/languages';

export function getTranslator(language: InterfaceLanguage): TFunction {
  const instance = createInstance();
  void instance.init({ ...I18N_OPTIONS, lng: language });
  return instance.t;
}
