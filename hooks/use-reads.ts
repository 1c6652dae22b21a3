import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/lib/api/errors';
import type { Read, ReadLevel, ReadSummary } from '@/lib/api/types';
import { canOpenRead, getReadAllowance, type ReadAllowance } from '@/lib/library/read-limit';

import { useLearner } from './use-app-context';
import { buildContentQuery, useContent } from './use-content';
import { useIsPro } from './use-is-pro';
import { useNow, useProfile, useProgress } from './use-progress';

export function useReadSummaries(): UseQueryResult<ReadSummary[]> {
  return useContent('/reads');
}

/** Null for a Pro learner. */
export function useReadAllowance(): ReadAllowance | null {
  const progress = useProgress();
  const now = useNow();
  return useIsPro() ? null : getReadAllowance(progress, now);
}

/** The request counts toward the free monthly limit, so only the Reader may call this, never a prefetch. */
export function useRead(readId: string): { query: UseQueryResult<Read>; isOverLimit: boolean } {
  const allowance = useReadAllowance();
  const [isAllowed] = useState(() => canOpenRead(allowance, readId));
  const path = `/reads/${encodeURIComponent(readId)}`;
  const query = useQuery({
    ...buildContentQuery<Read>(useLearner(), path, useProfile().explanationLang),
    enabled: isAllowed,
  });
  // An error from before the mount may predate a purchase of Pro.
  const isRefused = query.isFetchedAfterMount && getErrorCode(query.error) === 'free_limit_reached';
  return { query, isOverLimit: !isAllowed || isRefused };
}

/** The level is part of the profile, so the list, the Reader and other phones share it. */
export function useReadLevel(): [level: ReadLevel, setLevel: (level: ReadLevel) => void] {
  const { recordEvents } = useLearner().progress;
  const level = useProfile().readLevel;

  function setLevel(readLevel: ReadLevel): void {
    if (readLevel !== level) void recordEvents({ type: 'profileUpdated', changes: { readLevel } });
  }

  return [level, setLevel];
}

/** A line such as "Case study · 3 min". */
export function useReadDetail({ kind, topic }: Pick<Read, 'kind' | 'topic'>, minutes: number): string {
  const { t } = useTranslation();
  const subject = t(kind === 'case-study' ? 'library.caseStudy' : `library.topic.${topic}`);
  return `${subject} · ${t('common.minutes', { count: minutes })}`;
}
