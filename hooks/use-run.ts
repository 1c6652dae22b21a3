import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { Exercise } from '@/lib/lesson/exercises';
import { getMainMediaUrl } from '@/lib/lesson/media';
import { findResumableRun, type Run, type RunKind, type RunRecording } from '@/lib/lesson/run';

import { useLearner } from './use-app-context';
import { useIsOnline } from './use-is-online';
import { useCollectionItems } from './use-progress';

const PRELOADED_EXERCISE_COUNT = 5;

export function useRun(runId: string): Run | undefined {
  return useStore(useLearner().runs.collection.store, (runs) => runs[runId]);
}

export function useRecordings(): RunRecording[] {
  return useCollectionItems(useLearner().recordings.collection);
}

export function useResumableRun(contentId: string): Run | undefined {
  return findResumableRun(useCollectionItems(useLearner().runs.collection), contentId);
}

/** Resumes the saved run of `contentId`, or starts one as soon as `exercises` are known. */
export function useOpenRun(
  kind: RunKind,
  contentId: string,
  exercises: Exercise[] | undefined,
): Run | undefined {
  const { runs } = useLearner();
  const [id] = useState(() => findResumableRun(runs.collection.listItems(), contentId)?.id ?? randomUUID());
  const isOpened = useRef(false);

  useEffect(() => {
    if (isOpened.current || !exercises?.length) return;
    isOpened.current = true;
    void runs.openRun({ id, kind, contentId, exercises });
  }, [runs, id, kind, contentId, exercises]);

  return useRun(id);
}

export function useMediaPreload({ exercises, index }: Run): void {
  const { downloads } = useLearner();
  const isOnline = useIsOnline();
  useEffect(() => {
    const upcoming = exercises.slice(index + 1, index + 1 + PRELOADED_EXERCISE_COUNT);
    if (isOnline) void downloads.preloadMedia(upcoming.map(getMainMediaUrl));
  }, [downloads, exercises, index, isOnline]);
}
