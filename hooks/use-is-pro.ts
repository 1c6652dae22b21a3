import { isProActive } from '@/lib/progress/entitlement';

import { useLearner } from './use-app-context';
import { useNow, useProgress } from './use-progress';

export function useIsPro(): boolean {
  return isProActive(useProgress().entitlement, useLearner().progress.getSyncedAt(), useNow());
}
