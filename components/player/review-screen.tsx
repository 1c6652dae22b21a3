import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadError, Skeleton } from '@/components/ui/states';
import { STALL_TIMEOUT_MS } from '@/constants/timeouts';
import { goBack } from '@/hooks/use-back';
import { useDueConcepts } from '@/hooks/use-due-concepts';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useOpenRun } from '@/hooks/use-run';
import { useSpeakingSkip } from '@/hooks/use-speaking-skip';
import { buildReviewExercise } from '@/lib/lesson/exercises';

import { PLAYER_SKELETON, PlayerFallback, RunPlayer } from './run-player';

function ReviewFallback(): ReactNode {
  const { t } = useTranslation();
  const { isLoading, count, unavailableCount, refetch } = useDueConcepts();
  if (isLoading || count > 0) return <Skeleton heights={PLAYER_SKELETON} />;
  if (unavailableCount > 0) return <LoadError onRetry={refetch} />;
  return (
    <EmptyState
      icon="task-alt"
      tint="green"
      title={t('review.nothingDue')}
      message={t('review.nothingDueMessage')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}

export function ReviewScreen(): ReactNode {
  const { concepts, isLoading } = useDueConcepts();
  // On a stalled connection, the review starts with the items that have loaded by then.
  const hasWaited = useHasElapsed(STALL_TIMEOUT_MS);
  const { isSkippedToday } = useSpeakingSkip();
  const exercises =
    isLoading && !hasWaited
      ? undefined
      : concepts.map((concept) => buildReviewExercise(concept, !isSkippedToday));
  const run = useOpenRun('review', 'review', exercises);

  if (run) return <RunPlayer run={run} />;
  return (
    <PlayerFallback>
      <ReviewFallback />
    </PlayerFallback>
  );
}
