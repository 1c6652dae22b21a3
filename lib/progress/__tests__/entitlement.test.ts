import { isProActive } from '../entitlement';

const CHECKED_AT = Date.parse('2027-03-01T12:00:00Z');

function isProAt(now: string, expiresAt: string) {
  return isProActive(
    { pro: true, productId: 'deskspeak.pro.monthly', expiresAt },
    CHECKED_AT,
    Date.parse(now),
  );
}

it('holds offline until the paid period ends', () => {
  expect(isProAt('2027-03-10T12:00:00Z', '2027-03-11T12:00:00Z')).toBe(true);
});

it('holds for 24 hours after the last check when a renewal cannot be confirmed', () => {
  const expiresAt = '2027-03-01T13:00:00Z';

  expect([isProAt('2027-03-02T11:59:00Z', expiresAt), isProAt('2027-03-02T12:00:00Z', expiresAt)]).toEqual([
    true,
    false,
  ]);
});
