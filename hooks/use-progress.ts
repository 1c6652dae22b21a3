import { useEffect, useMemo, useReducer } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Profile } from '@/lib/api/types';
import type { Progress } from '@/lib/sync/apply-events';
import type { Collection } from '@/stores/collection';

import { useLearner } from './use-app-context';

const CLOCK_INTERVAL_MS = 60_000;

/** The learner's state with the outbox applied. `LearnerGate` renders screens only once it exists. */
export function useProgress(): Progress {
  const progress = useStore(useLearner().progress.store, (state) => state.progress);
  if (!progress) throw new Error('useProgress was called before the first sync.');
  return progress;
}

export function useProfile(): Profile {
  const { profile } = useProgress();
  if (!profile) throw new Error('useProfile was called before onboarding.');
  return profile;
}

export function useCollectionItems<Item>(collection: Collection<Item>): Item[] {
  const items = useStore(collection.store);
  return useMemo(() => Object.values(items), [items]);
}

/** The corrected present. The component re-renders each minute and when the app returns to the foreground. */
export function useNow(): number {
  const { progress } = useLearner();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => rerender());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  // A concept that the server has just made due must be due here too, even if this clock is a little behind.
  return Math.max(progress.getNow(), progress.getSyncedAt());
}
