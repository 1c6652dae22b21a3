import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchDrill, fetchWeakPhonemes } from '@/lib/api/speech';
import type { DrillItem, WeakPhoneme } from '@/lib/api/types';

import { useLearner } from './use-app-context';

/** Both replies change with every scored recording. */
const PRACTICE_STALE_TIME_MS = 0;

export function useWeakPhonemes(isVisible: boolean): UseQueryResult<WeakPhoneme[]> {
  const { client } = useLearner();
  return useQuery({
    queryKey: ['sounds'],
    queryFn: () => fetchWeakPhonemes(client),
    staleTime: PRACTICE_STALE_TIME_MS,
    subscribed: isVisible,
  });
}

export function useDrill(phoneme: string): UseQueryResult<DrillItem[]> {
  const { client } = useLearner();
  return useQuery({
    queryKey: ['sounds', phoneme],
    queryFn: () => fetchDrill(client, phoneme),
    staleTime: PRACTICE_STALE_TIME_MS,
  });
}
