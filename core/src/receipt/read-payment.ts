import type {Payment} from '../api/fields';
import {bestOf} from './ranking';
import {paymentNamedIn} from './rows/payment-words';
import type {Row} from './rows/row';
import type {Settlement} from './sums/settle';

const ADVERT =
  /[まで]す|ください|下さい|[!♪]|なら|募集|入会|会員|還元|特典|お得|おトク|使え|キャンペ|以上|ごと|倍|チャージ|[ポボ]イント|point/i;
const SLIP = /売上票|[支お]払|決済|利用票|控|残高|残額|承認|カード(番号|会社)/;

interface Tender {
  payment: Payment;
  yen: number;
}

/** A way of paying that stands with an amount, on its row or alone on the next. */
function tenderAt(row: Row, next: Row | undefined): Tender | [] {
  const amount = row.amount ?? (next?.name === '' ? next.amount : null);
  const payment =
    amount && !['note', 'heading', 'points', 'discount'].includes(row.kind)
      ? paymentNamedIn(row.label)
      : null;
  return payment && amount?.yen ? {payment, yen: amount.yen} : [];
}

/** Cash counts without its change, so that a note broken for the last few yen doesn't outweigh a card. */
function byTenders(
  rows: readonly Row[],
  totalYen: number,
): Payment | undefined {
  const changeYen = rows.find(row => row.kind === 'change')?.amount?.yen ?? 0;
  const tenders = rows
    .flatMap((row, at) => tenderAt(row, rows[at + 1]))
    .filter(({payment, yen}) => payment === 'cash' || yen <= totalYen);
  // Tills file a code payment under credit or e-money, and name it as well.
  return bestOf(tenders, ({payment, yen}) =>
    payment === 'cash' ? yen - changeYen - 0.5 : yen + Number(payment === 'qr'),
  )?.payment;
}

/** A slip's title, a field such as 支払方法, the balance left, or the way's name alone on a row. */
function bySlip(rows: readonly Row[]): Payment | undefined {
  const named = rows.flatMap(({kind, text, amount}) =>
    amount?.yen !== 0 && (kind === 'payment' || SLIP.test(text)) ? (paymentNamedIn(text) ?? []) : [],
  );
  // The slips of other ways are printed by the card terminal, in its words.
  return named.find(payment => payment !== 'card') ?? named[0];
}

/** How the receipt says that most of it was paid. */
export function readPayment({
  rows,
  taken,
  totalYen,
}: Settlement): Payment | null {
  const bought = new Set(taken.map(({row}) => row.at));
  const told = rows.filter(
    (row, at) => !bought.has(at) && !ADVERT.test(row.text),
  );
  const hasYen = (kind: Row['kind']) =>
    told.some(row => row.kind === kind && row.amount?.yen);
  return (
    byTenders(told, totalYen ?? Infinity) ??
    (hasYen('change') ? 'cash' : bySlip(told)) ??
    (hasYen('tender') ? 'cash' : null)
  );
}
