import type { Challenge } from '../api/types';
import { type AnswerCheck, checkAnswer } from '../text/check-answer';

/** Checks the options or tiles at `selection`. An option must be the listed one, since the others are mistakes. */
export function checkChallenge(
  challenge: Challenge,
  selection: readonly number[],
  isFormStrict: boolean,
): AnswerCheck {
  const parts = selection.map((index) => challenge.options[index] ?? '');
  if (challenge.type === 'order') return checkAnswer(parts, challenge.answers, isFormStrict);
  return challenge.answers.includes(parts.join(' '))
    ? { isCorrect: true }
    : { isCorrect: false, wrongIndex: 0 };
}

function countWords(text: string): number {
  return text.trim().split(/\s+/).length;
}

/** The length of an ordering challenge's shortest answer. A clipped sentence is held back, not marked wrong. */
export function getMinimumWordCount({ answers }: Challenge): number {
  return Math.min(...answers.map(countWords));
}

export function canCheckChallenge(challenge: Challenge, selection: readonly number[]): boolean {
  if (selection.length === 0) return false;
  const text = selection.map((index) => challenge.options[index]).join(' ');
  return challenge.type !== 'order' || countWords(text) >= getMinimumWordCount(challenge);
}
