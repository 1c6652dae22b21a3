import type { Route } from '@playwright/test';

import { getReferenceSentence } from '@/lib/lesson/exercises';

import { findExercise, loadLesson, unlockRoleplay } from '../support/content';
import { expect, test } from '../support/fixtures';
import { listReadIds } from '../support/library';
import { captureScreen } from './capture';
import { TEMPLATE_ID } from './seed';

const FAILURES: Record<string, (route: Route) => Promise<void>> = {
  loading: async () => undefined,
  error: (route) => route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  offline: (route) => route.abort('internetdisconnected'),
};

for (const [state, failRequest] of Object.entries(FAILURES)) {
  test(`the ${state} state of each screen that loads content`, async ({ phone, page, account }) => {
    const roleplay = await unlockRoleplay(account);
    const lesson = await loadLesson(account);
    const [readId] = await listReadIds(account);
    const mission = await account.getMission();
    const paths = [
      '',
      'course',
      `mission/${mission.id}`,
      'library',
      `read/${readId}`,
      `template/${TEMPLATE_ID}`,
      'review',
      'achievements',
      'review-now',
      'drill/TH',
      lesson.route.slice(1),
      roleplay.route.slice(1),
    ];
    await page.route(`${account.apiUrl}/**`, (route) =>
      route.request().method() === 'GET' ? failRequest(route) : route.continue(),
    );
    await phone.launchAs(account, '/profile');
    await phone.expectText('Achievements');
    if (state === 'offline')
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

    for (const path of paths) {
      await phone.launchAs(account, `/${path}`);
      const skeleton = page.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true });
      await (state === 'loading' ? skeleton : phone.getButton(/^(Try again|Back)$/)).first().waitFor();
      if (state !== 'loading') await expect(skeleton).toHaveCount(0);
      await captureScreen(page, state, path.split('/')[0] || 'home');
    }
  });
}

test('the empty state of each screen', async ({ phone, page, account }) => {
  for (const path of [
    '',
    'review',
    'notebook',
    'downloads',
    'review-now',
    'late-scores',
    'drill/TH',
    'achievements',
  ]) {
    await phone.launchAs(account, `/${path}`);
    await expect(page.getByRole('button').first()).toBeVisible();
    await captureScreen(page, 'empty', path.split('/')[0] || 'home');
  }
});

test('speaking offline, and the late score', async ({ phone, page, context, account }) => {
  const lesson = await loadLesson(account);
  const own = findExercise({ ...lesson, exercises: lesson.exercises.slice(-1) }, 'own');
  await phone.launchAs(account);
  await phone.expectText('Start your first mission');
  await phone.launchAt(account, lesson, lesson.exercises.length - 1);
  await phone.expectText('Try it from memory');
  await context.setOffline(true);
  await phone.speak(getReferenceSentence(own).text);
  await captureScreen(page, 'offline', 'speak');
  await phone.tap('Continue');
  await captureScreen(page, 'offline', 'results');
  await phone.tap('Done for today');
  await captureScreen(page, 'offline', 'home-cached');
  await context.setOffline(false);
  await phone.tap(/^Your scores are ready/);
  await captureScreen(page, 'light', 'late-scores');
});

test('the microphone denied', async ({ phone, page, context, account }) => {
  await context.clearPermissions();
  await phone.launchAs(account, (await unlockRoleplay(account)).route);
  await phone.getButton('Record').click();
  await phone.expectText('The microphone is off');
  await captureScreen(page, 'error', 'microphone-denied');
});
