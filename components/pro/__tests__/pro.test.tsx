import { screen } from 'expo-router/testing-library';

import { FakeServer } from '@/test/fake-server';
import { playUntil } from '@/test/play-lesson';
import { advanceTime, press, record, renderApp, setOnline } from '@/test/render-app';
import { addDays, createDoneLesson, createState } from '@/test/state-factories';

const PRO = { pro: true, productId: 'deskspeak.pro.yearly', expiresAt: addDays(300) };
let server: FakeServer;

async function finishLesson(lessonId: string) {
  await renderApp(`/lesson/${lessonId}`);
  await playUntil('own');
  await record();
  await press('Continue');
  await press('Done for today');
}

beforeEach(() => {
  server = new FakeServer();
  server.routes['POST /entitlement/verify'] = () => (server.state.entitlement = PRO);
});

it("shows the store's prices and the yearly saving", async () => {
  await renderApp('/paywall');

  expect(await screen.findByText('$59.99')).toBeOnTheScreen();
  expect(screen.getByText('$5.00 a month · save 49%')).toBeOnTheScreen();
});

it('stays open with a message after a refused purchase', async () => {
  const { purchases } = await renderApp('/paywall');
  purchases.chooseOutcome = async () => 'refused';
  await screen.findByText('$59.99');

  await press('Get Pro');

  expect(await screen.findByText(/didn't accept the payment/)).toBeOnTheScreen();
});

it('grants Pro when a pending purchase completes', async () => {
  const { purchases } = await renderApp('/paywall');
  purchases.chooseOutcome = async () => 'pending';
  await screen.findByText('$59.99');
  await press('Get Pro');

  await advanceTime(5000);

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

it('leaves the transaction unfinished while the server cannot verify it', async () => {
  server.failRoute('POST /entitlement/verify', 503, 'store_unavailable');
  const { purchases } = await renderApp('/paywall');
  await screen.findByText('$59.99');

  await press('Get Pro');

  expect(await screen.findByText(/couldn't confirm your purchase/)).toBeOnTheScreen();
  expect(purchases.finishedCount).toBe(0);
});

it('says so when Restore finds no purchase', async () => {
  await renderApp('/paywall');

  await press('Restore');

  expect(await screen.findByText(/no active Pro subscription/)).toBeOnTheScreen();
});

it('enforces the lesson limit offline', async () => {
  server.state = createState({ usage: { ...createState().usage, dailyLessonsUsed: 3 } });
  await renderApp('/');
  await setOnline(server, false);

  await press('Start your first mission');

  expect(await screen.findByText("That's 3 lessons today")).toBeOnTheScreen();
});

it('replaces the lesson with the Paywall when the server refuses the start', async () => {
  server.failRoute('POST /lessons/lesson-1/start', 403, 'free_limit_reached');

  await renderApp('/lesson/lesson-1');

  expect(await screen.findByText("That's 3 lessons today")).toBeOnTheScreen();
});

it("shows no ad after the learner's first lesson", async () => {
  await finishLesson('lesson-1');

  expect(await screen.findByText('Daily goal')).toBeOnTheScreen();
});

it('shows an ad after a later lesson, closable after 3 seconds', async () => {
  server.state = createState({ lessons: [createDoneLesson('lesson-1')] });
  await finishLesson('lesson-2');
  expect(screen.getByRole('button', { name: 'Close ad' })).toBeDisabled();

  await advanceTime(3000);

  expect(screen.getByRole('button', { name: 'Close ad' })).toBeEnabled();
});

it('shows no ad to a Pro learner', async () => {
  server.state = createState({ lessons: [createDoneLesson('lesson-1')], entitlement: PRO });

  await finishLesson('lesson-2');

  expect(await screen.findByText('Daily goal')).toBeOnTheScreen();
});
