import type { AttemptWord } from '../api/types';

export type WordColor = 'green' | 'yellow' | 'red';

const GREEN_THRESHOLD = 0.85;
const YELLOW_THRESHOLD = 0.6;
const PASS_SCORE = 60;
const POINTS: Record<WordColor, number> = { green: 100, yellow: 50, red: 0 };

export const MIN_RECORDING_MS = 1000;
export const MAX_RECORDING_MS = 30_000;
/** Captured after release, since learners let go on the last syllable. */
export const RECORDING_TAIL_MS = 300;

export function getWordColor(confidence: number): WordColor {
  if (confidence >= GREEN_THRESHOLD) return 'green';
  return confidence >= YELLOW_THRESHOLD ? 'yellow' : 'red';
}

/** The percentage of green words plus half the percentage of yellow words, rounded half up. */
export function calculateTurnScore(words: readonly Pick<AttemptWord, 'confidence'>[]): number {
  if (words.length === 0) return 0;
  const points = words.reduce((sum, word) => sum + POINTS[getWordColor(word.confidence)], 0);
  return Math.round(points / words.length);
}

export function isPassingScore(score: number): boolean {
  return score >= PASS_SCORE;
}

export function countGreenWords(words: readonly AttemptWord[]): number {
  return words.filter((word) => getWordColor(word.confidence) === 'green').length;
}

/** Whether a negation or a number is red, so that a listener may have understood something else. */
export function hasMeaningError(words: readonly AttemptWord[]): boolean {
  return words.some((word) => word.changesMeaning && getWordColor(word.confidence) === 'red');
}
