import type { LearnerState } from '../api/types';
import { isLessonDone } from './unlocking';

export function countFreeLessonsLeft({ usage, rules }: LearnerState, now: number): number {
  const usedCount = now < Date.parse(usage.dailyResetsAt) ? usage.dailyLessonsUsed : 0;
  return Math.max(0, rules.freeLessonsPerDay - usedCount);
}

/** Whether the free tier allows starting `lessonId`. A replay is free, and a started lesson can be finished. */
export function isWithinLessonLimit(state: LearnerState, lessonId: string, now: number): boolean {
  const isStarted = state.lessons.some((lesson) => lesson.lessonId === lessonId && lesson.stepIndex > 0);
  return isStarted || isLessonDone(state, lessonId) || countFreeLessonsLeft(state, now) > 0;
}
