import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Attempt, LearnerState, SyncEvent, SyncResult } from '@/lib/api/types';
import { applyEvents } from '@/lib/sync/apply-events';

import { createAttempt, createCourse, createLesson, createRoleplay } from './content-factories';
import { createState } from './state-factories';

/** Thrown by a route to answer with an error. Without a status, the connection fails. */
export class FakeFailure extends Error {
  constructor(
    readonly status?: number,
    readonly code = 'error',
  ) {
    super(`Fake failure with status ${status}.`);
  }
}

type Route = (body: never) => unknown;

/** Answers every axios request of the test that creates it. */
export class FakeServer {
  readonly requests: { route: string; authorization: unknown }[] = [];
  readonly events: SyncEvent[] = [];
  attempt: Attempt = createAttempt([0.95, 0.95, 0.95]);
  isReachable = true;
  rejectsEvent: (event: SyncEvent) => boolean = () => false;

  /** Replies by method and path. A test adds or replaces the ones that it needs. */
  readonly routes: Record<string, Route> = {
    'POST /sync': ({ events }: { events: SyncEvent[] }) => this.sync(events),
    'POST /recordings': () => ({ audioKey: 'audio-key' }),
    'POST /attempts': () => this.attempt,
    'POST /auth/signout': () => null,
    'POST /lessons/lesson-1/start': () => null,
    'GET /content/courses': () => [createCourse()],
    'GET /lessons/lesson-1': () => createLesson('lesson-1'),
    'GET /lessons/lesson-2': () => createLesson('lesson-2'),
    'GET /roleplays/roleplay-1': () => createRoleplay(),
    'GET /badges': () => [],
    'GET /tips': () => [],
    'GET /sounds': () => [],
  };

  constructor(public state: LearnerState = createState()) {
    axios.defaults.adapter = (config) => this.answer(config);
  }

  failRoute(route: string, status?: number, code?: string): void {
    this.routes[route] = () => {
      throw new FakeFailure(status, code);
    };
  }

  countRequests(route: string): number {
    return this.requests.filter((request) => request.route === route).length;
  }

  listEvents(type: SyncEvent['type']): SyncEvent[] {
    return this.events.filter((event) => event.type === type);
  }

  sync(batch: SyncEvent[]): SyncResult {
    const accepted = batch.filter((event) => !this.rejectsEvent(event));
    const unseen = accepted.filter((event) => !this.events.some(({ id }) => id === event.id));
    this.events.push(...unseen);
    const { answeredConceptIds, ...state } = applyEvents(this.state, unseen);
    this.state = {
      ...state,
      knowledge: state.knowledge.filter(({ conceptId }) => !answeredConceptIds.includes(conceptId)),
    };
    return {
      acceptedIds: accepted.map(({ id }) => id),
      rejected: batch.filter(this.rejectsEvent).map(({ id }) => ({ id, code: 'invalid_event' })),
      rewards: { coins: 0, xp: 0, badgeIds: [] },
      state: { ...this.state, serverTime: new Date().toISOString() },
    };
  }

  private async answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const response = { config, headers: {}, statusText: '' };
    this.requests.push({ route, authorization: config.headers.Authorization });
    try {
      const reply = this.routes[route];
      if (!this.isReachable) throw new FakeFailure();
      if (!reply) throw new FakeFailure(404, 'not_found');
      const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      return { ...response, status: 200, data: await reply(body as never) };
    } catch (error) {
      if (!(error instanceof FakeFailure)) throw error;
      const { status, code, message } = error;
      const errorResponse = status ? { ...response, status, data: { errors: [{ code }] } } : undefined;
      throw new AxiosError(message, undefined, config, undefined, errorResponse);
    }
  }
}
