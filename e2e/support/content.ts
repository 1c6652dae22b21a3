import { getLessonPath, getRoleplayPath } from '@/lib/api/content';
import type { ExplanationLanguage, Lesson, Roleplay } from '@/lib/api/types';
import {
  buildLessonExercises,
  buildReviewExercise,
  buildRoleplayExercises,
  type Exercise,
} from '@/lib/lesson/exercises';

import type { Account } from './account';

export interface PlayableContent {
  id: string;
  kind: 'lesson' | 'roleplay';
  /** The route that plays it. */
  route: string;
  exercises: Exercise[];
}

/** A lesson of the first mission, without opening reviews. */
export async function loadLesson(
  account: Account,
  index = 0,
  language?: ExplanationLanguage,
): Promise<PlayableContent> {
  const id = (await account.getMission()).lessons[index]?.id ?? '';
  const lesson = await account.getContent<Lesson>(getLessonPath(id), language);
  return { id, kind: 'lesson', route: `/lesson/${id}`, exercises: buildLessonExercises(lesson, [], true) };
}

/** The first mission's roleplay, which this unlocks by completing the lessons. */
export async function unlockRoleplay(
  account: Account,
  language?: ExplanationLanguage,
): Promise<PlayableContent> {
  const { lessons, roleplayId: id } = await account.getMission();
  await account.completeLessons(lessons);
  const roleplay = await account.getContent<Roleplay>(getRoleplayPath(id), language);
  return { id, kind: 'roleplay', route: `/roleplay/${id}`, exercises: buildRoleplayExercises(roleplay) };
}

export function findExercise<Type extends Exercise['type']>(
  { exercises }: PlayableContent,
  type: Type,
): Extract<Exercise, { type: Type }> {
  const exercise = exercises.find(
    (candidate): candidate is Extract<Exercise, { type: Type }> => candidate.type === type,
  );
  if (!exercise) throw new Error(`The content has no exercise of type "${type}".`);
  return exercise;
}

/** Makes the first `count` concepts of lesson 1 due, in order, and returns the reviews that will run. */
export async function makeItemsDue(account: Account, count: number): Promise<Exercise[]> {
  const { id } = await loadLesson(account);
  const concepts = (await account.getContent<Lesson>(getLessonPath(id))).concepts.slice(0, count);
  const reviews: Exercise[] = [];
  for (const concept of concepts) {
    const { knowledge } = await account.send([{ type: 'conceptsFlagged', conceptIds: [concept.id] }]);
    const items = knowledge.filter(({ conceptId }) => conceptId === concept.id);
    reviews.push(...items.map((item) => buildReviewExercise({ item, concept }, true)));
  }
  return reviews;
}
