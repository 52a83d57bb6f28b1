import type {Random} from '../random';
import type {PaperRow} from './print-sale';

type Habit = [
  printed: RegExp,
  readAs: readonly [string, ...string[]],
  share: number,
];

const OF_WORDS: Habit[] = [
  [/(?<=^20\d\d-\d\d)-/g, ['--'], 0.3],
  [/ー/g, ['-'], 0.4],
  [/O/g, ['口', '0'], 0.3],
  [/加/g, ['カ'], 0.4],
  [/領/g, ['頁'], 0.4],
];

const OF_LOGOS: Habit[] = [[/./g, ['ヨ', '々', 'E', '人', ''], 0.6]];

const OF_NAMES: Habit[] = [
  [/^/g, ['・', "'", '|', 'ぃ '], 0.04],
  [/$/g, ['.', '`', ' ゝ'], 0.04],
];

/** How much of each habit a photo gets depends on the till's typeface. */
const habitsOfAmounts = (random: Random): Habit[] => [
  [/¥\d+(?=,)/g, ['キ'], 0.03],
  [/¥(?=\d+,)/g, ['4'], random.pick([1, 1, 0.6])],
  [/¥/g, ['4'], random.pick([0, 0, 0.3])],
  [/¥/g, ['F', 'F', 'Y', 'Y', '$'], random.pick([0, 0.2, 0.7])],
  [/1/g, ['l', 'I'], 0.08],
  [/0/g, ['O', 'o'], 0.08],
  [/(?=,)|(?<=,\w{0,2})(?=\w)/g, [' '], 0.1],
];

/** Misreads a paper as ML Kit's Japanese model is reported to on a phone. docs/receipt-reader.md lists the habits. */
export function withMlKitHabits(
  rows: readonly PaperRow[],
  random: Random,
): PaperRow[] {
  const spoil = (text: string, habits: readonly Habit[]) =>
    habits.reduce(
      (spoilt, [printed, readAs, share]) =>
        spoilt.replace(printed, found =>
          random.chance(share) ? random.pick(readAs) : found,
        ),
      text,
    );
  const ofAmounts = habitsOfAmounts(random);
  const logo: PaperRow = [spoil(rows[0]?.[0] ?? '', OF_LOGOS)];
  return [
    logo,
    ...rows.map(([left, right]): PaperRow => [
      spoil(spoil(left, OF_WORDS), right && !/\d/.test(left) ? OF_NAMES : []),
      right && spoil(right, ofAmounts),
    ]),
  ];
}
