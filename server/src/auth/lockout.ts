const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * 60_000;

export interface Lockout {
  failureCount: number;
  lockedUntil: Date | null;
}

export function isLocked({lockedUntil}: Lockout): boolean {
  return lockedUntil !== null && lockedUntil > new Date();
}

/** Returns the state after one more failure. The fifth locks for 15 minutes and restarts the count. */
export function addFailure({failureCount}: Lockout): Lockout {
  return failureCount + 1 >= MAX_FAILURE_COUNT
    ? {failureCount: 0, lockedUntil: new Date(Date.now() + LOCK_DURATION_MS)}
    : {failureCount: failureCount + 1, lockedUntil: null};
}
