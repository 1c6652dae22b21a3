import * as fc from 'fast-check';

import { checkAnswer } from '../check-answer';
import { findDropIndex } from '../tiles';

function isAccepted(typed: string, answer: string, isFormStrict = false) {
  return checkAnswer(typed.split(' '), [answer], isFormStrict).isCorrect;
}

it.each([
  ['I’ll call', "I'll call."],
  ['I will call', "I'll call."],
  ["I'll call", 'I will call.'],
  ['ＰＬＥＡＳＥ　  call', 'Please call.'],
  ['I cannot come', "I can't come."],
  ['I would like it', "I'd like it."],
  ['It has been sent', "It's been sent."],
  ['send a follow up', 'Send a follow-up.'],
])('accepts "%s" for "%s"', (typed, answer) => {
  expect(isAccepted(typed, answer)).toBe(true);
});

it.each([
  ['Ill call', "I'll call."],
  ['I had like it', "I'd like it."],
  ['Maya is desk', "Maya's desk"],
  ["Yes, I'm", 'Yes, I am.'],
  ['Please call me', 'Please call.'],
  ['', 'Please call.'],
])('refuses "%s" for "%s"', (typed, answer) => {
  expect(isAccepted(typed, answer)).toBe(false);
});

it('refuses the full form when the contraction is the concept', () => {
  expect(isAccepted('I am Maya', "I'm Maya.", true)).toBe(false);
});

it('points at the first wrong part, by the closest answer', () => {
  const check = checkAnswer(
    ['Can', 'we move', 'meeting', 'the'],
    ['Could we move the meeting?', 'Can we move the meeting?'],
  );

  expect(check).toEqual({ isCorrect: false, wrongIndex: 2 });
});

it('points past the end of an incomplete answer', () => {
  expect(checkAnswer(['Please'], ['Please call.'])).toEqual({ isCorrect: false, wrongIndex: 1 });
});

it('accepts any text as its own answer', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(checkAnswer([text], [text]).isCorrect).toBe(true);
    }),
    { seed: 1 },
  );
});

it('drops a tile between the tiles on the line under the finger', () => {
  const tiles = [
    { x: 0, y: 0 },
    { x: 60, y: 0 },
    { x: 0, y: 60 },
    { x: 60, y: 60 },
  ].map((point) => ({ ...point, width: 50, height: 46 }));

  expect(findDropIndex(tiles, { x: 55, y: 80 })).toBe(3);
});
