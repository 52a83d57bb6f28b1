import type {Clock} from '@tsumoreshi/core/dates';

/** Injects the `Clock` that decides "today". Token lifetimes, rate limits and retries use the real time. */
export const CLOCK = Symbol('Clock');

export const systemClock: Clock = {now: () => new Date()};
