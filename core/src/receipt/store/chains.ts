import type {ShopKind} from '../../categoriser/shop-kind';
import {CONVENIENCE_STORES, GROCERS, SUPERMARKETS} from './chains/food-shops';
import {RESTAURANTS} from './chains/restaurants';
import * as retailers from './chains/retailers';

export interface Chain {
  name: string;
  /** Its name, and whatever else its receipts call it. */
  spellings: string[];
  kind: ShopKind;
  isLandlord: boolean;
}

/** A list has commas between chains, and slashes between a chain's spellings. */
const chainsIn = (list: string, kind: ShopKind, isLandlord = false): Chain[] =>
  list.split(',').map(entry => {
    const spellings = entry.trim().split('/');
    return {name: spellings[0] ?? '', spellings, kind, isLandlord};
  });

export const allChains = (): Chain[] => [
  ...chainsIn(SUPERMARKETS, 'supermarket'),
  ...chainsIn(CONVENIENCE_STORES, 'convenience'),
  ...chainsIn(GROCERS, 'grocer'),
  ...chainsIn(RESTAURANTS, 'restaurant'),
  ...chainsIn(retailers.DRUGSTORES, 'drugstore'),
  ...chainsIn(retailers.PHARMACIES, 'clinic'),
  ...chainsIn(retailers.HOME_GOODS, 'homeGoods'),
  ...chainsIn(retailers.DISCOUNT_STORES, 'discount'),
  ...chainsIn(retailers.ELECTRONICS, 'electronics'),
  ...chainsIn(retailers.CLOTHING, 'clothing'),
  ...chainsIn(retailers.SALONS, 'salon'),
  ...chainsIn(retailers.BOOKSHOPS, 'books'),
  ...chainsIn(retailers.LEISURE, 'leisure'),
  ...chainsIn(retailers.TRANSPORT, 'transport'),
  ...chainsIn(retailers.CARRIERS, 'post'),
  ...chainsIn(retailers.LANDLORDS.supermarket, 'supermarket', true),
  ...chainsIn(retailers.LANDLORDS.homeGoods, 'homeGoods', true),
  ...chainsIn(retailers.LANDLORDS.unknown, 'unknown', true),
];
