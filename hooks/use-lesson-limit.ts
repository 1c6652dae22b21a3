import { useEffect, useState } from 'react';

import { getErrorCode } from '@/lib/api/errors';
import { startLesson } from '@/lib/api/progress';
import { findResumableRun } from '@/lib/lesson/run';
import { isWithinLessonLimit } from '@/lib/progress/limits';

import { useLearner } from './use-app-context';
import { useIsPro } from './use-is-pro';
import { useNow, useProgress } from './use-progress';

/** Whether the free tier refuses `lessonId`. It is decided at the start, so a started lesson is never stopped. */
export function useIsOverLessonLimit(lessonId: string): boolean {
  const { client, runs } = useLearner();
  const progress = useProgress();
  const now = useNow();
  const isPro = useIsPro();
  const [isResumed] = useState(() => findResumableRun(runs.collection.listItems(), lessonId) !== undefined);
  const [isRefused, setIsRefused] = useState(
    () => !isResumed && !isPro && !isWithinLessonLimit(progress, lessonId, now),
  );

  useEffect(() => {
    if (isResumed || isRefused) return;
    // The server also counts lessons from the learner's other phones. Any other failure leaves the lesson open.
    startLesson(client, lessonId).catch((error: unknown) => {
      if (getErrorCode(error) !== 'free_limit_reached') return;
      const run = findResumableRun(runs.collection.listItems(), lessonId);
      if (run) void runs.collection.deleteItems([run.id]);
      setIsRefused(true);
    });
  }, [client, runs, lessonId, isResumed, isRefused]);

  return isRefused;
}
