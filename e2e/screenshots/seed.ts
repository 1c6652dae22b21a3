import type { ExplanationLanguage, Mission, Read, ReadSummary, Template } from '@/lib/api/types';
import { joinTokens } from '@/lib/library/reads';
import type { LearnerEvent } from '@/lib/sync/events';

import type { Account } from '../support/account';
import { getOpeningSentence } from '../support/library';

export const TEMPLATE_ID = 'sick-day-follow-up';
const FINISHED_MISSION_COUNT = 2;

/** Gives the account a week of history, and returns the mission in progress and a read that it has opened. */
export async function seedHistory(account: Account): Promise<{ mission: Mission; read: Read }> {
  for (let index = 0; index < FINISHED_MISSION_COUNT; index += 1) {
    const { lessons, roleplayId } = await account.getMission(index);
    const firstDaysAgo = 6 - index * 3;
    for (const [offset, lesson] of lessons.entries())
      await account.completeLessons([lesson], firstDaysAgo - offset);
    await account.send([{ type: 'roleplayCompleted', roleplayId, score: 92 - index * 7 }], firstDaysAgo - 2);
  }
  const mission = await account.getMission(FINISHED_MISSION_COUNT);
  const { knowledge } = await account.completeLessons(mission.lessons.slice(0, 1));
  const dueItems = knowledge.filter(({ dueAt }) => Date.parse(dueAt) < Date.now()).slice(7);
  await account.send(
    dueItems.map(({ conceptId, dueAt }) => ({
      type: 'reviewAnswered',
      conceptId,
      dueAt,
      challengeId: 'seed',
      correct: true,
    })),
  );

  const summaries = await account.getContent<ReadSummary[]>('/reads');
  const readId = summaries.find(({ id }) => id.startsWith('toyota'))?.id ?? summaries[0]?.id ?? '';
  const read = await account.getContent<Read>(`/reads/${readId}`);
  const tokens = getOpeningSentence(read);
  const savedWords = tokens
    .filter(({ text }) => text.length > 4)
    .flatMap(({ entryIndex }) => read.glossary[entryIndex] ?? [])
    .map(({ id, lemma, meaning }): LearnerEvent => ({
      type: 'wordSaved',
      glossaryId: id,
      word: lemma,
      meaning,
      sentence: joinTokens(tokens),
      readId,
    }));
  await account.send([
    { type: 'speechScored', score: 100, wordCount: 6, greenWordCount: 6 },
    { type: 'readOpened', readId, level: 'A2' },
    ...savedWords,
    { type: 'draftSentenceSaved', templateId: TEMPLATE_ID, sentenceIndex: 0, text: 'Hi {manager},' },
  ]);
  return { mission, read };
}

/** Saves every sentence of a template that has a number field, and returns the template. */
export async function seedFinishedDraft(account: Account, language: ExplanationLanguage): Promise<Template> {
  const template = await account.getContent<Template>('/templates/ad-campaign-report', language);
  await account.send(
    template.sentences.map(({ target: text }, sentenceIndex) => ({
      type: 'draftSentenceSaved',
      templateId: template.id,
      sentenceIndex,
      text,
    })),
  );
  return template;
}
