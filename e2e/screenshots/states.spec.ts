import type { Route } from '@playwright/test';

import { Account } from '../support/account';
import { loadLesson, makeItemsDue, unlockRoleplay } from '../support/content';
import { expect, test } from '../support/fixtures';
import { listReadIds } from '../support/library';
import { goOffline, goOnline } from '../support/offline';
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
    await makeItemsDue(account, 1);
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
    // The phone needs one sync of each account before it can open offline.
    const newAccount = await Account.signIn(account.apiUrl);
    await phone.launchAs(newAccount);
    await phone.expectText('Which language do you speak?');
    await phone.launchAs(account, '/profile');
    await phone.expectText('Achievements');
    if (state === 'offline')
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));

    async function captureState(name: string): Promise<void> {
      const skeleton = page.getByRole('progressbar', { name: 'Loading' }).filter({ visible: true });
      await (state === 'loading' ? skeleton : phone.getButton(/^(Try again|Back)$/)).first().waitFor();
      if (state !== 'loading') await expect(skeleton).toHaveCount(0);
      await captureScreen(page, state, name);
    }

    for (const path of paths) {
      await phone.launchAs(account, `/${path}`);
      await captureState(path.split('/')[0] || 'home');
    }
    await phone.launchAs(account, '/library');
    await phone.openTab('Templates');
    await captureState('templates');

    await phone.launchAs(newAccount);
    await page.getByRole('radio', { name: 'Thai' }).click();
    await phone.tap('Continue');
    await phone.tap('Continue');
    await captureState('onboarding-course');

    await page.route('**/sync', failRequest);
    await phone.launchAs(await Account.signIn(account.apiUrl));
    await captureState('launch');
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
    'course',
    'profile',
  ]) {
    await phone.launchAs(account, `/${path}`);
    await expect(page.getByRole('button').first()).toBeVisible();
    await captureScreen(page, 'empty', path.split('/')[0] || 'home');
  }
});

test('content that is missing, locked or not found by a search', async ({ phone, page, account }) => {
  const screens = {
    'mission-missing': ['/mission/removed', 'This mission has moved'],
    'template-missing': ['/template/removed', "This isn't in the Library"],
    'lesson-locked': [(await loadLesson(account, 1)).route, 'This is still locked'],
    'mission-locked': [`/mission/${(await account.getMission(1)).id}`, 'Finish the previous mission first'],
  } as const;
  for (const [name, [path, text]] of Object.entries(screens)) {
    await phone.launchAs(account, path);
    await phone.expectText(text);
    await captureScreen(page, 'empty', name);
  }
  await phone.launchAs(account, '/library');
  await phone.tap('Search');
  await page.getByRole('searchbox').fill('xylophone');
  await phone.expectText('No matches');
  await captureScreen(page, 'empty', 'library-search');
});

test('stalled audio', async ({ phone, page, account }) => {
  await page.route('**/media/**', () => undefined);
  await phone.launchAt(account, await loadLesson(account), 1);
  await phone.expectText('The audio is slow to load');
  await captureScreen(page, 'loading', 'lesson-hear');
});

test('sign-in and the Paywall offline', async ({ phone, page, account, apiUrl }) => {
  await phone.launch(apiUrl, '/sign-in');
  await page.getByRole('textbox').fill(account.session.user.email);
  await goOffline(phone);
  await phone.tap('Send code');
  await captureScreen(page, 'offline', 'email');
  await goOnline(phone);
  await phone.launchAs(account);
  await phone.expectText('Start your first mission');
  await goOffline(phone);
  await phone.tap(/^Free plan/);
  await phone.expectText("We couldn't reach the store");
  await captureScreen(page, 'offline', 'paywall');
});

test('the Paywall while its prices load', async ({ phone, page, account }) => {
  await page.clock.install();
  await phone.launchAs(account);
  await phone.expectText('Start your first mission');
  await page.clock.pauseAt(Date.now() + 5000);
  await phone.tap(/^Free plan/);
  await page.clock.runFor(200);
  await captureScreen(page, 'loading', 'paywall');
});

test('the microphone denied', async ({ phone, page, context, account }) => {
  await context.clearPermissions();
  await phone.launchAs(account, (await unlockRoleplay(account)).route);
  await phone.getButton('Record').click();
  await phone.expectText('The microphone is off');
  await captureScreen(page, 'error', 'microphone-denied');
});
