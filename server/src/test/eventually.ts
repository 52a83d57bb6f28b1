import {setTimeout as sleep} from 'node:timers/promises';

/** Repeats a check until it stops throwing, for work that jobs do in the background. */
export async function eventually<Result>(
  check: () => Result | Promise<Result>,
  withinMs = 30_000,
): Promise<Result> {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}
