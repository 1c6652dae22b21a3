import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { type ApiClient, createAuthenticatedClient } from '@/lib/api/client';
import type { Session } from '@/lib/api/types';
import type { Run, RunRecording } from '@/lib/lesson/run';
import { openUpdateSocket } from '@/lib/sync/update-socket';
import type { Services } from '@/services/services';

import { type Collection, createLearnerStorage, type LearnerStorage } from './collection';
import { createDownloadStore, type Download, type DownloadStore } from './download-store';
import { openProgressStore, type ProgressStore } from './progress-store';
import { createQueryClient } from './query-client';
import { createRecordingStore, type RecordingStore } from './recording-store';
import { createRunStore, type RunStore } from './run-store';

/** Everything that belongs to one signed-in learner. Nothing in it is shared with another account. */
export interface Learner {
  user: Session['user'];
  client: ApiClient;
  queryClient: QueryClient;
  storage: LearnerStorage;
  progress: ProgressStore;
  runs: RunStore;
  recordings: RecordingStore;
  downloads: DownloadStore;
  /** Instants in epoch milliseconds that this phone remembers, by name. */
  timestamps: Collection<number>;
  /** Starts syncing, scoring and live updates. Returns the function that stops them for good. */
  start(): () => void;
  deleteLocalData(): Promise<void>;
}

async function deleteObsoleteRuns({ runs, recordings }: Learner): Promise<void> {
  const runIds = runs.listObsoleteRuns().map(({ id }) => id);
  const obsolete = recordings.collection.listItems().filter(({ runId }) => runIds.includes(runId));
  await recordings.deleteRecordings(obsolete.map(({ id }) => id));
  await runs.collection.deleteItems(runIds);
}

function startBackgroundWork(learner: Learner, apiUrl: string, token: string): () => void {
  let closeSocket: (() => void) | undefined;

  function sendQueues(): void {
    void learner.progress.sync();
    void learner.recordings.scorePending();
  }

  function reconnect(): void {
    closeSocket?.();
    closeSocket = undefined;
    if (!onlineManager.isOnline() || AppState.currentState === 'background') return;
    sendQueues();
    closeSocket = openUpdateSocket({ apiUrl, token, onUpdate: sendQueues });
  }

  reconnect();
  const unsubscribeFromNetwork = onlineManager.subscribe(reconnect);
  const appStateSubscription = AppState.addEventListener('change', reconnect);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    closeSocket?.();
    learner.progress.stop();
    learner.recordings.stop();
  };
}

/** Loads the learner's data from the phone. It makes no request. */
export async function openLearner(
  { apiUrl, files }: Pick<Services, 'apiUrl' | 'files'>,
  { token, user }: Session,
  onUnauthorized: () => void,
): Promise<Learner> {
  const directory = `learners/${user.id}`;
  const client = createAuthenticatedClient(apiUrl, token, onUnauthorized);
  const storage = createLearnerStorage(user.id);
  const [progress, runs, recordings, downloads, timestamps] = await Promise.all([
    openProgressStore(storage, client),
    storage.openCollection<Run>('runs'),
    storage.openCollection<RunRecording>('recordings'),
    storage.openCollection<Download>('downloads'),
    storage.openCollection<number>('timestamps'),
  ]);
  const runStore = createRunStore(runs, recordings, progress);

  const learner: Learner = {
    user,
    client,
    queryClient: createQueryClient(files, directory),
    storage,
    progress,
    runs: runStore,
    recordings: createRecordingStore({
      recordings,
      client,
      files,
      directory,
      onResult: runStore.applyRecordingResult,
    }),
    downloads: createDownloadStore({ downloads, client, apiUrl, files, directory }),
    timestamps,
    start: () => startBackgroundWork(learner, apiUrl, token),
    async deleteLocalData() {
      await Promise.all([storage.deleteAll(), files.deleteDirectory(directory)]);
    },
  };
  // A file that cannot be deleted now must not block the launch; the next launch tries again.
  await Promise.allSettled([deleteObsoleteRuns(learner), learner.downloads.deleteTemporaryFiles()]);
  return learner;
}
