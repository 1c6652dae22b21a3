import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Fill, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress';
import { ScreenBody, ScreenFrame } from '@/components/ui/screen';
import { QueryFallback } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { TOUCH_TARGET } from '@/constants/theme';
import { useLearner, useServices } from '@/hooks/use-app-context';
import { useHardwareBack } from '@/hooks/use-back';
import { buildContentQuery, COURSES_PATH } from '@/hooks/use-content';
import { useLocale } from '@/hooks/use-locale';
import type { Course, ExplanationLanguage } from '@/lib/api/types';
import { EXPLANATION_LANGUAGES, type InterfaceLanguage } from '@/lib/languages';
import { showToast } from '@/stores/toast-store';

import { CourseOptions, LanguageOptions, ReminderOptions } from './onboarding-options';

const STEPS = ['explanation', 'interface', 'course', 'reminder'] as const;
const DEFAULT_REMINDER_TIME = '08:00';
const COURSE_SKELETON = [190, 190];

export function OnboardingScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const learner = useLearner();
  const { push } = useServices();
  const { language: uiLang } = useLocale();
  const [stepIndex, setStepIndex] = useState(0);
  const [explanationLang, setExplanationLang] = useState(uiLang === 'en' ? undefined : uiLang);
  const [chosenCourseId, setChosenCourseId] = useState<string>();
  const [reminderTime, setReminderTime] = useState<string | null>(DEFAULT_REMINDER_TIME);
  const courses = useQuery({
    ...buildContentQuery<Course[]>(learner, COURSES_PATH, explanationLang ?? 'vi'),
    enabled: explanationLang !== undefined,
  });
  const courseId = chosenCourseId ?? courses.data?.[0]?.id;
  const step = STEPS[stepIndex] ?? 'reminder';
  const goToPreviousStep = stepIndex > 0 ? (): void => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(goToPreviousStep);

  function chooseExplanationLanguage(language: ExplanationLanguage): void {
    setExplanationLang(language);
    if (uiLang !== 'en') void i18n.changeLanguage(language);
  }

  async function saveProfile(): Promise<void> {
    if (reminderTime && !(await push.requestPermission())) showToast({ message: t('reminder.denied') });
    const changes = { explanationLang, uiLang, courseId, reminderTime };
    await learner.progress.recordEvents({ type: 'profileUpdated', changes });
  }

  const header = (
    <Row style={[styles.header, goToPreviousStep && styles.headerWithBack]}>
      {goToPreviousStep && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={goToPreviousStep} />
      )}
      <Fill>
        <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={t('common.progress')} />
      </Fill>
      <Text variant="detail" tint="neutral">
        {t('common.position', { position: stepIndex + 1, total: STEPS.length })}
      </Text>
    </Row>
  );
  const footer =
    step === 'reminder' ? (
      <Button label={t('onboarding.finish')} onPress={() => void saveProfile()} />
    ) : (
      <Button
        label={t('common.continue')}
        isDisabled={!explanationLang || (step === 'course' && !courseId)}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    );

  return (
    <ScreenFrame header={header}>
      <ScreenBody key={step} footer={footer}>
        <Text variant="title">{t(`onboarding.${step}Title`)}</Text>
        <Text tint="neutral">{t(`onboarding.${step}Message`)}</Text>
        {step === 'explanation' && (
          <LanguageOptions
            languages={EXPLANATION_LANGUAGES}
            value={explanationLang}
            onChange={chooseExplanationLanguage}
          />
        )}
        {step === 'interface' && explanationLang && (
          <LanguageOptions<InterfaceLanguage>
            languages={[explanationLang, 'en']}
            value={uiLang}
            onChange={(language) => void i18n.changeLanguage(language)}
          />
        )}
        {step === 'course' &&
          (courses.data ? (
            <CourseOptions courses={courses.data} value={courseId} onChange={setChosenCourseId} />
          ) : (
            <QueryFallback query={courses} skeletonHeights={COURSE_SKELETON} />
          ))}
        {step === 'reminder' && <ReminderOptions value={reminderTime} onChange={setReminderTime} />}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET },
  headerWithBack: { marginLeft: -10 },
});
