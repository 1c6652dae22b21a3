import type {
  AttemptRequest,
  Challenge,
  Concept,
  DrillItem,
  HearStep,
  KnowledgeItem,
  Lesson,
  MeetStep,
  OwnStep,
  ReactStep,
  Roleplay,
  Sentence,
  Turn,
} from '../api/types';

export type ConceptDetails = Omit<Concept, 'steps' | 'reviews'>;
export type StepType = Concept['steps'][number]['type'];

interface BaseExercise {
  id: string;
  conceptIds: string[];
  /** Set on a review: the due date that the exercise answers. */
  dueAt?: string;
}

export type MeetExercise = BaseExercise & {
  type: 'meet';
  concept: ConceptDetails;
  step: MeetStep;
  example: HearStep;
};
export type HearExercise = BaseExercise & { type: 'hear'; step: HearStep };
export type UseExercise = BaseExercise & { type: 'use'; concept: ConceptDetails; challenge: Challenge };
export type ReactExercise = BaseExercise & { type: 'react'; step: ReactStep };
export type OwnExercise = BaseExercise & { type: 'own'; step: OwnStep };
export type TurnExercise = BaseExercise & { type: 'turn'; turn: Turn };
export type DrillExercise = BaseExercise & { type: 'drill'; sentence: Sentence };

export type SpeakingExercise = ReactExercise | OwnExercise | TurnExercise | DrillExercise;

/** One screen of a run. It holds all that it shows, so a saved run resumes without a request. */
export type Exercise = MeetExercise | HearExercise | UseExercise | SpeakingExercise;

export interface DueConcept {
  item: KnowledgeItem;
  concept: Concept;
}

export const STEP_TYPES: readonly StepType[] = ['meet', 'hear', 'use', 'react', 'own'];
const MAX_REVIEWS_PER_LESSON = 3;

function getStep<Type extends StepType>(
  concept: Concept,
  type: Type,
): Extract<Concept['steps'][number], { type: Type }> {
  const step = concept.steps.find(
    (candidate): candidate is Extract<typeof candidate, { type: Type }> => candidate.type === type,
  );
  if (!step) throw new Error(`Concept "${concept.id}" has no step of type "${type}".`);
  return step;
}

function getConceptDetails({ steps, reviews, ...details }: Concept): ConceptDetails {
  return details;
}

function buildChallengeExercise(concept: Concept, challenge: Challenge): UseExercise {
  const details = getConceptDetails(concept);
  return { id: challenge.id, conceptIds: [concept.id], type: 'use', concept: details, challenge };
}

function buildOwnExercise(concept: Concept): OwnExercise {
  const step = getStep(concept, 'own');
  return { id: step.id, conceptIds: [concept.id], type: 'own', step };
}

function buildConceptExercises(concept: Concept): Exercise[] {
  const conceptIds = [concept.id];
  const meet = getStep(concept, 'meet');
  const hear = getStep(concept, 'hear');
  const react = getStep(concept, 'react');
  return [
    { id: meet.id, conceptIds, type: 'meet', concept: getConceptDetails(concept), step: meet, example: hear },
    { id: hear.id, conceptIds, type: 'hear', step: hear },
    buildChallengeExercise(concept, getStep(concept, 'use').challenge),
    { id: react.id, conceptIds, type: 'react', step: react },
    buildOwnExercise(concept),
  ];
}

/** Rotates through the review challenges and Own, so that the item never returns in the last sentence seen. */
export function buildReviewExercise({ item, concept }: DueConcept, canSpeak: boolean): Exercise {
  const candidates: Exercise[] = concept.reviews.map((challenge) =>
    buildChallengeExercise(concept, challenge),
  );
  if (canSpeak) candidates.push(buildOwnExercise(concept));
  const lastIndex = candidates.findIndex((candidate) => candidate.id === item.lastChallengeId);
  const exercise = candidates[(lastIndex + 1) % candidates.length] ?? buildOwnExercise(concept);
  return { ...exercise, dueAt: item.dueAt };
}

export function buildLessonExercises(
  lesson: Lesson,
  dueConcepts: readonly DueConcept[],
  canSpeak: boolean,
): Exercise[] {
  const reviews = dueConcepts
    .filter(({ concept }) => concept.lessonId !== lesson.id)
    .slice(0, MAX_REVIEWS_PER_LESSON)
    .map((dueConcept) => buildReviewExercise(dueConcept, canSpeak));
  return [...reviews, ...lesson.concepts.flatMap(buildConceptExercises)];
}

export function buildRoleplayExercises(roleplay: Roleplay): TurnExercise[] {
  return roleplay.turns.map((turn) => ({ id: turn.id, conceptIds: turn.conceptIds, type: 'turn', turn }));
}

export function buildDrillExercises(items: readonly DrillItem[]): DrillExercise[] {
  return items.map(({ refId, sentence }) => ({ id: refId, conceptIds: [], type: 'drill', sentence }));
}

export function isSpeakingExercise(exercise: Exercise): exercise is SpeakingExercise {
  return ['react', 'own', 'turn', 'drill'].includes(exercise.type);
}

/** What the server scores a recording of `exercise` against. */
export function getSpeechTarget(exercise: SpeakingExercise): Omit<AttemptRequest, 'audioKey'> {
  return { refType: exercise.type === 'turn' ? 'turn' : 'step', refId: exercise.id };
}

/** The accepted sentence that `matchedText` names, or else the main one. */
export function getReferenceSentence(exercise: SpeakingExercise, matchedText?: string | null): Sentence {
  if (exercise.type === 'turn') return exercise.turn;
  if (exercise.type === 'drill') return exercise.sentence;
  const { answers } = exercise.step;
  const sentence = answers.find((answer) => answer.text === matchedText) ?? answers[0];
  if (!sentence) throw new Error(`Step "${exercise.id}" has no answers.`);
  return sentence;
}
