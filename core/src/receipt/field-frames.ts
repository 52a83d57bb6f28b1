import {bestOf} from './ranking';
import type {Row} from './rows/row';
import type {Frame} from './text-line';
import {outlineOf, pairsIn} from './text/outline';

/** The first row that spells most of the shop's name, or else the largest print at the top, which is the logo. */
export function storeFrame(rows: readonly Row[], name: string): Frame | null {
  const wanted = [...pairsIn(outlineOf(name))];
  const unpriced = rows.filter(
    row => row.frame && row.amount?.form !== 'money',
  );
  const spelling = unpriced.find(({text}) => {
    const outline = outlineOf(text);
    return (
      2 * wanted.filter(pair => outline.includes(pair)).length > wanted.length
    );
  });
  const row = spelling ?? bestOf(unpriced.slice(0, 4), ({scale = 0}) => scale);
  return row?.frame ?? null;
}

/** The row that prints the total, or else the one that is labelled as it. */
export function totalFrame(
  rows: readonly Row[],
  totalYen: number | null,
): Frame | null {
  const fitOf = ({kind, amount}: Row) =>
    2 * Number(amount?.yen === totalYen) + Number(kind === 'total');
  return bestOf(rows.filter(fitOf), fitOf)?.frame ?? null;
}
