import { calculateTurnScore, getWordColor, isPassingScore } from '../grading';

it.each([
  [0.85, 'green'],
  [0.8499, 'yellow'],
  [0.6, 'yellow'],
  [0.5999, 'red'],
])('colors confidence %d %s', (confidence, color) => {
  expect(getWordColor(confidence)).toBe(color);
});

it('rounds a score half up', () => {
  expect(calculateTurnScore([1, 1, 0.7, 0].map((confidence) => ({ confidence })))).toBe(63);
});

it('passes at 60 and not below', () => {
  expect([59, 60].map(isPassingScore)).toEqual([false, true]);
});
