import { useStore } from 'zustand';

import { getStartOfDay } from '@/lib/dates';

import { useLearner } from './use-app-context';
import { useNow } from './use-progress';

const TIMESTAMP_NAME = 'speakingSkippedUntil';

export function useSpeakingSkip(): { isSkippedToday: boolean; skipToday(): void } {
  const { timestamps } = useLearner();
  const now = useNow();
  const skippedUntil = useStore(timestamps.store, (items) => items[TIMESTAMP_NAME] ?? 0);
  return {
    isSkippedToday: now < skippedUntil,
    skipToday: () => void timestamps.saveItem(TIMESTAMP_NAME, getStartOfDay(now, 1)),
  };
}
