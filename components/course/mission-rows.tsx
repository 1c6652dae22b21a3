import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DownloadButton } from '@/components/downloads/download-button';
import { Avatar } from '@/components/ui/artwork';
import { Icon, IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list';
import { getLessonTarget, getRoleplayTarget } from '@/hooks/use-downloads';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import { useResumableRun } from '@/hooks/use-run';
import type { Course, LessonSummary, Mission } from '@/lib/api/types';
import { getLessonState, getRoleplayState } from '@/lib/progress/unlocking';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast-store';

const STATE_ICONS = {
  done: { name: 'check', tint: 'green' },
  available: { name: 'play-arrow', tint: 'accent' },
  locked: { name: 'lock', tint: 'neutral' },
} as const;

function explainLock(message: string): void {
  playHaptic('warning');
  showToast({ message });
}

function useDoneLabel(score: number | null | undefined): string {
  const { t } = useTranslation();
  return typeof score === 'number' ? t('common.score', { score }) : t('common.done');
}

export function LessonRow({
  course,
  mission,
  lesson,
}: {
  course: Course;
  mission: Mission;
  lesson: LessonSummary;
}): ReactNode {
  const { t } = useTranslation();
  const title = useLocale().getTitle(lesson.title);
  const progress = useProgress();
  const isStarted = useResumableRun(lesson.id) !== undefined;
  const state = getLessonState(progress, course, mission, lesson.id);
  const index = mission.lessons.indexOf(lesson);
  const contents = `${t('common.minutes', { count: lesson.estMinutes })} · ${t('course.newItems', { count: lesson.conceptIds.length })}`;
  const subtitle = {
    done: useDoneLabel(progress.lessons.find(({ lessonId }) => lessonId === lesson.id)?.score),
    available: isStarted ? t('course.inProgress') : contents,
    locked:
      index === 0 ? t('course.finishPreviousMission') : t('course.finishLessonFirst', { number: index }),
  }[state];

  return (
    <ListRow
      leading={<IconTile {...STATE_ICONS[state]} size={40} />}
      title={title}
      titleTint={state === 'locked' ? 'neutral' : undefined}
      subtitle={subtitle}
      action={<DownloadButton targets={[getLessonTarget(lesson.id)]} name={title} />}
      onPress={() =>
        state === 'locked'
          ? explainLock(t('course.locked', { reason: subtitle }))
          : router.push(`/lesson/${lesson.id}`)
      }
    />
  );
}

export function RoleplayRow({ mission }: { mission: Mission }): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress();
  const { roleplayId } = mission;
  const state = getRoleplayState(progress, mission);
  const doneLabel = useDoneLabel(
    progress.roleplays.find((roleplay) => roleplay.roleplayId === roleplayId)?.score,
  );
  const avatars = (
    <View aria-hidden style={styles.avatars}>
      <Avatar speaker="maya" size={40} />
      <View style={styles.overlap}>
        <Avatar speaker="daniel" size={40} />
      </View>
    </View>
  );
  return (
    <ListRow
      leading={avatars}
      title={t('roleplay.name')}
      subtitle={
        state === 'done'
          ? doneLabel
          : `${t('roleplay.bothSides')} · ${t('rewards.coinCount', { count: progress.rules.roleplayCoins })}`
      }
      trailing={<Icon {...STATE_ICONS[state]} />}
      action={<DownloadButton targets={[getRoleplayTarget(roleplayId)]} name={t('roleplay.name')} />}
      onPress={() =>
        state === 'locked'
          ? explainLock(t('course.locked', { reason: t('course.finishAllLessons') }))
          : router.push(`/roleplay/${roleplayId}`)
      }
    />
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
  overlap: { marginLeft: -12 },
});
