import { revokeToken } from '@/lib/api/accounts';

import { Account } from '../support/account';
import { expect, test } from '../support/fixtures';
import { finishLessonOffline, goOnline, launchWithSocket } from '../support/offline';
import type { Phone } from '../support/phone';
import { countQueuedItems, expectTotals, NO_WORK, ONE_LESSON } from '../support/totals';

/** Resolves to a valid session of the same learner, for reading the server's state. */
async function expireSessionWithFullQueue(phone: Phone, account: Account): Promise<Account> {
  await finishLessonOffline(phone, account);
  await revokeToken(account.client);
  await goOnline(phone);
  await phone.expectText('Please sign in again');
  return Account.signIn(account.apiUrl, account.session.user.email);
}

test('a queue survives a 401, and is sent when the same learner signs in', async ({ phone, account }) => {
  const learner = await expireSessionWithFullQueue(phone, account);

  await phone.signInWithEmail(learner.session.user.email);

  await phone.expectText('Your scores are ready');
  await expectTotals(phone, learner, ONE_LESSON);
});

test('a queue left by a 401 never reaches another learner, and waits for its own', async ({
  phone,
  page,
  apiUrl,
  account,
}) => {
  const learner = await expireSessionWithFullQueue(phone, account);
  const otherLearner = await Account.createOnboarded(apiUrl);

  await phone.signInWithEmail(otherLearner.session.user.email);
  await expect(phone.getButton('Start your first mission')).toBeVisible();
  expect(await countQueuedItems(page, learner)).toBe(2);
  await phone.openTab('Profile');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.signInWithEmail(learner.session.user.email);

  await expectTotals(phone, learner, ONE_LESSON);
  await expectTotals(phone, otherLearner, NO_WORK);
});

test('signing out closes the socket', async ({ phone, account }) => {
  const socket = await launchWithSocket(phone, account, '/settings');
  expect(socket.isClosed()).toBe(false);

  await phone.tap('Sign out');

  await expect.poll(() => socket.isClosed()).toBe(true);
});
