import { findExercise, unlockRoleplay } from '../support/content';
import { expect, test } from '../support/fixtures';
import { getGradedWords, goOffline, goOnline } from '../support/offline';
import { expectTotals, ONE_RECORDING } from '../support/totals';

test('a turn recorded in airplane mode shows "Scoring when online", and its colors after reconnecting', async ({
  phone,
  account,
}) => {
  const roleplay = await unlockRoleplay(account);
  await phone.launchAs(account, roleplay.route);
  await expect(phone.getButton('Record')).toBeVisible();
  await goOffline(phone);

  await phone.speak(findExercise(roleplay, 'turn').turn.text);
  await phone.expectText('Scoring when online');
  await expect(getGradedWords(phone)).toHaveCount(0);
  await goOnline(phone);

  await expect(getGradedWords(phone).first()).toBeVisible();
  await phone.leaveRun();
  await expectTotals(phone, account, { ...ONE_RECORDING, activityCount: 3, coins: 30 });
});
