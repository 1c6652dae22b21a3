import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, type Page } from '@playwright/test';

import type { RunRecording } from '@/lib/lesson/run';

import type { Account } from './account';
import { getDatabaseUrl } from './environment';
import type { Phone } from './phone';

/** Counts on the server that change if an event or a recording is lost, duplicated or misattributed. */
export interface Totals {
  recordingCount: number;
  attemptCount: number;
  speechScoredCount: number;
  /** Finished lessons, roleplays and reviews, replays included. */
  activityCount: number;
  coins: number;
}

export const NO_WORK: Totals = {
  recordingCount: 0,
  attemptCount: 0,
  speechScoredCount: 0,
  activityCount: 0,
  coins: 0,
};
export const ONE_RECORDING: Totals = { ...NO_WORK, recordingCount: 1, attemptCount: 1, speechScoredCount: 1 };
export const ONE_LESSON: Totals = { ...ONE_RECORDING, activityCount: 1, coins: 10 };

/** Covers the server's 30 s before it queues a task again, and the phone's backoff. */
const RECOVERY_TIMEOUT_MS = 75_000;

/** The API lists neither recordings nor attempts, so they are counted in the database. */
async function countRows(table: 'speech_recording' | 'speech_attempt', userId: string): Promise<number> {
  const query = `SELECT count(*) FROM ${table} WHERE user_id = '${userId}'`;
  const { stdout } = await promisify(execFile)('psql', ['-XAtc', query, getDatabaseUrl()]);
  return Number(stdout);
}

async function fetchTotals(account: Account): Promise<Totals> {
  const { gamification, metrics } = await account.getState();
  return {
    recordingCount: await countRows('speech_recording', account.session.user.id),
    attemptCount: await countRows('speech_attempt', account.session.user.id),
    speechScoredCount: metrics.recordings_scored ?? 0,
    activityCount: gamification.activity.reduce((sum, { count }) => sum + count, 0),
    coins: gamification.coins,
  };
}

/** The events and pending recordings of `account` that are saved on the phone. */
export function countQueuedItems(page: Page, account: Account): Promise<number> {
  return page.evaluate((prefix) => {
    const listValues = (name: string): string[] =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(`${prefix}/${name}/`))
        .map((key) => localStorage.getItem(key) ?? '');
    const recordings = listValues('recordings').map((json) => JSON.parse(json) as RunRecording);
    return listValues('outbox').length + recordings.filter(({ status }) => status === 'pending').length;
  }, `v1/${account.session.user.id}`);
}

/** Waits until the phone has nothing left to send for `account`, then checks what the server holds. */
export async function expectTotals({ page }: Phone, account: Account, expected: Totals): Promise<void> {
  await expect.poll(() => countQueuedItems(page, account), { timeout: RECOVERY_TIMEOUT_MS }).toBe(0);
  expect(await fetchTotals(account)).toEqual(expected);
}
