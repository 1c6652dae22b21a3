import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 16;
const STEP_MS = 40;

/** Counts from 0 to `value`, or returns `value` at once under reduced motion. */
export function useCountUp(value: number): number {
  const isMotionReduced = useReducedMotion();
  const [step, setStep] = useState(isMotionReduced ? STEP_COUNT : 0);
  useEffect(() => {
    if (step >= STEP_COUNT) return;
    const timer = setTimeout(() => setStep(step + 1), STEP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return Math.round((value * step) / STEP_COUNT);
}
