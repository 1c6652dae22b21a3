import type {
  Attempt,
  AttemptWord,
  Challenge,
  Concept,
  Course,
  Lesson,
  Mission,
  Roleplay,
  Sentence,
  Title,
} from '@/lib/api/types';

export function createTitle(en: string): Title {
  return { en, local: `${en} (local)` };
}

function createAudio(name: string): { audioUrl: string; slowAudioUrl: string } {
  const fileName = name.replace(/\W+/g, '');
  return { audioUrl: `/media/${fileName}.m4a`, slowAudioUrl: `/media/${fileName}-slow.m4a` };
}

export function createSentence(text: string): Sentence {
  return { text, highlights: [], ...createAudio(text) };
}

export function createChallenge(id: string, overrides: Partial<Challenge> = {}): Challenge {
  return {
    id,
    type: 'gap',
    prompt: null,
    translation: null,
    textBefore: 'Please ',
    textAfter: ' the time.',
    options: ['confirming', 'confirm'],
    answers: ['confirm'],
    hint: 'Use la forma base.',
    sentence: createSentence('Please confirm the time.'),
    ...overrides,
  };
}

export function createConcept(id: string, lessonId: string): Concept {
  const example = createSentence('Please confirm Monday.');
  return {
    id,
    lessonId,
    kind: 'word',
    partOfSpeech: 'verb',
    text: 'confirm',
    ipa: 'kənˈfɝm',
    strictForm: false,
    meaning: 'confirmar',
    explanation: 'Para asegurar una cita.',
    steps: [
      { id: `${id}-meet`, type: 'meet', prompt: 'confirm', ...createAudio('confirm') },
      {
        id: `${id}-hear`,
        type: 'hear',
        speaker: 'maya',
        prompt: example.text,
        highlights: [],
        translation: 'Confirme el lunes.',
        ...createAudio('example'),
      },
      { id: `${id}-use`, type: 'use', challenge: createChallenge(`${id}-use`) },
      {
        id: `${id}-react`,
        type: 'react',
        speaker: 'daniel',
        prompt: 'Is Monday okay?',
        videoUrl: '/media/question.mp4',
        answers: [createSentence('I can confirm.'), createSentence('Let me confirm.')],
        ...createAudio('question'),
      },
      { id: `${id}-own`, type: 'own', prompt: 'Confirme el lunes.', answers: [example] },
    ],
    reviews: [
      createChallenge(`${id}-review-1`, { hint: null }),
      createChallenge(`${id}-review-2`, { hint: null }),
    ],
  };
}

/** A lesson with one concept, whose id is `${id}-concept`. */
export function createLesson(id: string): Lesson {
  return {
    id,
    missionId: 'mission-1',
    order: 1,
    title: createTitle(id),
    estMinutes: 5,
    concepts: [createConcept(`${id}-concept`, id)],
  };
}

export function createRoleplay(): Roleplay {
  return {
    id: 'roleplay-1',
    missionId: 'mission-1',
    turns: [
      {
        id: 'turn-1',
        speaker: 'maya',
        translation: 'Confirme el lunes.',
        conceptIds: ['lesson-1-concept'],
        ...createSentence('Please confirm Monday.'),
      },
      {
        id: 'turn-2',
        speaker: 'daniel',
        translation: 'El lunes está bien.',
        conceptIds: [],
        ...createSentence('Monday is fine.'),
      },
    ],
  };
}

export function createMission(order: number, lessonIds: string[]): Mission {
  return {
    id: `mission-${order}`,
    courseId: 'course-1',
    unitId: 'first-week',
    order,
    icon: 'call',
    title: createTitle(`Situation ${order}`),
    goal: createTitle('Confirm a meeting.'),
    lessons: lessonIds.map((id) => ({
      id,
      title: createTitle(id),
      estMinutes: 5,
      conceptIds: [`${id}-concept`],
    })),
    roleplayId: `roleplay-${order}`,
    templateId: null,
  };
}

export function createCourse(
  missions = [createMission(1, ['lesson-1', 'lesson-2']), createMission(2, ['lesson-3'])],
): Course {
  return {
    id: 'course-1',
    level: 'A2',
    title: createTitle('Solid Foundation'),
    description: createTitle('Everyday office English.'),
    units: [{ id: 'first-week', title: createTitle('Your first week'), missions }],
  };
}

export function createWord(
  word: string,
  confidence: number,
  overrides: Partial<AttemptWord> = {},
): AttemptWord {
  return {
    word,
    confidence,
    status: 'matched',
    startMs: 200,
    endMs: 600,
    changesMeaning: false,
    audioUrl: createAudio(word).audioUrl,
    phonemes: [],
    tipPhoneme: null,
    ...overrides,
  };
}

/** A scored attempt at "Please confirm Monday.", with one confidence for each word. */
export function createAttempt(confidences: number[], overrides: Partial<Attempt> = {}): Attempt {
  const words = ['Please', 'confirm', 'Monday.'].map((word, index) =>
    createWord(word, confidences[index] ?? 0),
  );
  return { id: 'attempt-id', outcome: 'scored', matchedText: 'Please confirm Monday.', words, ...overrides };
}
