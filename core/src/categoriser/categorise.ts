import type {StarterKey} from '../book/starter-categories';
import {tradeOf, type ShopKind} from './shop-kind';

export const categorise = (_itemName: string, shopKind: ShopKind): StarterKey =>
  tradeOf(shopKind).usual;
