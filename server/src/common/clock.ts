/** Injects the `Clock` that decides "today". Token lifetimes, rate limits and retries use the real time. */
export const CLOCK = Symbol('Clock');
