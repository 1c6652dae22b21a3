import { findExercise, loadLesson, makeItemsDue } from '../support/content';
import { getRunSetting } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  DOWNLOAD_TIMEOUT_MS,
  downloadLesson,
  goOffline,
  goOnline,
  listFiles,
  restartApp,
  restartAppOffline,
  startLessonDownload,
  waitForCachedCourses,
} from '../support/offline';
import { expectTotals, NO_WORK } from '../support/totals';

// In parallel, these tests would each make the server render the same clips.
test.describe.configure({ mode: 'default' });

const FILE_SIZE = /^[\d.]+\u00A0MB$/;

test('a mission downloads with its progress and size, and Profile deletes it', async ({
  phone,
  page,
  account,
}) => {
  const mission = await account.getMission();
  await phone.launchAs(account, `/mission/${mission.id}`);

  await phone.tap(/^Download this mission/);
  await phone.expectText(/^[1-9]\d?%$/);
  await expect(page.getByText('Available offline')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
  const size = await page.getByText(FILE_SIZE).innerText();
  expect(parseFloat(size)).toBeGreaterThan(0);

  await restartApp(phone, '/profile');
  await phone.expectText(size);
  await phone.tap(/^Downloads/);
  for (const title of [...mission.lessons.map((lesson) => lesson.title.en), 'Roleplay']) {
    await phone.tap(`Delete ${title}`);
    await expect(phone.getButton(`Delete ${title}`)).toBeHidden();
  }
  await phone.expectText('No downloads yet');
  expect(await listFiles(phone, '/downloads/')).toEqual([]);
});

test('a cold start offline plays a downloaded lesson with its audio and video', async ({
  phone,
  page,
  account,
}) => {
  const { exercises } = await loadLesson(account);
  await downloadLesson(phone, account);
  await goOffline(phone);

  await restartAppOffline(phone);
  await phone.expectText("You're offline");
  await phone.tap('Start your first mission');
  // The Hear step enables Continue only after its audio has played.
  await phone.playExercises(exercises.slice(0, 3));

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test("a cold start offline runs a downloaded lesson's due review", async ({ phone, account }) => {
  const reviews = await makeItemsDue(account, 1);
  await downloadLesson(phone, account);
  await goOffline(phone);

  await restartAppOffline(phone);
  await phone.tap(/^Review 1 item/);
  await phone.playExercises(reviews);
  await phone.expectText('Review complete');
  await goOnline(phone);

  await expectTotals(phone, account, { ...NO_WORK, activityCount: 1 });
  expect((await account.getState()).knowledge).toMatchObject([{ strength: 1 }]);
});

test('a lesson that is not downloaded says so offline', async ({ phone, account }) => {
  await phone.launchAs(account);
  await waitForCachedCourses(phone);
  await goOffline(phone);

  await restartAppOffline(phone);
  await phone.tap('Start your first mission');

  await phone.expectText('Not available offline');
});

test('a failed download leaves no files, and the lesson streams', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  await page.route(`**${findExercise(lesson, 'react').step.videoUrl}`, (route) => route.abort());

  await startLessonDownload(phone, account);
  await phone.expectText("The download didn't finish");
  expect(await listFiles(phone, '/downloads/')).toEqual([]);

  await phone.tap('Start lesson 1');
  await phone.playExercises(lesson.exercises.slice(0, 2));
});

test('an app killed mid-download leaves no files', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  await page.route(`**${findExercise(lesson, 'react').step.videoUrl}`, () => undefined);
  const title = await startLessonDownload(phone, account);
  await expect.poll(() => listFiles(phone, '/downloads/')).not.toEqual([]);

  await page.reload();

  await expect(phone.getButton(`Download ${title}`)).toBeVisible();
  expect(await listFiles(phone, '/downloads/')).toEqual([]);
});

test('a download that fills the storage leaves no files', async ({ phone, page, context, account }) => {
  const devtools = await context.newCDPSession(page);
  const origin = getRunSetting('E2E_APP_URL');
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 400_000 });

  await startLessonDownload(phone, account);

  await phone.expectText("The download didn't finish");
  expect(await listFiles(phone, '/downloads/')).toEqual([]);
});
