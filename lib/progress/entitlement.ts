import type { Product } from '@/services/purchase-service';

import type { Entitlement, LearnerState } from '../api/types';
import { DAY_MS } from '../dates';

const MONTHS_PER_YEAR = 12;

/**
 * Pro holds until its paid period ends. While neither the store nor the server can confirm a renewal,
 * the last known entitlement stays for 24 hours after `checkedAt`.
 */
export function isProActive({ pro, expiresAt }: Entitlement, checkedAt: number, now: number): boolean {
  return pro && (expiresAt === null || now < Math.max(Date.parse(expiresAt), checkedAt + DAY_MS));
}

/** A free learner sees an ad after a lesson's Results, but never after their first lesson. */
export function isAdDue({ lessons }: Pick<LearnerState, 'lessons'>, isPro: boolean): boolean {
  return !isPro && lessons.filter(({ state }) => state === 'done').length > 1;
}

export function compareYearlyPrice(
  yearly: Product,
  monthly: Product,
): { monthlyPrice: number; savedPercent: number } {
  const monthlyPrice = yearly.price / MONTHS_PER_YEAR;
  return { monthlyPrice, savedPercent: Math.floor((1 - monthlyPrice / monthly.price) * 100) };
}
