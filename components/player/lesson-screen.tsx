import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useCourses, useLesson } from '@/hooks/use-content';
import { getLessonTarget, useIsPlayable } from '@/hooks/use-downloads';
import { useDueConcepts } from '@/hooks/use-due-concepts';
import { useIsOverLessonLimit } from '@/hooks/use-lesson-limit';
import { useProgress } from '@/hooks/use-progress';
import { useOpenRun } from '@/hooks/use-run';
import { useSpeakingSkip } from '@/hooks/use-speaking-skip';
import { buildLessonExercises } from '@/lib/lesson/exercises';
import { findMission, getLessonState, hasContent } from '@/lib/progress/unlocking';

import { RunPlayer } from './run-player';
import { UnavailableContent } from './unavailable-content';

export function LessonScreen({ lessonId }: { lessonId: string }): ReactNode {
  const progress = useProgress();
  const courses = useCourses();
  const lesson = useLesson(lessonId);
  const { concepts: dueConcepts } = useDueConcepts();
  const { isSkippedToday } = useSpeakingSkip();
  const isPlayable = useIsPlayable(getLessonTarget(lessonId));
  const isOverLimit = useIsOverLessonLimit(lessonId);
  const location = findMission(courses.data ?? [], (mission) => hasContent(mission, lessonId));
  const isLocked =
    !!location && getLessonState(progress, location.course, location.mission, lessonId) === 'locked';

  const canStart = courses.data && !isLocked && !isOverLimit && isPlayable;
  const exercises =
    canStart && lesson.data ? buildLessonExercises(lesson.data, dueConcepts, !isSkippedToday) : undefined;
  const run = useOpenRun('lesson', lessonId, exercises);

  if (isOverLimit && !isLocked) return <Redirect href="/paywall?reason=lessons" />;
  if (run) return <RunPlayer run={run} />;
  return (
    <UnavailableContent query={courses.data ? lesson : courses} isLocked={isLocked} isPlayable={isPlayable} />
  );
}
