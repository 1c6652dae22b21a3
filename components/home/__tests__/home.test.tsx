import { screen } from 'expo-router/testing-library';

import { createTitle } from '@/test/content-factories';
import { FakeServer } from '@/test/fake-server';
import { playUntil } from '@/test/play-lesson';
import { press, record, renderApp, setOnline } from '@/test/render-app';
import { addDays, createState } from '@/test/state-factories';

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
});

it('shows a streak of 0 once it has expired', async () => {
  server.state = createState({
    gamification: { ...createState().gamification, streak: 3, streakExpiresAt: addDays(-0.5) },
  });

  await renderApp('/');

  expect(await screen.findByLabelText('0 day streak')).toBeOnTheScreen();
});

it('offers a retry when the course cannot be loaded', async () => {
  const loadCourses = server.routes['GET /content/courses']!;
  server.failRoute('GET /content/courses', 400);
  await renderApp('/');
  await screen.findByText("That didn't load");
  server.routes['GET /content/courses'] = loadCourses;

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Start your first mission' })).toBeOnTheScreen();
});

it('leads to the colors of a score that arrived late', async () => {
  await renderApp('/lesson/lesson-1');
  await playUntil('own');
  await setOnline(server, false);
  await record();
  await press('Continue');
  await press('Done for today');

  await setOnline(server, true);
  await press(/Your scores are ready/);

  expect(screen.getByLabelText('confirm: good')).toBeOnTheScreen();
});

it('shows the progress toward the next badge in Achievements', async () => {
  const badge = {
    family: 'streak',
    icon: 'whatshot',
    description: createTitle('Rule'),
    metric: 'best_streak',
    missionId: null,
  };
  server.routes['GET /badges'] = () => [
    { ...badge, id: 'two-weeks', title: createTitle('Two weeks'), threshold: 14 },
  ];
  server.state = createState({ metrics: { best_streak: 13 } });

  await renderApp('/achievements');

  expect(await screen.findByText('Next up')).toBeOnTheScreen();
  expect(screen.getAllByText('13/14')).toHaveLength(2);
});
