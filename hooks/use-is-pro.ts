import { useProgress } from './use-progress';

export function useIsPro(): boolean {
  return useProgress().entitlement.pro;
}
