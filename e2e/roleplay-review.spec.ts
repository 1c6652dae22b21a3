import { makeItemsDue, unlockRoleplay } from './support/content';
import { expect, test } from './support/fixtures';

test('a learner finishes a mission with its roleplay, and then a review', async ({
  phone,
  page,
  account,
}) => {
  test.slow();
  const roleplay = await unlockRoleplay(account);
  const reviews = await makeItemsDue(account, 1);
  const nextMission = await account.getMission(1);
  await phone.launchAs(account);

  await phone.tap('Start');
  await phone.playExercises(roleplay.exercises);
  await expect(page.getByLabel('+25 coins')).toBeVisible();
  await phone.tap('Done for today');
  await phone.expectText(nextMission.title.en);

  await phone.tap(/^Review 1 item/);
  await phone.playExercises(reviews);
  await phone.expectText('Review complete');
  await expect(page.getByLabel('+5 XP')).toBeVisible();
});
