import type { SyncEvent } from '../api/types';

type WithoutEnvelope<Event> = Event extends SyncEvent
  ? Omit<Event, 'id' | 'occurredAt' | 'timezone'> & { id?: string }
  : never;

/** A learner's action. The outbox adds the instant, the timezone and, unless one is given, the id. */
export type LearnerEvent = WithoutEnvelope<SyncEvent>;

export type EventOfType<Type extends SyncEvent['type']> = Extract<SyncEvent, { type: Type }>;

export type ProfileChanges = EventOfType<'profileUpdated'>['changes'];
