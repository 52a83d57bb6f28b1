import type {Payment} from '../api/fields';
import {bestOf} from './ranking';
import {paymentNamedIn} from './rows/payment-words';
import type {Row} from './rows/row';
import type {RowKind} from './rows/row-kind';
import type {Settlement} from './sums/settle';

const ADVERT =
  /[まで]す|ください|下さい|[!♪]|なら|限[り定]|[でにのはを][ぁ-ん、]|募集|入会|会員|還元|特典|お得|おトク|使え|キャンペ|以上|ごと|倍|チャージ|[ポボ]イント|point/i;
const SLIP =
  /売上票|[支お]払|決済|利用票|控|残高|残額|承認|カード(番号|会社)|ブランド|として|扱い|^apl|paid/i;
const TENDER_KINDS: RowKind[] = ['payment', 'tender', 'sum', 'total', 'text'];
const LONGEST_LABEL = 24;
// Less of the total than this is a stray number, or the last few yen.
const LEAST_SHARE = 0.2;

interface Tender {
  payment: Payment;
  yen: number;
}

const yenOf = (rows: readonly Row[], kind: RowKind) =>
  rows.find(row => row.kind === kind && row.amount)?.amount?.yen ?? 0;

/** The ways of paying that stand with an amount, on their row or alone on the next. Cash counts without its change. */
function tendersIn(rows: readonly Row[]): Tender[] {
  const changeYen = yenOf(rows, 'change');
  return rows.flatMap((row, at) => {
    const next = rows[at + 1];
    const amount = row.amount ?? (next?.name === '' ? next.amount : null);
    if (
      !amount ||
      !TENDER_KINDS.includes(row.kind) ||
      row.label.length > LONGEST_LABEL
    ) {
      return [];
    }
    const payment = paymentNamedIn(row.label);
    return payment
      ? {payment, yen: amount.yen - (payment === 'cash' ? changeYen : 0)}
      : [];
  });
}

function byTenders(
  rows: readonly Row[],
  totalYen: number,
): Payment | undefined {
  const tenders = tendersIn(rows).filter(
    ({payment, yen}) =>
      yen > LEAST_SHARE * totalYen && (payment === 'cash' || yen <= totalYen),
  );
  // Tills file a code payment under credit or e-money, and name it as well.
  return bestOf(tenders, ({payment, yen}) => yen + Number(payment === 'qr'))
    ?.payment;
}

/** A slip's title, a field such as 支払方法, the balance left, or the way's name on or under a row about paying. */
function bySlip(rows: readonly Row[]): Payment | undefined {
  const named = rows.flatMap(({kind, text, amount}, at) => {
    const isAboutPaying =
      kind === 'payment' ||
      SLIP.test(text) ||
      (!amount && /支払/.test(rows[at - 1]?.label ?? ''));
    return isAboutPaying && amount?.yen !== 0
      ? (paymentNamedIn(text) ?? [])
      : [];
  });
  // The slips of other ways are printed by the card terminal, in its words.
  return named.find(payment => payment !== 'card') ?? named[0];
}

/** How the receipt says that most of it was paid. */
export function readPayment({
  rows,
  taken,
  totalYen,
  isPaidInFull,
}: Settlement): Payment | null {
  const bought = new Set(taken.map(({row}) => row.at));
  const told = rows.filter(
    (row, at) => !bought.has(at) && !ADVERT.test(row.text),
  );
  const hasChange =
    isPaidInFull || ![0, totalYen].includes(yenOf(told, 'change'));
  return (
    byTenders(told, totalYen ?? 0) ??
    (hasChange ? 'cash' : bySlip(told)) ??
    (yenOf(told, 'tender') > 0 ? 'cash' : null)
  );
}
