import type { NotebookEntry, TextRange } from '../api/types';
import { matchesSearch } from '../text/normalize';

/** The entries that match `query`, newest first. */
export function searchNotebook(entries: readonly NotebookEntry[], query: string): NotebookEntry[] {
  return entries
    .filter(({ word, meaning, sentence }) => matchesSearch(query, [word, meaning, sentence]))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** The range of `lemma`, or of a regular inflection of it, in `sentence`. Other forms give no range. */
export function findLemmaRanges(sentence: string, lemma: string): TextRange[] {
  const escapedLemma = lemma.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const suffix = lemma.length > 2 ? '(?:s|es|d|ed|ing)?' : '';
  const match = new RegExp(`\\b${escapedLemma}${suffix}\\b`, 'i').exec(sentence);
  return match ? [{ start: match.index, end: match.index + match[0].length }] : [];
}
