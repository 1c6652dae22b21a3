import type {
  GlossaryEntry,
  LearnerState,
  NotebookEntry,
  Read,
  ReadParagraph,
  ReadSummary,
  Template,
  TemplateDraft,
  TemplateSentence,
  TemplateSummary,
  Token,
} from '@/lib/api/types';
import { READ_LEVELS } from '@/lib/library/reads';

import { createTitle } from './content-factories';
import { FakeServer } from './fake-server';
import { addDays, createState } from './state-factories';

export function createReadSummary(id: string, overrides: Partial<ReadSummary> = {}): ReadSummary {
  return {
    id,
    kind: 'skill',
    topic: 'meetings',
    icon: 'groups',
    title: `Title of ${id}`,
    levels: READ_LEVELS.map((level, index) => ({ level, minutes: index + 2 })),
    ...overrides,
  };
}

/** Each token has a glossary entry whose meaning is `meaning of LEMMA`. */
export function createRead(id: string): Read {
  const glossary: GlossaryEntry[] = [];

  function createToken(text: string, after = ' ', lemma = text.toLowerCase()): Token {
    const meaning = `meaning of ${lemma}`;
    glossary.push({
      id: `${lemma}.noun`,
      lemma,
      partOfSpeech: 'noun',
      meaning,
      audioUrl: `/media/${lemma}.m4a`,
    });
    return { text, before: '', after, entryIndex: glossary.length - 1 };
  }

  function createParagraph(name: string, tokens: Token[]): ReadParagraph {
    return { audioUrl: `/media/${name}.m4a`, slowAudioUrl: `/media/${name}-slow.m4a`, sentences: [tokens] };
  }

  const variants = READ_LEVELS.map((level) => ({
    level,
    minutes: 2,
    paragraphs: [
      createParagraph('first', [
        createToken('Workers'),
        createToken('find'),
        createToken('defects', '.', 'defect'),
      ]),
      createParagraph('second', [
        createToken('They'),
        createToken("won't"),
        createToken('follow up', ', '),
        createToken(`text-${level}`, '.'),
      ]),
    ],
  }));
  return {
    ...createReadSummary(id),
    titleTokens: [createToken('Quality', '')],
    sources: [],
    variants,
    glossary,
  };
}

export function createNotebookEntry(word: string, overrides: Partial<NotebookEntry> = {}): NotebookEntry {
  return {
    glossaryId: `${word}.noun`,
    word,
    meaning: `meaning of ${word}`,
    audioUrl: `/media/${word}.m4a`,
    sentence: `We saw the ${word}.`,
    sourceReadId: 'read-1',
    createdAt: addDays(-1),
    ...overrides,
  };
}

function createTemplateSentence(target: string, tiles: string[], accepted: string[] = []): TemplateSentence {
  return { target, accepted, tiles, cue: `Cue ${tiles[0]}`, startsParagraph: true };
}

export function createTemplate(id = 'day-off'): Template {
  return {
    id,
    category: 'leave',
    title: createTitle('Ask for a day off'),
    subject: 'Leave on {date}',
    fields: [
      { id: 'manager', label: createTitle('Your manager'), example: 'Maya' },
      { id: 'date', label: createTitle('Date'), example: 'March 3' },
      { id: 'sender', label: createTitle('Your name'), example: 'Linh' },
    ],
    sentences: [
      createTemplateSentence('Hi {manager},', ['{manager}', 'Mister', 'Hi'], ['Hello {manager},']),
      createTemplateSentence("I'll be away on {date}.", ['away', "I'll", 'on', 'be', '{date}']),
      { ...createTemplateSentence('Thank you.', ['you', 'Thank']), startsParagraph: false },
      createTemplateSentence('Best,', ['Best', 'Good']),
    ],
  };
}

export function createTemplateSummary(id: string, overrides: Partial<TemplateSummary> = {}): TemplateSummary {
  return { id, category: 'leave', title: createTitle(`Title of ${id}`), sentenceCount: 4, ...overrides };
}

/** A draft of `createTemplate` that holds its first `builtCount` sentences. */
export function createDraft(builtCount: number, overrides: Partial<TemplateDraft> = {}): TemplateDraft {
  const targets = createTemplate().sentences.map(({ target }) => target);
  return {
    templateId: 'day-off',
    sentences: targets.slice(0, builtCount),
    fields: {},
    done: builtCount === targets.length,
    updatedAt: addDays(-1),
    ...overrides,
  };
}

/** The usage of a free learner whom the server has counted `readCount` other reads for. */
export function createReadUsage(readCount: number): LearnerState['usage'] {
  const monthlyReadIds = Array.from({ length: readCount }, (_, index) => `counted-${index}`);
  return { ...createState().usage, monthlyReadIds };
}

export function createLibraryServer(state: Partial<LearnerState> = {}): FakeServer {
  const server = new FakeServer(createState(state));
  Object.assign(server.routes, {
    'GET /reads': () => [
      createReadSummary('read-1'),
      createReadSummary('read-2'),
      createReadSummary('read-3', { topic: 'career' }),
    ],
    'GET /reads/read-1': () => createRead('read-1'),
    'GET /templates': () => [
      createTemplateSummary('day-off'),
      createTemplateSummary('sales', { category: 'report' }),
    ],
    'GET /templates/day-off': () => createTemplate(),
  });
  return server;
}
