import {Refusal} from '../../middleware/backend-errors';

const FIRST_WAIT_MS = 10_000;
const LONGEST_WAIT_MS = 300_000;

export type BackOff = ReturnType<typeof createBackOff>;

/** A wait that doubles with each failure after the free ones. Jitter keeps phones from all coming back at once. */
export function createBackOff(freeFailures = 0) {
  let failures = 0;
  let failedAt = 0;
  let waitMs = 0;
  let retryAfterMs = 0;

  function isWaiting() {
    // A clock that has been set back ends the wait.
    const elapsed = Date.now() - failedAt;
    return elapsed >= 0 && elapsed < Math.max(waitMs, retryAfterMs);
  }

  return {
    failures: () => failures,
    isWaiting,

    fail(error: unknown) {
      const askedMs = error instanceof Refusal ? error.retryAfterMs : 0;
      // Calls that were under way together fail as one.
      if (isWaiting()) {
        retryAfterMs = Math.max(retryAfterMs, Date.now() - failedAt + askedMs);
        return;
      }
      const counted = ++failures - freeFailures;
      const longest = Math.min(
        LONGEST_WAIT_MS,
        FIRST_WAIT_MS * 2 ** (counted - 1),
      );
      failedAt = Date.now();
      waitMs = counted > 0 ? (longest * (1 + Math.random())) / 2 : 0;
      retryAfterMs = askedMs;
    },

    /** A wait that the server asked for goes on. */
    reset() {
      failures = 0;
      waitMs = 0;
    },
  };
}
