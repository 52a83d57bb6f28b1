import {addDays, type Day} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import type {Random} from '../random';
import type {Summary} from './summary';

export interface SoldItem {
  name: string;
  quantity: number;
  unitYen: number;
  amountYen: number;
  percentOff: number;
  discountYen: number;
  rate: number;
}

/** What was bought and paid: the truth that a generated receipt is printed from. */
export interface Sale extends Pick<Summary, 'discountYen' | 'addedTaxYen'> {
  store: string;
  date: Day;
  items: SoldItem[];
  /** Lowest rate first. The base is before tax if tax is added, and with it if not. */
  taxes: {rate: number; baseYen: number; yen: number}[];
  isTaxAdded: boolean;
  reducedRate: number;
  totalYen: number;
}

const STORES = [
  'マルエツ',
  'ヤオコー',
  'ウエルシア',
  'ミニストップ',
  'カインズ',
  '西友',
  'こもれび商店',
  'ひばり青果',
] as const;

const FOODS = [
  '牛乳 1000ml',
  '食パン 6枚',
  '絹ごし豆腐',
  '豚こま切れ',
  'キャベツ',
  'バナナ',
  'ヨーグルト',
  '冷凍うどん 5食',
  'ポテトチップス',
  '鮭おにぎり',
  'カカオ72% チョコ',
  'たまご 10個',
  '麦茶 2L',
] as const;

const GOODS = [
  '台所用洗剤',
  'ボックスティッシュ',
  '単3電池 4本',
  'ごみ袋 45L',
  '歯ブラシ',
  '目覚まし時計',
  'カードケース',
  'ノート B5',
  'シャンプー詰替',
] as const;

function randomItem(
  random: Random,
  [reduced, standard]: readonly [number, number],
): SoldItem {
  const isFood = random.chance(0.7);
  const quantity = random.chance(0.25) ? random.whole(2, 6) : 1;
  const unitYen = random.whole(30, random.chance(0.85) ? 600 : 3000);
  const amountYen = quantity * unitYen;
  const percentOff = random.chance(0.12) ? random.pick([10, 20, 30, 50]) : 0;
  return {
    name: random.pick<string>(isFood ? FOODS : GOODS),
    quantity,
    unitYen,
    amountYen,
    percentOff,
    discountYen: Math.ceil((amountYen * percentOff) / 100),
    rate: isFood ? reduced : standard,
  };
}

/** `repeatShare` of the items are the one before, rung up again. */
export function randomSale(
  random: Random,
  itemCount = random.whole(1, 14),
  repeatShare = 0,
): Sale {
  const rates = random.pick<[number, number]>([
    [8, 10],
    [8, 10],
    [8, 10],
    [8, 8],
    [5, 12],
  ]);
  const items: SoldItem[] = [];
  while (items.length < itemCount) {
    const repeated =
      repeatShare > 0 && random.chance(repeatShare) && items.at(-1);
    items.push(repeated || randomItem(random, rates));
  }
  const isTaxAdded = random.chance(0.5);
  const round = random.pick([Math.floor, Math.floor, Math.round]);
  const taxes = [...new Set(rates)]
    .map(rate => {
      const baseYen = sumOf(items, item =>
        item.rate === rate ? item.amountYen - item.discountYen : 0,
      );
      return {
        rate,
        baseYen,
        yen: round((baseYen * rate) / (isTaxAdded ? 100 : 100 + rate)),
      };
    })
    .filter(tax => tax.baseYen > 0);
  const addedTaxYen = isTaxAdded ? sumOf(taxes, tax => tax.yen) : 0;
  return {
    store: random.pick(STORES),
    date: addDays('2024-01-01', random.whole(0, 1000)),
    items,
    taxes,
    isTaxAdded,
    addedTaxYen,
    reducedRate: rates[0],
    discountYen: sumOf(items, item => item.discountYen),
    totalYen: sumOf(taxes, tax => tax.baseYen) + addedTaxYen,
  };
}
