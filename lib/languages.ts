import type { ExplanationLanguage, Title } from './api/types';

export type InterfaceLanguage = ExplanationLanguage | 'en';

export const EXPLANATION_LANGUAGES: readonly ExplanationLanguage[] = ['vi', 'ja', 'es', 'pt', 'th', 'id'];

export const LANGUAGES: Record<InterfaceLanguage, { nativeName: string; locale: string }> = {
  en: { nativeName: 'English', locale: 'en-US' },
  vi: { nativeName: 'Tiếng Việt', locale: 'vi-VN' },
  ja: { nativeName: '日本語', locale: 'ja-JP' },
  es: { nativeName: 'Español', locale: 'es-MX' },
  pt: { nativeName: 'Português', locale: 'pt-BR' },
  th: { nativeName: 'ไทย', locale: 'th-TH' },
  id: { nativeName: 'Bahasa Indonesia', locale: 'id-ID' },
};

/** The first supported language among the device's preferences, or English. */
export function selectLanguage(languageCodes: readonly (string | null)[]): InterfaceLanguage {
  return languageCodes.find((code): code is InterfaceLanguage => code !== null && code in LANGUAGES) ?? 'en';
}

export function selectTitle(title: Title, language: InterfaceLanguage): string {
  return language === 'en' ? title.en : title.local;
}
