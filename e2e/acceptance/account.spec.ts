import { randomUUID } from 'node:crypto';

import type { Account } from '../support/account';
import { expect, test } from '../support/fixtures';

async function reachDailyLessonLimit(account: Account): Promise<void> {
  const { lessons, roleplayId } = await account.getMission();
  await account.completeLessons(lessons);
  await account.send([{ type: 'roleplayCompleted', roleplayId, score: 90 }]);
}

test('a fourth lesson in one day opens the Paywall', async ({ phone, account }) => {
  await reachDailyLessonLimit(account);
  await phone.launchAs(account);

  await phone.tap('Start');

  await phone.expectText("That's 3 lessons today");
});

test('Restore after a reinstall grants Pro and removes the limit', async ({ phone, page, account }) => {
  await reachDailyLessonLimit(account);
  const receipt = `dev:deskspeak.pro.yearly:${randomUUID()}`;
  await page.addInitScript((value) => localStorage.setItem('fake-store/account-receipt', value), receipt);
  await phone.launchAs(account);
  await phone.tap('Start');

  await phone.tap('Restore');
  await phone.expectText('You have Pro');
  await phone.tap('Continue');
  await phone.tap('Start');

  await expect(page.getByRole('status', { name: 'Meet it' })).toBeVisible();
  expect((await account.getState()).entitlement.pro).toBe(true);
});
