import { DAY_MS } from '@/lib/dates';

import { loadLesson, makeItemsDue } from '../support/content';
import { expect, test } from '../support/fixtures';

test('"Review now" runs exactly the two due items, and their due dates advance', async ({
  phone,
  account,
}) => {
  await account.completeLessons([await loadLesson(account)]);
  const reviews = await makeItemsDue(account, 2);
  await phone.launchAs(account, '/review');

  await phone.tap('Review now · 2 due');
  await phone.playExercises(reviews);

  await phone.expectText('Review complete');
  const getDaysUntilDue = async () =>
    (await account.getState()).knowledge
      .map(({ dueAt }) => Math.round((Date.parse(dueAt) - Date.now()) / DAY_MS))
      .sort();
  await expect.poll(getDaysUntilDue).toEqual([1, 1, 2, 2]);
});

test('a lesson after a missed day restarts a 3-day streak at 1', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  for (const daysAgo of [4, 3, 2]) await account.completeLessons([lesson], daysAgo);
  await phone.launchAt(account, lesson, lesson.exercises.length - 1);

  await phone.playExercises(lesson.exercises.slice(-1));

  await expect(page.getByLabel('1 day streak').filter({ visible: true })).toBeVisible();
  expect((await account.getState()).gamification).toMatchObject({ streak: 1, bestStreak: 3 });
});
