import type { Locator, Page } from '@playwright/test';

import type { Course, ReadSummary, Template } from '@/lib/api/types';
import { joinTokens } from '@/lib/library/reads';
import { addExampleValues, fillFields } from '@/lib/library/template-fields';
import { listMissions } from '@/lib/progress/unlocking';
import { findTileOrder } from '@/test/solve-challenge';

import type { Account } from './support/account';
import { expect, test } from './support/fixtures';
import {
  getOpeningSentence,
  getPopover,
  listReadIds,
  loadFirstRead,
  tapOpeningWord,
} from './support/library';

const TEMPLATE_ID = 'sick-day-follow-up';
const TEMPLATE_ROUTE = `/template/${TEMPLATE_ID}`;

function loadTemplate(account: Account): Promise<Template> {
  return account.getContent<Template>(`/templates/${TEMPLATE_ID}`);
}

/** The labels of the tiles that spell each sentence, with example values in the fields. */
function listSolutions(template: Template): string[][] {
  const values = addExampleValues(template, new Map());
  return template.sentences.map(({ tiles, target }) => {
    const labels = tiles.map((tile) => fillFields(tile, values));
    return findTileOrder(labels, fillFields(target, values))?.map((index) => labels[index] ?? '') ?? [];
  });
}

function getBankTile(page: Page, name: string): Locator {
  return page.getByRole('group', { name: 'Word tiles' }).getByRole('button', { name, exact: true }).first();
}

test.describe('reads', () => {
  test('the topic filter and the search narrow the list', async ({ account, phone, page }) => {
    const reads = await account.getContent<ReadSummary[]>('/reads');
    const meetingReads = reads.filter(({ topic }) => topic === 'meetings');
    const title = meetingReads.at(-1)?.title ?? '';
    await phone.launchAs(account, '/library');

    await phone.tap('All topics');
    await page.getByRole('radio', { name: 'Meetings' }).click();
    await phone.expectText(`${meetingReads.length} reads`);
    await phone.tap('Search');
    await page.getByRole('searchbox').fill(title.toUpperCase());

    await phone.expectText(/^1 read$/);
    await phone.expectText(title);
  });

  test('the Reader keeps the chosen level after a restart', async ({ account, phone, page }) => {
    const read = await loadFirstRead(account);
    await phone.launchAs(account, `/read/${read.id}`);
    await phone.openTab('B2');
    await expect.poll(async () => (await account.getState()).profile?.readLevel).toBe('B2');

    await page.reload();

    const words = getOpeningSentence(read, 2).map((token) => joinTokens([token]));
    await phone.expectText(words.join(''));
  });

  test('a tap shows the meaning without a connection', async ({ account, phone, page, context }) => {
    const read = await loadFirstRead(account);
    await phone.launchAs(account, `/read/${read.id}`);
    await expect(phone.getButton('Finish reading')).toBeVisible();
    await context.setOffline(true);

    const { meaning } = await tapOpeningWord(page, read, 0);

    await expect(getPopover(page)).toContainText(meaning);
  });

  test('Slow plays the slow audio of the first paragraph', async ({ account, phone, page }) => {
    const read = await loadFirstRead(account);
    const slowAudioUrl = account.apiUrl + read.variants[0]?.paragraphs[0]?.slowAudioUrl;
    await phone.launchAs(account, `/read/${read.id}`);
    const response = page.waitForResponse(slowAudioUrl, { timeout: 60_000 });

    await phone.tap('Slow');

    await phone.expectText(/^Paragraph 1 of/);
    expect((await response).status()).toBeLessThan(400);
  });

  test('a sixth read in the month leads to the Paywall', async ({ account, phone, page }) => {
    const readIds = await listReadIds(account);
    for (const id of readIds.slice(0, 4)) await account.getContent(`/reads/${id}`);
    await phone.launchAs(account, '/library');
    await phone.expectText('1 free read left');
    await phone.launchAs(account, `/read/${readIds[4]}`);
    await expect(phone.getButton('Finish reading')).toBeVisible();

    await phone.launchAs(account, `/read/${readIds[5]}`);

    await expect(page).toHaveURL(/\/paywall\?reason=reads$/);
  });

  test('a word that is saved offline reaches the account after a reconnect', async ({
    account,
    phone,
    page,
    context,
  }) => {
    const read = await loadFirstRead(account);
    await phone.launchAs(account, `/read/${read.id}`);
    await expect(phone.getButton('Finish reading')).toBeVisible();
    await context.setOffline(true);
    const { id } = await tapOpeningWord(page, read, 1);
    await phone.tap('Save');

    await context.setOffline(false);

    await expect.poll(async () => (await account.getState()).notebook).toMatchObject([{ glossaryId: id }]);
  });
});

test.describe('templates', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test("a template built from tiles is copied with the learner's own details", async ({
    account,
    phone,
    page,
  }) => {
    const template = await loadTemplate(account);
    await phone.launchAs(account, TEMPLATE_ROUTE);
    for (const labels of listSolutions(template)) {
      for (const label of labels) await getBankTile(page, label).click();
      await phone.tap('Check');
    }
    await phone.tap('Add your details');
    for (const { id, label } of template.fields) {
      await page.getByRole('textbox', { name: label.en, exact: true }).fill(`My ${id} $&`);
    }
    await phone.tap('Done');

    await phone.tap('Copy message');

    await phone.expectText('Message copied');
    const copiedText = await page.evaluate(() => navigator.clipboard.readText());
    expect(copiedText).toMatch(/^\w+ My manager \$&,\n\n[^{}]+,\nMy sender \$&$/);
    await expect.poll(async () => (await account.getState()).drafts).toMatchObject([{ done: true }]);
  });

  test('a tile can be dragged in front of another', async ({ account, phone, page }) => {
    const [[first = '', second = ''] = []] = listSolutions(await loadTemplate(account));
    const answerTiles = page.getByRole('group', { name: 'Your answer' }).getByRole('button');
    await phone.launchAs(account, TEMPLATE_ROUTE);
    await getBankTile(page, second).click();

    await getBankTile(page, first).dragTo(answerTiles.first(), {
      targetPosition: { x: 4, y: 20 },
      steps: 12,
    });

    await expect(answerTiles).toHaveText([first, second]);
  });

  test('a typed sentence is saved, and the draft resumes after a restart', async ({
    account,
    phone,
    page,
  }) => {
    const template = await loadTemplate(account);
    const [greeting = []] = listSolutions(template);
    await phone.launchAs(account, TEMPLATE_ROUTE);
    await phone.tap('Type');
    await page.getByRole('textbox').fill(`  ${greeting.join('   ').toUpperCase()} `);
    await phone.tap('Check');
    await expect(page.getByRole('status', { name: 'Saved to your account' })).toBeVisible();

    await page.reload();

    await phone.expectText(`2 of ${template.sentences.length}`);
  });

  test('the sick-call mission leads to its follow-up email', async ({ account, phone }) => {
    const missions = (await account.getContent<Course[]>('/content/courses')).flatMap(listMissions);
    const missionIndex = missions.findIndex(({ templateId }) => templateId === TEMPLATE_ID);
    for (const { lessons, roleplayId } of missions.slice(0, missionIndex + 1)) {
      await account.completeLessons(lessons);
      await account.send([{ type: 'roleplayCompleted', roleplayId, score: 90 }]);
    }
    await phone.launchAs(account, `/mission/${missions[missionIndex]?.id}`);

    await phone.tap(new RegExp(phone.t('course.followUp')));

    await phone.expectText((await loadTemplate(account)).title.en);
  });
});
