import {bestOf} from '../receipt/ranking';
import {sumOf} from '../money';
import type {KnownWord} from './known-words';
import type {Goods} from './vocabulary';

/** Food bears the reduced rate. Alcohol, meals eaten in and everything else bear the standard one. */
export type TaxClass = 'reduced' | 'standard';

const TELLING = 3;
const CLEAR = 4;
const UNMISTAKABLE = 5;

export const isEdible = (goods: Goods | undefined): boolean =>
  goods === 'food' || goods === 'alcohol' || goods === 'dining';

export const isTelling = ({weight}: KnownWord): boolean => weight >= TELLING;

/** A Japanese compound ends with what the thing is, so later words count for a little more. */
const bestSupported = (words: readonly KnownWord[]) =>
  bestOf(words, ({goods}) =>
    sumOf(
      words.filter(word => word.goods === goods),
      word =>
        (isTelling(word) ? word.weight : word.weight / 3) +
        words.indexOf(word) / 4,
    ),
  )?.goods;

/** What an item is, by the words in its name and how it was taxed. Undefined if they don't tell. */
export function goodsOf(
  words: readonly KnownWord[],
  taxClass: TaxClass | null,
): Goods | undefined {
  const telling = words.filter(isTelling);
  const edible = telling.filter(({goods}) => isEdible(goods));
  const inedible = telling.filter(({goods}) => !isEdible(goods));
  if (inedible.some(({goods}) => goods === 'bag')) {
    return 'bag';
  }
  if (taxClass === 'reduced') {
    // Marks are misread too, and some tills mark medicines as others mark food.
    const sure = inedible.filter(({weight}) => weight >= UNMISTAKABLE);
    return (edible.length === 0 && bestSupported(sure)) || 'food';
  }
  // Other goods borrow the names of foods, for a scent or a use, far more than foods borrow theirs: レモン石鹸, パン切り包丁.
  const rivals = edible.filter(({goods}) => goods !== 'food' || !taxClass);
  const outweighs = ({weight, at}: KnownWord) =>
    rivals.every(rival =>
      rival.goods === 'food'
        ? weight >= CLEAR + Number(at < rival.at) || weight >= rival.weight
        : weight + Number(at > rival.at) > rival.weight,
    );
  if (inedible.some(outweighs)) {
    return bestSupported(words.filter(({goods}) => !isEdible(goods)));
  }
  return (
    bestSupported(rivals.filter(({goods}) => goods !== 'food')) ??
    bestSupported(rivals)
  );
}
