/** Awaited often during long work, so that a phone can draw in between. It cancels the work by rejecting. */
export type Pause = () => Promise<void>;

export const noPause: Pause = async () => {};

const ITEMS_BETWEEN_PAUSES = 25;

export async function forEachPaced<T>(
  items: Iterable<T>,
  pause: Pause,
  visit: (item: T, at: number) => void,
): Promise<void> {
  let at = 0;
  for (const item of items) {
    visit(item, at++);
    if (at % ITEMS_BETWEEN_PAUSES === 0) {
      await pause();
    }
  }
}

/** A book repeats its dates, shops and categories, so each distinct cell is worked out once. */
export function remembered<T>(work: (cell: string) => T): (cell: string) => T {
  const answers = new Map<string, T>();
  return cell => {
    let answer = answers.get(cell);
    if (answer === undefined) {
      answer = work(cell);
      answers.set(cell, answer);
    }
    return answer;
  };
}
