import type { SyncEvent } from '@/lib/api/types';
import { createState } from '@/test/state-factories';

import { applyEvents } from '../apply-events';

const FIRST_INSTANT = '2027-01-04T09:00:00.000Z';
const SECOND_INSTANT = '2027-01-05T09:00:00.000Z';

describe.each([
  { listName: 'lessons', completion: { type: 'lessonCompleted', lessonId: 'lesson-1' }, coins: 10 },
  { listName: 'roleplays', completion: { type: 'roleplayCompleted', roleplayId: 'roleplay-1' }, coins: 25 },
] as const)('replayed $listName', ({ listName, completion, coins }) => {
  function completeTwice(firstScore: number | null, secondScore: number | null) {
    const events: SyncEvent[] = [
      { ...completion, id: 'first', timezone: 'UTC', occurredAt: FIRST_INSTANT, score: firstScore },
      { ...completion, id: 'second', timezone: 'UTC', occurredAt: SECOND_INSTANT, score: secondScore },
    ];
    return applyEvents(createState(), events);
  }

  it.each([
    [90, 70, 90],
    [70, 90, 90],
    [70, null, 70],
    [null, null, null],
  ])('merge the scores %s and %s into %s', (firstScore, secondScore, expected) => {
    expect(completeTwice(firstScore, secondScore)[listName]).toMatchObject([{ score: expected }]);
  });

  it('keep the instant of the first completion', () => {
    expect(completeTwice(70, 90)[listName]).toMatchObject([{ completedAt: FIRST_INSTANT }]);
  });

  it('earn their coins once', () => {
    expect(completeTwice(70, 90).gamification.coins).toBe(coins);
  });
});
