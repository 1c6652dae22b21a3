import type { UseQueryResult } from '@tanstack/react-query';

import type { Template, TemplateSummary } from '@/lib/api/types';
import { listBuiltSentences } from '@/lib/library/template-draft';
import { type FieldValues, getPersonalValues } from '@/lib/library/template-fields';
import type { LearnerEvent } from '@/lib/sync/events';

import { useLearner } from './use-app-context';
import { useContent } from './use-content';
import { useCollectionItems, useProgress } from './use-progress';

export function useTemplateSummaries(): UseQueryResult<TemplateSummary[]> {
  return useContent('/templates');
}

export function useTemplate(templateId: string): UseQueryResult<Template> {
  return useContent(`/templates/${encodeURIComponent(templateId)}`);
}

export interface DraftControls {
  builtSentences: string[];
  personalValues: FieldValues;
  saveStatus: 'empty' | 'savedOnPhone' | 'savedToAccount';
  /** Saves `text` as the next sentence. The last sentence completes the draft. */
  appendSentence(text: string): void;
  saveField(field: string, value: string): void;
  /** Deletes the sentences and keeps the fields. */
  resetDraft(): void;
}

export function useTemplateDraft(template: Template): DraftControls {
  const { recordEvents, outbox } = useLearner().progress;
  const { drafts } = useProgress();
  const templateId = template.id;
  const draft = drafts.find((candidate) => candidate.templateId === templateId);
  const builtSentences = listBuiltSentences(draft, template.sentences.length);
  const hasUnsentEvents = useCollectionItems(outbox).some(
    (event) => 'templateId' in event && event.templateId === templateId,
  );
  const draftStatus = hasUnsentEvents ? 'savedOnPhone' : 'savedToAccount';

  return {
    builtSentences,
    personalValues: getPersonalValues(template, drafts),
    saveStatus: draft ? draftStatus : 'empty',
    appendSentence(text) {
      const sentenceIndex = builtSentences.length;
      const events: LearnerEvent[] = [{ type: 'draftSentenceSaved', templateId, sentenceIndex, text }];
      if (sentenceIndex === template.sentences.length - 1)
        events.push({ type: 'draftCompleted', templateId });
      void recordEvents(...events);
    },
    saveField: (field, value) => void recordEvents({ type: 'draftFieldSaved', templateId, field, value }),
    resetDraft: () => void recordEvents({ type: 'draftReset', templateId }),
  };
}
