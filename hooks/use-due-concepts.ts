import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getLessonPath } from '@/lib/api/content';
import type { Lesson } from '@/lib/api/types';
import type { DueConcept } from '@/lib/lesson/exercises';
import { isItemDue, selectDueItems } from '@/lib/progress/knowledge';
import { mapConceptsToLessons } from '@/lib/progress/unlocking';

import { useLearner } from './use-app-context';
import { buildContentQuery, useCourses } from './use-content';
import { useNow, useProfile, useProgress } from './use-progress';

export interface DueConcepts {
  /** The due concepts whose lessons are loaded, oldest due first. */
  concepts: DueConcept[];
  /** How many items a review would run: it leaves out those whose lessons cannot be loaded. */
  count: number;
  unavailableCount: number;
  isLoading: boolean;
  refetch(): void;
}

/** Loads the lessons of the due items ahead of time, so that a review starts at once and works offline. */
export function useDueConcepts(): DueConcepts {
  const learner = useLearner();
  const { explanationLang } = useProfile();
  const courses = useCourses();
  const progress = useProgress();
  const now = useNow();
  const lessonIdByConcept = useMemo(() => courses.data && mapConceptsToLessons(courses.data), [courses.data]);
  // The queue does not depend on `now`, so a lesson's steps render without sorting every item again.
  const reviewQueue = useMemo(() => {
    // Only the loaded courses can tell that a concept was removed. Without them, it counts as unavailable.
    const knowledge = progress.knowledge.filter(({ conceptId }) => lessonIdByConcept?.has(conceptId) ?? true);
    return selectDueItems({ ...progress, knowledge }, Infinity);
  }, [progress, lessonIdByConcept]);
  const dueItems = reviewQueue.filter((item) => isItemDue(item, now));
  const lessonIds = [
    ...new Set(dueItems.flatMap(({ conceptId }) => lessonIdByConcept?.get(conceptId) ?? [])),
  ];
  const lessons = useQueries({
    queries: lessonIds.map((id) => buildContentQuery<Lesson>(learner, getLessonPath(id), explanationLang)),
  });

  const loadedConcepts = lessons.flatMap((lesson) => lesson.data?.concepts ?? []);
  const concepts = dueItems.flatMap((item) => {
    const concept = loadedConcepts.find(({ id }) => id === item.conceptId);
    return concept ? [{ item, concept }] : [];
  });
  const isLoading = [courses, ...lessons].some((query) => query.isPending);
  const count = isLoading ? dueItems.length : concepts.length;
  return {
    concepts,
    count,
    unavailableCount: dueItems.length - count,
    isLoading,
    refetch: () => [courses, ...lessons].forEach((query) => void query.refetch()),
  };
}
