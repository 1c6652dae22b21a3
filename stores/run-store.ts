import type { Exercise } from '@/lib/lesson/exercises';
import {
  getSpeakingProgress,
  isResumable,
  isRunFinished,
  refreshExercises,
  type Run,
  type RunFinish,
  type RunRecording,
} from '@/lib/lesson/run';
import {
  isRecordingLate,
  listCompletionEvents,
  listFirstAnswerEvents,
  listNeedsReviewEvents,
  listRecordingEvents,
} from '@/lib/lesson/run-events';
import { getCurrentStreak } from '@/lib/progress/rewards';
import { isLessonDone, isRoleplayDone } from '@/lib/progress/unlocking';
import type { LearnerEvent } from '@/lib/sync/events';

import type { Collection } from './collection';
import type { ProgressStore } from './progress-store';

/** Each action names its exercise and is ignored unless that exercise is current, so a double tap acts once. */
export interface RunStore {
  collection: Collection<Run>;
  /** Resumes the run with the plan's id, or starts it. */
  openRun(plan: Pick<Run, 'id' | 'kind' | 'contentId' | 'exercises'>): Promise<void>;
  answerExercise(runId: string, exerciseId: string, isCorrect: boolean): Promise<void>;
  completeExercise(runId: string, exerciseId: string): Promise<void>;
  /** Marks a speaking exercise for review. A roleplay stays at the turn; other runs move on. */
  skipExercise(runId: string, exerciseId: string): Promise<void>;
  /** Leaves a run before its end. */
  closeRun(runId: string): Promise<void>;
  applyRecordingResult(recording: RunRecording): Promise<void>;
  /** Runs that can neither be resumed nor receive or show a late score. */
  listObsoleteRuns(): Run[];
}

export function createRunStore(
  runs: Collection<Run>,
  recordings: Collection<RunRecording>,
  progressStore: ProgressStore,
): RunStore {
  /** The events are written first, so a crash between the writes repeats a step and never loses one. */
  async function saveRun(run: Run, events: LearnerEvent[]): Promise<void> {
    await Promise.all([progressStore.recordEvents(...events), runs.saveItem(run.id, run)]);
  }

  function sendOutbox(): void {
    if (progressStore.outbox.listItems().length > 0) void progressStore.sync();
  }

  function findCurrent(runId: string, exerciseId: string): { run: Run; exercise: Exercise } | undefined {
    const run = runs.getItem(runId);
    const exercise = run?.exercises[run.index];
    return run && exercise?.id === exerciseId ? { run, exercise } : undefined;
  }

  function describeFinish({ contentId }: Run): RunFinish | undefined {
    const { progress } = progressStore.store.getState();
    if (!progress) return undefined;
    return {
      isFirstCompletion: !isLessonDone(progress, contentId) && !isRoleplayDone(progress, contentId),
      previousStreak: getCurrentStreak(progress.gamification, progressStore.getNow()),
      previousBadgeIds: progress.badges.map(({ badgeId }) => badgeId),
    };
  }

  async function advanceRun(run: Run, exercise: Exercise): Promise<void> {
    const events = listNeedsReviewEvents(run, recordings.listItems(), exercise);
    const nextRun = { ...run, index: run.index + 1 };
    if (!isRunFinished(nextRun)) return saveRun(nextRun, events);
    const completionEvents = listCompletionEvents(nextRun, recordings.listItems());
    await saveRun({ ...nextRun, finish: describeFinish(run) }, [...events, ...completionEvents]);
    // The completion event starts a sync. A drill has none.
    if (completionEvents.length === 0) sendOutbox();
  }

  return {
    collection: runs,
    async openRun(plan) {
      const savedRun = runs.getItem(plan.id);
      const newRun = { ...plan, index: 0, missCounts: {}, skippedIds: [] };
      await runs.saveItem(plan.id, savedRun ? refreshExercises(savedRun, plan.exercises) : newRun);
    },
    async answerExercise(runId, exerciseId, isCorrect) {
      const current = findCurrent(runId, exerciseId);
      if (!current) return;
      const { run, exercise } = current;
      const isFirstAnswer = getSpeakingProgress(run, recordings.listItems(), exerciseId).attemptCount === 0;
      const missCount = (run.missCounts[exerciseId] ?? 0) + (isCorrect ? 0 : 1);
      await saveRun(
        { ...run, missCounts: { ...run.missCounts, [exerciseId]: missCount } },
        isFirstAnswer ? listFirstAnswerEvents(exercise, isCorrect) : [],
      );
    },
    async completeExercise(runId, exerciseId) {
      const current = findCurrent(runId, exerciseId);
      if (current) await advanceRun(current.run, current.exercise);
    },
    async skipExercise(runId, exerciseId) {
      const current = findCurrent(runId, exerciseId);
      if (!current) return;
      const { run, exercise } = current;
      if (run.kind === 'roleplay')
        await saveRun(run, listNeedsReviewEvents(run, recordings.listItems(), exercise));
      else await advanceRun({ ...run, skippedIds: [...run.skippedIds, exerciseId] }, exercise);
    },
    async closeRun(runId) {
      const run = runs.getItem(runId);
      if (run?.kind === 'lesson' && isResumable(run)) {
        const stepIndex = run.exercises.slice(0, run.index).filter(({ dueAt }) => !dueAt).length;
        await progressStore.recordEvents({ type: 'lessonProgressed', lessonId: run.contentId, stepIndex });
      } else {
        sendOutbox();
      }
    },
    async applyRecordingResult(recording) {
      const run = runs.getItem(recording.runId);
      const others = recordings.listItems().filter(({ id }) => id !== recording.id);
      const events = run ? listRecordingEvents(run, [...others, recording], recording) : [];
      const isUnseen = run !== undefined && isRecordingLate(run, recording);
      await Promise.all([
        progressStore.recordEvents(...events),
        recordings.saveItem(recording.id, { ...recording, isUnseen }),
      ]);
      if (isUnseen) sendOutbox();
    },
    listObsoleteRuns() {
      const awaited = recordings
        .listItems()
        .filter(({ status, isUnseen }) => status === 'pending' || isUnseen);
      return runs
        .listItems()
        .filter((run) => !isResumable(run) && !awaited.some(({ runId }) => runId === run.id));
    },
  };
}
