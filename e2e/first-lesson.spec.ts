import { createEmail } from './support/account';
import { findExercise, loadLesson, unlockRoleplay } from './support/content';
import { expect, test } from './support/fixtures';

test('a new learner signs in, finishes lesson 1 aloud, and finds lesson 2 unlocked after a reload', async ({
  phone,
  page,
  apiUrl,
  account,
}) => {
  test.slow();
  const { exercises } = await loadLesson(account);
  const reactIndex = exercises.findIndex(({ type }) => type === 'react');
  await phone.launch(apiUrl);
  await phone.signInWithEmail(createEmail());
  await phone.onboard('Tiếng Việt');
  await phone.tap('Start your first mission');

  await phone.playExercises(exercises.slice(0, reactIndex));
  await phone.speak('I had noodles for lunch.');
  await phone.expectText('Not yet');
  await expect(phone.getButton('Continue')).toBeHidden();
  await phone.tap('Try again');
  await phone.playExercises(exercises.slice(reactIndex));

  await expect(page.getByLabel('+10 coins')).toBeVisible();
  await expect(page.getByLabel('1 day streak').filter({ visible: true })).toBeVisible();
  await phone.tap('Done for today');
  await page.reload();
  await phone.expectText('Mission 1 · Lesson 2 of 3');
});

test('a tile can be dragged into the answer', async ({ phone, page, account }) => {
  const lesson = await loadLesson(account);
  const index = lesson.exercises.findIndex(
    (exercise) => exercise.type === 'use' && exercise.challenge.type === 'order',
  );
  await phone.launchAt(account, lesson, index);
  const answer = page.getByRole('group', { name: 'Your answer' });
  const tile = page.getByRole('group', { name: 'Word tiles' }).getByRole('button').first();
  const label = await tile.innerText();

  await tile.dragTo(answer, { steps: 10 });

  await expect(answer.getByRole('button')).toHaveText([label]);
});

test('a silent recording is not scored', async ({ phone, account }) => {
  const roleplay = await unlockRoleplay(account);
  await phone.launchAs(account, roleplay.route);

  await phone.speak('');

  await phone.expectText("We couldn't hear you, try again");
});

test('a tapped word shows its sounds', async ({ phone, page, account }) => {
  const roleplay = await unlockRoleplay(account);
  await phone.launchAs(account, roleplay.route);
  await phone.answerExercise(findExercise(roleplay, 'turn'));

  await page
    .getByRole('button', { name: /: good$/ })
    .first()
    .click();

  await expect(page.getByRole('img', { name: /^\/.+\/: good$/ }).first()).toBeVisible();
});
