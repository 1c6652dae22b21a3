import { onlineManager } from '@tanstack/react-query';

import { DAY_MS } from '@/lib/dates';
import { buildReviewExercise, buildRoleplayExercises, type SpeakingExercise } from '@/lib/lesson/exercises';
import { getSpeakingProgress, type RunKind } from '@/lib/lesson/run';
import { createAttempt, createConcept, createRoleplay } from '@/test/content-factories';
import { FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { openTestLearner } from '@/test/open-test-learner';
import { createKnowledgeItem } from '@/test/state-factories';

import type { Learner } from '../learner';

const TURN = buildRoleplayExercises(createRoleplay())[0]!;
let server: FakeServer;

async function recordExercise(
  { runs, recordings }: Learner,
  exercise: SpeakingExercise = TURN,
  kind: RunKind = 'roleplay',
) {
  await runs.openRun({ id: 'run', kind, contentId: 'roleplay-1', exercises: [exercise] });
  await recordings.addRecording('run', exercise, 'file:///recording.m4a');
  await jest.advanceTimersByTimeAsync(0);
}

async function finishOfflineAndReconnect(exercise: SpeakingExercise, kind: RunKind) {
  const learner = await openTestLearner();
  onlineManager.setOnline(false);
  await recordExercise(learner, exercise, kind);
  await learner.runs.completeExercise('run', exercise.id);
  onlineManager.setOnline(true);
  await learner.recordings.scorePending();
  await learner.progress.sync();
}

function listStatuses({ recordings }: Learner) {
  return recordings.collection.listItems().map(({ status }) => status);
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
});

it.each([undefined, 401, 408, 429, 503])('keeps a recording queued after status %s', async (status) => {
  server.failRoute('POST /attempts', status);
  const learner = await openTestLearner();

  await recordExercise(learner);

  expect(listStatuses(learner)).toEqual(['pending']);
});

it('fails a recording after any other 4xx', async () => {
  server.failRoute('POST /attempts', 404);
  const learner = await openTestLearner();

  await recordExercise(learner);

  expect(listStatuses(learner)).toEqual(['failed']);
});

it('scores a queued recording after a restart, without uploading it again', async () => {
  const services = createFakeServices(null);
  server.failRoute('POST /attempts');
  const firstLaunch = await openTestLearner(services);
  await recordExercise(firstLaunch);
  firstLaunch.recordings.stop();
  server.routes['POST /attempts'] = () => server.attempt;

  const learner = await openTestLearner(services);
  await learner.recordings.scorePending();

  expect(listStatuses(learner)).toEqual(['scored']);
  expect(server.countRequests('POST /recordings')).toBe(1);
});

it('completes without a score while a recording is pending, and sends the score later', async () => {
  await finishOfflineAndReconnect(TURN, 'roleplay');

  expect(server.listEvents('roleplayCompleted')).toMatchObject([{ score: null }]);
  expect(server.listEvents('roleplayScored')).toMatchObject([{ score: 100 }]);
});

it('marks the concepts for review after a late low score', async () => {
  server.attempt = createAttempt([0, 0, 0]);

  await finishOfflineAndReconnect(TURN, 'roleplay');

  expect(server.listEvents('conceptsFlagged')).toMatchObject([{ conceptIds: ['lesson-1-concept'] }]);
});

it('does not lower strength after a late low score in a review', async () => {
  server.attempt = createAttempt([0, 0, 0]);
  const item = createKnowledgeItem('a', { lastChallengeId: 'a-review-2' });
  const own = buildReviewExercise(
    { item, concept: createConcept('a', 'lesson-1') },
    true,
  ) as SpeakingExercise;

  await finishOfflineAndReconnect(own, 'review');

  expect(server.listEvents('reviewAnswered')).toEqual([]);
});

it("deletes a finished run's recordings at the next launch", async () => {
  const services = createFakeServices(null);
  const learner = await openTestLearner(services);
  await recordExercise(learner);
  await learner.runs.completeExercise('run', TURN.id);

  await openTestLearner(services);

  expect([...services.files.contents.keys()]).toEqual([]);
});

it('treats a new recording as the latest when the clock has been set back', async () => {
  const learner = await openTestLearner();
  await recordExercise(learner);
  onlineManager.setOnline(false);
  jest.setSystemTime(Date.now() - DAY_MS);

  await recordExercise(learner);

  const run = learner.runs.collection.getItem('run')!;
  const { latest } = getSpeakingProgress(run, learner.recordings.collection.listItems(), TURN.id);
  expect(latest?.status).toBe('pending');
});
