import {broaderStarter, type StarterKey} from '../book/starter-categories';
import {sumOf} from '../money';
import {bestOf} from '../receipt/ranking';
import {isFoodTaxedInFull, kindByGoods, type WordedItem} from './basket';
import {goodsOf, isEdible, isTelling} from './goods';
import {knownWordsIn} from './known-words';
import {tradeOf, type ShopKind} from './shop-kind';
import type {Goods} from './vocabulary';

const DRINK_SIZE =
  /(?<!\d)(350|500|7[025]0|900|1800) ?(ml?|$)|1\.8 ?L|[缶瓶]|\d度/i;

const categoryOf = (goods: Goods): StarterKey =>
  goods === 'alcohol' ? 'food' : goods === 'bag' ? 'household' : goods;

/** Whether a name could be that of goods at the reduced tax rate. */
export const mayBeFood = (name: string): boolean =>
  (goodsOf(knownWordsIn(name), null) ?? 'food') === 'food';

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
  items: readonly Omit<WordedItem, 'words'>[],
  declaredKind: ShopKind,
): StarterKey[] {
  const worded = items.map(item => ({...item, words: knownWordsIn(item.name)}));
  const shopKind =
    declaredKind === 'unknown' ? kindByGoods(worded) : declaredKind;
  // What is taken away at the reduced rate is still a meal.
  if (shopKind === 'restaurant') {
    return items.map(() => 'dining');
  }
  const {usual, also} = tradeOf(shopKind);
  const rated =
    usual === 'food' && isFoodTaxedInFull(worded)
      ? worded.map(item => ({...item, taxClass: null}))
      : worded;
  const goods = rated.map(item => goodsAt(shopKind, item));
  const guides = goods.map(own =>
    own && own !== 'bag' ? broaderStarter(categoryOf(own)) : undefined,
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
