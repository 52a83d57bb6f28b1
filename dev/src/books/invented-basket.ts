import {lineYen, type Line} from '@tsumoreshi/core/api/lines';
import type {StarterKey} from '@tsumoreshi/core/book/starter-categories';
import {daysBetween, type Day} from '@tsumoreshi/core/dates';
import {sumOf} from '@tsumoreshi/core/money';
import type {Random} from '../random';
import type {Good, Shop} from './household';

/** From that day on, every shop asks that many times as much for a good. */
export interface PriceRise {
  name: string;
  from: Day;
  factor: number;
}

export interface Inventor {
  random: Random;
  newId: () => string;
  categoryId: (key: StarterKey) => string;
  priceRises?: readonly PriceRise[];
}

const YEARLY_RISE = 1.03;

const taxRateOf = ([, , category]: Good) => (category === 'food' ? 8 : 10);

export const inventLine = (
  {newId}: Inventor,
  line: Pick<Line, 'name' | 'unitPriceYen' | 'categoryId'> & Partial<Line>,
): Line => ({
  id: newId(),
  role: 'item',
  barcode: null,
  quantity: 1,
  taxRate: null,
  parentLineId: null,
  ocrConfidence: null,
  nameSource: 'manual',
  ...line,
});

function shelfPrice(
  {random, priceRises}: Inventor,
  good: Good,
  shop: Shop,
  date: Day,
) {
  const drift = YEARLY_RISE ** (daysBetween('2027-01-01', date) / 365);
  const tax = shop.addsTax ? 1 : 1 + taxRateOf(good) / 100;
  const rise =
    priceRises?.find(({name, from}) => name === good[0] && from <= date)
      ?.factor ?? 1;
  const yen =
    good[1] * shop.priceLevel * drift * rise * random.between(0.94, 1.06);
  return Math.round(yen * tax);
}

/** One receipt's lines: items, now and then a discount, and the tax where the shop adds it. */
export function inventBasket(
  inventor: Inventor,
  shop: Shop,
  date: Day,
  lineCount = inventor.random.whole(2, shop.mostItems + 1),
): Line[] {
  const {random} = inventor;
  const shelf = random.shuffle(shop.goods);
  const lines: Line[] = [];
  const taxes = new Map<number, Line>();
  const hasRoom = () => lines.length + taxes.size < lineCount;

  while (hasRoom()) {
    const good = shelf.pop() ?? random.pick(shop.goods);
    const taxRate = taxRateOf(good);
    const add = (line: Pick<Line, 'name' | 'unitPriceYen'> & Partial<Line>) =>
      inventLine(inventor, {
        categoryId: inventor.categoryId(good[2]),
        taxRate,
        ...line,
      });
    const item = add({
      name: good[0],
      quantity: random.chance(0.15) ? 2 : 1,
      unitPriceYen: shelfPrice(inventor, good, shop, date),
    });
    lines.push(item);
    if (shop.addsTax && !taxes.has(taxRate) && hasRoom()) {
      taxes.set(
        taxRate,
        add({role: 'tax', name: `外税 ${taxRate}%`, unitPriceYen: 0}),
      );
    }
    if (random.chance(0.08) && hasRoom()) {
      lines.push(
        add({
          role: 'discount',
          name: '割引 20%',
          unitPriceYen: -Math.ceil(lineYen(item) / 5),
          parentLineId: item.id,
        }),
      );
    }
  }

  return [
    ...lines,
    ...[...taxes].map(([rate, tax]) => {
      const taxed = lines.filter(line => line.taxRate === rate);
      return {
        ...tax,
        unitPriceYen: Math.floor((sumOf(taxed, lineYen) * rate) / 100),
      };
    }),
  ];
}
