import type {EntryContent} from '../api/entries';
import type {Payment} from '../api/fields';
import {daysBetween} from '../dates';
import {shopKindOf} from '../receipt/store/identify-shop';
import {compareShops} from './compare-shops';

/** An entry, a form's content or a file's row. What is left out is not known. */
export interface TwinCandidate extends Pick<
  EntryContent,
  'kind' | 'refund' | 'date' | 'totalYen' | 'storeName' | 'payment'
> {
  source?: EntryContent['source'];
  imageHash?: string | null;
  payerId?: string | null;
  recurringId?: string | null;
  /** The service whose statement it is a row of. */
  statement?: string | null;
}

/** A shop may report a sale to the card company this many days late. No twins are further apart. */
export const TWIN_DAYS = 3;

// Two payments as large as a rent are not equal by chance.
const TELLING_YEN = 10_000;

/** PayPay's rows name one of these as their statement, by what they were paid from. */
export const PAYPAY = {balance: 'payPay', card: 'payPayByCard'} as const;

/** A purchase is on one statement only, unless PayPay charged it to a card. */
export const mayBeOnBoth = (a: string, b: string): boolean =>
  a === b || ([a, b].includes(PAYPAY.card) && ![a, b].includes(PAYPAY.balance));

const differ = <T>(a: T | null | undefined, b: T | null | undefined) =>
  Boolean(a && b) && a !== b;

/** Whoever scans a receipt is taken for its payer, so two people's scans may be of one paper. */
const isAnotherPayers = (a: TwinCandidate, b: TwinCandidate) =>
  differ(a.payerId, b.payerId) &&
  !(a.source === 'receipt' && b.source === 'receipt');

/** A code payment or e-money may be charged to a card, and is then on the card's statement. */
const mayAlsoBe = (row: TwinCandidate, other: Payment | null) =>
  row.statement === PAYPAY.card
    ? other === 'card'
    : Boolean(row.statement) &&
      row.payment === 'card' &&
      (other === 'qr' || other === 'emoney');

/** A rule is often named for what it pays, as 家賃, so only a shop that one walks into speaks against it. */
const mayBePayeeOf = (rule: TwinCandidate, other: TwinCandidate) =>
  Boolean(rule.recurringId) &&
  !other.recurringId &&
  rule.totalYen >= TELLING_YEN &&
  !shopKindOf(other.storeName ?? '');

type Photographed = Pick<TwinCandidate, 'imageHash'>;

export const isSamePhoto = (a: Photographed, b: Photographed): boolean =>
  Boolean(a.imageHash) && a.imageHash === b.imageHash;

/** Whether two records are probably the same purchase. It only ever warns: nothing is deleted for it. */
export function areTwins(a: TwinCandidate, b: TwinCandidate): boolean {
  if (isSamePhoto(a, b)) {
    return true;
  }
  if (
    a.totalYen !== b.totalYen ||
    a.kind !== b.kind ||
    a.refund !== b.refund ||
    isAnotherPayers(a, b) ||
    (a.statement && b.statement && !mayBeOnBoth(a.statement, b.statement)) ||
    (differ(a.payment, b.payment) &&
      !mayAlsoBe(a, b.payment) &&
      !mayAlsoBe(b, a.payment))
  ) {
    return false;
  }
  const isOfOtherSource = (a.statement ?? null) !== (b.statement ?? null);
  const days = a.date === b.date ? 0 : Math.abs(daysBetween(a.date, b.date));
  if (days > (isOfOtherSource ? TWIN_DAYS : 0)) {
    return false;
  }
  const shops = compareShops(a.storeName, b.storeName, isOfOtherSource);
  return (
    shops === 'same' ||
    (shops === 'unsure' && days === 0) ||
    mayBePayeeOf(a, b) ||
    mayBePayeeOf(b, a)
  );
}
