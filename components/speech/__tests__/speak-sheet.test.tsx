import { screen } from 'expo-router/testing-library';

import { createAttempt, createWord } from '@/test/content-factories';
import { fakeMicrophone } from '@/test/fake-expo-audio';
import { FakeServer } from '@/test/fake-server';
import { API_URL } from '@/test/fake-services';
import { leaveRun, playUntil } from '@/test/play-lesson';
import { advanceTime, press, record, renderApp, toggleRecording } from '@/test/render-app';

let server: FakeServer;

async function openSpeakSheet() {
  const services = await renderApp('/lesson/lesson-1');
  await playUntil('react');
  return services;
}

async function failAttempts(count: number) {
  server.attempt = createAttempt([0.1, 0.1, 0.1]);
  for (let index = 0; index < count; index += 1) {
    if (index > 0) await press('Try again');
    await record();
  }
}

beforeEach(() => {
  server = new FakeServer();
});

it('says "Too short" for a recording under a second, and uploads nothing', async () => {
  await openSpeakSheet();

  await record(900);

  expect(screen.getByText(/^Too short/)).toBeOnTheScreen();
  expect(server.countRequests('POST /recordings')).toBe(0);
});

it('stops and submits at 30 seconds', async () => {
  await openSpeakSheet();

  await toggleRecording();
  await advanceTime(31_000);

  expect(fakeMicrophone.durations).toEqual([30_300]);
  expect(server.countRequests('POST /attempts')).toBe(1);
});

it('holds the cue until the recorder has started', async () => {
  await openSpeakSheet();
  fakeMicrophone.prepareDelayMs = 400;

  await toggleRecording();
  expect(screen.queryByText(/Tap to finish/)).toBeNull();
  await advanceTime(400);

  expect(screen.getByText(/Tap to finish/)).toBeOnTheScreen();
});

it.each([
  ['silent', "We couldn't hear you, try again"],
  ['tooNoisy', /too noisy/],
] as const)('does not count a %s recording as a try', async (outcome, message) => {
  await openSpeakSheet();
  await failAttempts(2);
  server.attempt = createAttempt([], { outcome, words: [] });

  await press('Try again');
  await record();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('lets the learner continue after three failed attempts, and marks the concept for review', async () => {
  await openSpeakSheet();
  await failAttempts(3);

  await press('Continue');
  await leaveRun();

  expect(server.listEvents('conceptsFlagged')).toMatchObject([{ conceptIds: ['lesson-1-concept'] }]);
});

it('warns that the meaning may have changed when a number is red', async () => {
  await openSpeakSheet();
  const words = [
    createWord('Send', 1),
    createWord('the', 1),
    createWord('fifteen', 0.2, { changesMeaning: true }),
  ];
  server.attempt = createAttempt([], { words });

  await record();

  expect(screen.getByText(/meaning may have changed/)).toBeOnTheScreen();
});

it('shows an inserted word as a red "extra word"', async () => {
  await openSpeakSheet();
  server.attempt = createAttempt([], {
    words: [createWord('Send', 1), createWord('', 0, { status: 'inserted' })],
  });

  await record();

  expect(screen.getByRole('button', { name: 'extra word: needs work' })).toBeOnTheScreen();
});

it('shows the sounds and the tip of a word that has one', async () => {
  server.routes['GET /tips'] = () => [
    { phoneme: 'TH', ipa: 'θ', exampleWord: 'think', tip: 'Lengua entre los dientes.' },
  ];
  const phonemes = [{ phoneme: 'TH', ipa: 'θ', confidence: 0.2 }];
  server.attempt = createAttempt([], {
    words: [createWord('Thursday', 0.3, { phonemes, tipPhoneme: 'TH' })],
  });
  await openSpeakSheet();

  await record();

  expect(await screen.findByText(/Lengua entre los dientes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('/θ/: needs work')).toBeOnTheScreen();
});

it("plays a tapped word from the learner's recording", async () => {
  const { audioPlayer } = await openSpeakSheet();
  await record();

  await press('confirm: good');
  await press('You');

  expect(audioPlayer.clips.at(-1)).toEqual({
    uri: expect.stringContaining('/recordings/'),
    range: { startMs: 140, endMs: 660 },
  });
});

it('plays the reply that the learner said as the reference', async () => {
  server.attempt = createAttempt([1, 1, 1], { matchedText: 'Let me confirm.' });
  const { audioPlayer } = await openSpeakSheet();
  await record();

  await press('Listen');

  expect(audioPlayer.clips.at(-1)?.uri).toBe(`${API_URL}/media/Letmeconfirm.m4a`);
});

it('lets the learner continue after 3 seconds on a stalled connection', async () => {
  await openSpeakSheet();
  server.routes['POST /recordings'] = () => new Promise(() => undefined);

  await record();
  await advanceTime(3000);

  expect(screen.getByText('Scoring when online')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('asks for a new recording when the server refuses one', async () => {
  await openSpeakSheet();
  server.failRoute('POST /recordings', 400, 'invalid_audio');

  await record();

  expect(screen.getByText(/record it again/)).toBeOnTheScreen();
});

it('finishes a lesson with skipped speaking, and scores the skipped steps 0', async () => {
  fakeMicrophone.isPermitted = false;
  await openSpeakSheet();

  await press('Skip speaking today');
  await press('Continue');

  expect(server.listEvents('lessonCompleted')).toMatchObject([{ score: 33 }]);
});
