/** The first of the highest scoring, if there is any. */
export function bestOf<T>(
  options: Iterable<T>,
  scoreOf: (option: T) => number,
): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const option of options) {
    const score = scoreOf(option);
    if (score > bestScore) {
      best = option;
      bestScore = score;
    }
  }
  return best;
}

/** The value that this share of the values lie below, or 0 if there are none. */
export const quantile = (values: readonly number[], share: number): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;

export const median = (values: readonly number[]): number =>
  quantile(values, 0.5);
