import {goodsOf, isEdible, type TaxClass} from './goods';
import type {KnownWord} from './known-words';
import type {ShopKind} from './shop-kind';

export interface WordedItem {
  name: string;
  unitPriceYen: number;
  /** Null where the receipt doesn't tell. */
  taxClass: TaxClass | null;
  words: KnownWord[];
}

const CHEAPEST_MEAL_YEN = 400;
const DEAREST_DISH_YEN = 4000;
const GROCERY =
  /(350|500|7[025]0) ?ml|\dL\b|缶|牛乳$|食パン|^[豚鶏牛挽]肉$|切り?落|こま切/i;

function areMostlyEdible(items: readonly WordedItem[]): boolean {
  const goods = items.flatMap(
    ({words}) => goodsOf(words, null) ?? words.at(-1)?.goods ?? [],
  );
  return 2 * goods.filter(isEdible).length > goods.length;
}

/** Food at the standard rate was eaten on the spot, unless the rates were misread. */
export const isFoodTaxedInFull = (items: readonly WordedItem[]) =>
  items.every(({taxClass}) => taxClass === 'standard') &&
  items.some(({words}) => goodsOf(words, null) === 'food') &&
  areMostlyEdible(items);

/** Dishes have the most fanciful names, so round prices at the standard rate with no word for other goods are likeliest a meal. */
const areUnknownDishes = (items: readonly WordedItem[]) =>
  items.every(
    ({words, taxClass, unitPriceYen}) =>
      words.every(({goods}) => isEdible(goods)) &&
      taxClass === 'standard' &&
      unitPriceYen <= DEAREST_DISH_YEN,
  );

/** Where no tax rate tells, a menu's prices are round and higher than a grocer's. */
function isMeal(items: readonly WordedItem[]): boolean {
  const eatenIn = items.filter(({taxClass}) => taxClass !== 'reduced');
  const hasMenuPrices =
    eatenIn.every(({unitPriceYen}) => unitPriceYen % 10 === 0) &&
    eatenIn.some(({unitPriceYen}) => unitPriceYen >= CHEAPEST_MEAL_YEN);
  const isServed = ({words, taxClass}: WordedItem) => {
    const goods = goodsOf(words, null) ?? words.at(-1)?.goods;
    return goods === 'dining' || (isEdible(goods) && taxClass === 'standard');
  };
  return (
    2 * eatenIn.length > items.length &&
    (areMostlyEdible(eatenIn) || areUnknownDishes(eatenIn)) &&
    !items.some(({name}) => GROCERY.test(name)) &&
    (hasMenuPrices || eatenIn.some(isServed))
  );
}

/** What the goods tell of a shop whose name tells nothing. */
export function kindByGoods(items: readonly WordedItem[]): ShopKind {
  if (isMeal(items)) {
    return 'restaurant';
  }
  return items.some(({taxClass}) => taxClass === 'reduced')
    ? 'supermarket'
    : 'unknown';
}
