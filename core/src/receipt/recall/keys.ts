import {clipText, foldText} from '../../text';
import {withoutBranch} from '../store/wording';

// Short enough that a key made of the widest characters still fits.
const LONGEST_SHOP = 30;
const LONGEST_ITEM = 60;

/** A chain's branches share their goods, and so their corrections. */
export const keyedShop = (storeName: string): string =>
  clipText(foldText(withoutBranch(storeName)), LONGEST_SHOP);

/** `name@unit price`. The name finds a correction, and the price vouches for a name read differently. */
export const itemKey = (readName: string, unitPriceYen: number): string =>
  `${clipText(foldText(readName), LONGEST_ITEM)}@${unitPriceYen}`;

/** A stored key is `shop name@unit price`. Folded text has no spaces of its own. */
export const keyAtShop = (storeName: string, key: string): string =>
  `${keyedShop(storeName)} ${key.slice(key.indexOf(' ') + 1)}`;

/** `shop` is empty in a key from version 1, which did not record it. */
export function partsOfKey(
  key: string,
): Record<'shop' | 'name' | 'price', string> {
  const nameAt = key.indexOf(' ') + 1;
  const priceAt = key.lastIndexOf('@');
  return {
    shop: key.slice(0, nameAt).trim(),
    name: key.slice(nameAt, priceAt),
    price: key.slice(priceAt + 1),
  };
}

/** For a shop that prints no number to know it by. */
export const storeNameKey = (readName: string): string =>
  `name:${clipText(foldText(readName), LONGEST_ITEM)}`;
