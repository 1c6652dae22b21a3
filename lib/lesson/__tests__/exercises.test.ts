import { createConcept, createLesson } from '@/test/content-factories';
import { createKnowledgeItem } from '@/test/state-factories';

import { buildLessonExercises, buildReviewExercise } from '../exercises';

function createDueConcept(id: string, lastChallengeId: string | null = null, lessonId = 'earlier-lesson') {
  return { concept: createConcept(id, lessonId), item: createKnowledgeItem(id, { lastChallengeId }) };
}

it('runs the five steps in order', () => {
  const exercises = buildLessonExercises(createLesson('lesson'), [], true);

  expect(exercises.map(({ type }) => type)).toEqual(['meet', 'hear', 'use', 'react', 'own']);
});

it('opens a lesson with at most three due items', () => {
  const dueConcepts = ['a', 'b', 'c', 'd'].map((id) => createDueConcept(id));

  const exercises = buildLessonExercises(createLesson('lesson'), dueConcepts, true);

  expect(exercises.slice(0, 4).map(({ id }) => id)).toEqual([
    'a-review-1',
    'b-review-1',
    'c-review-1',
    'lesson-concept-meet',
  ]);
});

it("does not review a replayed lesson's own concepts", () => {
  const exercises = buildLessonExercises(
    createLesson('lesson'),
    [createDueConcept('a', null, 'lesson')],
    true,
  );

  expect(exercises).toHaveLength(5);
});

it.each([
  [null, 'a-review-1'],
  ['a-review-1', 'a-review-2'],
  ['a-review-2', 'a-own'],
  ['a-own', 'a-review-1'],
])('reviews after %s with %s', (lastChallengeId, expectedId) => {
  expect(buildReviewExercise(createDueConcept('a', lastChallengeId), true).id).toBe(expectedId);
});

it('leaves Own out of the rotation while speaking is skipped', () => {
  expect(buildReviewExercise(createDueConcept('a', 'a-review-2'), false).id).toBe('a-review-1');
});
