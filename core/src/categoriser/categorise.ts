import type {StarterKey} from '../book/starter-categories';
import {knownWordsIn, type KnownWord} from './known-words';
import {tradeOf, type ShopKind} from './shop-kind';

/** One kanji or two kana also turn up by chance inside other words. */
const isTelling = ({word}: KnownWord) =>
  word.length > (/[一-鿿]/.test(word) ? 1 : 2);

/** The category of an item, by the words in its name and what that kind of shop sells. */
export function categorise(itemName: string, shopKind: ShopKind): StarterKey {
  const {usual, also} = tradeOf(shopKind);
  const words = knownWordsIn(itemName).filter(
    ({category}) => category === usual || (also?.includes(category) ?? true),
  );
  const telling = words.filter(isTelling);
  // A specialist's own goods outweigh their scent or packing: 消臭剤レモン at a drugstore, 緑茶ケース at a grocer's.
  const isSpecialist = usual !== 'food' || also !== undefined;
  if (isSpecialist && telling.some(({category}) => category === usual)) {
    return usual;
  }
  // A Japanese compound ends with what the thing is: レモン石鹸 is soap.
  return (telling.at(-1) ?? words.at(-1))?.category ?? usual;
}

export type TaxClass = 'reduced' | 'standard';

/** Only food has the reduced rate, so such an item is read as it would be at a grocer's. */
export const categoriseItems = (
  items: readonly {name: string; taxClass: TaxClass | null}[],
  shopKind: ShopKind,
): StarterKey[] =>
  items.map(({name, taxClass}) =>
    categorise(
      name,
      taxClass === 'reduced' && shopKind !== 'restaurant' ? 'grocer' : shopKind,
    ),
  );
