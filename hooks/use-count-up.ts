import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 600;
const FRAME_MS = 40;

/** Counts from 0 to `value`, or returns `value` at once under reduced motion. */
export function useCountUp(value: number): number {
  const isMotionReduced = useReducedMotion();
  const [fraction, setFraction] = useState(0);
  useEffect(() => {
    if (isMotionReduced) return;
    // Counting by the clock keeps the duration the same on a phone that drops frames.
    const startedAt = performance.now();
    const timer = setInterval(() => {
      const elapsedMs = performance.now() - startedAt;
      setFraction(Math.min(1, elapsedMs / DURATION_MS));
      if (elapsedMs >= DURATION_MS) clearInterval(timer);
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isMotionReduced]);
  return isMotionReduced ? value : Math.round(value * fraction);
}
