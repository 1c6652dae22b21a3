import type { Gamification, LearnerState, SyncEvent } from '../api/types';
import { formatLocalDate, getStartOfDay } from '../dates';
import { isLessonDone, isRoleplayDone } from '../progress/unlocking';
import type { EventOfType } from './events';
import { upsertItem } from './upsert';

type Changes = Partial<LearnerState>;

const NO_REWARD = { coins: 0, xp: 0 };

/** Keeps the higher score and the first completion's instant. A null score is still pending. */
function mergeCompletion(
  previous: { score: number | null; completedAt: string | null } | undefined,
  { score, occurredAt }: EventOfType<'lessonCompleted' | 'roleplayCompleted'>,
): { score: number | null; completedAt: string } {
  const previousScore = previous?.score ?? null;
  return {
    score: score === null ? previousScore : Math.max(previousScore ?? 0, score),
    completedAt: previous?.completedAt ?? occurredAt,
  };
}

function addActivity(state: LearnerState, event: SyncEvent, reward: typeof NO_REWARD): Gamification {
  const { gamification, rules } = state;
  const date = formatLocalDate(Date.parse(event.occurredAt));
  const xp = gamification.xp + reward.xp;
  return {
    ...gamification,
    coins: gamification.coins + reward.coins,
    xp,
    level: Math.floor(xp / rules.xpPerLevel) + 1,
    activity: upsertItem(
      gamification.activity,
      (day) => day.date === date,
      (day) => ({ date, count: (day?.count ?? 0) + 1 }),
    ),
  };
}

function countFreeLesson({ usage }: LearnerState, event: SyncEvent): LearnerState['usage'] {
  const instant = Date.parse(event.occurredAt);
  if (instant < Date.parse(usage.dailyResetsAt))
    return { ...usage, dailyLessonsUsed: usage.dailyLessonsUsed + 1 };
  return { ...usage, dailyLessonsUsed: 1, dailyResetsAt: new Date(getStartOfDay(instant, 1)).toISOString() };
}

function completeLesson(state: LearnerState, event: EventOfType<'lessonCompleted'>): Changes {
  const { lessonId } = event;
  const { lessonCoins: coins, lessonXp: xp } = state.rules;
  const isReplay = isLessonDone(state, lessonId);
  return {
    lessons: upsertItem(
      state.lessons,
      (lesson) => lesson.lessonId === lessonId,
      (lesson) => ({ lessonId, state: 'done' as const, stepIndex: 0, ...mergeCompletion(lesson, event) }),
    ),
    gamification: addActivity(state, event, isReplay ? NO_REWARD : { coins, xp }),
    usage: isReplay ? state.usage : countFreeLesson(state, event),
  };
}

function completeRoleplay(state: LearnerState, event: EventOfType<'roleplayCompleted'>): Changes {
  const { roleplayId } = event;
  const { roleplayCoins: coins, roleplayXp: xp } = state.rules;
  return {
    roleplays: upsertItem(
      state.roleplays,
      (roleplay) => roleplay.roleplayId === roleplayId,
      (roleplay) => ({ roleplayId, ...mergeCompletion(roleplay, event) }),
    ),
    gamification: addActivity(state, event, isRoleplayDone(state, roleplayId) ? NO_REWARD : { coins, xp }),
  };
}

function saveLessonPosition(state: LearnerState, event: EventOfType<'lessonProgressed'>): Changes {
  const { lessonId, stepIndex } = event;
  return {
    lessons: upsertItem(
      state.lessons,
      (lesson) => lesson.lessonId === lessonId,
      (lesson) => ({
        lessonId,
        state: 'inProgress' as const,
        score: null,
        completedAt: null,
        ...lesson,
        stepIndex,
      }),
    ),
  };
}

export function applyLearningEvent(state: LearnerState, event: SyncEvent): Changes {
  switch (event.type) {
    case 'lessonProgressed':
      return saveLessonPosition(state, event);
    case 'lessonCompleted':
      return completeLesson(state, event);
    case 'roleplayCompleted':
      return completeRoleplay(state, event);
    case 'reviewCompleted':
      return { gamification: addActivity(state, event, NO_REWARD) };
    default:
      return {};
  }
}
