// Each is many times what a sound run needs.
const MOST_CALLS = 5_000;
const LONGEST_MS = 120_000;

/** Fails a run that loops or hangs. A loop in memory never lets a timer fire, so its calls are counted. */
export function createBounds() {
  let calls = 0;
  let fail;
  return {
    counting:
      around =>
      (name, ...rest) => {
        if (++calls <= MOST_CALLS) {
          return around(name, ...rest);
        }
        fail(`A phone is in a loop, at ${name}`);
        return new Promise(() => {});
      },
    within(play) {
      const timer = setTimeout(() => fail('The run hangs'), LONGEST_MS);
      return new Promise((resolve, reject) => {
        fail = message => reject(new Error(message));
        play().then(resolve, reject);
      }).finally(() => clearTimeout(timer));
    },
  };
}
