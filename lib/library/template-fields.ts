import { normalizeText } from '@/lib/text/normalize';

import type { Template, TemplateDraft } from '../api/types';

/** The server's limit for the value of `draftFieldSaved`. */
export const MAX_FIELD_LENGTH = 80;
export const SENDER_FIELD_ID = 'sender';
/** Fields that describe the learner, and so have the same value in every template. */
const SHARED_FIELD_IDS = [SENDER_FIELD_ID, 'manager', 'company'];
/** The sentences put a plural noun after this field. */
const PLURAL_COUNT_FIELD_ID = 'number';
const COUNT_BELOW_TWO = /^(0*[01]|zero|one)$/;
const FIELD_PATTERN = /\{(\w+)\}/;

/** Values by field id. */
export type FieldValues = ReadonlyMap<string, string>;

export interface TemplateSegment {
  text: string;
  /** Set if `text` is a field's value. */
  fieldId?: string;
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** A value is one line: pasted line breaks and other control characters become spaces. */
export function cleanFieldValue(value: string): string {
  return value.replace(/\p{Cc}+/gu, ' ').trim();
}

/** Why the cleaned `value` cannot be saved in the field `fieldId`, or undefined if it can. */
export function findFieldError(fieldId: string, value: string): 'tooLong' | 'countTooLow' | undefined {
  if (countCharacters(value) > MAX_FIELD_LENGTH) return 'tooLong';
  if (fieldId === PLURAL_COUNT_FIELD_ID && COUNT_BELOW_TWO.test(normalizeText(value))) return 'countTooLow';
  return undefined;
}

/** The learner's non-empty values. A shared field that this draft never set comes from the latest draft that did. */
export function getPersonalValues(template: Template, drafts: readonly TemplateDraft[]): FieldValues {
  const ownFields = drafts.find(({ templateId }) => templateId === template.id)?.fields;
  const latestFirst = [...drafts].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return new Map(
    template.fields.flatMap(({ id }): [string, string][] => {
      const sharedValue = SHARED_FIELD_IDS.includes(id)
        ? latestFirst.find(({ fields }) => fields[id])?.fields[id]
        : undefined;
      const value = ownFields?.[id] ?? sharedValue;
      return value ? [[id, value]] : [];
    }),
  );
}

/** For building sentences: a field without a personal value takes its example. */
export function addExampleValues({ fields }: Template, values: FieldValues): FieldValues {
  return new Map(fields.map(({ id, example }) => [id, values.get(id) ?? example]));
}

/** For the finished document: a field without a personal value is a bracketed label, so no example is sent. */
export function addPlaceholderValues({ fields }: Template, values: FieldValues): FieldValues {
  return new Map(fields.map(({ id, label }) => [id, values.get(id) ?? `[${label.en}]`]));
}

/** Splits `pattern` at its `{field}` markers. Values are inserted as they are and never parsed. */
export function splitSegments(pattern: string, values: FieldValues): TemplateSegment[] {
  const segments: TemplateSegment[] = [];
  for (const [index, part] of pattern.split(FIELD_PATTERN).entries()) {
    if (index % 2 === 1) {
      segments.push({ text: values.get(part) ?? `{${part}}`, fieldId: part });
    } else {
      // A value such as "3 p.m." already holds the sentence's period.
      const hasDoublePeriod = part.startsWith('.') && segments.at(-1)?.text.endsWith('.');
      segments.push({ text: hasDoublePeriod ? part.slice(1) : part });
    }
  }
  return segments.filter(({ text }) => text !== '');
}

export function fillFields(pattern: string, values: FieldValues): string {
  return splitSegments(pattern, values)
    .map(({ text }) => text)
    .join('');
}
