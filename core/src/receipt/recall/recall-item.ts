import {distance} from 'fastest-levenshtein';
import type {Corrections} from '../../api/corrections';
import type {Line} from '../../api/lines';
import {knownWordsIn} from '../../categoriser/known-words';
import {isDepartmentName} from '../names/department';
import {outlineOf} from '../text/outline';
import {itemKey, keyedShop, partsOfKey} from './keys';

export type ItemCorrection = Corrections['items'][number];

type ReadItem = Pick<Line, 'name' | 'unitPriceYen' | 'barcode'>;
type Remembered = ReturnType<typeof partsOfKey> & {correction: ItemCorrection};

export interface RecalledItem {
  /** What is sure, under the key of how the item was read this time. */
  correction: ItemCorrection;
  /** The name given to an item that may not be this one. */
  guessedName: string | null;
}

const MISREAD_SHARE = 0.3;

function isRespelling(name: string, other: string): boolean {
  const outline = outlineOf(name);
  return (
    outline !== '' &&
    distance(outline, outlineOf(other)) <= outline.length * MISREAD_SHARE
  );
}

/** Whether a name is the corrected item misread in another way, and not its sibling: おにぎり梅 beside おにぎり鮭. */
function isSameItem(name: string, remembered: Remembered): boolean {
  const spellings = [remembered.name, remembered.correction.name ?? ''];
  return (
    spellings.some(spelling => isRespelling(name, spelling)) &&
    knownWordsIn(name).every(({word}) =>
      spellings.some(spelling => outlineOf(spelling).includes(outlineOf(word))),
    )
  );
}

function recallByName(
  oldestFirst: readonly Remembered[],
  item: ReadItem,
  key: string,
): RecalledItem {
  const {name, price} = partsOfKey(key);
  const isDepartment = isDepartmentName(item.name);
  // What one 食品 turned out to be says nothing of the next.
  const possible = oldestFirst.filter(({correction, shop}) =>
    isDepartment
      ? shop && !correction.name && !correction.barcode
      : !(item.barcode && correction.barcode),
  );
  const sameName = possible.filter(other => other.name === name);
  const found =
    sameName.filter(other => other.shop && other.price === price).at(-1) ??
    sameName.at(-1) ??
    possible
      .filter(
        other =>
          !isDepartment && other.price === price && isSameItem(name, other),
      )
      .at(-1);
  const blank = {key, name: null, categoryId: null};
  if (!found) {
    return {correction: blank, guessedName: null};
  }
  const {correction, shop} = found;
  // A wholly new name at another price may be another article that the till calls the same.
  const fits =
    found.price === price || isRespelling(name, correction.name ?? name);
  if (shop && fits && found.name === name) {
    return {correction: {...correction, key}, guessedName: null};
  }
  return shop || fits
    ? {
        correction: {...blank, categoryId: correction.categoryId},
        guessedName: correction.name,
      }
    : {correction: blank, guessedName: null};
}

/**
 * Recalls the member's latest corrections at the shop that goes by these names.
 * Only a printed barcode, which is the same everywhere, finds one made at another shop.
 */
export function itemRecaller(
  oldestFirst: readonly ItemCorrection[],
  storeNames: readonly string[],
): (item: ReadItem) => RecalledItem {
  const shops = new Set(['', ...storeNames.map(keyedShop)]);
  const atShop = oldestFirst.flatMap(correction => {
    const parts = partsOfKey(correction.key);
    return shops.has(parts.shop) ? {...parts, correction} : [];
  });
  const coded = oldestFirst.filter(({barcode}) => barcode).reverse();
  return item => {
    const key = itemKey(item.name, item.unitPriceYen);
    const product = coded.find(({barcode}) => barcode === item.barcode);
    return product
      ? {correction: {...product, key}, guessedName: null}
      : recallByName(atShop, item, key);
  };
}
