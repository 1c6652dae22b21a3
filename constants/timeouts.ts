/** How long a screen waits for a stalled connection before it offers the learner a way forward. */
export const STALL_TIMEOUT_MS = 3000;
