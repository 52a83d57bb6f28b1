import type {Clock, Day} from '@tsumoreshi/core/dates';

export interface MovableClock extends Clock {
  /** Moves to that day in Japan, or back to the real one. */
  setToday(day: Day | null): void;
  setNow(moment: Date | string | null): void;
}

/** Keeps ticking from wherever it is put. */
export function createMovableClock(): MovableClock {
  let shiftMs = 0;
  const setNow = (moment: Date | string | null) => {
    shiftMs = moment === null ? 0 : new Date(moment).getTime() - Date.now();
  };
  return {
    now: () => new Date(Date.now() + shiftMs),
    // At noon, so that the day does not turn in the middle of a test.
    setToday: day => setNow(day && `${day}T12:00:00+09:00`),
    setNow,
  };
}
