import type { LearnerState, SyncEvent } from '../api/types';
import { applyLearningEvent } from './apply-learning-event';
import { applyLibraryEvent } from './apply-library-event';
import type { EventOfType } from './events';

/** What screens render: the server's last state with the outbox applied. */
export interface Progress extends LearnerState {
  /** Due concepts that the outbox has answered. The server sets their next due date. */
  answeredConceptIds: string[];
}

function applyProfileChanges(progress: Progress, event: EventOfType<'profileUpdated'>): Progress {
  const { explanationLang, courseId, ...profile } = {
    uiLang: 'en' as const,
    reminderTime: null,
    dailyGoal: 1,
    readLevel: 'A2' as const,
    timezone: event.timezone,
    createdAt: event.occurredAt,
    ...progress.profile,
    ...event.changes,
  };
  if (!explanationLang || !courseId) return progress;
  return { ...progress, profile: { ...profile, explanationLang, courseId } };
}

function applyEvent(progress: Progress, event: SyncEvent): Progress {
  if (event.type === 'profileUpdated') return applyProfileChanges(progress, event);
  if (event.type === 'reviewAnswered') {
    return { ...progress, answeredConceptIds: [...progress.answeredConceptIds, event.conceptId] };
  }
  return { ...progress, ...applyLearningEvent(progress, event), ...applyLibraryEvent(progress, event) };
}

/** Predicts the effect of unsent events. The streak, badges and due dates wait for the server. */
export function applyEvents(state: LearnerState, events: readonly SyncEvent[]): Progress {
  return events.reduce(applyEvent, { ...state, answeredConceptIds: [] });
}
