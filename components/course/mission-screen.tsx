import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissionDownloadRow } from '@/components/downloads/download-button';
import { Scene } from '@/components/ui/artwork';
import { Button, IconButton } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list';
import { Screen, ScreenHeader } from '@/components/ui/screen';
import { EmptyState, QueryFallback } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { GUTTER, SPACING } from '@/constants/theme';
import { useActivityLink } from '@/hooks/use-activity-link';
import { goBack } from '@/hooks/use-back';
import { useCourses } from '@/hooks/use-content';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import type { Course, Mission } from '@/lib/api/types';
import { findMission, findNextLesson, getMissionState } from '@/lib/progress/unlocking';

import { FollowUpTemplateRow } from './follow-up-template-row';
import { LessonRow, RoleplayRow } from './mission-rows';

const MISSION_SKELETON = [200, 60, 190, 64];

function MissionHero({ unitId }: { unitId: string }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const figureHeight = Math.min(220, useWindowDimensions().height * 0.28);
  return (
    <Scene height={figureHeight + top + SPACING.sm} figureHeight={figureHeight} unitId={unitId}>
      <View style={[styles.back, { top: top + SPACING.sm }]}>
        <IconButton icon="arrow-back" label={t('common.back')} isRaised onPress={goBack} />
      </View>
    </Scene>
  );
}

function MissionDetail({ course, mission }: { course: Course; mission: Mission }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const progress = useProgress();
  const state = getMissionState(progress, course, mission);
  const lesson = findNextLesson(progress, mission);
  const link = useActivityLink(state === 'locked' ? undefined : { mission, lesson });
  const roleplayLabel = t(state === 'done' ? 'roleplay.replay' : 'roleplay.start');
  const startLabel = lesson
    ? t('course.startLesson', { number: mission.lessons.indexOf(lesson) + 1 })
    : roleplayLabel;

  const footer = (
    <Button
      icon={link ? undefined : 'lock'}
      label={link ? startLabel : t('course.finishPreviousMission')}
      isDisabled={!link}
      onPress={() => link && router.push(link)}
    />
  );
  return (
    <Screen hero={<MissionHero unitId={mission.unitId} />} footer={footer}>
      <View style={styles.heading}>
        <Text variant="overline" tint="accent">
          {t('course.missionNumber', { number: mission.order })}
        </Text>
        <Text variant="title">{getTitle(mission.title)}</Text>
        <Text variant="detail" tint="neutral">
          {mission.goal.local}
        </Text>
      </View>
      <ListGroup>
        {mission.lessons.map((item) => (
          <LessonRow key={item.id} course={course} mission={mission} lesson={item} />
        ))}
      </ListGroup>
      <ListGroup>
        <RoleplayRow mission={mission} />
      </ListGroup>
      <FollowUpTemplateRow mission={mission} />
      <MissionDownloadRow mission={mission} />
    </Screen>
  );
}

export function MissionScreen({ missionId }: { missionId: string }): ReactNode {
  const { t } = useTranslation();
  const courses = useCourses();
  const location = findMission(courses.data ?? [], ({ id }) => id === missionId);
  if (location) return <MissionDetail {...location} />;
  return (
    <Screen header={<ScreenHeader />}>
      {courses.data ? (
        <EmptyState
          icon="explore-off"
          title={t('course.missingTitle')}
          message={t('course.missingMessage')}
          action={{ label: t('home.openCourses'), onPress: () => router.dismissTo('/course') }}
        />
      ) : (
        <QueryFallback query={courses} skeletonHeights={MISSION_SKELETON} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { position: 'absolute', left: GUTTER },
  heading: { gap: SPACING.xs },
});
