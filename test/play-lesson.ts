import { STEP_TYPES, type StepType } from '@/lib/lesson/exercises';

import { press, record } from './render-app';

/** Answers the challenge of `createChallenge`, and moves on. */
export async function passChallenge(): Promise<void> {
  await press('confirm', 'radio');
  await press('Check');
  await press('Continue');
}

/** Plays the lesson of `createLesson` from its start, and stops on the step `type`. */
export async function playUntil(type: StepType): Promise<void> {
  for (const step of STEP_TYPES.slice(0, STEP_TYPES.indexOf(type))) {
    if (step === 'react') await record();
    await (step === 'use' ? passChallenge() : press('Continue'));
  }
}

/** Closes the run, which sends its events to the server. */
export async function leaveRun(): Promise<void> {
  await press('Close');
  await press('Leave');
}
