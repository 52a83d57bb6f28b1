import {sumOf} from '../../money';
import {isIssued} from '../papers/signs-of-sale';
import type {Row} from '../rows/row';
import type {RowKind} from '../rows/row-kind';
import {yenOf, type PricedRow} from './priced-rows';
import {MENTIONED, type Total} from './totals';

const NEVER_TOTALS: RowKind[] = [
  'tax',
  'tender',
  'change',
  'points',
  'discount',
  'discountRecap',
];
const NOT_PAID = /残[高額]|[ポボ]イント|印紙|以上|未満/;

/** The evidence of an amount that nothing calls the total. */
const GUESSED = 1;

/** The last amount that those above it come to, or the first that all below it do. */
function sumAmong(rows: readonly PricedRow[]): number | undefined {
  const amounts = rows.map(
    row =>
      (row.amount.isNegative || row.kind === 'discount' ? -1 : 1) * yenOf(row),
  );
  const [first, ...rest] = amounts;
  let found =
    rest.length > 0 && sumOf(rest, yen => yen) === first ? first : undefined;
  let running = 0;
  for (const yen of amounts) {
    if (yen === running) {
      found = yen;
    } else {
      running += yen;
    }
  }
  return found;
}

/**
 * For a paper on which nothing is called the total. A ticket or a 領収書 with one amount needs no such word.
 * Otherwise a printed amount that sums up the others is the best guess.
 */
export function unlabelledTotals(
  rows: readonly Row[],
  priced: readonly PricedRow[],
): Total[] {
  const money = priced.filter(
    ({amount, label, kind}) =>
      amount.yen > 0 &&
      (amount.form === 'money' || kind === 'subtotal') &&
      !NOT_PAID.test(label),
  );
  const amounts = new Set(
    money.filter(row => !NEVER_TOTALS.includes(row.kind)).map(yenOf),
  );
  // A subtotal or an unreadable amount shows that there was more to read.
  const isWhole =
    !rows.some(
      ({kind, amount}) =>
        kind === 'subtotal' ||
        amount?.form === 'cut' ||
        (kind === 'total' && !amount),
    ) &&
    !money.some(
      ({kind, label}) => kind === 'discount' || /外税|税抜/.test(label),
    );
  const isSole = amounts.size === 1 && isIssued(rows);
  const yen = isSole
    ? [...amounts][0]
    : sumAmong(money.filter(row => !row.isAside && row.kind !== 'taxBase'));
  const last = money.at(-1);
  const isFare =
    last?.amount.yen === yen && /料金|運賃/.test(last?.label ?? '');
  const evidence = (isSole && isWhole) || isFare ? MENTIONED : GUESSED;
  return yen && yen > 0 ? [{yen, evidence, isContradicted: false}] : [];
}
