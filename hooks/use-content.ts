import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { fetchContent, getLessonPath, getRoleplayPath } from '@/lib/api/content';
import type {
  Badge,
  ConceptSummary,
  Course,
  ExplanationLanguage,
  Lesson,
  Mission,
  PhonemeTip,
  Roleplay,
} from '@/lib/api/types';
import { findMission, hasContent } from '@/lib/progress/unlocking';
import type { Learner } from '@/stores/learner';

import { useLearner } from './use-app-context';
import { useProfile } from './use-progress';

/** Reads a download if there is one, and otherwise the cache and then the server. */
export function buildContentQuery<Content>(
  { client, downloads }: Learner,
  path: string,
  language: ExplanationLanguage,
): UseQueryOptions<Content> {
  const download = downloads.findDownload(path, language);
  if (!download) return { queryKey: [path, language], queryFn: () => fetchContent(client, path, language) };
  // A cached reply could name newer media files than the ones that were downloaded.
  return {
    queryKey: [path, language, 'download'],
    queryFn: () => downloads.readContent(download),
    persister: undefined,
  };
}

export function useContent<Content>(path: string): UseQueryResult<Content> {
  return useQuery(buildContentQuery<Content>(useLearner(), path, useProfile().explanationLang));
}

export const COURSES_PATH = '/content/courses';

export function useCourses(): UseQueryResult<Course[]> {
  return useContent(COURSES_PATH);
}

export function useLesson(lessonId: string): UseQueryResult<Lesson> {
  return useContent(getLessonPath(lessonId));
}

export function useRoleplay(roleplayId: string): UseQueryResult<Roleplay> {
  return useContent(getRoleplayPath(roleplayId));
}

export function useConcepts(): UseQueryResult<ConceptSummary[]> {
  return useContent('/concepts');
}

export function useBadges(): UseQueryResult<Badge[]> {
  return useContent('/badges');
}

export function usePhonemeTips(): UseQueryResult<PhonemeTip[]> {
  return useContent('/tips');
}

/** The mission that holds the lesson or roleplay `contentId`. */
export function useMissionOf(contentId: string): Mission | undefined {
  return findMission(useCourses().data ?? [], (mission) => hasContent(mission, contentId))?.mission;
}

/** The course that the learner follows. */
export function useCurrentCourse(): Course | undefined {
  const { courseId } = useProfile();
  const courses = useCourses().data;
  return courses?.find(({ id }) => id === courseId) ?? courses?.[0];
}
