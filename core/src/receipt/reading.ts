import type {Payment} from '../api/fields';
import type {ShopKind} from '../categoriser/shop-kind';
import type {Day} from '../dates';
import type {Frame} from './text-line';

/** Why a line deserves a second look. */
export type LineDoubt =
  /** An amount was found with no name beside it. */
  | 'name_missing'
  /** The name does not look like real words. */
  | 'name_unclear'
  /** The name comes from the member's correction of an item that may not be this one. */
  | 'name_guessed'
  /** The amount was lost or hard to read, and the receipt's sums don't confirm it. */
  | 'amount_unclear'
  /** The printed count times the printed unit price is not the amount. */
  | 'quantity_unclear'
  /** The receipt would balance without this line. */
  | 'maybe_extra';

/** `guessed` is a heading taken for the shop's name, a chain named only in passing, or a like name from the book. */
export type StoreDoubt = 'missing' | 'guessed';

/** `unclear` is a date that was incomplete or disagreed with its printed weekday. */
export type DateDoubt = 'missing' | 'unclear';

export interface ReadLine {
  /** `tax` is only tax added on top of the prices. */
  role: 'item' | 'discount' | 'tax';
  /** Empty if none was read. */
  name: string;
  quantity: number;
  /** For the whole quantity, and below zero for a discount. */
  amountYen: number;
  taxRate: number | null;
  /** The receipt shows it to be taxed as food is. */
  hasReducedRate: boolean;
  barcode: string | null;
  /** For an item's own discount, that item's index among the lines. */
  parent: number | null;
  /** From 0 to 1. */
  confidence: number;
  doubt: LineDoubt | null;
  /** Around the rows that it is printed on. Null without geometry. */
  frame: Frame | null;
}

/** An item of which nothing is known yet. */
export const BARE_ITEM: ReadLine = {
  role: 'item',
  name: '',
  quantity: 1,
  amountYen: 0,
  taxRate: null,
  hasReducedRate: false,
  barcode: null,
  parent: null,
  confidence: 0,
  doubt: null,
  frame: null,
};

export interface ReadStore {
  /** Empty if none was read. */
  name: string;
  kind: ShopKind;
  doubt: StoreDoubt | null;
  /** The shop's phone and invoice registration numbers, which outlast a misread logo. */
  keys: string[];
  /** What else the receipt may call it. */
  otherNames: string[];
}

/** What a receipt says, before any member's categories or corrections. */
export interface Reading {
  store: ReadStore;
  date: Day | null;
  dateDoubt: DateDoubt | null;
  /** As printed: never a sum of the lines. */
  totalYen: number | null;
  /** The receipt's own figures don't settle the total, so the member is asked to check it. */
  totalDoubted: boolean;
  /** What else a doubted total may be, with the lines as they would then read. */
  otherTotal: {totalYen: number; lines: ReadLine[]} | null;
  lines: ReadLine[];
  /** It is a return. Its amounts read as a purchase's do. */
  refund: boolean;
  payment: Payment | null;
  /** It lacks the signs of a sale, as a menu or a poster does. */
  mayNotBeReceipt: boolean;
  /** Of a receipt in several shots: lines may be missing or doubled where they meet. */
  joinDoubted?: boolean;
  /** The rows that these were read from. Null without geometry. */
  frames: Record<'store' | 'date' | 'total', Frame | null>;
}
