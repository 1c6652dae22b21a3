import type { LearnerState, ReadLevel, ReadSummary, ReadTopic, Token } from '../api/types';
import { matchesSearch } from '../text/normalize';

export const READ_LEVELS: readonly ReadLevel[] = ['A2', 'B1', 'B2'];

export const READ_TOPICS: readonly ReadTopic[] = [
  'meetings',
  'writing',
  'teamwork',
  'presenting',
  'productivity',
  'career',
  'strategy',
  'marketing',
  'operations',
  'innovation',
  'customers',
  'leadership',
];

export interface ReadListItem {
  read: ReadSummary;
  /** The reading time at the selected level. */
  minutes: number;
  status: 'unread' | 'started' | 'finished';
  /** Epoch milliseconds, or 0 if the read was never opened. */
  openedAt: number;
}

/** The reads that exist at `level`, with the finished ones last. */
export function listReadItems(
  reads: readonly ReadSummary[],
  history: LearnerState['reads'],
  level: ReadLevel,
): ReadListItem[] {
  const historyById = new Map(history.map((entry) => [entry.readId, entry]));
  const items = reads.flatMap((read): ReadListItem[] => {
    const minutes = read.levels.find((variant) => variant.level === level)?.minutes;
    if (minutes === undefined) return [];
    const entry = historyById.get(read.id);
    if (!entry) return [{ read, minutes, status: 'unread', openedAt: 0 }];
    const status = entry.finished ? 'finished' : 'started';
    return [{ read, minutes, status, openedAt: Date.parse(entry.openedAt) }];
  });
  return items.sort(
    (first, second) => Number(first.status === 'finished') - Number(second.status === 'finished'),
  );
}

export interface ReadFilter {
  topic: ReadTopic | null;
  query: string;
}

/** `query` matches the title, or the topic's name in the interface language. */
export function filterReadItems(
  items: readonly ReadListItem[],
  { topic, query }: ReadFilter,
  getTopicName: (topic: ReadTopic) => string,
): ReadListItem[] {
  return items.filter(
    ({ read }) =>
      (topic === null || read.topic === topic) &&
      matchesSearch(query, [read.title, getTopicName(read.topic)]),
  );
}

/** The unfinished read that was opened last, or else the first unread one. */
export function findFeaturedRead(items: readonly ReadListItem[]): ReadListItem | undefined {
  return items
    .filter(({ status }) => status !== 'finished')
    .sort((first, second) => second.openedAt - first.openedAt)[0];
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ before, text, after }) => before + text + after)
    .join('')
    .trim();
}
