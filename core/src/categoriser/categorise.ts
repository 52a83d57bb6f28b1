import type {StarterKey} from '../book/starter-categories';
import {sumOf} from '../money';
import {bestOf} from '../receipt/ranking';
import {goodsOf, isEdible, isTelling, type TaxClass} from './goods';
import {knownWordsIn, type KnownWord} from './known-words';
import {tradeOf, type ShopKind} from './shop-kind';
import type {Goods} from './vocabulary';

interface Item {
  name: string;
  unitPriceYen: number;
  /** Null where the receipt doesn't tell. */
  taxClass: TaxClass | null;
}

type WordedItem = Item & {words: KnownWord[]};

const CHEAPEST_MEAL_YEN = 400;
const DRINK_SIZE =
  /(?<!\d)(350|500|7[025]0|900|1800) ?(ml?|$)|1\.8 ?L|[缶瓶]|\d度/i;

const categoryOf = (goods: Goods): StarterKey =>
  goods === 'alcohol' ? 'food' : goods === 'bag' ? 'household' : goods;

/** Whether a name could be that of goods at the reduced tax rate. */
export const mayBeFood = (name: string): boolean =>
  (goodsOf(knownWordsIn(name), null) ?? 'food') === 'food';

function areMostlyEdible(items: readonly WordedItem[]): boolean {
  const goods = items.flatMap(
    ({words}) => goodsOf(words, null) ?? words.at(-1)?.goods ?? [],
  );
  return 2 * goods.filter(isEdible).length > goods.length;
}

/** Food at the standard rate was eaten on the spot, unless the rates were misread. */
const isFoodTaxedInFull = (items: readonly WordedItem[]) =>
  items.every(({taxClass}) => taxClass === 'standard') &&
  items.some(({words}) => goodsOf(words, null) === 'food') &&
  areMostlyEdible(items);

/** For a shop of no known kind. Where no tax rate tells, a menu's prices are round and higher than a grocer's. */
function isMeal(items: readonly WordedItem[]): boolean {
  const eatenIn = items.filter(({taxClass}) => taxClass !== 'reduced');
  const hasMenuPrices =
    eatenIn.every(({unitPriceYen}) => unitPriceYen % 10 === 0) &&
    eatenIn.some(({unitPriceYen}) => unitPriceYen >= CHEAPEST_MEAL_YEN);
  return (
    2 * eatenIn.length > items.length &&
    areMostlyEdible(eatenIn) &&
    (hasMenuPrices ||
      eatenIn.some(({name, words, taxClass}) => {
        const goods = goodsOf(words, null) ?? words.at(-1)?.goods;
        return (
          goods === 'dining' ||
          (isEdible(goods) && taxClass === 'standard' && !DRINK_SIZE.test(name))
        );
      }))
  );
}

/** What the item's own row says, at a shop that may sell anything. */
function generalGoods(
  {name, words, taxClass}: WordedItem,
  shopKind: ShopKind,
): Goods | undefined {
  const isFoodShop = tradeOf(shopKind).usual === 'food';
  const clear = goodsOf(words, taxClass);
  const edible = words.filter(({goods}) => isEdible(goods));
  const hint = words
    .filter(({goods, weight}) => !isEdible(goods) && weight > 2)
    .at(-1);
  // Among home goods, a food is often only what the thing is for: おにぎりケース.
  const isUtensil =
    shopKind === 'homeGoods' &&
    !taxClass &&
    clear === 'food' &&
    hint &&
    hint === words.at(-1);
  if (clear && !isUtensil) {
    return clear === 'dining' ? 'food' : clear;
  }
  const edibleShare =
    sumOf(edible, ({length}) => length) /
    name.replace(/[^ぁ-ヶ一-鿿]/g, '').length;
  if (taxClass === 'standard') {
    const signs = [
      isFoodShop || shopKind === 'discount',
      DRINK_SIZE.test(name),
      edible.some(isTelling),
    ];
    return (
      hint?.goods ?? (signs.filter(Boolean).length > 1 ? 'alcohol' : undefined)
    );
  }
  if (isFoodShop) {
    return edible[0]?.goods;
  }
  return hint?.goods ?? (edibleShare >= 0.4 ? edible[0]?.goods : undefined);
}

function goodsAt(shopKind: ShopKind, item: WordedItem): Goods | undefined {
  const {usual, also} = tradeOf(shopKind);
  return also
    ? goodsOf(
        item.words.filter(({goods}) =>
          [usual, ...also].includes(categoryOf(goods)),
        ),
        item.taxClass,
      )
    : generalGoods(item, shopKind);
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
    return bestOf(
      new Set(all),
      key => all.filter(other => other === key).length,
    );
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
  const standardGuides = guides.map((key, at) =>
    goods[at] === 'food' ? undefined : key,
  );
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
    return usual === 'food'
      ? usual
      : (byNeighbours(guides, at, shopKind) ?? usual);
  });
}
