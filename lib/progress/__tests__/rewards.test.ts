import { createTitle } from '@/test/content-factories';
import { addDays } from '@/test/state-factories';

import { type BadgeFamily, type BadgeProgress, groupBadgeRows } from '../rewards';

/** One badge for each streak from 1 to 5 days, as a learner with `bestStreak` sees them. */
function createStreakBadges(bestStreak: number): BadgeProgress[] {
  return [1, 2, 3, 4, 5].map((threshold) => ({
    badge: {
      id: `streak-${threshold}`,
      family: 'streak',
      icon: 'whatshot',
      title: createTitle('Streak'),
      description: createTitle('Rule'),
      metric: 'best_streak',
      threshold,
      missionId: null,
    },
    earnedAt: threshold <= bestStreak ? addDays(threshold - bestStreak) : undefined,
    value: Math.min(threshold, bestStreak),
    threshold,
  }));
}

function listThresholds(bestStreak: number, expandedFamilies: BadgeFamily[]): number[][] {
  return groupBadgeRows(createStreakBadges(bestStreak), 3, expandedFamilies).map(({ badges }) =>
    badges.map(({ threshold }) => threshold),
  );
}

it.each([
  [0, [1, 2, 3]],
  [1, [1, 2, 3]],
  [3, [2, 3, 4]],
  [5, [3, 4, 5]],
])('previews a family with %d earned badges in one row', (bestStreak, expected) => {
  expect(listThresholds(bestStreak, [])).toEqual([expected]);
});

it('lists every badge of an expanded family', () => {
  expect(listThresholds(3, ['streak'])).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});
