import type {StarterKey} from '../book/starter-categories';

interface Trade {
  /** The category of an item of which nothing else is known. */
  usual: StarterKey;
  /** What else such a shop sells. Left out, it may sell anything. */
  also?: readonly StarterKey[];
}

const TRADES = {
  supermarket: {usual: 'food'},
  convenience: {usual: 'food'},
  grocer: {usual: 'food', also: ['household', 'leisure']},
  restaurant: {usual: 'dining', also: []},
  drugstore: {usual: 'household'},
  clinic: {usual: 'health', also: []},
  homeGoods: {usual: 'household'},
  discount: {usual: 'household'},
  electronics: {usual: 'leisure'},
  clothing: {usual: 'clothing', also: ['household']},
  salon: {usual: 'clothing', also: []},
  books: {usual: 'education', also: ['leisure']},
  leisure: {usual: 'leisure', also: ['clothing', 'dining', 'education']},
  transport: {usual: 'transport', also: ['food', 'dining', 'utilities']},
  post: {usual: 'phone', also: []},
  unknown: {usual: 'uncategorised'},
} satisfies Record<string, Trade>;

export type ShopKind = keyof typeof TRADES;

export const tradeOf = (kind: ShopKind): Trade => TRADES[kind];
