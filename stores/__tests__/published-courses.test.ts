import { canCheckChallenge, checkChallenge } from '@/lib/lesson/challenges';
import {
  buildLessonExercises,
  buildRoleplayExercises,
  type Exercise,
  isSpeakingExercise,
} from '@/lib/lesson/exercises';
import type { RunKind } from '@/lib/lesson/run';
import { findNextActivity } from '@/lib/progress/unlocking';
import { FakeServer } from '@/test/fake-server';
import { openTestLearner } from '@/test/open-test-learner';
import { loadPublishedContent } from '@/test/published-content';
import { solveChallenge } from '@/test/solve-challenge';

import type { Learner } from '../learner';

const { courses, lessons, roleplays } = loadPublishedContent();
const concepts = lessons.flatMap((lesson) => lesson.concepts);

async function playRun(
  { runs, recordings }: Learner,
  kind: RunKind,
  contentId: string,
  exercises: Exercise[],
) {
  await runs.openRun({ id: contentId, kind, contentId, exercises });
  for (const exercise of exercises) {
    if (exercise.type === 'use') {
      const { challenge, concept } = exercise;
      await runs.answerExercise(
        contentId,
        exercise.id,
        checkChallenge(challenge, solveChallenge(challenge), concept.strictForm).isCorrect,
      );
    }
    if (isSpeakingExercise(exercise)) {
      await recordings.addRecording(contentId, exercise, 'file:///recording.m4a');
      await recordings.scorePending();
    }
    await runs.completeExercise(contentId, exercise.id);
  }
  await recordings.deleteRecordings(recordings.collection.listItems().map(({ id }) => id));
}

it('plays every lesson and roleplay to its end, in the order that they unlock', async () => {
  const server = new FakeServer();
  const learner = await openTestLearner();
  const getProgress = () => learner.progress.store.getState().progress!;

  for (const course of courses) {
    for (
      let next = findNextActivity(getProgress(), course);
      next;
      next = findNextActivity(getProgress(), course)
    ) {
      const lesson = lessons.find(({ id }) => id === next?.lesson?.id);
      const roleplay = roleplays.find(({ id }) => id === next?.mission.roleplayId)!;
      if (lesson) await playRun(learner, 'lesson', lesson.id, buildLessonExercises(lesson, [], true));
      else await playRun(learner, 'roleplay', roleplay.id, buildRoleplayExercises(roleplay));
    }
  }
  await learner.progress.sync();

  expect(server.state.lessons.filter(({ score }) => score === 100)).toHaveLength(179);
  expect(server.state.roleplays.filter(({ score }) => score === 100)).toHaveLength(55);
});

it('accepts the published answer to every review challenge', () => {
  const unsolved = concepts.flatMap(({ reviews, strictForm }) =>
    reviews.filter(
      (challenge) => !checkChallenge(challenge, solveChallenge(challenge), strictForm).isCorrect,
    ),
  );

  expect(unsolved).toEqual([]);
});

it('lets the published answer to every challenge be submitted', () => {
  const challenges = concepts.flatMap(({ steps, reviews }) => [
    ...steps.flatMap((step) => (step.type === 'use' ? step.challenge : [])),
    ...reviews,
  ]);

  expect(challenges.filter((challenge) => !canCheckChallenge(challenge, solveChallenge(challenge)))).toEqual(
    [],
  );
});
