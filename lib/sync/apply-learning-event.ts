import type { Gamification, LearnerState, SyncEvent } from '../api/types';
import { formatLocalDate, getStartOfDay } from '../dates';
import { isLessonDone, isRoleplayDone } from '../progress/unlocking';
import type { EventOfType } from './events';
import { upsertItem } from './upsert';

type Changes = Partial<LearnerState>;

const NO_REWARD = { coins: 0, xp: 0 };

function getHigherScore(first: number | null | undefined, second: number | null): number | null {
  return second === null ? (first ?? null) : Math.max(first ?? 0, second);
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
  const isFirst = !isLessonDone(state, lessonId);
  const reward = isFirst ? { coins: state.rules.lessonCoins, xp: state.rules.lessonXp } : NO_REWARD;
  return {
    lessons: upsertItem(
      state.lessons,
      (lesson) => lesson.lessonId === lessonId,
      (lesson) => ({
        lessonId,
        state: 'done' as const,
        stepIndex: 0,
        score: getHigherScore(lesson?.score, event.score),
        completedAt: lesson?.completedAt ?? event.occurredAt,
      }),
    ),
    gamification: addActivity(state, event, reward),
    usage: isFirst ? countFreeLesson(state, event) : state.usage,
  };
}

function completeRoleplay(state: LearnerState, event: EventOfType<'roleplayCompleted'>): Changes {
  const { roleplayId } = event;
  const isFirst = !isRoleplayDone(state, roleplayId);
  const reward = isFirst ? { coins: state.rules.roleplayCoins, xp: state.rules.roleplayXp } : NO_REWARD;
  return {
    roleplays: upsertItem(
      state.roleplays,
      (roleplay) => roleplay.roleplayId === roleplayId,
      (roleplay) => ({
        roleplayId,
        score: getHigherScore(roleplay?.score, event.score),
        completedAt: roleplay?.completedAt ?? event.occurredAt,
      }),
    ),
    gamification: addActivity(state, event, reward),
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
