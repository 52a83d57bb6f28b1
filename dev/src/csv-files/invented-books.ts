import {addDays} from '@tsumoreshi/core/dates';
import type {ZaimRow} from './zaim-file';

/** Seven entries: ¥47,980 spent, ¥250,000 earned and ¥3,600 not counted. Two rows are to be skipped. */
export function zaimMonth(month: string): ZaimRow[] {
  const on = (day: number) => ({date: `${month}-0${day}`});
  const market = {...on(1), shop: 'こだま市場 髙﨑店'};
  const fare = {...on(2), yen: 230, category: '交通', subcategory: 'バス'};
  return [
    {...market, item: 'たまご', yen: 298},
    {...market, item: 'ﾄﾘﾓﾓ①', yen: 640},
    {...market, item: '割引', yen: -128},
    {...market, item: 'ラップ', yen: 210, category: '日用雑貨'},
    fare,
    fare,
    {...on(3), yen: 250_000, method: 'income', category: '給与所得'},
    {...on(3), yen: 20_000, method: 'transfer', category: '-'},
    {...on(3), yen: 500, method: 'balance', category: '-'},
    {...on(4), yen: 3600, memo: '立替', counting: '集計に含めない'},
    {
      ...on(5),
      yen: 42_000,
      category: '大型出費',
      item: '掃除機',
      shop: 'ひかり電器',
      counting: '年の集計にのみ含める',
    },
    {
      ...on(6),
      yen: 4500,
      category: 'クルマ',
      shop: '㈱のぞみ石油',
      memo: '1～2月分, "満タン"\n2回目',
    },
  ];
}

const ITEMS = [
  '牛乳',
  'たまご 10個',
  '食パン',
  '豚こま切れ',
  'キャベツ',
  '洗剤',
];
const ROWS_A_DAY = 20;

/** Each day has two receipts of seven rows, one of them a discount, five fares and one income. */
export function longZaimBook(rowCount: number) {
  const rows = Array.from({length: rowCount}, (_, at): ZaimRow => {
    const date = addDays('2012-01-01', Math.floor(at / ROWS_A_DAY));
    const place = at % ROWS_A_DAY;
    const yen = 100 + ((at * 37) % 900);
    if (place === 19) {
      return {date, yen: yen * 20, method: 'income', category: '給与所得'};
    }
    if (place >= 14) {
      return {date, yen, category: '交通', memo: `おでかけ ${at}`};
    }
    const shop = `${place < 7 ? 'こだま市場' : 'ひかり薬局'} ${date.slice(8)}号店`;
    return place % 7 === 6
      ? {date, shop, item: '値引', yen: -50}
      : {date, shop, item: `${ITEMS[place % 7]} 銘柄${at % 997}`, yen};
  });
  return {rows, entries: (rowCount / ROWS_A_DAY) * 8};
}
