import accessTable from '@/server/progress/tests/access-cases.json';
import { createCourse, createMission } from '@/test/content-factories';
import { addDays, createDoneLesson, createKnowledgeItem, createState } from '@/test/state-factories';

import { getKnowledgeGroup, selectDueItems } from '../knowledge';
import { countFreeLessonsLeft, isWithinLessonLimit } from '../limits';
import { findMission, getLessonState, getRoleplayState, hasContent, sortByCourseOrder } from '../unlocking';

type AccessCase = (typeof accessTable.cases)[number];

function getAccess({ itemId, doneIds, startedIds, dailyLessonsUsed, pro }: AccessCase) {
  const courses = [
    createCourse(accessTable.missions.map(({ lessonIds }, index) => createMission(index + 1, lessonIds))),
  ];
  const { course, mission } = findMission(courses, (candidate) => hasContent(candidate, itemId))!;
  const state = createState({
    lessons: [
      ...doneIds.map(createDoneLesson),
      ...startedIds.map((id) => ({ ...createDoneLesson(id), state: 'inProgress' as const, stepIndex: 2 })),
    ],
    roleplays: doneIds.map((roleplayId) => ({ roleplayId, score: 80, completedAt: addDays(-1) })),
    usage: { ...createState().usage, dailyLessonsUsed },
  });
  if (itemId === mission.roleplayId) return getRoleplayState(state, mission) === 'locked' ? 'locked' : 'open';
  if (getLessonState(state, course, mission, itemId) === 'locked') return 'locked';
  return pro || isWithinLessonLimit(state, itemId, Date.now()) ? 'open' : 'limitReached';
}

it.each(accessTable.cases)('agrees with the server that $name', (accessCase) => {
  expect(getAccess(accessCase)).toBe(accessCase.expected);
});

it('refills the free lessons when the day resets', () => {
  const state = createState({
    usage: { ...createState().usage, dailyLessonsUsed: 3, dailyResetsAt: addDays(-0.1) },
  });

  expect(countFreeLessonsLeft(state, Date.now())).toBe(3);
});

it.each([
  [0, 0, 'new'],
  [0, 2, 'shaky'],
  [1, 1, 'shaky'],
  [2, 2, 'solid'],
  [3, 3, 'solid'],
  [4, 4, 'mastered'],
])('groups strength %d after %d reviews as %s', (strength, reviewCount, group) => {
  expect(getKnowledgeGroup(createKnowledgeItem('a', { strength, reviewCount }))).toBe(group);
});

it('selects the 20 items that have been due longest', () => {
  const knowledge = Array.from({ length: 25 }, (_, index) =>
    createKnowledgeItem(`item-${index}`, { dueAt: addDays(-index - 1) }),
  );

  const dueItems = selectDueItems({ knowledge, answeredConceptIds: [] }, Date.now());

  expect([dueItems.length, dueItems[0]?.conceptId, dueItems[19]?.conceptId]).toEqual([
    20,
    'item-24',
    'item-5',
  ]);
});

it('hides an item that the outbox has answered', () => {
  expect(
    selectDueItems({ knowledge: [createKnowledgeItem('a')], answeredConceptIds: ['a'] }, Date.now()),
  ).toEqual([]);
});

it('sorts content in course order, with unlisted content last', () => {
  const courses = [createCourse([createMission(1, ['welcome', 'desk']), createMission(2, ['call'])])];
  const items = ['removed', 'call', 'roleplay-1', 'desk', 'welcome'].map((contentId) => ({ contentId }));

  const contentIds = sortByCourseOrder(items, courses).map(({ contentId }) => contentId);

  expect(contentIds).toEqual(['welcome', 'desk', 'roleplay-1', 'call', 'removed']);
});
