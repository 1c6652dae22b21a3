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
