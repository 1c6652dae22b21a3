import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/stores/toast-store';

import { useLearner, useServices } from './use-app-context';
import { useProfile } from './use-progress';

export function useInterfaceLanguage(): void {
  const { i18n } = useTranslation();
  const { uiLang } = useProfile();
  useEffect(() => {
    if (i18n.language !== uiLang) void i18n.changeLanguage(uiLang);
  }, [i18n, uiLang]);
}

/** Keeps the phone's reminder in step with the profile. */
export function useDailyReminder(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const { reminderTime } = useProfile();

  useEffect(() => {
    const text = { title: t('reminder.title'), body: t('reminder.body'), channelName: t('reminder.name') };
    const update = reminderTime ? push.scheduleDaily(reminderTime, text) : push.cancel();
    update.catch(() => showToast({ message: t('reminder.failed') }));
  }, [push, reminderTime, t]);
}

export function useStorageWarning(): void {
  const { t } = useTranslation();
  const hasWriteError = useStore(useLearner().storage.hasWriteError);
  useEffect(() => {
    if (hasWriteError) showToast({ message: t('common.storageFull') });
  }, [hasWriteError, t]);
}
