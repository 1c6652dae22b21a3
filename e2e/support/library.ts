import type { Locator, Page } from '@playwright/test';

import type { ExplanationLanguage, GlossaryEntry, Read, ReadSummary, Token } from '@/lib/api/types';
import { joinTokens } from '@/lib/library/reads';

import type { Account } from './account';

export async function listReadIds(account: Account): Promise<string[]> {
  return (await account.getContent<ReadSummary[]>('/reads')).map(({ id }) => id);
}

/** The first published read, which the Library features for a new learner. */
export async function loadFirstRead(account: Account, language?: ExplanationLanguage): Promise<Read> {
  const [readId] = await listReadIds(account);
  return account.getContent<Read>(`/reads/${readId}`, language);
}

/** The tokens of the first sentence at the level with `variantIndex`. */
export function getOpeningSentence(read: Read, variantIndex = 0): Token[] {
  return read.variants[variantIndex]?.paragraphs[0]?.sentences[0] ?? [];
}

/** Taps the word at `tokenIndex` in the opening sentence of the lowest level, and returns its glossary entry. */
export async function tapOpeningWord(page: Page, read: Read, tokenIndex: number): Promise<GlossaryEntry> {
  const tokens = getOpeningSentence(read);
  const token = tokens[tokenIndex];
  const entry = token && read.glossary[token.entryIndex];
  if (!token || !entry) throw new Error(`Read "${read.id}" has no glossed token at index ${tokenIndex}.`);

  const name = joinTokens([token]);
  const earlierTokens = [...read.titleTokens, ...tokens.slice(0, tokenIndex)];
  const occurrenceIndex = earlierTokens.filter((other) => joinTokens([other]) === name).length;
  await page.getByRole('button', { name, exact: true }).nth(occurrenceIndex).click();
  return entry;
}

export function getPopover(page: Page): Locator {
  return page.getByRole('dialog');
}
