import { randomUUID } from 'node:crypto';

import { requestEmailCode, verifyEmailCode } from '@/lib/api/accounts';
import { type ApiClient, createApiClient, createAuthenticatedClient } from '@/lib/api/client';
import { fetchContent } from '@/lib/api/content';
import { sendEvents } from '@/lib/api/progress';
import type { Course, ExplanationLanguage, LearnerState, Mission, Session } from '@/lib/api/types';
import { DAY_MS } from '@/lib/dates';
import { listMissions } from '@/lib/progress/unlocking';
import type { LearnerEvent, ProfileChanges } from '@/lib/sync/events';

import { takeSignInCode } from './mailbox';

const TIMEZONE = 'Asia/Bangkok';
const DEFAULT_PROFILE: ProfileChanges = { explanationLang: 'vi', uiLang: 'en', courseId: 'solid-foundation' };

export function createEmail(): string {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

/** A learner's session, driven through the API as another phone would drive it. */
export class Account {
  readonly client: ApiClient;

  private constructor(
    readonly apiUrl: string,
    readonly session: Session,
  ) {
    this.client = createAuthenticatedClient(apiUrl, session.token, () => undefined);
  }

  static async signIn(apiUrl: string, email = createEmail()): Promise<Account> {
    const client = createApiClient(apiUrl);
    await requestEmailCode(client, email, 'en');
    return new Account(apiUrl, await verifyEmailCode(client, email, await takeSignInCode(email)));
  }

  static async createOnboarded(apiUrl: string, profile: ProfileChanges = {}): Promise<Account> {
    const account = await Account.signIn(apiUrl);
    await account.send([{ type: 'profileUpdated', changes: { ...DEFAULT_PROFILE, ...profile } }]);
    return account;
  }

  async send(events: LearnerEvent[], daysAgo = 0): Promise<LearnerState> {
    const occurredAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
    const batch = events.map((event) => ({ id: randomUUID(), occurredAt, timezone: TIMEZONE, ...event }));
    const { rejected, state } = await sendEvents(this.client, batch);
    if (rejected.length > 0) throw new Error(`The server rejected events: ${JSON.stringify(rejected)}`);
    return state;
  }

  completeLessons(lessons: readonly { id: string }[], daysAgo = 0): Promise<LearnerState> {
    return this.send(
      lessons.map(({ id }) => ({ type: 'lessonCompleted', lessonId: id, score: 88 })),
      daysAgo,
    );
  }

  getState(): Promise<LearnerState> {
    return this.send([]);
  }

  getContent<Content>(path: string, language: ExplanationLanguage = 'vi'): Promise<Content> {
    return fetchContent(this.client, path, language);
  }

  async getMission(index = 0): Promise<Mission> {
    const mission = (await this.getContent<Course[]>('/content/courses')).flatMap(listMissions)[index];
    if (!mission) throw new Error(`No mission is published at index ${index}.`);
    return mission;
  }
}
