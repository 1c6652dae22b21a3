import { joinTokens } from '@/lib/library/reads';

import { Account } from '../support/account';
import { expect, test } from '../support/fixtures';
import { getOpeningSentence, getPopover, loadFirstRead, tapOpeningWord } from '../support/library';

const THAI_LETTER = /\p{Script=Thai}/u;

test('after picking Thai on Onboarding, a tapped word shows its meaning in Thai', async ({
  apiUrl,
  phone,
  page,
}) => {
  const account = await Account.signIn(apiUrl);
  const read = await loadFirstRead(account, 'th');
  await phone.launchAs(account);
  await phone.onboard('ไทย');
  await phone.openTab('Library');
  await page.getByText(read.title).click();

  const { meaning } = await tapOpeningWord(page, read, 1);

  await expect(getPopover(page).getByText(THAI_LETTER)).toHaveText(meaning);
});

test('the Notebook starts empty, gains a word saved in the Reader, and loses it on delete', async ({
  account,
  phone,
  page,
}) => {
  const read = await loadFirstRead(account);
  await phone.launchAs(account, '/library');
  await phone.tap('Notebook');
  await phone.expectText('No saved words yet');

  await phone.tap('Find a read');
  await page.getByText(read.title).click();
  const { lemma, meaning } = await tapOpeningWord(page, read, 1);
  await phone.tap('Save');
  await phone.tap('Back');
  await phone.tap('Notebook');
  await phone.expectText(meaning);
  await phone.expectText(joinTokens(getOpeningSentence(read)));
  await expect.poll(async () => (await account.getState()).notebook).toMatchObject([{ word: lemma }]);

  await phone.tap(`Delete ${lemma}`);
  await phone.expectText('No saved words yet');
  await expect.poll(async () => (await account.getState()).notebook).toEqual([]);
});
