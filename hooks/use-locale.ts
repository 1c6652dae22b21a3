import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Title } from '@/lib/api/types';
import { createDateAtTime } from '@/lib/dates';
import { type InterfaceLanguage, LANGUAGES, selectLanguage, selectTitle } from '@/lib/languages';

const BYTES_PER_MEGABYTE = 1_000_000;

export interface Locale {
  language: InterfaceLanguage;
  getTitle(title: Title): string;
  formatDate(instant: number | string, options?: Intl.DateTimeFormatOptions): string;
  /** Formats a time that is given as HH:MM. */
  formatTime(time: string): string;
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  formatFileSize(byteCount: number): string;
}

function createLocale(language: InterfaceLanguage): Locale {
  const { locale } = LANGUAGES[language];
  return {
    language,
    getTitle: (title) => selectTitle(title, language),
    formatDate: (instant, options = { month: 'short', day: 'numeric' }) =>
      new Date(instant).toLocaleDateString(locale, options),
    formatTime: (time) =>
      createDateAtTime(time).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
    formatNumber: (value, options) => value.toLocaleString(locale, options),
    formatFileSize: (byteCount) =>
      `${(byteCount / BYTES_PER_MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00A0MB`,
  };
}

export function useLocale(): Locale {
  const { language } = useTranslation().i18n;
  return useMemo(() => createLocale(selectLanguage([language])), [language]);
}
