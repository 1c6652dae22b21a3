import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { DAY_MS } from '@/lib/dates';

import { findExercise, loadLesson } from '../support/content';
import { expect, test } from '../support/fixtures';
import {
  buildWordSavedEvent,
  finishLessonOffline,
  finishUnscored,
  getGradedWords,
  goOffline,
  goOnline,
  openLastStep,
  restartApp,
  restartAppOffline,
} from '../support/offline';
import { countQueuedItems, expectTotals, NO_WORK, ONE_LESSON, ONE_RECORDING } from '../support/totals';

const FILLER_KEY = 'filler';
const CLOCK_TOLERANCE_MS = 300_000;

function fillStorage(page: Page): Promise<void> {
  return page.evaluate((key) => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.setItem(key, (localStorage.getItem(key) ?? '') + 'x'.repeat(length));
      } catch {
        // The quota is exceeded, so the next iteration appends half as much.
      }
    }
  }, FILLER_KEY);
}

test('an app killed mid-lesson resumes at the same step', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  const ownIndex = lesson.exercises.indexOf(findExercise(lesson, 'own'));
  await phone.launchAt(account, lesson, ownIndex);
  await phone.playExercises(lesson.exercises.slice(ownIndex, ownIndex + 1));

  await restartApp(phone);
  await phone.tap('Continue');

  await expect(page.getByRole('status', { name: 'Meet it' })).toBeVisible();
  await phone.answerExercise(lesson.exercises[ownIndex + 1]!);
  await phone.leaveRun();
  await expectTotals(phone, account, ONE_RECORDING);
});

test('a recording made offline survives a restart, and Home offers its colors', async ({
  phone,
  account,
}) => {
  await finishLessonOffline(phone, account);

  await restartAppOffline(phone);
  await phone.expectText('Scoring when online');
  await goOnline(phone);
  await phone.tap(/^Your scores are ready/);

  await expect(getGradedWords(phone).first()).toBeVisible();
  await expectTotals(phone, account, ONE_LESSON);
});

test('work done with full storage is saved as soon as space is free', async ({ phone, page, account }) => {
  const lesson = await openLastStep(phone, account);
  await goOffline(phone);
  await fillStorage(page);
  await Promise.all([phone.expectText("Your phone's storage is full"), finishUnscored(phone, lesson)]);

  await page.evaluate((key) => localStorage.removeItem(key), FILLER_KEY);
  await expect.poll(() => countQueuedItems(page, account), { timeout: 30_000 }).toBe(2);
  await restartAppOffline(phone);
  await goOnline(phone);

  await expectTotals(phone, account, ONE_LESSON);
});

for (const [direction, offsetMs] of [
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
] as const) {
  test(`a lesson finished with the clock a day ${direction} counts for today`, async ({
    phone,
    page,
    account,
  }) => {
    await page.clock.setSystemTime(Date.now() + offsetMs);
    await finishLessonOffline(phone, account);

    await goOnline(phone);
    await phone.tap('Done for today');

    await expectTotals(phone, account, ONE_LESSON);
    await expect(page.getByLabel('1 day streak').filter({ visible: true })).toBeVisible();
    const { lessons } = await account.getState();
    expect(Math.abs(Date.parse(lessons[0]!.completedAt!) - Date.now())).toBeLessThan(CLOCK_TOLERANCE_MS);
  });
}

test('a word deleted after the clock is set back offline stays deleted', async ({ phone, page, account }) => {
  const wordSaved = await buildWordSavedEvent(account);
  await account.send([wordSaved]);
  await page.clock.install();
  await phone.launchAs(account, '/notebook');
  await phone.expectText(wordSaved.meaning);
  await goOffline(phone);

  await page.clock.setSystemTime(Date.now() - DAY_MS);
  await phone.tap(`Delete ${wordSaved.word}`);
  await phone.expectText('No saved words yet');
  await goOnline(phone);

  await expectTotals(phone, account, NO_WORK);
  expect((await account.getState()).notebook).toEqual([]);
});

test('a rejected event blocks no later one, and Settings shows it', async ({ phone, page, account }) => {
  await finishLessonOffline(phone, account);
  const event = {
    id: randomUUID(),
    type: 'lessonCompleted',
    lessonId: 'unknown-lesson',
    score: 90,
    occurredAt: new Date(Date.now() - DAY_MS).toISOString(),
    timezone: 'UTC',
  };
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: `v1/${account.session.user.id}/outbox/${event.id}`,
    json: JSON.stringify(event),
  });

  await restartAppOffline(phone, '/settings');
  await goOnline(phone);

  await phone.expectText("1 change wasn't saved");
  await expectTotals(phone, account, ONE_LESSON);
});
