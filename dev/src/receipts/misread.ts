import type {Random} from '../random';
import type {PaperRow} from './print-sale';

type Misread = [seen: RegExp, read: string];

const OF_LABELS: Misread[] = [
  [/^合 ?計/, '合言十'],
  [/^合 ?計/, '合'],
  [/^小計/, '小訃'],
  [/預/, '頂'],
  [/釣/, '鈎'],
  [/費/, '貫'],
  [/対象/, '対家'],
  [/割引/, '割弓'],
  [/×/, 'X'],
];

const OF_AMOUNTS: Misread[] = [
  [/,/, '.'],
  [/,/, ', '],
  [/¥/, '\\'],
  [/※/, 'X'],
  [/[※*]/, ''],
  [/^(¥.*\d)(\d)$/, '$1 $2'],
  [/^(¥.*)0$/, '$1O'],
];

// Only the sums can undo this one, so it is kept rare, as it is in practice.
const YEN_AS_DIGIT: Misread = [/^¥(?=\d{2,3}$)/, '1'];

/** Makes each kind of mistake that recognisers make, on that share of the text it can happen to. */
export function misread(
  rows: readonly PaperRow[],
  share: number,
  random: Random,
): PaperRow[] {
  const spoil = (text: string, misreads: readonly Misread[], chance: number) =>
    misreads.reduce(
      (spoilt, [seen, read]) =>
        seen.test(spoilt) && random.chance(chance)
          ? spoilt.replace(seen, read)
          : spoilt,
      text,
    );
  return rows.map(([left, right]) => [
    spoil(left, OF_LABELS, share),
    right && spoil(spoil(right, [YEN_AS_DIGIT], share / 10), OF_AMOUNTS, share),
  ]);
}
