import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {lineYen} from '@tsumoreshi/core/api/lines';
import {STARTER_CATEGORIES} from '@tsumoreshi/core/book/starter-categories';
import {dayOfMonth, type Day} from '@tsumoreshi/core/dates';
import {spreadYen, sumOf} from '@tsumoreshi/core/money';
import {
  BILLS_AND_PAY,
  CLOTHES,
  ERRANDS,
  OCCASIONS,
  SHOPS,
  type Transaction,
} from './household';
import {inventBasket, inventLine, type Inventor} from './invented-basket';

export function transaction(
  inventor: Inventor,
  {category, storeName, memo, payment, yen: [least, most]}: Transaction,
  date: Day,
  lineCount = 0,
): EntryContent {
  const totalYen = inventor.random.whole(least / 10, most / 10) * 10;
  const categoryId = inventor.categoryId(category);
  const {kinds, ja} = STARTER_CATEGORIES[category];
  return {
    kind: kinds[0],
    source: 'manual',
    date,
    storeName,
    totalYen,
    categoryId,
    memo,
    refund: false,
    payment,
    counting: 'ordinary',
    lines: spreadYen(totalYen, Array<number>(lineCount).fill(1)).map(
      (unitPriceYen, at) =>
        inventLine(inventor, {
          name: `${ja} 内訳${at + 1}`,
          unitPriceYen,
          categoryId,
        }),
    ),
  };
}

function shopping(
  inventor: Inventor,
  date: Day,
  lineCount?: number,
): EntryContent {
  const shop = inventor.random.pick(SHOPS);
  const lines = inventBasket(inventor, shop, date, lineCount);
  return {
    kind: 'expense',
    source: 'receipt',
    date,
    storeName: shop.name,
    totalYen: sumOf(lines, lineYen),
    categoryId: null,
    memo: '',
    refund: false,
    payment: shop.payment,
    counting: 'ordinary',
    lines,
  };
}

export const billsAndPayOn = (
  inventor: Inventor,
  date: Day,
  lineCount?: number,
): EntryContent[] =>
  BILLS_AND_PAY.filter(
    ({day, months}) =>
      day === dayOfMonth(date) &&
      (months?.includes(Number(date.slice(5, 7))) ?? true),
  ).map(bill => transaction(inventor, bill, date, lineCount));

export function everydayEntry(
  inventor: Inventor,
  date: Day,
  lineCount?: number,
): EntryContent {
  const {random} = inventor;
  if (lineCount === undefined ? random.chance(0.5) : lineCount > 0) {
    return shopping(inventor, date, lineCount);
  }
  if (random.chance(0.03)) {
    return {
      ...transaction(inventor, CLOTHES, date),
      memo: '返品',
      refund: true,
    };
  }
  return transaction(
    inventor,
    random.pick(random.chance(0.25) ? OCCASIONS : ERRANDS),
    date,
  );
}
