import type {Row} from '../rows/row';
import type {RowKind} from '../rows/row-kind';
import type {Settlement} from '../sums/settle';

const TITLE =
  /領.?収|[領収][書証]|レシ[ー-]ト|receipt|(?:利用|買上げ?|取引|精算)(?:証明|明細|票|書|控)|売上票|受領|[乗入観駐食急][車場館園覧浴]?券|きっぷ|切符|として$/im;
const TILL_NUMBER =
  /(?:登録|伝票|承認|取引|取扱|端末|車両?)(?:番号|no)|T\d{13}|^レジ[\d#:n]|担当|責/im;
const MOMENT =
  /\d(?:日|日?\(.\)|[/.-]\d\d?)\d\d?[:時][0-5]\d(?![^\n]*[~〜-]|分?(?:から|より|まで|開))/;

/** A notice may speak of receipts without being one. */
const textOf = (rows: readonly Row[]) =>
  rows
    .map(row => row.text)
    .filter(text => !/ください|下さい/.test(text))
    .join('\n')
    .replace(/[ \t]/g, '');

/** Whether the paper calls itself a receipt, a slip or a ticket, or is stamped as a till stamps one. */
export function isIssued(rows: readonly Row[]): boolean {
  const text = textOf(rows);
  return TITLE.test(text) || TILL_NUMBER.test(text) || MOMENT.test(text);
}

/** A menu or a poster has prices too, but nothing was summed, taxed or paid on it. */
export function showsSale({
  rows,
  totalYen,
  isBalanced,
  taxCheck,
  footer,
}: Settlement): boolean {
  const has = (...kinds: RowKind[]) =>
    rows.some(({kind, amount}) => amount && kinds.includes(kind));
  if (
    totalYen !== null &&
    (has('total', 'change') ||
      (isBalanced && footer.rates.length > 0 && taxCheck === 'fits'))
  ) {
    return true;
  }
  const text = textOf(rows);
  const signs = [
    totalYen !== null,
    has('total', 'subtotal', 'sum', 'tender', 'change', 'payment'),
    ...[TITLE, TILL_NUMBER, MOMENT].map(sign => sign.test(text)),
  ];
  return signs.filter(Boolean).length >= 2;
}
