import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipTabs } from '@/components/ui/chip';
import { Fill, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/list';
import { ProgressBar } from '@/components/ui/progress';
import { LIST_CONTENT_STYLE, Screen, TabHeader } from '@/components/ui/screen';
import { QueryFallback } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useLearner } from '@/hooks/use-app-context';
import { useCourses, useCurrentCourse } from '@/hooks/use-content';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useLocale } from '@/hooks/use-locale';
import { useProgress } from '@/hooks/use-progress';
import type { Course } from '@/lib/api/types';
import { getMissionState, isRoleplayDone, listMissions } from '@/lib/progress/unlocking';

import { MissionNode } from './mission-node';

function CourseHeader({ courses, course }: { courses: Course[]; course: Course }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const { recordEvents } = useLearner().progress;
  const progress = useProgress();
  const missions = listMissions(course);
  const doneCount = missions.filter(({ roleplayId }) => isRoleplayDone(progress, roleplayId)).length;
  const label = t('course.missionsDone', { done: doneCount, total: missions.length });
  return (
    <>
      <ChipTabs
        options={courses.map(({ id, title }) => ({ value: id, label: getTitle(title) }))}
        value={course.id}
        onChange={(courseId) => void recordEvents({ type: 'profileUpdated', changes: { courseId } })}
      />
      <Row gap="md">
        <Fill>
          <ProgressBar fraction={doneCount / Math.max(1, missions.length)} label={label} />
        </Fill>
        <Text variant="detail" tint="neutral">
          {label}
        </Text>
      </Row>
    </>
  );
}

function CourseMap({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const { getTitle } = useLocale();
  const progress = useProgress();
  const rows = course.units.flatMap((unit, unitIndex) =>
    unit.missions.map((mission, index) => ({
      mission,
      state: getMissionState(progress, course, mission),
      heading:
        index === 0
          ? `${t('course.unitNumber', { number: unitIndex + 1 })} · ${getTitle(unit.title)}`
          : undefined,
      isLastInUnit: index === unit.missions.length - 1,
    })),
  );
  const currentIndex = rows.findIndex(({ state }) => state === 'available');
  const isShortScreen = useIsShortScreen();
  const isCurrentInView = currentIndex <= (isShortScreen ? 0 : 2);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ mission }) => mission.id}
      getItemType={({ state }) => state}
      initialScrollIndex={isCurrentInView ? undefined : currentIndex - (isShortScreen ? 0 : 1)}
      contentContainerStyle={LIST_CONTENT_STYLE}
      renderItem={({ item: { heading, ...node } }) => (
        <>
          {heading !== undefined && (
            <View style={styles.heading}>
              <SectionHeader title={heading} />
            </View>
          )}
          <MissionNode {...node} isFirstInUnit={heading !== undefined} />
        </>
      )}
    />
  );
}

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const courses = useCourses();
  const course = useCurrentCourse();
  const header = (
    <>
      <TabHeader title={t('tabs.course')} />
      {courses.data && course && <CourseHeader courses={courses.data} course={course} />}
    </>
  );
  return (
    <Screen isTab isScrollable={!course} header={header}>
      {course ? <CourseMap key={course.id} course={course} /> : <QueryFallback query={courses} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
});
