import type {Row} from '../rows/row';
import {isDeduction, kindOf, wordsOf} from '../rows/row-kind';

const RETURN = '(?:ご?返品|ご?返金|取り?消し?|払い?戻し?|赤伝|refund|return)';
const RETURN_WORDS = new RegExp(`[[(【<*]*${RETURN}[\\])】>*:]*`, 'gi');
const PAPER =
  '(?:レシート|伝票|売上票?|票|明細書?|領収[書証]|受領[書証]|証明?書?|計算書|処理|取引|登録|モード|控え?|receipt)';
const TITLE = new RegExp(
  `^(?:.{0,10}${RETURN}${PAPER}+|.{0,10}${PAPER}${RETURN}|(?:取引|取扱|処理)(?:内容|区分|種別):?${RETURN})$`,
  'i',
);
const LONE_WORD = new RegExp(`^(?:${RETURN}[・/]?){1,2}$|^戻$`, 'i');
const PAID_BACK = new RegExp(`${RETURN}(?:合?計|金?額)|返金|払い?戻`, 'i');
// A note on the returns policy can break after the word.
const SENTENCE_GOES_ON =
  /^(?:[のはをにも・、]|交換|不可)|[まで]す|ません|ください|以内/;

const isSum = ({kind, amount}: Row) =>
  !!amount?.yen && (kind === 'total' || kind === 'subtotal' || kind === 'sum');

const isGoods = ({kind, amount, name}: Row) =>
  (kind === 'text' || kind === 'void') &&
  (amount?.form === 'money' ||
    (amount?.form === 'bare' && amount.isNegative && name !== ''));

const isMinus = ({amount}: Row) => amount?.isNegative === true;

/** One minus may be a speck or a leader line, and one behind a sum may only close it. */
function showsByMinus(rows: readonly Row[]): boolean {
  const sums = rows.filter(isSum);
  const total = sums.find(row => row.kind === 'total') ?? sums.at(-1);
  const goods = rows
    .slice(0, total && rows.indexOf(total))
    .filter(row => isGoods(row) && !row.isAside);
  if (!total) {
    return goods.length > 1 && goods.every(isMinus);
  }
  if (!isMinus(total)) {
    return false;
  }
  if (goods.some(isMinus)) {
    // An exchange has both signs, and says so.
    return (
      goods.every(isMinus) ||
      rows.some(({text}) => text.search(RETURN_WORDS) >= 0)
    );
  }
  const leading = rows.filter(
    row => !isDeduction(row.kind) && isMinus(row) && /-¥?\d/.test(row.text),
  );
  return sums.every(isMinus) && leading.length > Math.min(goods.length, 1);
}

/** Under the first item, the word alone marks a voided item or heads the returns policy. */
function showsByHeading(rows: readonly Row[]): boolean {
  const firstAt = rows.findIndex(
    row =>
      isGoods(row) ||
      isSum(row) ||
      (row.kind === 'text' && row.name !== '' && row.amount?.form === 'bare'),
  );
  return rows.some(({text}, at) => {
    const words = text.search(/[返取払赤戻]|re/i) < 0 ? '' : wordsOf(text);
    return (
      (TITLE.test(words) || (at < firstAt && LONE_WORD.test(words))) &&
      !SENTENCE_GOES_ON.test(
        rows[at + 1]?.text.replace(/.*(?:ありがと|上記|下記).*/, '') ?? '',
      )
    );
  });
}

/** All that was summed is paid back. Machines also call their change 返金, but then cash was put in. */
function showsByRepayment(rows: readonly Row[]): boolean {
  const sums = rows.filter(row => isSum(row) && row.kind === 'total');
  return (
    !rows.some(({kind, amount}) => kind === 'tender' && amount?.yen) &&
    rows.some(
      ({kind, label, amount}) =>
        kind !== 'note' &&
        amount?.form === 'money' &&
        amount.yen > 0 &&
        PAID_BACK.test(wordsOf(label)) &&
        sums.every(sum => sum.amount?.yen === amount.yen),
    )
  );
}

/** More was bought than was brought back. */
const isExchangePaidFor = (rows: readonly Row[]) =>
  rows.some(row => isGoods(row) && isMinus(row)) &&
  rows.some(row => isGoods(row) && row.kind === 'text' && !isMinus(row)) &&
  rows.some(row => row.kind === 'total' && isSum(row) && !isMinus(row));

/** Whether money went back to the customer. */
export const isReturn = (rows: readonly Row[]): boolean =>
  showsByMinus(rows) ||
  showsByRepayment(rows) ||
  (showsByHeading(rows) && !isExchangePaidFor(rows));

/** A return's rows as those of the purchase that it undoes. */
export function asPurchase(rows: readonly Row[]): Row[] {
  const goods = rows.filter(isGoods);
  const areGoodsMinus = goods.some(row => isMinus(row) && row.percent === null);
  const sumsAt = rows.findIndex(isSum);
  return rows.map((row, at) => {
    const {amount} = row;
    if (!amount) {
      return row;
    }
    const label = row.label.replace(RETURN_WORDS, '');
    const kind =
      row.kind === 'void' ? kindOf(label.replace(/^額/, '金額')) : row.kind;
    // What was taken in exchange lessens the refund.
    const isNegative =
      areGoodsMinus && at < sumsAt && isGoods(row) && !isMinus(row);
    return {
      ...row,
      kind,
      name: row.name.replace(RETURN_WORDS, '').trim(),
      amount: {...amount, isNegative},
    };
  });
}
