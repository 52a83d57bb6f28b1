import type {ShopKind} from '../../categoriser/shop-kind';
import type {Chain} from './chains';
import {findChain, isClear} from './find-chain';
import {tradeInName} from './trades';

/** The chain that a shop's name clearly belongs to, in any width and with or without its branch. */
export function chainNamed(name: string): Chain | undefined {
  const found = findChain([name.normalize('NFKC')], []);
  return isClear(found) ? found?.chain : undefined;
}

/** The kind of shop, as far as its name alone tells. */
export const shopKindOf = (name: string): ShopKind | undefined =>
  chainNamed(name)?.kind ?? tradeInName(name.normalize('NFKC'));
