import type { NextActivity } from '@/lib/progress/unlocking';

import { getLessonTarget, getRoleplayTarget, usePrefetch } from './use-downloads';

/** The route of a lesson or roleplay, whose content starts loading at once. */
export function useActivityLink(activity: NextActivity | undefined): string | undefined {
  const lessonTarget = activity?.lesson && getLessonTarget(activity.lesson.id);
  const target = lessonTarget ?? (activity && getRoleplayTarget(activity.mission.roleplayId));
  usePrefetch(target?.path);
  return target && `/${lessonTarget ? 'lesson' : 'roleplay'}/${target.contentId}`;
}
