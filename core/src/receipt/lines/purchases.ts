import {frameAround} from '../layout/frames';
import type {Count} from '../rows/count';
import type {Row} from '../rows/row';
import {isSummary} from '../rows/row-kind';
import type {Taken} from '../sums/baskets';
import type {Settlement} from '../sums/settle';
import type {Frame} from '../text-line';
import {countFor} from './quantities';
import {
  isNaming,
  REACH,
  surroundingsOf,
  type Surroundings,
} from './surroundings';

/** An item or a discount, put together from all the rows that it was printed on. */
export interface Purchase extends Taken {
  name: string;
  /** With its codes and marks. */
  printedName: string;
  count: Count | null;
  barcode: string | null;
  isMarked: boolean;
  /** The item that a discount belongs to. */
  parent: Purchase | null;
  /** Names between it and the purchase before that no amount was found for. */
  unpricedNames: string[];
  frame: Frame | null;
}

const PUMPED_VOLUME = /\d\.\d\d ?[Ll]/;
const BASKET_WIDE = /小計|合計|全品|会計|ポイント/;

function itemOf(
  taken: Taken,
  around: Surroundings,
  rows: readonly Row[],
  codesStandAbove: boolean,
  before: Purchase | undefined,
): Purchase {
  const {row, yen, cost} = taken;
  const own = [row, ...around.underName];
  const coded = [
    ...own,
    ...(codesStandAbove ? around.overName.slice(-2) : around.below),
  ];
  const name = around.naming.map(part => part.name).join('');
  // Litres of fuel are no count.
  const isPumped = rows
    .slice(row.at - around.underName.length, row.at + REACH + 1)
    .some(({text}) => PUMPED_VOLUME.test(text));
  return {
    row,
    yen,
    cost,
    name:
      row.amount.form === 'glued'
        ? name.replace(/-?[\d,.]+\D?$/, '').trim()
        : name,
    printedName: around.naming.map(part => part.label).join(''),
    count: isPumped ? null : countFor(taken, around, before?.count),
    barcode: coded.find(other => other.barcode)?.barcode ?? null,
    isMarked: own.some(other => other.isMarked),
    parent: null,
    unpricedNames: around.overName.filter(isNaming).map(other => other.name),
    frame: frameAround([...own, ...around.below]),
  };
}

/** A discount is the last item's, unless a sum came between or its words or size say it is the basket's. */
function discountOf(
  {row, yen, cost}: Taken,
  before: Purchase | undefined,
  since: readonly Row[],
): Purchase {
  const item = before && before.yen < 0 ? before.parent : before;
  const isBasketWide =
    BASKET_WIDE.test(row.label) || since.some(({kind}) => isSummary(kind));
  return {
    row,
    yen,
    cost,
    name: row.name || (since.at(-1)?.name ?? ''),
    printedName: row.label,
    count: null,
    barcode: null,
    isMarked: false,
    parent: item && -yen <= item.yen && !isBasketWide ? item : null,
    unpricedNames: [],
    frame: row.frame ?? null,
  };
}

/** A voided item goes, with the row that took it back. */
function withoutVoided(purchases: readonly Purchase[]): Purchase[] {
  const gone = new Set<Purchase>();
  const latestByYen = new Map<number, Purchase>();
  for (const purchase of purchases) {
    const voided = latestByYen.get(-purchase.yen);
    const isVoid =
      purchase.row.kind === 'void' || purchase.name === voided?.name;
    if (voided && isVoid && !gone.has(voided)) {
      gone.add(voided).add(purchase);
    }
    latestByYen.set(purchase.yen, purchase);
  }
  return purchases.filter(purchase => !gone.has(purchase));
}

/** Gives each amount that counts its name, count and product code from the rows around it. */
export function purchasesOf({rows, taken, startAt}: Settlement): Purchase[] {
  const purchases: Purchase[] = [];
  let codesStandAbove: boolean | undefined;
  taken.forEach((entry, at) => {
    const before = purchases.at(-1);
    const from = before ? before.row.at + 1 : startAt;
    if (entry.yen < 0) {
      purchases.push(discountOf(entry, before, rows.slice(from, entry.row.at)));
      return;
    }
    const around = surroundingsOf(
      entry.row,
      rows,
      from,
      taken[at + 1]?.row.at ?? rows.length,
    );
    // A till prints every code on the same side of its name, and the first item shows which.
    codesStandAbove ??= /\d{8}/.test(around.overName.at(-1)?.text ?? '');
    purchases.push(itemOf(entry, around, rows, codesStandAbove, before));
  });
  return withoutVoided(purchases);
}
