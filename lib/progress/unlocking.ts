import type { Course, LearnerState, LessonSummary, Mission } from '../api/types';

export type UnlockState = 'locked' | 'available' | 'done';

export type Completions = Pick<LearnerState, 'lessons' | 'roleplays'>;

/** The next thing to do in a course: a lesson, or the mission's roleplay if `lesson` is undefined. */
export interface NextActivity {
  mission: Mission;
  lesson: LessonSummary | undefined;
}

export function listMissions(course: Course): Mission[] {
  return course.units.flatMap((unit) => unit.missions);
}

export function findMission(
  courses: readonly Course[],
  isMatch: (mission: Mission) => boolean,
): { course: Course; mission: Mission } | undefined {
  return courses
    .flatMap((course) => listMissions(course).map((mission) => ({ course, mission })))
    .find(({ mission }) => isMatch(mission));
}

/** Whether `contentId` is the id of one of the mission's lessons or of its roleplay. */
export function hasContent(mission: Mission, contentId: string): boolean {
  return mission.roleplayId === contentId || mission.lessons.some((lesson) => lesson.id === contentId);
}

export function isLessonDone(completions: Completions, lessonId: string): boolean {
  return completions.lessons.some((lesson) => lesson.lessonId === lessonId && lesson.state === 'done');
}

export function isRoleplayDone(completions: Completions, roleplayId: string): boolean {
  return completions.roleplays.some((roleplay) => roleplay.roleplayId === roleplayId);
}

export function countDoneLessons(completions: Completions, mission: Mission): number {
  return mission.lessons.filter((lesson) => isLessonDone(completions, lesson.id)).length;
}

export function getMissionState(completions: Completions, course: Course, mission: Mission): UnlockState {
  if (isRoleplayDone(completions, mission.roleplayId)) return 'done';
  const missions = listMissions(course);
  const previous = missions[missions.findIndex(({ id }) => id === mission.id) - 1];
  return !previous || isRoleplayDone(completions, previous.roleplayId) ? 'available' : 'locked';
}

export function getLessonState(
  completions: Completions,
  course: Course,
  mission: Mission,
  lessonId: string,
): UnlockState {
  if (isLessonDone(completions, lessonId)) return 'done';
  const previous = mission.lessons[mission.lessons.findIndex(({ id }) => id === lessonId) - 1];
  const isOpen = previous
    ? isLessonDone(completions, previous.id)
    : getMissionState(completions, course, mission) !== 'locked';
  return isOpen ? 'available' : 'locked';
}

export function getRoleplayState(completions: Completions, mission: Mission): UnlockState {
  if (isRoleplayDone(completions, mission.roleplayId)) return 'done';
  return countDoneLessons(completions, mission) === mission.lessons.length ? 'available' : 'locked';
}

export function findNextLesson(completions: Completions, mission: Mission): LessonSummary | undefined {
  return mission.lessons.find((lesson) => !isLessonDone(completions, lesson.id));
}

export function findNextActivity(completions: Completions, course: Course): NextActivity | undefined {
  const mission = listMissions(course).find(({ roleplayId }) => !isRoleplayDone(completions, roleplayId));
  return mission && { mission, lesson: findNextLesson(completions, mission) };
}

export function mapConceptsToLessons(courses: readonly Course[]): Map<string, string> {
  const lessons = courses.flatMap(listMissions).flatMap((mission) => mission.lessons);
  return new Map(
    lessons.flatMap((lesson) => lesson.conceptIds.map((conceptId) => [conceptId, lesson.id] as const)),
  );
}

/** Sorts lessons and roleplays as the courses teach them. Content that no course lists comes last. */
export function sortByCourseOrder<Item extends { contentId: string }>(
  items: readonly Item[],
  courses: readonly Course[],
): Item[] {
  const contentIds = courses
    .flatMap(listMissions)
    .flatMap(({ lessons, roleplayId }) => [...lessons.map(({ id }) => id), roleplayId]);
  const indexById = new Map(contentIds.map((id, index) => [id, index]));
  const getIndex = ({ contentId }: Item): number => indexById.get(contentId) ?? contentIds.length;
  return [...items].sort((first, second) => getIndex(first) - getIndex(second));
}
