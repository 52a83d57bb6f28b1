import {multipliesTo, type Count} from '../rows/count';
import type {Row} from '../rows/row';
import {isSummary} from '../rows/row-kind';
import type {Taken} from '../sums/baskets';
import type {Settlement} from '../sums/settle';

/** An item or a discount, put together from all the rows that it was printed on. */
export interface Purchase extends Taken {
  name: string;
  count: Count | null;
  barcode: string | null;
  isMarked: boolean;
  /** The item that a discount belongs to. */
  parent: Purchase | null;
  /** Names above it that no amount was found for. */
  unpricedNames: string[];
}

/** How many rows above or below its amount an item's details can stand. */
const REACH = 4;
const WRAPPING_LENGTH = 14;
const PUMPED_VOLUME = /\d\.\d\d ?[Ll]/;
const BASKET_WIDE = /小計|合計|全品|会計|ポイント|まとめて/;

const isDetail = (row: Row) => row.kind === 'text';

const isNaming = (row: Row) => row.name !== '' && !row.isAside;

/** The rows that spell the name: the amount's own or the last above it, and the one it wrapped from. */
function namingRows(own: Row, above: readonly Row[]): Row[] {
  const [last, previous] = [
    ...above.filter(isNaming),
    ...(own.name ? [own] : []),
  ].reverse();
  if (!last || !previous || previous.amount?.form === 'money') {
    return last ? [last] : [];
  }
  const isRemainder =
    last.name.length <= (previous.name.length >= WRAPPING_LENGTH ? 6 : 2) &&
    previous.name.length > 4;
  return isRemainder ? [previous, last] : [last];
}

function nameFrom(naming: readonly Row[], {row}: Taken): string {
  const name = naming.map(part => part.name).join('');
  return row.amount.form === 'glued'
    ? name.replace(/[-,.]?[\d,.]+\D?$/, '').trim()
    : name;
}

/** A number by itself that divides the amount under it is the count if it is small, and else the unit price. */
function factorOf({amount, text}: Row, yen: number): Count | null {
  if (
    !amount ||
    yen % amount.yen !== 0 ||
    !(amount.form === 'money' || /(^|\t)\d+$/.test(text))
  ) {
    return null;
  }
  return amount.yen < 10
    ? {quantity: amount.yen, unitYen: null}
    : {quantity: null, unitYen: amount.yen};
}

/** A count belongs to the amount it multiplies to. Failing that, to the name it stands under. */
function countFor(
  {row, yen}: Taken,
  above: readonly Row[],
  underName: readonly Row[],
  below: readonly Row[],
) {
  const counted = (rows: readonly Row[]) =>
    rows.flatMap(({count}) => count ?? []);
  return (
    counted([row, ...underName, ...below, ...above]).find(count =>
      multipliesTo(count, yen),
    ) ??
    counted([row, ...underName])[0] ??
    counted(below).find(
      count => count.unitYen === null || yen % count.unitYen === 0,
    ) ??
    underName.map(other => factorOf(other, yen)).find(Boolean) ??
    null
  );
}

function parentOf(
  {row, yen}: Taken,
  before: Purchase | undefined,
  rows: readonly Row[],
): Purchase | null {
  const item = before && before.yen < 0 ? before.parent : before;
  const followsSum = rows
    .slice(before?.row.at, row.at)
    .some(({kind}) => isSummary(kind));
  return item && -yen <= item.yen && !followsSum && !BASKET_WIDE.test(row.label)
    ? item
    : null;
}

/** A voided item goes, with the row that took it back. */
function withoutVoided(purchases: readonly Purchase[]): Purchase[] {
  const gone = new Set<Purchase>();
  const latestAt = new Map<number, Purchase>();
  for (const purchase of purchases) {
    const voided = purchase.row.kind === 'void' && latestAt.get(-purchase.yen);
    if (voided && !gone.has(voided)) {
      gone.add(voided).add(purchase);
    }
    latestAt.set(purchase.yen, purchase);
  }
  return purchases.filter(purchase => !gone.has(purchase));
}

/** Gives each amount that counts its name, count and product code from the rows around it. */
export function purchasesOf({rows, taken, startAt}: Settlement): Purchase[] {
  const purchases: Purchase[] = [];
  let codesStandAbove = false;
  taken.forEach((entry, index) => {
    const {row, yen, cost} = entry;
    const before = purchases.at(-1);
    const from = before ? before.row.at + 1 : Math.min(startAt, row.at);
    const above = rows
      .slice(Math.max(from, row.at - REACH), row.at)
      .filter(isDetail);
    const after = rows.slice(
      row.at + 1,
      Math.min(taken[index + 1]?.row.at ?? Infinity, row.at + REACH),
    );
    const nextName = after.findIndex(
      other => isNaming(other) || !isDetail(other),
    );
    const below = nextName < 0 ? after : after.slice(0, nextName);

    const naming =
      yen > 0
        ? namingRows(row, above)
        : rows
            .slice(from, row.at + 1)
            .filter(other => other.name)
            .slice(-1);
    const nameAt = above.findIndex(other => other === naming[0]);
    const [overName, underName] =
      nameAt < 0 ? [above, []] : [above.slice(0, nameAt), above.slice(nameAt)];
    // A till prints every code on the same side of its name, and the first item shows which.
    codesStandAbove ||= !before && /\d{8}/.test(overName.at(-1)?.text ?? '');
    const coded = [
      row,
      ...underName,
      ...(codesStandAbove ? overName.slice(-2) : below),
    ];

    const isPumped = rows
      .slice(row.at - above.length, row.at + REACH + 1)
      .some(({text}) => PUMPED_VOLUME.test(text));

    purchases.push({
      row,
      yen,
      cost,
      name: nameFrom(naming, entry),
      count:
        yen > 0 && !isPumped
          ? countFor(entry, overName, underName, below)
          : null,
      barcode: (yen > 0 && coded.find(other => other.barcode)?.barcode) || null,
      isMarked: [row, ...underName].some(other => other.isMarked),
      parent: yen < 0 ? parentOf(entry, before, rows) : null,
      unpricedNames: before
        ? overName.filter(isNaming).map(other => other.name)
        : [],
    });
  });
  return withoutVoided(purchases);
}
