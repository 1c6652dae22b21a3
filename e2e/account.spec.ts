import { expect, test } from './support/fixtures';

for (const provider of ['Apple', 'Google']) {
  test(`signing in with ${provider} leads a new learner to Onboarding`, async ({ phone, apiUrl }) => {
    await phone.launch(apiUrl);

    await phone.tap(`Continue with ${provider}`);

    await phone.expectText('Which language do you speak?');
  });
}

test('buying a plan makes the learner Pro on the server', async ({ phone, page, account }) => {
  page.on('dialog', (dialog) => dialog.accept('purchased'));
  await phone.launchAs(account, '/paywall');
  await page.getByRole('radio', { name: 'Monthly' }).click();

  await phone.tap('Get Pro');

  await phone.expectText('You have Pro');
  expect((await account.getState()).entitlement).toMatchObject({
    pro: true,
    productId: 'deskspeak.pro.monthly',
  });
});

test('deleting the account ends the session and clears the phone', async ({ phone, page, account }) => {
  await phone.launchAs(account, '/settings');
  await phone.tap('Delete account');

  await phone.tap('Delete my account');

  await expect(phone.getButton('Continue with email')).toBeVisible();
  await expect(account.getState()).rejects.toThrow('401');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['apiUrl']);
});
