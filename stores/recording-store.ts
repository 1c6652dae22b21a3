import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { ApiClient } from '@/lib/api/client';
import { isPermanentError } from '@/lib/api/errors';
import { createAttempt, uploadRecording } from '@/lib/api/speech';
import { getSpeechTarget, type SpeakingExercise } from '@/lib/lesson/exercises';
import type { RunRecording } from '@/lib/lesson/run';
import { createRetryLoop } from '@/lib/sync/retry-loop';
import type { FileStorage } from '@/services/file-storage';

import type { Collection } from './collection';

interface RecordingStoreOptions {
  recordings: Collection<RunRecording>;
  client: ApiClient;
  files: FileStorage;
  directory: string;
  /** Called with the server's answer to a recording. It must save the recording. */
  onResult: (recording: RunRecording) => Promise<void>;
}

/** The learner's recordings, and the queue that scores the pending ones. */
export interface RecordingStore {
  collection: Collection<RunRecording>;
  addRecording(runId: string, exercise: SpeakingExercise, uri: string): Promise<void>;
  getRecordingUri(id: string): Promise<string | null>;
  deleteRecordings(ids: readonly string[]): Promise<void>;
  markLateScoresSeen(): Promise<void>;
  scorePending(): Promise<void>;
  stop(): void;
}

export function createRecordingStore(options: RecordingStoreOptions): RecordingStore {
  const { recordings, client, files, directory, onResult } = options;
  const scoringLoop = createRetryLoop(scoreQueue);

  function getPath(id: string): string {
    return `${directory}/recordings/${id}.m4a`;
  }

  async function uploadAudio(recording: RunRecording): Promise<string | null> {
    const audio = await files.getRecordingUpload(getPath(recording.id));
    if (!audio) return null;
    const { audioKey } = await uploadRecording(client, recording.id, audio);
    void recordings.saveItem(recording.id, { ...recording, audioKey });
    return audioKey;
  }

  async function scoreRecording(recording: RunRecording): Promise<RunRecording> {
    try {
      const audioKey = recording.audioKey ?? (await uploadAudio(recording));
      if (audioKey === null) return { ...recording, status: 'failed' };
      const attempt = await createAttempt(client, { audioKey, ...recording.target });
      return { ...recording, status: attempt.outcome, attempt };
    } catch (error) {
      if (isPermanentError(error)) return { ...recording, status: 'failed' };
      throw error;
    }
  }

  /** Newest first, so that a backlog never delays the recording that is on screen. */
  function findNextRecording(deferredIds: string[]): RunRecording | undefined {
    return recordings
      .listItems()
      .filter(({ id, status }) => status === 'pending' && !deferredIds.includes(id))
      .sort((first, second) => second.createdAt - first.createdAt)[0];
  }

  async function scoreQueue(): Promise<void> {
    const deferredIds: string[] = [];
    let recording = findNextRecording(deferredIds);
    while (recording && onlineManager.isOnline()) {
      try {
        await onResult(await scoreRecording(recording));
      } catch {
        deferredIds.push(recording.id);
      }
      recording = findNextRecording(deferredIds);
    }
    if (deferredIds.length > 0) throw new Error(`${deferredIds.length} recordings could not be scored.`);
  }

  return {
    collection: recordings,
    async addRecording(runId, exercise, uri) {
      const id = randomUUID();
      await files.moveFile(uri, getPath(id));
      // `createdAt` orders the recordings, so it increases even if the phone's clock is set back.
      const createdAt = Math.max(Date.now(), ...recordings.listItems().map((other) => other.createdAt + 1));
      await recordings.saveItem(id, {
        id,
        runId,
        exerciseId: exercise.id,
        target: getSpeechTarget(exercise),
        createdAt,
        status: 'pending',
      });
      void scoringLoop.trigger();
    },
    getRecordingUri: (id) => files.getUri(getPath(id)),
    async deleteRecordings(ids) {
      await Promise.all(ids.map((id) => files.deleteFile(getPath(id))));
      await recordings.deleteItems(ids);
    },
    async markLateScoresSeen() {
      const unseen = recordings.listItems().filter(({ isUnseen }) => isUnseen);
      await Promise.all(
        unseen.map((recording) => recordings.saveItem(recording.id, { ...recording, isUnseen: false })),
      );
    },
    scorePending: scoringLoop.trigger,
    stop: scoringLoop.stop,
  };
}
