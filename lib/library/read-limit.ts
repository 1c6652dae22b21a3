import type { LearnerState } from '../api/types';

type ReadUsage = Pick<LearnerState, 'reads' | 'usage' | 'rules'>;

export interface ReadAllowance {
  /** The reads that count toward this month's limit. Reopening one is free. */
  countedIds: ReadonlySet<string>;
  remainingCount: number;
}

function isSameLocalMonth(first: Date, second: Date): boolean {
  return first.getFullYear() === second.getFullYear() && first.getMonth() === second.getMonth();
}

/** Adds the reads that were opened from the cache, which the server has not counted, to the server's list. */
export function getReadAllowance({ reads, usage, rules }: ReadUsage, now: number): ReadAllowance {
  const serverIds = now < Date.parse(usage.monthlyResetsAt) ? usage.monthlyReadIds : [];
  const openedIds = reads
    .filter(({ openedAt }) => isSameLocalMonth(new Date(openedAt), new Date(now)))
    .map(({ readId }) => readId);
  const countedIds = new Set([...serverIds, ...openedIds]);
  return { countedIds, remainingCount: Math.max(0, rules.freeReadsPerMonth - countedIds.size) };
}

/** `allowance` is null for a learner without a limit. */
export function canOpenRead(allowance: ReadAllowance | null, readId: string): boolean {
  return allowance === null || allowance.remainingCount > 0 || allowance.countedIds.has(readId);
}
