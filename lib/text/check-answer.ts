import { listFullForms } from './contractions';
import { splitWords } from './normalize';

export type AnswerCheck =
  | { isCorrect: true }
  /** `wrongIndex` equals the number of parts when the answer is right so far but incomplete. */
  | { isCorrect: false; wrongIndex: number };

interface Match {
  isComplete: boolean;
  matchedWordCount: number;
}

/** Each way to read the word at `index`: as written, or as one of its full forms. */
function listReadings(words: string[], index: number, isFormStrict: boolean): string[][] {
  const word = words[index];
  if (word === undefined) return [];
  return isFormStrict ? [[word]] : [[word], ...listFullForms(word, words[index + 1])];
}

function startsWithAt(words: string[], index: number, prefix: string[]): boolean {
  return prefix.every((word, offset) => words[index + offset] === word);
}

function matchWords(actual: string[], expected: string[], isFormStrict: boolean): Match {
  let actualIndex = 0;
  let expectedIndex = 0;
  while (actualIndex < actual.length) {
    const actualReadings = listReadings(actual, actualIndex, isFormStrict);
    const expectedReadings = listReadings(expected, expectedIndex, isFormStrict);
    const actualReading = actualReadings.find((words) => startsWithAt(expected, expectedIndex, words));
    const expectedReading = expectedReadings.find((words) => startsWithAt(actual, actualIndex, words));
    const sharesFullForm = actualReadings.some((words) =>
      expectedReadings.some((other) => other.join(' ') === words.join(' ')),
    );
    if (!actualReading && !expectedReading && !sharesFullForm) break;
    actualIndex += expectedReading?.length ?? 1;
    expectedIndex += actualReading?.length ?? 1;
  }
  return {
    isComplete: actualIndex === actual.length && expectedIndex === expected.length,
    matchedWordCount: actualIndex,
  };
}

/**
 * Compares `parts` (tiles, or typed words) with each accepted answer by text.
 * Contracted and full forms match each other unless `isFormStrict` is set.
 */
export function checkAnswer(
  parts: readonly string[],
  answers: readonly string[],
  isFormStrict = false,
): AnswerCheck {
  const wordsByPart = parts.map(splitWords);
  const matches = answers.map((answer) => matchWords(wordsByPart.flat(), splitWords(answer), isFormStrict));
  if (matches.some((match) => match.isComplete)) return { isCorrect: true };

  const partIndexByWord = wordsByPart.flatMap((words, partIndex) => words.map(() => partIndex));
  const matchedWordCount = Math.max(0, ...matches.map((match) => match.matchedWordCount));
  return { isCorrect: false, wrongIndex: partIndexByWord[matchedWordCount] ?? parts.length };
}
