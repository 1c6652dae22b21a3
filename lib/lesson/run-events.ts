import { countGreenWords, isPassingScore } from '../speech/grading';
import type { LearnerEvent } from '../sync/events';
import { type Exercise, isSpeakingExercise } from './exercises';
import {
  calculateRunScore,
  getScoredRecording,
  getSpeakingProgress,
  isRunFinished,
  type Run,
  type RunRecording,
} from './run';

/** The event for the first answer to `exercise`. Only reviews have one. */
export function listFirstAnswerEvents(exercise: Exercise, correct: boolean): LearnerEvent[] {
  const { id: challengeId, dueAt } = exercise;
  if (!dueAt) return [];
  return exercise.conceptIds.map((conceptId) => ({
    type: 'reviewAnswered',
    conceptId,
    dueAt,
    challengeId,
    correct,
  }));
}

/** Makes the concepts of a failed or skipped exercise due now. A review's own answer schedules its concept. */
export function listNeedsReviewEvents(
  run: Run,
  recordings: readonly RunRecording[],
  exercise: Exercise,
): LearnerEvent[] {
  if (!isSpeakingExercise(exercise) || exercise.dueAt || exercise.conceptIds.length === 0) return [];
  const { isPassed, isPending } = getSpeakingProgress(run, recordings, exercise.id);
  return isPassed || isPending ? [] : [{ type: 'conceptsFlagged', conceptIds: exercise.conceptIds }];
}

export function listCompletionEvents(run: Run, recordings: readonly RunRecording[]): LearnerEvent[] {
  const score = calculateRunScore(run, recordings);
  switch (run.kind) {
    case 'lesson':
      return [{ type: 'lessonCompleted', lessonId: run.contentId, score }];
    case 'roleplay':
      return [{ type: 'roleplayCompleted', roleplayId: run.contentId, score }];
    case 'review': {
      const itemCount = run.exercises.length - run.skippedIds.length;
      return itemCount > 0 ? [{ type: 'reviewCompleted', itemCount }] : [];
    }
    case 'drill':
      return [];
  }
}

function listLateScoreEvents(run: Run, recordings: readonly RunRecording[]): LearnerEvent[] {
  const score = calculateRunScore(run, recordings);
  if (!isRunFinished(run) || score === null) return [];
  if (run.kind === 'lesson') return [{ type: 'lessonScored', lessonId: run.contentId, score }];
  if (run.kind === 'roleplay') return [{ type: 'roleplayScored', roleplayId: run.contentId, score }];
  return [];
}

export function isRecordingLate(run: Run, recording: RunRecording): boolean {
  return run.exercises[run.index]?.id !== recording.exerciseId;
}

/** The events that follow from the server's answer to `recording`, which `recordings` already includes. */
export function listRecordingEvents(
  run: Run,
  recordings: readonly RunRecording[],
  recording: RunRecording,
): LearnerEvent[] {
  const exercise = run.exercises.find(({ id }) => id === recording.exerciseId);
  if (!exercise) return [];
  const isLate = isRecordingLate(run, recording);
  const scored = getScoredRecording(recording);
  const events: LearnerEvent[] = [];

  if (scored) {
    const { words } = scored.attempt;
    // Sharing the recording's id keeps the event single if the app restarts and scores it again.
    events.push({
      id: recording.id,
      type: 'speechScored',
      score: scored.score,
      wordCount: words.length,
      greenWordCount: countGreenWords(words),
    });
    const isCorrect = isPassingScore(scored.score);
    const isFirstAttempt = getSpeakingProgress(run, recordings, exercise.id).attemptCount === 1;
    if (isFirstAttempt && (isCorrect || !isLate)) events.push(...listFirstAnswerEvents(exercise, isCorrect));
  }
  if (isLate) {
    events.push(...listNeedsReviewEvents(run, recordings, exercise), ...listLateScoreEvents(run, recordings));
  }
  return events;
}
