import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeCard } from '@/components/rewards/badge';
import { StatRow, StatTile } from '@/components/rewards/stat-tile';
import { Notice } from '@/components/ui/states';
import { STALL_TIMEOUT_MS } from '@/constants/timeouts';
import { useLearner } from '@/hooks/use-app-context';
import { useBadges } from '@/hooks/use-content';
import { useCountUp } from '@/hooks/use-count-up';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCollectionItems, useNow, useProgress } from '@/hooks/use-progress';
import { useRecordings } from '@/hooks/use-run';
import { countCorrectReviews, type Run, type RunFinish } from '@/lib/lesson/run';
import { calculateRunReward, getCurrentStreak } from '@/lib/progress/rewards';

const COMPLETION_TYPES = ['lessonCompleted', 'roleplayCompleted', 'reviewCompleted'];

export function ResultsRewards({ run, finish }: { run: Run; finish: RunFinish }): ReactNode {
  const { t } = useTranslation();
  const progress = useProgress();
  const recordings = useRecordings();
  const unsentEvents = useCollectionItems(useLearner().progress.outbox);
  const isSynced = !unsentEvents.some(({ type }) => COMPLETION_TYPES.includes(type));
  const isOnline = useIsOnline();
  const hasWaited = useHasElapsed(STALL_TIMEOUT_MS);
  const streak = getCurrentStreak(progress.gamification, useNow());
  const reward = calculateRunReward(progress.rules, run, recordings);
  const coins = useCountUp(reward.coins);
  const xp = useCountUp(reward.xp);

  return (
    <>
      <StatRow>
        {run.kind === 'review' ? (
          <StatTile
            kind="done"
            value={`${countCorrectReviews(run, recordings)}/${run.exercises.length}`}
            label={t('results.firstTry')}
          />
        ) : (
          <StatTile kind="coins" value={`+${coins}`} label={t('rewards.coins', { count: reward.coins })} />
        )}
        <StatTile kind="xp" value={`+${xp}`} label={t('rewards.xp')} />
        <StatTile
          kind="streak"
          value={isSynced ? String(streak) : '–'}
          label={t('rewards.dayStreak', { count: streak })}
        />
      </StatRow>
      {!isSynced && (!isOnline || hasWaited) && (
        <Notice icon="cloud-queue" tint="blue" message={t('results.rewardsPending')} />
      )}
      {isSynced && streak > finish.previousStreak && (
        <Notice
          icon="local-fire-department"
          tint="accent"
          message={t('results.streakExtended', { count: streak })}
        />
      )}
    </>
  );
}

export function NewBadges({ finish }: { finish: RunFinish }): ReactNode {
  const { t } = useTranslation();
  const earnedIds = useProgress().badges.map(({ badgeId }) => badgeId);
  return (useBadges().data ?? [])
    .filter(({ id }) => earnedIds.includes(id) && !finish.previousBadgeIds.includes(id))
    .map((badge) => <BadgeCard key={badge.id} badge={badge} overline={t('results.newBadge')} />);
}
