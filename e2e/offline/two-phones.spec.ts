import type { Template } from '@/lib/api/types';
import { addExampleValues, fillFields } from '@/lib/library/template-fields';

import { Account } from '../support/account';
import { loadLesson } from '../support/content';
import { test as base, expect } from '../support/fixtures';
import {
  buildWordSavedEvent,
  finishLessonOffline,
  goOffline,
  goOnline,
  launchWithSocket,
} from '../support/offline';
import { expectTotals, NO_WORK, ONE_LESSON } from '../support/totals';

const TEMPLATE_ID = 'sick-day-follow-up';
const TWO_COMPLETIONS = { ...ONE_LESSON, activityCount: 2 };

const test = base.extend<{ otherPhone: Account }>({
  otherPhone: async ({ apiUrl, account }, provide) =>
    provide(await Account.signIn(apiUrl, account.session.user.email)),
});

test("a lesson finished on one phone appears live on the other's Home", async ({
  phone,
  page,
  account,
  otherPhone,
}) => {
  const lesson = await loadLesson(otherPhone);
  const socket = await launchWithSocket(phone, account);
  const frame = socket.waitForEvent('framereceived');

  await otherPhone.completeLessons([lesson]);

  expect((await frame).payload).toContain('stateChanged');
  await expect(page.getByLabel('10 coins')).toBeVisible();
  await phone.expectText('Lesson 2 of 3');
});

test('a lower score that syncs last changes neither the score nor the reward', async ({
  phone,
  account,
  otherPhone,
}) => {
  const { id: lessonId } = await finishLessonOffline(phone, account);
  await otherPhone.send([{ type: 'lessonCompleted', lessonId, score: 90 }]);

  await goOnline(phone);

  await expectTotals(phone, account, TWO_COMPLETIONS);
  expect((await otherPhone.getState()).lessons).toMatchObject([{ lessonId, score: 90 }]);
});

test('a higher score that syncs last wins, with no second reward', async ({ phone, account, otherPhone }) => {
  const { id: lessonId } = await finishLessonOffline(phone, account);
  await otherPhone.send([{ type: 'lessonCompleted', lessonId, score: 10 }]);

  await goOnline(phone);

  await expectTotals(phone, account, TWO_COMPLETIONS);
  expect((await otherPhone.getState()).lessons[0]?.score).toBeGreaterThan(10);
});

test('a deleted word does not return when an earlier save syncs late', async ({
  phone,
  account,
  otherPhone,
}) => {
  const wordSaved = await buildWordSavedEvent(account);
  await account.send([wordSaved], 2);
  await phone.launchAs(account, '/notebook');
  await phone.tap(`Delete ${wordSaved.word}`);
  await phone.expectText('No saved words yet');
  await expectTotals(phone, account, NO_WORK);

  const { notebook } = await otherPhone.send([wordSaved], 1);

  expect(notebook).toEqual([]);
});

test('drafts merge by sentence, and the later version of a sentence wins', async ({
  phone,
  page,
  account,
  otherPhone,
}) => {
  const template = await account.getContent<Template>(`/templates/${TEMPLATE_ID}`);
  const [firstTarget = '', secondTarget = ''] = template.sentences.map(({ target }) => target);
  await phone.launchAs(account, `/template/${TEMPLATE_ID}`);
  await phone.tap('Type');
  await goOffline(phone);
  await otherPhone.send([
    { type: 'draftSentenceSaved', templateId: TEMPLATE_ID, sentenceIndex: 0, text: 'An earlier version.' },
    { type: 'draftSentenceSaved', templateId: TEMPLATE_ID, sentenceIndex: 1, text: secondTarget },
  ]);
  await page.getByRole('textbox').fill(fillFields(firstTarget, addExampleValues(template, new Map())));
  await phone.tap('Check');
  await expect(page.getByRole('status', { name: 'Saved on this phone' })).toBeVisible();

  await goOnline(phone);

  await expectTotals(phone, account, NO_WORK);
  expect((await otherPhone.getState()).drafts).toMatchObject([{ sentences: [firstTarget, secondTarget] }]);
});
