import type { KnowledgeItem } from '../api/types';
import type { Progress } from '../sync/apply-events';

export const KNOWLEDGE_GROUPS = ['new', 'shaky', 'solid', 'mastered'] as const;
export type KnowledgeGroup = (typeof KNOWLEDGE_GROUPS)[number];

export const MAX_STRENGTH = 5;
const MAX_REVIEW_ITEM_COUNT = 20;
const SECONDS_PER_REVIEW_ITEM = 20;

export function getKnowledgeGroup({ strength, reviewCount }: KnowledgeItem): KnowledgeGroup {
  if (strength >= 4) return 'mastered';
  if (strength >= 2) return 'solid';
  return reviewCount === 0 ? 'new' : 'shaky';
}

export function isItemDue({ dueAt }: KnowledgeItem, now: number): boolean {
  return Date.parse(dueAt) <= now;
}

export function sortByDueDate(items: readonly KnowledgeItem[]): KnowledgeItem[] {
  // A learner can have over 700 items, so each date is parsed once, outside the comparison.
  return items
    .map((item) => ({ item, dueTime: Date.parse(item.dueAt) }))
    .sort((first, second) => first.dueTime - second.dueTime)
    .map(({ item }) => item);
}

/** The items that "Review now" runs, oldest due first. */
export function selectDueItems(
  { knowledge, answeredConceptIds }: Pick<Progress, 'knowledge' | 'answeredConceptIds'>,
  now: number,
): KnowledgeItem[] {
  const dueItems = knowledge.filter(
    (item) => isItemDue(item, now) && !answeredConceptIds.includes(item.conceptId),
  );
  return sortByDueDate(dueItems).slice(0, MAX_REVIEW_ITEM_COUNT);
}

export function estimateReviewMinutes(itemCount: number): number {
  return Math.ceil((itemCount * SECONDS_PER_REVIEW_ITEM) / 60);
}
