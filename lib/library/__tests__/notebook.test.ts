import { createNotebookEntry } from '@/test/library-factories';
import { addDays } from '@/test/state-factories';

import { findLemmaRanges, searchNotebook } from '../notebook';

test('lists the newest entry first', () => {
  const entries = [createNotebookEntry('old'), createNotebookEntry('new', { createdAt: addDays(0) })];

  expect(searchNotebook(entries, '').map(({ word }) => word)).toEqual(['new', 'old']);
});

test('finds an entry by its meaning, without diacritics', () => {
  const entry = createNotebookEntry('defect', { meaning: 'lỗi' });

  expect(searchNotebook([createNotebookEntry('line'), entry], 'loi')).toEqual([entry]);
});

test.each([
  ['Defects cost money.', 'defect', ['Defects']],
  ['Ask about a plan.', 'a', ['a']],
  ['We follow up today.', 'follow up', ['follow up']],
  ['She went home.', 'go', []],
  ['We use C.', 'C++ (', []],
])('in "%s", the lemma "%s" marks %j', (sentence, lemma, expected) => {
  expect(findLemmaRanges(sentence, lemma).map(({ start, end }) => sentence.slice(start, end))).toEqual(
    expected,
  );
});
