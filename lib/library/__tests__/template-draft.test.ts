import { createDraft, createTemplate } from '@/test/library-factories';

import { buildDocumentText, checkSentence, listBuiltSentences, splitTypedWords } from '../template-draft';
import { addExampleValues } from '../template-fields';

const TEMPLATE = createTemplate();
const VALUES = addExampleValues(TEMPLATE, new Map());
const SENTENCE = {
  target: "I'll be away on {date}.",
  accepted: ["On {date}, I'll be away."],
  tiles: [],
  cue: '',
  startsParagraph: false,
};

function checkTypedText(text: string) {
  return checkSentence(splitTypedWords(text), SENTENCE, VALUES);
}

test.each([
  'I’ll be away on March 3.',
  'Ｉ＇ｌｌ　ｂｅ　ａｗａｙ　ｏｎ　Ｍａｒｃｈ　３',
  "i'LL BE away on march 3",
  "  I'll   be away\non March 3 ",
  'I will be away on March 3',
])('%j is accepted as the clean target', (text) => {
  expect(checkTypedText(text)).toEqual({ isCorrect: true, wording: SENTENCE.target });
});

test('a listed rewording is kept as the learner worded it', () => {
  expect(checkTypedText("on march 3 i'll be away")).toEqual({
    isCorrect: true,
    wording: SENTENCE.accepted[0],
  });
});

test.each([
  ['Ill be away on March 3', 0],
  ["I'll be away in March 3", 3],
  ["On March 3 I'll being away", 4],
  ["I'll be away", 3],
])('%j is wrong from word index %i', (text, wrongIndex) => {
  expect(checkTypedText(text)).toEqual({ isCorrect: false, wrongIndex });
});

test('a merged draft with a gap resumes at the gap', () => {
  expect(listBuiltSentences(createDraft(0, { sentences: ['Hi,', '', 'Thanks.'] }), 4)).toEqual(['Hi,']);
});

test('the document has its paragraphs, and the sender under the sign-off', () => {
  expect(buildDocumentText(TEMPLATE, createDraft(4).sentences, VALUES)).toBe(
    "Hi Maya,\n\nI'll be away on March 3. Thank you.\n\nBest,\nLinh",
  );
});
