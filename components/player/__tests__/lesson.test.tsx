import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { createChallenge, createLesson } from '@/test/content-factories';
import { FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { leaveRun, passChallenge, playUntil } from '@/test/play-lesson';
import { press, record, renderApp, setOnline } from '@/test/render-app';
import { createDoneLesson, createKnowledgeItem, createSession, createState } from '@/test/state-factories';

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

function pressBankTile(name: string, index: number): void {
  fireEvent.press(within(screen.getByLabelText('Word tiles')).getAllByRole('button', { name })[index]!);
}

it('opens on the meaning and explanation of the first concept', async () => {
  await renderApp('/lesson/lesson-1');

  expect(await screen.findByText('confirmar')).toBeOnTheScreen();
  expect(screen.getByText('Para asegurar una cita.')).toBeOnTheScreen();
});

it('offers a retry, and no way forward, when the Hear audio fails', async () => {
  const services = createFakeServices(createSession());
  services.audioPlayer.result = 'failed';
  await renderApp('/lesson/lesson-1', services);

  await playUntil('hear');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

it('offers a retry while the Hear audio is stalled', async () => {
  const services = createFakeServices(createSession());
  services.audioPlayer.result = 'stalled';
  await renderApp('/lesson/lesson-1', services);
  await playUntil('hear');
  services.audioPlayer.result = 'finished';

  await press('Try again');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

async function openOrderChallenge() {
  const lesson = createLesson('lesson-1');
  const challenge = createChallenge('order', {
    type: 'order',
    options: ['I', 'join', 'I', 'can', 'think'],
    answers: ['I think I can join.'],
  });
  lesson.concepts[0]!.steps[2] = { id: 'order', type: 'use', challenge };
  server.routes['GET /lessons/lesson-1'] = () => lesson;
  await renderApp('/lesson/lesson-1');
  await playUntil('use');
}

it('holds back an order that is shorter than every answer', async () => {
  await openOrderChallenge();

  for (const label of ['I', 'can', 'join']) pressBankTile(label, 0);

  expect(screen.getByText('Use at least 5 words')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('accepts an order whose identical tiles are swapped', async () => {
  await openOrderChallenge();

  pressBankTile('I', 1);
  for (const label of ['think', 'I', 'can', 'join']) pressBankTile(label, 0);
  await press('Check');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

it('announces the verdict of a challenge through VoiceOver, which has no live regions', async () => {
  await renderApp('/lesson/lesson-1');
  await playUntil('use');

  await press('confirm', 'radio');
  await press('Check');

  const voiceOverMessages = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
  expect(voiceOverMessages).toEqual(Platform.OS === 'ios' ? ['Correct'] : []);
});

it('hides the English in Own until the learner asks for a hint', async () => {
  await renderApp('/lesson/lesson-1');
  await playUntil('own');
  expect(screen.queryByText('Please confirm Monday.')).toBeNull();

  await press('Hint');

  expect(screen.getByText('Please confirm Monday.')).toBeOnTheScreen();
});

it('shows the score and the coins on Results', async () => {
  await renderApp('/lesson/lesson-1');
  await playUntil('own');

  await record();
  await press('Continue');

  expect(await screen.findByLabelText('Score 100')).toBeOnTheScreen();
  expect(await screen.findByLabelText('+10 coins')).toBeOnTheScreen();
});

it('sends a whole lesson in one sync', async () => {
  await renderApp('/lesson/lesson-1');
  const previousCount = server.countRequests('POST /sync');

  await playUntil('own');
  await record();
  await press('Continue');

  expect(server.countRequests('POST /sync')).toBe(previousCount + 1);
});

it('resumes at the same step after the app restarts', async () => {
  const services = await renderApp('/lesson/lesson-1');
  await playUntil('use');
  screen.unmount();

  await renderApp('/lesson/lesson-1', services);

  expect(await screen.findByText('Fill in the gap')).toBeOnTheScreen();
});

it('asks before closing, and then saves the position', async () => {
  await renderApp('/lesson/lesson-1');
  await playUntil('use');

  await press('Close');
  await press('Leave');

  expect(server.listEvents('lessonProgressed')).toMatchObject([{ lessonId: 'lesson-1', stepIndex: 2 }]);
});

it('reviews a due item before the new concepts', async () => {
  server.state = createState({
    lessons: [createDoneLesson('lesson-1')],
    knowledge: [createKnowledgeItem('lesson-1-concept')],
  });
  await renderApp('/');

  await screen.findByText('Review 1 item');
  await press('Start');
  await passChallenge();

  expect(screen.getByText('confirmar')).toBeOnTheScreen();
  await leaveRun();
  expect(server.listEvents('reviewAnswered')).toMatchObject([
    { conceptId: 'lesson-1-concept', correct: true },
  ]);
});

it('refuses a locked lesson that a link opens', async () => {
  await renderApp('/lesson/lesson-2');

  expect(await screen.findByText('This is still locked')).toBeOnTheScreen();
});

it('says that a lesson is not available offline unless it is downloaded', async () => {
  await renderApp('/');
  await setOnline(server, false);

  await press('Start your first mission');

  expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
});
