import type { Badge, Gamification, LearnerState } from '../api/types';
import { formatLocalDate } from '../dates';
import { countCorrectReviews, type Run, type RunRecording } from '../lesson/run';

export interface BadgeProgress {
  badge: Badge;
  earnedAt: string | undefined;
  value: number;
  threshold: number;
}

/** The server says until when the streak holds, so a missed day shows as 0 offline too. */
export function getCurrentStreak({ streak, streakExpiresAt }: Gamification, now: number): number {
  return streakExpiresAt !== null && now < Date.parse(streakExpiresAt) ? streak : 0;
}

export function countActivities({ activity }: Gamification, instant: number): number {
  const date = formatLocalDate(instant);
  return activity.find((day) => day.date === date)?.count ?? 0;
}

export function getBadgeProgress(state: LearnerState, badge: Badge): BadgeProgress {
  const threshold = badge.threshold ?? 1;
  const metrics: Record<string, number> = state.metrics;
  return {
    badge,
    earnedAt: state.badges.find(({ badgeId }) => badgeId === badge.id)?.earnedAt,
    value: Math.min(threshold, badge.metric ? (metrics[badge.metric] ?? 0) : 0),
    threshold,
  };
}

/** The unearned badges, closest to their threshold first. */
export function listUpcomingBadges(badges: readonly BadgeProgress[]): BadgeProgress[] {
  return badges
    .filter(({ earnedAt }) => earnedAt === undefined)
    .sort((first, second) => second.value / second.threshold - first.value / first.threshold);
}

/** What a finished run earned, by the amounts that the server sent. */
export function calculateRunReward(
  rules: LearnerState['rules'],
  run: Run,
  recordings: readonly RunRecording[],
): { coins: number; xp: number } {
  const reviewXp = countCorrectReviews(run, recordings) * rules.reviewXp;
  const hasCompletionReward =
    run.finish?.isFirstCompletion && (run.kind === 'lesson' || run.kind === 'roleplay');
  if (!hasCompletionReward) return { coins: 0, xp: reviewXp };
  if (run.kind === 'lesson') return { coins: rules.lessonCoins, xp: rules.lessonXp + reviewXp };
  return { coins: rules.roleplayCoins, xp: rules.roleplayXp };
}

export type BadgeFamily = Badge['family'];

export interface BadgeRow {
  family: BadgeFamily;
  /** The row's index among the rows of its family. */
  index: number;
  rowCount: number;
  badges: BadgeProgress[];
}

/** The latest earned badges and the closest unearned one. Either kind fills in for a shortage of the other. */
function selectPreviewBadges(badges: readonly BadgeProgress[], count: number): BadgeProgress[] {
  const earned = badges
    .filter(({ earnedAt }) => earnedAt !== undefined)
    .sort((first, second) => Date.parse(first.earnedAt ?? '') - Date.parse(second.earnedAt ?? ''));
  const upcoming = listUpcomingBadges(badges).slice(0, Math.max(1, count - earned.length));
  return [...earned, ...upcoming].slice(-count);
}

/** A family that is not in `expandedFamilies` takes one row. */
export function groupBadgeRows(
  badges: readonly BadgeProgress[],
  columnCount: number,
  expandedFamilies: readonly BadgeFamily[],
): BadgeRow[] {
  const families = [...new Set(badges.map(({ badge }) => badge.family))];
  return families.flatMap((family) => {
    const members = badges.filter(({ badge }) => badge.family === family);
    const shown = expandedFamilies.includes(family) ? members : selectPreviewBadges(members, columnCount);
    const rowCount = Math.ceil(shown.length / columnCount);
    return Array.from({ length: rowCount }, (_, index) => ({
      family,
      index,
      rowCount,
      badges: shown.slice(index * columnCount, (index + 1) * columnCount),
    }));
  });
}
