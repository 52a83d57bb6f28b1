import {createHash} from 'node:crypto';

export interface Random {
  /** From `least` up to but not including `most`. */
  between(least: number, most: number): number;
  /** Both ends included. */
  whole(least: number, most: number): number;
  chance(share: number): boolean;
  pick<T>(options: readonly [T, ...T[]]): T;
  shuffle<T>(items: readonly T[]): T[];
}

/** The same seed always gives the same choices. */
export function seededRandom(seed: number): Random {
  let draws = 0;
  const next = () =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() /
    2 ** 32;
  const between = (least: number, most: number) =>
    least + next() * (most - least);
  const whole = (least: number, most: number) =>
    Math.floor(between(least, most + 1));
  return {
    between,
    whole,
    chance: share => next() < share,
    pick: options => options[whole(0, options.length - 1)] ?? options[0],
    shuffle: items =>
      items
        .map(item => ({item, place: next()}))
        .sort((a, b) => a.place - b.place)
        .map(({item}) => item),
  };
}
