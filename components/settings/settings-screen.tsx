import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/icon';
import { ListGroup, SectionHeader } from '@/components/ui/list';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { useLearner } from '@/hooks/use-app-context';
import { useCourses } from '@/hooks/use-content';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { useProfile } from '@/hooks/use-progress';
import type { ExplanationLanguage } from '@/lib/api/types';
import { EXPLANATION_LANGUAGES, type InterfaceLanguage, LANGUAGES } from '@/lib/languages';
import type { ProfileChanges } from '@/lib/sync/events';
import { showToast } from '@/stores/toast-store';

import { DeleteAccountRow, LegalRows, RestoreRow } from './account-rows';
import { OptionRow } from './option-row';
import { ReminderSettings } from './reminder-settings';
import { SignOutRow } from './sign-out-row';
import { SyncStatus } from './sync-status';

const DAILY_GOALS = [1, 2, 3];

function listLanguageOptions<Language extends InterfaceLanguage>(
  languages: readonly Language[],
): { value: Language; label: string }[] {
  return languages.map((language) => ({ value: language, label: LANGUAGES[language].nativeName }));
}

function LearningSettings(): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const { recordEvents } = useLearner().progress;
  const { explanationLang, uiLang, courseId, dailyGoal } = useProfile();
  const courses = useCourses().data;
  const isOnline = useIsOnline();
  const update = (changes: ProfileChanges): void => void recordEvents({ type: 'profileUpdated', changes });

  function changeExplanationLanguage(language: ExplanationLanguage): void {
    // The phone holds the course in the current language only.
    if (!isOnline) return showToast({ message: t('settings.languageNeedsConnection') });
    update({ explanationLang: language, uiLang: uiLang === 'en' ? 'en' : language });
  }

  return (
    <ListGroup>
      <OptionRow
        leading={<IconTile name="translate" tint="blue" size={36} />}
        title={t('settings.explanationLanguage')}
        options={listLanguageOptions(EXPLANATION_LANGUAGES)}
        value={explanationLang}
        onChange={changeExplanationLanguage}
      />
      <OptionRow
        leading={<IconTile name="language" tint="violet" size={36} />}
        title={t('settings.interfaceLanguage')}
        options={listLanguageOptions<InterfaceLanguage>([explanationLang, 'en'])}
        value={uiLang}
        onChange={(language) => update({ uiLang: language })}
      />
      {courses && (
        <OptionRow
          leading={<IconTile name="route" tint="accent" size={36} />}
          title={t('tabs.course')}
          options={courses.map(({ id, title }) => ({ value: id, label: getTitle(title) }))}
          value={courseId}
          onChange={(id) => update({ courseId: id })}
        />
      )}
      <OptionRow
        leading={<IconTile name="flag" tint="green" size={36} />}
        title={t('home.dailyGoal')}
        options={DAILY_GOALS.map((count) => ({
          value: count,
          label: t('settings.lessonsPerDay', { count }),
        }))}
        value={dailyGoal}
        onChange={(goal) => update({ dailyGoal: goal })}
      />
    </ListGroup>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <SectionHeader title={t('settings.learning')} />
      <LearningSettings />
      <ReminderSettings />
      <SectionHeader title={t('settings.account')} />
      <SyncStatus />
      <ListGroup>
        <RestoreRow />
        <SignOutRow />
        <DeleteAccountRow />
      </ListGroup>
      <LegalRows />
    </Screen>
  );
}
