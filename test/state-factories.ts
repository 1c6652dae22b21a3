import type { KnowledgeItem, LearnerState, Profile, Session } from '@/lib/api/types';
import { DAY_MS } from '@/lib/dates';

export function createSession(name = 'learner'): Session {
  return { token: `${name}-token`, user: { id: `${name}-id`, email: `${name}@example.com` } };
}

export function addDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    explanationLang: 'es',
    uiLang: 'en',
    courseId: 'course-1',
    reminderTime: null,
    timezone: 'Asia/Bangkok',
    dailyGoal: 1,
    readLevel: 'A2',
    createdAt: addDays(-30),
    ...overrides,
  };
}

export function createDoneLesson(lessonId: string): LearnerState['lessons'][number] {
  return { lessonId, state: 'done', stepIndex: 0, score: 80, completedAt: addDays(-3) };
}

export function createKnowledgeItem(
  conceptId: string,
  overrides: Partial<KnowledgeItem> = {},
): KnowledgeItem {
  return {
    conceptId,
    strength: 0,
    dueAt: addDays(-1),
    lastSeen: addDays(-2),
    reviewCount: 0,
    lastChallengeId: null,
    ...overrides,
  };
}

export function createState(overrides: Partial<LearnerState> = {}): LearnerState {
  return {
    serverTime: addDays(0),
    profile: createProfile(),
    lessons: [],
    roleplays: [],
    knowledge: [],
    notebook: [],
    drafts: [],
    reads: [],
    gamification: {
      streak: 0,
      bestStreak: 0,
      lastActiveDate: null,
      streakExpiresAt: null,
      coins: 0,
      xp: 0,
      level: 1,
      activity: [],
    },
    badges: [],
    metrics: {},
    usage: {
      dailyLessonsUsed: 0,
      dailyResetsAt: addDays(0.5),
      monthlyReadIds: [],
      monthlyResetsAt: addDays(10),
    },
    rules: {
      freeLessonsPerDay: 3,
      freeReadsPerMonth: 5,
      lessonCoins: 10,
      lessonXp: 50,
      roleplayCoins: 25,
      roleplayXp: 100,
      reviewXp: 5,
      xpPerLevel: 500,
    },
    entitlement: { pro: false, productId: null, expiresAt: null },
    ...overrides,
  };
}
