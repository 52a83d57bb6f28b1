import type {Category} from '../api/categories';
import type {Corrections} from '../api/corrections';
import type {Line} from '../api/lines';
import {uncategorisedOf} from '../book/categories';
import {UNNAMED_ITEM} from '../book/unnamed-item';
import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {clipText} from '../text';
import {filledInLines} from './fill-in';
import {
  type DateDoubt,
  type LineDoubt,
  type Reading,
  type ReadLine,
  type ReadStore,
  type StoreDoubt,
} from './reading';
import type {ItemCorrection} from './recall/recall-item';
import {recallStore} from './recall/recall-store';
import type {Frame} from './text-line';

export interface DraftLine extends Line {
  doubt: LineDoubt | null;
  /** Where it is printed in the photo. Hand-made lines lack it. */
  frame?: Frame | null;
  /** How an item was filled in, which tells later what the member changed. Hand-made lines lack it. */
  filledIn?: {
    name: string;
    categoryId: string;
    barcode?: string | null;
    /** The name is a guess, to be remembered only if the member confirms it. */
    isGuess?: boolean;
    /** Keyed by the item as it was read, with what had been corrected before. */
    correction: ItemCorrection;
  };
}

/** What else a doubted total may be, and the lines that go with it. */
export interface OtherTotal {
  printedTotalYen: number;
  lines: DraftLine[];
  /** The draft's own lines as they began, which tells what the member has changed since. */
  insteadOf: DraftLine[];
}

/** A receipt under review. It is plain JSON, so that it can be stored. One stored by 1.0.0 lacks the optional fields. */
export interface ReceiptDraft extends Partial<
  Pick<
    Reading,
    | 'totalDoubted'
    | 'refund'
    | 'payment'
    | 'mayNotBeReceipt'
    | 'joinDoubted'
    | 'frames'
  >
> {
  /** Empty if none was read. */
  storeName: string;
  storeDoubt: StoreDoubt | null;
  filledInStoreName: string;
  storeKeys: string[];
  date: Day | null;
  dateDoubt: DateDoubt | null;
  printedTotalYen: number | null;
  otherTotal?: OtherTotal | null;
  lines: DraftLine[];
}

interface Member {
  categories: readonly Category[];
  corrections: Corrections;
  /** The shops that the book already holds, from `shopsOf`. */
  shops?: readonly string[];
  newId: () => string;
}

// A line must have a name, and these are what a receipt itself would print.
const UNNAMED = {item: UNNAMED_ITEM, discount: '値引', tax: '消費税'};

/** An amount that does not divide by its count is one bundle, with the count kept in its name. */
function priced({name, role, quantity, amountYen}: ReadLine) {
  const isBundle = amountYen % quantity !== 0;
  const count = isBundle ? ` ×${quantity}` : '';
  return {
    name:
      clipText(name || UNNAMED[role], LIMITS.nameLength - count.length) + count,
    quantity: isBundle ? 1 : quantity,
    unitPriceYen: isBundle ? amountYen : amountYen / quantity,
  };
}

type IdentifiedLine = ReadLine & {id: string};

/** A line that another reading has too shares its id, so that a choice between them keeps the member's changes. */
function withIds(
  lines: readonly ReadLine[],
  newId: () => string,
  others: readonly IdentifiedLine[] = [],
): IdentifiedLine[] {
  const free = [...others];
  return lines.map(line => {
    const at = free.findIndex(
      ({role, name}) => role === line.role && name === line.name,
    );
    const [twin] = at < 0 ? [] : free.splice(at, 1);
    return {...line, id: twin?.id ?? newId()};
  });
}

function draftLines(
  identified: readonly IdentifiedLine[],
  reading: Reading,
  store: ReadStore,
  member: Member,
): DraftLine[] {
  const uncategorised = uncategorisedOf(member.categories, 'expense');
  const plain = identified.map(read => {
    const line: DraftLine = {
      ...priced(read),
      id: read.id,
      role: read.role,
      barcode: read.barcode,
      categoryId: uncategorised.id,
      taxRate: read.taxRate,
      parentLineId: identified[read.parent ?? -1]?.id ?? null,
      ocrConfidence: read.confidence,
      nameSource: 'ocr',
      doubt: read.doubt,
      frame: read.frame,
    };
    return {line, read};
  });
  return filledInLines(plain, reading, store, member);
}

/** Fills in a member's categories and the corrections they made on earlier receipts. */
export function draftFromReading(
  reading: Reading,
  member: Member,
): ReceiptDraft {
  const {otherTotal} = reading;
  const {corrections, shops = []} = member;
  const store = recallStore(reading.store, corrections.stores, shops);
  const storeName = clipText(store.name, LIMITS.nameLength);
  const identified = withIds(reading.lines, member.newId);
  const lines = draftLines(identified, reading, store, member);
  return {
    storeName,
    storeDoubt: store.doubt,
    filledInStoreName: storeName,
    storeKeys: store.keys,
    date: reading.date,
    dateDoubt: reading.dateDoubt,
    printedTotalYen: reading.totalYen,
    totalDoubted: reading.totalDoubted,
    otherTotal: otherTotal && {
      printedTotalYen: otherTotal.totalYen,
      lines: draftLines(
        withIds(otherTotal.lines, member.newId, identified),
        {...reading, ...otherTotal},
        store,
        member,
      ),
      insteadOf: lines,
    },
    lines,
    refund: reading.refund,
    payment: reading.payment,
    mayNotBeReceipt: reading.mayNotBeReceipt,
    joinDoubted: reading.joinDoubted,
    frames: reading.frames,
  };
}
