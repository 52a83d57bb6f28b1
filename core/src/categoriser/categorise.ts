import type {StarterKey} from '../book/starter-categories';
import {bestOf} from '../receipt/ranking';
import {goodsOf, isEdible, isTelling, type TaxClass} from './goods';
import {knownWordsIn, type KnownWord} from './known-words';
import {tradeOf, type ShopKind} from './shop-kind';
import type {Goods} from './vocabulary';

interface Item {
  name: string;
  /** Null where the receipt doesn't tell. */
  taxClass: TaxClass | null;
}

type WordedItem = Item & {words: KnownWord[]};

const DRINK_SIZE =
  /(?<!\d)(350|500|7[025]0|900|1800) ?(ml?|$)|1\.8 ?L|[缶瓶]|\d度/i;

const categoryOf = (goods: Goods): StarterKey =>
  goods === 'alcohol' ? 'food' : goods === 'bag' ? 'household' : goods;

/** Whether a name could be that of goods at the reduced tax rate. */
export const mayBeFood = (name: string): boolean =>
  (goodsOf(knownWordsIn(name), null) ?? 'food') === 'food';

/** Food at the standard rate was eaten on the spot, unless the rates were misread. */
function isFoodTaxedInFull(items: readonly WordedItem[]): boolean {
  const goods = items.flatMap(({words}) => goodsOf(words, null) ?? []);
  return (
    items.every(({taxClass}) => taxClass === 'standard') &&
    goods.includes('food') &&
    2 * goods.filter(isEdible).length > goods.length
  );
}

const isMeal = (items: readonly WordedItem[]) =>
  isFoodTaxedInFull(items) ||
  (items.every(({taxClass}) => taxClass !== 'reduced') &&
    items.some(({words}) => goodsOf(words, null) === 'dining'));

/** What the item's own row says, among the things that such a shop sells. */
function goodsAt(
  shopKind: ShopKind,
  {name, words, taxClass}: WordedItem,
): Goods | undefined {
  const {usual, also} = tradeOf(shopKind);
  const sold = words.filter(({goods}) =>
    also ? [usual, ...also].includes(categoryOf(goods)) : true,
  );
  const clear = goodsOf(sold, taxClass);
  if (clear || also) {
    return clear === 'dining' && !also ? 'food' : clear;
  }
  const edible = sold.filter(({goods}) => isEdible(goods));
  const hints = sold.filter(
    ({goods, weight}) => !isEdible(goods) && weight > 2,
  );
  if (taxClass === 'standard') {
    const isDrink = DRINK_SIZE.test(name)
      ? usual === 'food' || edible.length > 0
      : usual === 'food' && edible.some(isTelling);
    return hints.at(-1)?.goods ?? (isDrink ? 'alcohol' : undefined);
  }
  if (usual === 'food') {
    return edible[0]?.goods;
  }
  return (hints.at(-1) ?? edible.find(({weight}) => weight > 2))?.goods;
}

/** Tills list goods by department and shoppers unload them by aisle, so an item is like the ones around it. */
function byNeighbours(
  known: readonly (StarterKey | undefined)[],
  at: number,
  shopKind: ShopKind,
): StarterKey | undefined {
  const before = known.slice(0, at).filter(Boolean);
  const after = known.slice(at + 1).filter(Boolean);
  if (shopKind === 'unknown') {
    const all = [...before, ...after];
    return bestOf(new Set(all), key => all.filter(other => other === key).length);
  }
  const [one, other] = [before.at(-1) ?? after[1], after[0] ?? before.at(-2)];
  return one === other ? one : undefined;
}

/** The category of each of a receipt's items: by its words and tax rate, the kind of shop, and the items around it. */
export function categoriseItems(
  items: readonly Item[],
  shopKind: ShopKind,
): StarterKey[] {
  const worded = items.map(item => ({...item, words: knownWordsIn(item.name)}));
  if (shopKind === 'restaurant' || (shopKind === 'unknown' && isMeal(worded))) {
    return items.map(() => 'dining');
  }
  const {usual, also} = tradeOf(shopKind);
  const rated =
    usual === 'food' && isFoodTaxedInFull(worded)
      ? worded.map(item => ({...item, taxClass: null}))
      : worded;
  const goods = rated.map(item => goodsAt(shopKind, item));
  const guides = goods.map(own =>
    own && own !== 'bag' ? categoryOf(own) : undefined,
  );
  const standardGuides = guides.map((key, at) => (goods[at] === 'food' ? undefined : key));
  return rated.map(({taxClass}, at) => {
    const own = goods[at];
    if (own || also) {
      return own ? categoryOf(own) : usual;
    }
    if (taxClass === 'standard') {
      return (
        byNeighbours(standardGuides, at, shopKind) ??
        (usual === 'food' ? 'household' : usual)
      );
    }
    return usual === 'food' ? usual : (byNeighbours(guides, at, shopKind) ?? usual);
  });
}
