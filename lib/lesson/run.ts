import type { Attempt, AttemptRequest, AttemptWord } from '../api/types';
import { calculateTurnScore, getWordColor, isPassingScore } from '../speech/grading';
import { trimPunctuation } from '../text/normalize';
import { type Exercise, isSpeakingExercise } from './exercises';

export type RunKind = 'lesson' | 'roleplay' | 'review' | 'drill';

/** One pass through a lesson, a roleplay, a review or a drill. */
export interface Run {
  id: string;
  kind: RunKind;
  /** The lesson's or roleplay's id, the drill's phoneme, or "review". */
  contentId: string;
  exercises: Exercise[];
  /** The current exercise. It equals the number of exercises once the run is finished. */
  index: number;
  /** Wrong answers and hints, by exercise id. */
  missCounts: Record<string, number>;
  skippedIds: string[];
  /** Set when the run finishes. */
  finish?: RunFinish;
}

/** The learner's standing just before the run finished, which Results compares with the present. */
export interface RunFinish {
  isFirstCompletion: boolean;
  previousStreak: number;
  previousBadgeIds: string[];
}

export interface RunRecording {
  id: string;
  runId: string;
  exerciseId: string;
  target: Omit<AttemptRequest, 'audioKey'>;
  createdAt: number;
  /** "failed" means that the server refused the recording. */
  status: 'pending' | 'failed' | Attempt['outcome'];
  audioKey?: string;
  attempt?: Attempt;
  /** The score arrived after the learner had moved on, and has not been shown yet. */
  isUnseen?: boolean;
}

export type ScoredRecording = RunRecording & { attempt: Attempt; score: number };

export interface SpeakingProgress {
  latest: RunRecording | undefined;
  first: ScoredRecording | undefined;
  best: ScoredRecording | undefined;
  /** Scored recordings and hints. Silence, noise and errors do not count. */
  attemptCount: number;
  isPassed: boolean;
  isPending: boolean;
}

const MAX_ATTEMPT_COUNT = 3;
const RETRIED_CHALLENGE_SCORE = 50;
const MAX_PRACTICE_WORD_COUNT = 6;

export function isRunFinished(run: Run): boolean {
  return run.index >= run.exercises.length;
}

export function isResumable(run: Run): boolean {
  return (run.kind === 'lesson' || run.kind === 'roleplay') && !isRunFinished(run);
}

export function findResumableRun(runs: readonly Run[], contentId: string): Run | undefined {
  return runs.find((run) => run.contentId === contentId && isResumable(run));
}

export function getScoredRecording(recording: RunRecording): ScoredRecording | undefined {
  if (recording.status !== 'scored' || !recording.attempt) return undefined;
  return { ...recording, attempt: recording.attempt, score: calculateTurnScore(recording.attempt.words) };
}

export function getSpeakingProgress(
  run: Run,
  recordings: readonly RunRecording[],
  exerciseId: string,
): SpeakingProgress {
  const newestFirst = recordings
    .filter((recording) => recording.runId === run.id && recording.exerciseId === exerciseId)
    .sort((first, second) => second.createdAt - first.createdAt);
  const scored = newestFirst.flatMap((recording) => getScoredRecording(recording) ?? []);
  const best = [...scored].sort((first, second) => second.score - first.score)[0];
  return {
    latest: newestFirst[0],
    first: scored.at(-1),
    best,
    attemptCount: scored.length + (run.missCounts[exerciseId] ?? 0),
    isPassed: best !== undefined && isPassingScore(best.score),
    isPending: newestFirst.some((recording) => recording.status === 'pending'),
  };
}

export function canLeaveSpeakingExercise(progress: SpeakingProgress): boolean {
  return progress.isPassed || progress.isPending || progress.attemptCount >= MAX_ATTEMPT_COUNT;
}

function hasPendingRecordings(run: Run, recordings: readonly RunRecording[]): boolean {
  return recordings.some((recording) => recording.runId === run.id && recording.status === 'pending');
}

function calculateExerciseScore(run: Run, recordings: readonly RunRecording[], exercise: Exercise): number {
  if (exercise.type === 'use') return run.missCounts[exercise.id] ? RETRIED_CHALLENGE_SCORE : 100;
  return getSpeakingProgress(run, recordings, exercise.id).best?.score ?? 0;
}

/** The mean of the checked exercises, without a lesson's opening reviews. Null while recordings are pending. */
export function calculateRunScore(run: Run, recordings: readonly RunRecording[]): number | null {
  if (hasPendingRecordings(run, recordings)) return null;
  const scores = run.exercises
    .filter((exercise) => exercise.type === 'use' || isSpeakingExercise(exercise))
    .filter((exercise) => run.kind !== 'lesson' || !exercise.dueAt)
    .map((exercise) => calculateExerciseScore(run, recordings, exercise));
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / Math.max(1, scores.length));
}

/** The reviews that were right on the first try. */
export function countCorrectReviews(run: Run, recordings: readonly RunRecording[]): number {
  return run.exercises.filter((exercise) => {
    if (!exercise.dueAt || run.missCounts[exercise.id]) return false;
    const { first } = getSpeakingProgress(run, recordings, exercise.id);
    return exercise.type === 'use' || (first !== undefined && isPassingScore(first.score));
  }).length;
}

/** Which of the run's items is current, counting from 1. A concept's five steps are one item. */
export function getItemPosition(run: Run): { position: number; total: number } {
  const isItemStart = (exercise: Exercise): boolean =>
    run.kind !== 'lesson' || exercise.type === 'meet' || exercise.dueAt !== undefined;
  return {
    position: run.exercises.slice(0, run.index + 1).filter(isItemStart).length,
    total: run.exercises.filter(isItemStart).length,
  };
}

/** The distinct words that were not green in the run's best recordings, worst first. */
export function listPracticeWords(run: Run, recordings: readonly RunRecording[]): AttemptWord[] {
  const words = run.exercises
    .flatMap((exercise) => getSpeakingProgress(run, recordings, exercise.id).best?.attempt.words ?? [])
    .filter((word) => word.status === 'matched' && getWordColor(word.confidence) !== 'green')
    .map((word) => ({ ...word, word: trimPunctuation(word.word) }))
    .sort((first, second) => first.confidence - second.confidence);
  const keys = words.map((word) => word.word.toLowerCase());
  return words
    .filter((_, index) => keys.indexOf(keys[index] ?? '') === index)
    .slice(0, MAX_PRACTICE_WORD_COUNT);
}

/** Replaces saved exercises with their current text, for example after a change of language. */
export function refreshExercises(run: Run, currentExercises: readonly Exercise[]): Run {
  const exercises = run.exercises.map(
    (saved) => currentExercises.find((current) => current.id === saved.id && !current.dueAt) ?? saved,
  );
  return { ...run, exercises };
}
