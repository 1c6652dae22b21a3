import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand';

import type { ApiClient } from '@/lib/api/client';
import { sendEvents } from '@/lib/api/progress';
import type { LearnerState, SyncEvent, SyncResult } from '@/lib/api/types';
import { applyEvents, type Progress } from '@/lib/sync/apply-events';
import type { LearnerEvent } from '@/lib/sync/events';
import { createRetryLoop } from '@/lib/sync/retry-loop';

import type { Collection, LearnerStorage } from './collection';

const BATCH_SIZE = 200;
/** Events from the middle of a run go with the sync at its end, so a lesson costs one request. */
const MID_RUN_EVENT_TYPES: SyncEvent['type'][] = ['speechScored', 'reviewAnswered', 'conceptsFlagged'];
const MID_RUN_SYNC_DELAY_MS = 10 * 60_000;
const SNAPSHOT_ID = 'latest';
/** A smaller difference between the clocks is mostly request latency. */
const MIN_CLOCK_OFFSET_MS = 60_000;

interface Snapshot {
  state: LearnerState;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The server's time when `state` was received. */
  syncedAt: number;
}

interface ProgressState {
  /** Null until the first sync on this phone. */
  progress: Progress | null;
  hasSyncError: boolean;
}

export interface RejectedEvent {
  event: SyncEvent;
  code: string;
}

export interface ProgressStore {
  store: StoreApi<ProgressState>;
  outbox: Collection<SyncEvent>;
  rejectedEvents: Collection<RejectedEvent>;
  /** The present in epoch milliseconds, corrected for a wrong clock on the phone. */
  getNow(): number;
  getSyncedAt(): number;
  /** Shows the events' effect at once, saves them, and syncs in the background. */
  recordEvents(...events: LearnerEvent[]): Promise<void>;
  retryRejectedEvents(): Promise<void>;
  /** Sends the outbox and fetches the state. It never rejects: a failure is retried with backoff. */
  sync(): Promise<void>;
  stop(): void;
}

export async function openProgressStore(storage: LearnerStorage, client: ApiClient): Promise<ProgressStore> {
  const [snapshots, outbox, rejectedEvents] = await Promise.all([
    storage.openCollection<Snapshot>('snapshot'),
    storage.openCollection<SyncEvent>('outbox'),
    storage.openCollection<RejectedEvent>('rejected'),
  ]);
  let snapshot = snapshots.getItem(SNAPSHOT_ID);
  let lastEventTime = findLastEventTime();
  const store = createStore<ProgressState>(() => ({ progress: buildProgress(), hasSyncError: false }));
  const syncLoop = createRetryLoop(syncOutbox);

  function listUnsentEvents(): SyncEvent[] {
    return outbox
      .listItems()
      .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
  }

  /** The latest instant of any event that the phone knows of, sent or not. */
  function findLastEventTime(): number {
    const unsentTimes = outbox.listItems().map(({ occurredAt }) => Date.parse(occurredAt));
    return Math.max(snapshot?.syncedAt ?? 0, ...unsentTimes);
  }

  function buildProgress(): Progress | null {
    return snapshot ? applyEvents(snapshot.state, listUnsentEvents()) : null;
  }

  function getNow(): number {
    return Date.now() + (snapshot?.clockOffsetMs ?? 0);
  }

  function addEnvelope(event: LearnerEvent): SyncEvent {
    // The latest instant wins a merge, so instants increase even if the phone's clock is set back.
    lastEventTime = Math.max(getNow(), lastEventTime + 1);
    return {
      ...event,
      id: event.id ?? randomUUID(),
      occurredAt: new Date(lastEventTime).toISOString(),
      timezone: getCalendars()[0].timeZone ?? 'UTC',
    };
  }

  async function enqueueEvents(events: SyncEvent[]): Promise<void> {
    if (events.length === 0) return;
    const writes = events.map((event) => outbox.saveItem(event.id, event));
    store.setState({ progress: buildProgress() });
    await Promise.all(writes);
    if (events.every(({ type }) => MID_RUN_EVENT_TYPES.includes(type))) {
      syncLoop.schedule(MID_RUN_SYNC_DELAY_MS);
    } else {
      void syncLoop.trigger();
    }
  }

  async function applyResult(batch: SyncEvent[], { state, rejected }: SyncResult): Promise<void> {
    const syncedAt = Date.parse(state.serverTime);
    const offsetMs = syncedAt - Date.now();
    const newSnapshot = {
      state,
      syncedAt,
      clockOffsetMs: Math.abs(offsetMs) < MIN_CLOCK_OFFSET_MS ? 0 : offsetMs,
    };

    // The outbox is cleared last: after a crash before that, the batch is resent and the server ignores it.
    await snapshots.saveItem(SNAPSHOT_ID, newSnapshot);
    for (const event of batch) {
      const rejection = rejected.find(({ id }) => id === event.id);
      if (rejection) await rejectedEvents.saveItem(event.id, { event, code: rejection.code });
    }
    const deletion = outbox.deleteItems(batch.map(({ id }) => id));
    snapshot = newSnapshot;
    lastEventTime = findLastEventTime();
    store.setState({ progress: buildProgress(), hasSyncError: false });
    await deletion;
  }

  async function syncOutbox(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    try {
      do {
        const batch = listUnsentEvents().slice(0, BATCH_SIZE);
        await applyResult(batch, await sendEvents(client, batch));
      } while (outbox.listItems().length > 0);
    } catch (error) {
      store.setState({ hasSyncError: true });
      throw error;
    }
  }

  return {
    store,
    outbox,
    rejectedEvents,
    getNow,
    getSyncedAt: () => snapshot?.syncedAt ?? 0,
    recordEvents: (...events) => enqueueEvents(events.map(addEnvelope)),
    async retryRejectedEvents() {
      const events = rejectedEvents.listItems().map(({ event }) => event);
      await Promise.all([enqueueEvents(events), rejectedEvents.deleteItems(events.map(({ id }) => id))]);
    },
    sync: syncLoop.trigger,
    stop: syncLoop.stop,
  };
}
