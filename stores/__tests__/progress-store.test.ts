import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import type { SyncEvent } from '@/lib/api/types';
import { DAY_MS } from '@/lib/dates';
import { FakeServer } from '@/test/fake-server';
import { openTestLearner } from '@/test/open-test-learner';
import { addDays } from '@/test/state-factories';

const LESSON_COMPLETED = { type: 'lessonCompleted', lessonId: 'lesson-1', score: 90 } as const;
let server: FakeServer;

async function openOffline() {
  const learner = await openTestLearner();
  onlineManager.setOnline(false);
  return learner.progress;
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
});

it("shows an event's coins before it is sent", async () => {
  const progress = await openOffline();

  await progress.recordEvents(LESSON_COMPLETED);

  expect(progress.store.getState().progress?.gamification.coins).toBe(10);
});

it('sends the outbox after a restart', async () => {
  await (await openOffline()).recordEvents(LESSON_COMPLETED);
  onlineManager.setOnline(true);

  await openTestLearner();

  expect(server.events).toMatchObject([LESSON_COMPLETED]);
});

it("never sends one learner's outbox as another", async () => {
  await (await openOffline()).recordEvents(LESSON_COMPLETED);
  onlineManager.setOnline(true);

  await openTestLearner(undefined, 'other');

  expect(server.events).toEqual([]);
});

it('sends a backlog in batches of 200', async () => {
  const progress = await openOffline();
  await progress.recordEvents(...Array.from({ length: 450 }, () => LESSON_COMPLETED));
  const batchSizes: number[] = [];
  server.routes['POST /sync'] = ({ events }: { events: SyncEvent[] }) => {
    batchSizes.push(events.length);
    return server.sync(events);
  };

  onlineManager.setOnline(true);
  await progress.sync();

  expect(batchSizes.filter(Boolean)).toEqual([200, 200, 50]);
});

it('sets a rejected event aside and sends the rest', async () => {
  server.rejectsEvent = ({ type }) => type === 'wordDeleted';
  const { progress } = await openTestLearner();

  await progress.recordEvents({ type: 'wordDeleted', glossaryId: 'unknown' }, LESSON_COMPLETED);
  await progress.sync();

  expect(server.events).toMatchObject([LESSON_COMPLETED]);
  expect(progress.rejectedEvents.listItems()).toMatchObject([{ event: { type: 'wordDeleted' } }]);
});

it('retries after a failure without being asked', async () => {
  const { progress } = await openTestLearner();
  server.isReachable = false;
  await progress.recordEvents(LESSON_COMPLETED);
  await jest.advanceTimersByTimeAsync(0);

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.events).toHaveLength(1);
});

it("dates events by the server's clock when the phone's is a day behind", async () => {
  server.routes['POST /sync'] = ({ events }: { events: SyncEvent[] }) => {
    const result = server.sync(events);
    return { ...result, state: { ...result.state, serverTime: addDays(1) } };
  };
  const progress = await openOffline();
  jest.advanceTimersByTime(1000);

  await progress.recordEvents(LESSON_COMPLETED);

  expect(Date.parse(progress.outbox.listItems()[0]!.occurredAt)).toBe(Date.now() + DAY_MS);
});

it('saves an event that met full storage with the next write', async () => {
  const progress = await openOffline();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('No space left on device.'));
  await progress.recordEvents(LESSON_COMPLETED);

  await progress.recordEvents({ type: 'reviewCompleted', itemCount: 1 });

  expect((await openTestLearner()).progress.outbox.listItems()).toHaveLength(2);
});

it('saves an event that met full storage once space is free, without another write', async () => {
  const progress = await openOffline();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('No space left on device.'));
  await progress.recordEvents(LESSON_COMPLETED);

  await jest.advanceTimersByTimeAsync(5000);

  expect((await openTestLearner()).progress.outbox.listItems()).toHaveLength(1);
});

it('never dates an event before the last sync when the clock is set back offline', async () => {
  const progress = await openOffline();
  jest.setSystemTime(Date.now() - DAY_MS);

  await progress.recordEvents(LESSON_COMPLETED);

  expect(Date.parse(progress.outbox.listItems()[0]!.occurredAt)).toBeGreaterThan(progress.getSyncedAt());
});

it('keeps the order of events when the clock is set back between two launches', async () => {
  const firstLaunch = await openOffline();
  jest.setSystemTime(Date.now() + DAY_MS);
  await firstLaunch.recordEvents(LESSON_COMPLETED);
  jest.setSystemTime(Date.now() - DAY_MS);
  const { progress } = await openTestLearner();
  await progress.recordEvents({ type: 'reviewCompleted', itemCount: 1 });

  onlineManager.setOnline(true);
  await progress.sync();

  expect(server.events.map(({ type }) => type)).toEqual(['lessonCompleted', 'reviewCompleted']);
});

it('sends the events of an unfinished run together, 10 minutes after the first', async () => {
  const { progress } = await openTestLearner();
  const speechScored = { type: 'speechScored', score: 80, wordCount: 5, greenWordCount: 4 } as const;
  const previousCount = server.countRequests('POST /sync');

  await progress.recordEvents(speechScored);
  await jest.advanceTimersByTimeAsync(599_000);
  await progress.recordEvents(speechScored);
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.events).toHaveLength(2);
  expect(server.countRequests('POST /sync')).toBe(previousCount + 1);
});
