import type { Attempt } from '@/lib/api/types';
import { getMediaFileName } from '@/lib/lesson/media';
import { solveChallenge } from '@/test/solve-challenge';

import { findExercise, loadLesson, unlockRoleplay } from '../support/content';
import { expect, test } from '../support/fixtures';

test('lesson 2 is locked until lesson 1 is finished', async ({ phone, account }) => {
  const mission = await account.getMission();
  const secondLesson = new RegExp(`^${mission.lessons[1]?.title.en}`);
  const lesson = await loadLesson(account);
  await phone.launchAs(account, `/mission/${mission.id}`);
  await phone.tap(secondLesson);
  await phone.expectText('Locked. Finish lesson 1 first');

  await phone.launchAt(account, lesson, lesson.exercises.length - 1);
  await phone.playExercises(lesson.exercises.slice(-1));
  await phone.expectText('Lesson complete');
  await phone.launchAs(account, `/mission/${mission.id}`);
  await phone.tap(secondLesson);

  await phone.answerExercise(findExercise(await loadLesson(account, 1), 'meet'));
});

test('the Use step has no skip control, and a wrong answer repeats it', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  const { challenge } = findExercise(lesson, 'use');
  const wrongIndex = challenge.options.findIndex((_, index) => index !== solveChallenge(challenge)[0]);
  await phone.launchAs(account, lesson.route);
  await phone.playExercises(lesson.exercises.slice(0, 2));

  await phone.chooseOptions(challenge, [wrongIndex]);
  await phone.expectText(challenge.hint!);
  await expect(phone.getButton(/skip|continue/i)).toHaveCount(0);
  await phone.tap('Try again');

  await expect(page.getByRole('status', { name: 'Use it' })).toBeVisible();
  await expect(phone.getButton('Check')).toBeDisabled();
});

test('confidences of 0.9, 0.7 and 0.3 show green, yellow and red, and score 50', async ({
  phone,
  page,
  account,
}) => {
  const roleplay = await unlockRoleplay(account);
  await page.route('**/attempts', async (route) => {
    const response = await route.fetch();
    const attempt = (await response.json()) as Attempt;
    const words = [0.9, 0.7, 0.3].map((confidence, index) => ({ ...attempt.words[index], confidence }));
    await route.fulfill({ response, json: { ...attempt, words } });
  });
  await phone.launchAs(account, roleplay.route);

  await phone.answerExercise(findExercise(roleplay, 'turn'));

  await expect(page.getByRole('button', { name: /: good$/ }).getByText(/\w/)).toHaveCSS(
    'color',
    'rgb(8, 115, 74)',
  );
  await expect(page.getByRole('button', { name: /: almost$/ }).getByText(/\w/)).toHaveCSS(
    'color',
    'rgb(122, 86, 0)',
  );
  await expect(page.getByRole('button', { name: /: needs work$/ }).getByText(/\w/)).toHaveCSS(
    'color',
    'rgb(190, 18, 60)',
  );
  await expect(page.getByLabel('Score 50')).toBeVisible();
});

test('the Slow toggle of a Hear step plays the slow audio', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  const fileName = getMediaFileName(findExercise(lesson, 'hear').step.slowAudioUrl);
  await phone.launchAt(account, lesson, 1);
  const response = page.waitForResponse((candidate) => candidate.url().includes(fileName));

  await phone.tap('Slow');

  expect((await response).request().resourceType()).toBe('media');
  await expect(phone.getButton('Continue')).toBeEnabled();
});

test('a speaking step offers the settings and Skip when the microphone is denied', async ({
  phone,
  context,
  account,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  const lesson = await loadLesson(account);

  await phone.launchAt(account, lesson, lesson.exercises.indexOf(findExercise(lesson, 'own')));
  await phone.getButton('Record').click();

  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(phone.getButton('Skip speaking today')).toBeVisible();
});
