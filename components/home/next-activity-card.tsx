import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { DARK_THEME, RADIUS, SPACING } from '@/constants/theme';
import { useActivityLink } from '@/hooks/use-activity-link';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import { useResumableRun } from '@/hooks/use-run';
import type { Course, Speaker } from '@/lib/api/types';
import { findNextActivity, type NextActivity } from '@/lib/progress/unlocking';

interface HeroCardProps {
  unitId?: string;
  speakers?: Speaker[];
  overline: string;
  title: string;
  detail: string;
  actionLabel: string;
  onPress: () => void;
}

function HeroCard({
  unitId,
  speakers,
  overline,
  title,
  detail,
  actionLabel,
  onPress,
}: HeroCardProps): ReactNode {
  return (
    <View style={styles.card}>
      <Scene height={useIsShortScreen() ? 140 : 190} unitId={unitId} speakers={speakers} />
      <View style={styles.body}>
        <Text variant="overline" style={styles.overline}>
          {overline}
        </Text>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="detail" style={styles.detail}>
          {detail}
        </Text>
        <Button icon="play-arrow" label={actionLabel} onPress={onPress} />
      </View>
    </View>
  );
}

function ActivityCard({ activity }: { activity: NextActivity }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const { mission, lesson } = activity;
  const link = useActivityLink(activity);
  const isStarted = useResumableRun(lesson?.id ?? mission.roleplayId) !== undefined;
  const isNewLearner = !useProgress().lessons.some(({ state }) => state === 'done');
  const startLabel = t(isNewLearner ? 'home.startFirstMission' : 'common.start');
  const shared = {
    unitId: mission.unitId,
    actionLabel: isStarted ? t('common.continue') : startLabel,
    onPress: () => link && router.push(link),
  };
  const missionLabel = t('course.missionNumber', { number: mission.order });

  if (!lesson) {
    const overline = `${missionLabel} · ${t('roleplay.name')}`;
    return (
      <HeroCard
        {...shared}
        overline={overline}
        title={getTitle(mission.title)}
        detail={t('roleplay.bothSides')}
      />
    );
  }
  const position = mission.lessons.indexOf(lesson) + 1;
  return (
    <HeroCard
      {...shared}
      speakers={[position % 2 === 1 ? 'maya' : 'daniel']}
      overline={`${missionLabel} · ${t('course.lessonPosition', { position, total: mission.lessons.length })}`}
      title={getTitle(lesson.title)}
      detail={`${getTitle(mission.title)} · ${t('common.minutes', { count: lesson.estMinutes })}`}
    />
  );
}

export function NextActivityCard({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const activity = findNextActivity(useProgress(), course);
  if (activity) return <ActivityCard activity={activity} />;
  return (
    <HeroCard
      unitId={course.units.at(-1)?.id}
      overline={getTitle(course.title)}
      title={t('home.courseComplete')}
      detail={t('home.courseCompleteMessage')}
      actionLabel={t('home.openCourses')}
      onPress={() => router.navigate('/course')}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: DARK_THEME.surface },
  body: { gap: SPACING.xs, padding: SPACING.lg },
  overline: { color: DARK_THEME.tints.accent.text },
  title: { color: DARK_THEME.text },
  detail: { marginBottom: SPACING.sm, color: DARK_THEME.secondaryText },
});
