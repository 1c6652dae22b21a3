import type { LearnerState, SyncEvent, TemplateDraft } from '../api/types';
import type { EventOfType } from './events';
import { upsertItem } from './upsert';

type Changes = Partial<LearnerState>;

function updateRead(state: LearnerState, event: EventOfType<'readOpened' | 'readFinished'>): Changes {
  const { readId, level, occurredAt } = event;
  return {
    reads: upsertItem(
      state.reads,
      (read) => read.readId === readId,
      (read) => ({
        readId,
        level,
        openedAt: occurredAt,
        finished: event.type === 'readFinished' || (read?.finished ?? false),
      }),
    ),
  };
}

function saveWord(state: LearnerState, event: EventOfType<'wordSaved'>): Changes {
  const { glossaryId, word, meaning, sentence, readId, occurredAt } = event;
  return {
    notebook: upsertItem(
      state.notebook,
      (entry) => entry.glossaryId === glossaryId,
      (entry) => ({
        glossaryId,
        word,
        meaning,
        sentence,
        audioUrl: entry?.audioUrl ?? null,
        sourceReadId: readId,
        createdAt: occurredAt,
      }),
    ),
  };
}

function updateDraft(
  state: LearnerState,
  { templateId, occurredAt }: { templateId: string; occurredAt: string },
  getChanges: (draft: TemplateDraft) => Partial<TemplateDraft>,
): Changes {
  const emptyDraft = { templateId, sentences: [], fields: {}, done: false, updatedAt: occurredAt };
  return {
    drafts: upsertItem(
      state.drafts,
      (draft) => draft.templateId === templateId,
      (draft = emptyDraft) => ({ ...draft, ...getChanges(draft), updatedAt: occurredAt }),
    ),
  };
}

function replaceSentence(sentences: string[], sentenceIndex: number, text: string): string[] {
  const length = Math.max(sentences.length, sentenceIndex + 1);
  return Array.from({ length }, (_, index) => (index === sentenceIndex ? text : (sentences[index] ?? '')));
}

export function applyLibraryEvent(state: LearnerState, event: SyncEvent): Changes {
  switch (event.type) {
    case 'readOpened':
    case 'readFinished':
      return updateRead(state, event);
    case 'wordSaved':
      return saveWord(state, event);
    case 'wordDeleted':
      return { notebook: state.notebook.filter((entry) => entry.glossaryId !== event.glossaryId) };
    case 'draftSentenceSaved':
      return updateDraft(state, event, (draft) => ({
        sentences: replaceSentence(draft.sentences, event.sentenceIndex, event.text),
      }));
    case 'draftFieldSaved':
      return updateDraft(state, event, (draft) => ({
        fields: { ...draft.fields, [event.field]: event.value },
      }));
    case 'draftCompleted':
      return updateDraft(state, event, () => ({ done: true }));
    case 'draftReset':
      return updateDraft(state, event, () => ({ sentences: [], done: false }));
    default:
      return {};
  }
}
