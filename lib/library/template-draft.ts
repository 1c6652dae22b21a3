import type {
  Template,
  TemplateCategory,
  TemplateDraft,
  TemplateSentence,
  TemplateSummary,
} from '../api/types';
import { checkAnswer } from '../text/check-answer';
import { type FieldValues, fillFields, SENDER_FIELD_ID } from './template-fields';

/** The server's limit for the text of `draftSentenceSaved`. */
export const MAX_SENTENCE_LENGTH = 300;

export const TEMPLATE_CATEGORIES: readonly TemplateCategory[] = ['leave', 'client', 'recap', 'report'];

export type SentenceCheck =
  /** `wording` is the listed sentence that matched, with its `{field}` markers and punctuation. */
  { isCorrect: true; wording: string } | { isCorrect: false; wrongIndex: number };

/** Compares `parts` (tile labels, or typed words) with the target and each accepted rewording. */
export function checkSentence(
  parts: readonly string[],
  { target, accepted }: TemplateSentence,
  values: FieldValues,
): SentenceCheck {
  let wrongIndex = 0;
  for (const wording of [target, ...accepted]) {
    const check = checkAnswer(parts, [fillFields(wording, values)]);
    if (check.isCorrect) return { isCorrect: true, wording };
    wrongIndex = Math.max(wrongIndex, check.wrongIndex);
  }
  return { isCorrect: false, wrongIndex };
}

export function splitTypedWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** The draft's sentences up to the first missing one, which is the one to build next. */
export function listBuiltSentences(draft: TemplateDraft | undefined, sentenceCount: number): string[] {
  const sentences = draft?.sentences.slice(0, sentenceCount) ?? [];
  const missingIndex = sentences.indexOf('');
  return missingIndex === -1 ? sentences : sentences.slice(0, missingIndex);
}

/** Joins `builtSentences` into paragraphs that still hold `{field}` markers. The sender follows the sign-off. */
export function buildParagraphs({ sentences }: Template, builtSentences: readonly string[]): string[] {
  const paragraphs: string[] = [];
  for (const [index, sentence] of builtSentences.entries()) {
    const text = index === sentences.length - 1 ? `${sentence}\n{${SENDER_FIELD_ID}}` : sentence;
    const previousText = sentences[index]?.startsParagraph ? undefined : paragraphs.pop();
    paragraphs.push(previousText === undefined ? text : `${previousText} ${text}`);
  }
  return paragraphs;
}

export function buildDocumentText(
  template: Template,
  builtSentences: readonly string[],
  values: FieldValues,
): string {
  return fillFields(buildParagraphs(template, builtSentences).join('\n\n'), values);
}

export interface TemplateListItem {
  template: TemplateSummary;
  status: 'new' | 'draft' | 'done';
  builtCount: number;
  /** Epoch milliseconds, or 0 without a draft. */
  updatedAt: number;
}

function getDraftStatus(builtCount: number, sentenceCount: number): TemplateListItem['status'] {
  if (builtCount === 0) return 'new';
  return builtCount < sentenceCount ? 'draft' : 'done';
}

/** Templates that the learner has worked on come first, the latest one on top. */
export function listTemplateItems(
  templates: readonly TemplateSummary[],
  drafts: readonly TemplateDraft[],
): TemplateListItem[] {
  const draftById = new Map(drafts.map((draft) => [draft.templateId, draft]));
  return templates
    .map((template) => {
      const draft = draftById.get(template.id);
      const builtCount = listBuiltSentences(draft, template.sentenceCount).length;
      const status = getDraftStatus(builtCount, template.sentenceCount);
      return { template, status, builtCount, updatedAt: draft ? Date.parse(draft.updatedAt) : 0 };
    })
    .sort((first, second) => second.updatedAt - first.updatedAt);
}
