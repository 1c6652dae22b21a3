import { screen } from 'expo-router/testing-library';

import { createAttempt } from '@/test/content-factories';
import { fakeMicrophone } from '@/test/fake-expo-audio';
import { FakeServer } from '@/test/fake-server';
import { press, record, renderApp } from '@/test/render-app';
import { createDoneLesson, createState } from '@/test/state-factories';

let server: FakeServer;

async function speakTurn() {
  await record();
  await press('Continue');
}

beforeEach(() => {
  server = new FakeServer(createState({ lessons: ['lesson-1', 'lesson-2'].map(createDoneLesson) }));
});

it('stays locked until every lesson of the mission is done', async () => {
  server.state = createState({ lessons: [createDoneLesson('lesson-1')] });

  await renderApp('/roleplay/roleplay-1');

  expect(await screen.findByText('This is still locked')).toBeOnTheScreen();
});

it('resumes at the next turn, with the earlier turns in their colors', async () => {
  server.attempt = createAttempt([0.9, 0.7, 0.9]);
  const services = await renderApp('/roleplay/roleplay-1');
  await speakTurn();
  screen.unmount();

  await renderApp('/roleplay/roleplay-1', services);

  expect(await screen.findByText('Now you are Daniel')).toBeOnTheScreen();
  expect(screen.getByLabelText('confirm: almost')).toBeOnTheScreen();
});

it("plays every turn back in the learner's voice", async () => {
  const { audioPlayer } = await renderApp('/roleplay/roleplay-1');
  await speakTurn();
  await speakTurn();

  await press('Play it in my voice');

  expect(new Set(audioPlayer.clips.map(({ uri }) => uri)).size).toBe(2);
});

it('stays unfinished when speaking is skipped', async () => {
  fakeMicrophone.isPermitted = false;
  await renderApp('/roleplay/roleplay-1');

  await press('Skip speaking today');

  expect(server.events.map(({ type }) => type)).toEqual(['conceptsFlagged']);
});
