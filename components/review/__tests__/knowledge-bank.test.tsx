import { fireEvent, screen } from 'expo-router/testing-library';

import { createSentence } from '@/test/content-factories';
import { FakeServer } from '@/test/fake-server';
import { press, record, renderApp } from '@/test/render-app';
import { addDays, createKnowledgeItem, createState } from '@/test/state-factories';

let server: FakeServer;

function createSummary(id: string, text: string, meaning: string) {
  return {
    id,
    text,
    meaning,
    audioUrl: '/media/word.m4a',
    example: createSentence(`We ${text} it.`),
    translation: 'Ejemplo.',
  };
}

beforeEach(() => {
  const knowledge = [
    createKnowledgeItem('lesson-1-concept'),
    createKnowledgeItem('lesson-2-concept', { strength: 4, reviewCount: 4, dueAt: addDays(16) }),
  ];
  server = new FakeServer(createState({ knowledge }));
  server.routes['GET /concepts'] = () => [
    createSummary('lesson-1-concept', 'confirm', 'confirmar'),
    createSummary('lesson-2-concept', 'schedule', 'programación'),
  ];
});

it('lists the items of the selected group', async () => {
  await renderApp('/review');

  await press('Mastered, 1', 'tab');

  expect(screen.getByText('schedule')).toBeOnTheScreen();
  expect(screen.queryByText('confirm')).toBeNull();
});

it('searches meanings in every group, ignoring accents', async () => {
  await renderApp('/review');

  await press('Search');
  fireEvent.changeText(screen.getByLabelText('Search words and meanings'), 'PROGRAMACION');

  expect(screen.getByText('schedule')).toBeOnTheScreen();
});

it("opens an item's example", async () => {
  await renderApp('/review');

  await press(/^confirm/);

  expect(screen.getByText('We confirm it.')).toBeOnTheScreen();
});

it('counts only the first answer to a due item', async () => {
  await renderApp('/review');
  await press('Review now · 1 due');

  await press('confirming', 'radio');
  await press('Check');
  await press('Try again');
  await press('confirm', 'radio');
  await press('Check');
  await press('Continue');

  expect(server.listEvents('reviewAnswered')).toMatchObject([{ correct: false }]);
});

async function recordDrillSentence() {
  server.routes['GET /sounds'] = () => [{ phoneme: 'TH', ipa: 'θ', score: 40, sampleCount: 9 }];
  server.routes['GET /sounds/TH/drill'] = () => [
    { refId: 'own-step', sentence: createSentence('Thanks for Thursday.') },
  ];
  server.routes['POST /attempts'] = jest.fn(() => server.attempt);
  await renderApp('/review');

  await press(/Practice the sound θ/);
  await record();
}

it('drills a weak sound with a course sentence', async () => {
  await recordDrillSentence();

  expect(server.routes['POST /attempts']).toHaveBeenCalledWith({
    audioKey: 'audio-key',
    refType: 'step',
    refId: 'own-step',
  });
});

it('offers a retry when an item is due but the course cannot be loaded', async () => {
  server.failRoute('GET /content/courses', 400);

  await renderApp('/review-now');

  expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
});

it("offers a drill's recordings for playback on Results", async () => {
  await recordDrillSentence();

  await press('Continue');

  expect(await screen.findByText('Practice complete')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'My voice' })).toBeOnTheScreen();
});
