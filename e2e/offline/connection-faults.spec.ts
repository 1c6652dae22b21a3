import type { Route } from '@playwright/test';

import { Account } from '../support/account';
import { loadLesson } from '../support/content';
import { getRunSetting } from '../support/environment';
import { test as base, expect } from '../support/fixtures';
import {
  finishLessonOffline,
  getGradedWords,
  goOnline,
  launchWithSocket,
  openLastStep,
  restartApp,
  speakLastStep,
} from '../support/offline';
import { TcpProxy } from '../support/tcp-proxy';
import { expectTotals, ONE_LESSON, ONE_RECORDING } from '../support/totals';

/** It follows the upload's headers, so the server receives a part of the request. */
const UPLOAD_BODY_MARKER = 'name="audio"';

const test = base.extend<{ apiProxy: TcpProxy }>({
  apiProxy: async ({ browserName: _browserName }, provide) => {
    const proxy = await TcpProxy.start(getRunSetting('E2E_API_URL'));
    await provide(proxy);
    proxy.stop();
  },
  apiUrl: ({ apiProxy }, provide) => provide(apiProxy.url),
});

function hasLessonCompleted(route: Route): boolean {
  return route.request().postData()?.includes('lessonCompleted') ?? false;
}

test('a stalled upload holds the learner for 3 s, and is retried after its timeout', async ({
  phone,
  page,
  account,
  apiProxy,
}) => {
  await page.clock.install();
  const lesson = await openLastStep(phone, account);
  const stall = apiProxy.stallAt(UPLOAD_BODY_MARKER);
  await speakLastStep(phone, lesson);
  await stall;

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await expect(phone.getButton('Continue')).toBeEnabled();
  await page.clock.resume();
  await phone.tap('Continue');

  await expectTotals(phone, account, ONE_LESSON);
});

test('an app killed mid-upload sends the recording after the restart', async ({
  phone,
  account,
  apiProxy,
}) => {
  const lesson = await openLastStep(phone, account);
  const stall = apiProxy.stallAt(UPLOAD_BODY_MARKER);
  await speakLastStep(phone, lesson);
  await stall;

  await restartApp(phone, lesson.route);

  await expect(getGradedWords(phone).first()).toBeVisible();
  await phone.leaveRun();
  await expectTotals(phone, account, ONE_RECORDING);
});

test('a scoring reply lost before a restart leaves exactly one attempt', async ({ phone, page, account }) => {
  const lesson = await openLastStep(phone, account);
  let isReplyLost = false;
  await page.route('**/attempts', async (route) => {
    const response = await route.fetch();
    if (response.ok() && !isReplyLost) isReplyLost = true;
    else await route.fulfill({ response });
  });
  await speakLastStep(phone, lesson);
  await expect.poll(() => isReplyLost, { timeout: 30_000 }).toBe(true);

  await restartApp(phone, lesson.route);

  await expect(getGradedWords(phone).first()).toBeVisible();
  await phone.leaveRun();
  await expectTotals(phone, account, ONE_RECORDING);
});

test('a batch whose reply is lost after the commit is applied once', async ({ phone, page, account }) => {
  await finishLessonOffline(phone, account);
  let sendCount = 0;
  await page.route('**/sync', async (route) => {
    if (!hasLessonCompleted(route) || ++sendCount > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });

  await goOnline(phone);

  await expectTotals(phone, account, ONE_LESSON);
  expect(sendCount).toBe(2);
});

test('a batch that two syncs send at once is applied once', async ({ phone, page, account }) => {
  await finishLessonOffline(phone, account);
  const statuses: number[] = [];
  await page.route('**/sync', async (route) => {
    if (!hasLessonCompleted(route)) return route.continue();
    const responses = await Promise.all([route.fetch(), route.fetch()]);
    statuses.push(...responses.map((response) => response.status()));
    await route.fulfill({ response: responses[0] });
  });

  await goOnline(phone);

  await expectTotals(phone, account, ONE_LESSON);
  expect(statuses).toEqual([200, 200]);
});

test('a dropped socket reconnects and fetches the update that it missed', async ({
  phone,
  page,
  account,
  apiProxy,
}) => {
  const otherPhone = await Account.signIn(getRunSetting('E2E_API_URL'), account.session.user.email);
  const lesson = await loadLesson(account);
  await launchWithSocket(phone, account);

  apiProxy.cut();
  await otherPhone.completeLessons([lesson]);
  apiProxy.restore();

  await expect(page.getByLabel('10 coins')).toBeVisible();
});
