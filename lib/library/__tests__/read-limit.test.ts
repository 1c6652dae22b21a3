import { createState } from '@/test/state-factories';

import { canOpenRead, getReadAllowance } from '../read-limit';

const NOW = new Date(2027, 0, 15).getTime();

function getAllowance(
  serverIds: string[],
  openedAtById: Record<string, Date>,
  resetsAt = new Date(2027, 1, 1),
) {
  const state = createState();
  const usage = { ...state.usage, monthlyReadIds: serverIds, monthlyResetsAt: resetsAt.toISOString() };
  const reads = Object.entries(openedAtById).map(([readId, openedAt]) => ({
    readId,
    level: 'A2' as const,
    openedAt: openedAt.toISOString(),
    finished: false,
  }));
  return getReadAllowance({ ...state, usage, reads }, NOW);
}

test('a read that the server and the phone both list counts once', () => {
  expect(getAllowance(['a'], { a: new Date(NOW) }).remainingCount).toBe(4);
});

test('a read that only the phone lists counts', () => {
  expect(getAllowance(['a'], { b: new Date(NOW) }).remainingCount).toBe(3);
});

test('a read from the previous local month does not count', () => {
  expect(getAllowance([], { a: new Date(2026, 11, 31, 23, 59) }).remainingCount).toBe(5);
});

test("the server's list expires at its reset time", () => {
  expect(getAllowance(['a', 'b'], {}, new Date(2027, 0, 1)).remainingCount).toBe(5);
});

test('at the limit, only a counted read opens', () => {
  const allowance = getAllowance(['a', 'b', 'c', 'd', 'e'], {});

  expect([canOpenRead(allowance, 'a'), canOpenRead(allowance, 'f')]).toEqual([true, false]);
});
