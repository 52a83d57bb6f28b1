import type {Category} from '../api/categories';
import type {Corrections} from '../api/corrections';
import type {Line} from '../api/lines';
import {uncategorisedOf} from '../book/categories';
import {categorise} from '../categoriser/categorise';
import type {Day} from '../dates';
import {LIMITS} from '../limits';
import {clipText} from '../text';
import type {
  DateDoubt,
  LineDoubt,
  Reading,
  ReadLine,
  StoreDoubt,
} from './reading';
import {itemKey, itemRecall, recallStore, type ItemCorrection} from './recall';

export interface DraftLine extends Line {
  doubt: LineDoubt | null;
  /** How an item was filled in, which tells later what the member changed. Hand-made lines lack it. */
  filledIn?: {
    name: string;
    categoryId: string;
    /** Keyed by the item as it was read, with what had been corrected before. */
    correction: ItemCorrection;
  };
}

/** A receipt under review. It is plain JSON, so that it can be stored. */
export interface ReceiptDraft {
  /** Empty if none was read. */
  storeName: string;
  storeDoubt: StoreDoubt | null;
  filledInStoreName: string;
  storeKeys: string[];
  date: Day | null;
  dateDoubt: DateDoubt | null;
  printedTotalYen: number | null;
  lines: DraftLine[];
}

interface Member {
  categories: readonly Category[];
  corrections: Corrections;
  newId: () => string;
}

// A line must have a name, and these are what a receipt itself would print.
const UNNAMED = {item: '商品', discount: '値引', tax: '消費税'};

/** An amount that does not divide by its count is one bundle, with the count kept in its name. */
function priceOf({quantity, amountYen}: ReadLine) {
  return amountYen % quantity === 0
    ? {quantity, unitPriceYen: amountYen / quantity, suffix: ''}
    : {quantity: 1, unitPriceYen: amountYen, suffix: ` ×${quantity}`};
}

function draftLines(
  reading: Reading,
  {categories, corrections, newId}: Member,
): DraftLine[] {
  const shown = categories.filter(
    ({kind, hidden}) => kind === 'expense' && !hidden,
  );
  const uncategorised = uncategorisedOf(categories, 'expense');
  const recall = itemRecall(corrections.items);
  const identified = reading.lines.map(line => ({...line, id: newId()}));

  return identified.map(read => {
    const {suffix, ...price} = priceOf(read);
    const line: DraftLine = {
      ...price,
      id: read.id,
      role: read.role,
      name:
        clipText(
          read.name || UNNAMED[read.role],
          LIMITS.nameLength - suffix.length,
        ) + suffix,
      barcode: read.barcode,
      categoryId: uncategorised.id,
      taxRate: read.taxRate,
      parentLineId: identified[read.parent ?? -1]?.id ?? null,
      ocrConfidence: read.confidence,
      nameSource: 'ocr',
      doubt: read.doubt,
    };
    if (read.role !== 'item') {
      return line;
    }
    const correction = recall(itemKey(read.name, price.unitPriceYen));
    const name = correction.name ?? line.name;
    const starterKey = categorise(name, reading.store.kind);
    const {id: categoryId} =
      shown.find(category => category.id === correction.categoryId) ??
      shown.find(category => category.starterKey === starterKey) ??
      uncategorised;
    const isMended =
      correction.name !== null && line.doubt?.startsWith('name_');
    return {
      ...line,
      name,
      categoryId,
      doubt: isMended ? null : line.doubt,
      filledIn: {name, categoryId, correction},
    };
  });
}

/** Fills in a member's categories and the corrections they made on earlier receipts. */
export function draftFromReading(
  reading: Reading,
  member: Member,
): ReceiptDraft {
  const {store} = reading;
  const remembered = recallStore(member.corrections.stores, store.keys);
  const storeName = remembered ?? clipText(store.name, LIMITS.nameLength);
  return {
    storeName,
    storeDoubt: remembered ? null : store.doubt,
    filledInStoreName: storeName,
    storeKeys: store.keys,
    date: reading.date,
    dateDoubt: reading.dateDoubt,
    printedTotalYen: reading.totalYen,
    lines: draftLines(reading, member),
  };
}
