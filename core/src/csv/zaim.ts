import type {Kind} from '../api/fields';
import {LIMITS} from '../limits';
import {foldText} from '../text';
import type {Cells} from './cells';
import type {FileRow, Layout} from './layout';
import {assemblePurchase, withoutNegativeIncome} from './purchases';
import {standardCategory, tellingSubcategory} from './standard-categories';

const COLUMNS = {
  date: '日付',
  method: '方法',
  category: 'カテゴリ',
  subcategory: 'カテゴリの内訳',
  paidFrom: '支払元',
  item: '品目',
  memo: 'メモ',
  shop: 'お店',
  currency: '通貨',
  income: '収入',
  expense: '支出',
  original: '通貨変換前の金額',
  counting: '集計の設定',
};

type Column = keyof typeof COLUMNS;

/** Zaim has no id for a receipt. Its rows have these in common. */
const SHARED: Column[] = ['paidFrom', 'shop', 'memo'];

const METHODS = {
  expense: 'payment',
  income: 'income',
  transfer: 'transfer',
  balance: 'balance',
};

const COUNTING = {
  ordinary: '常に集計に含める',
  special: '年の集計にのみ含める',
  excluded: '集計に含めない',
};

/** For another currency Zaim gives the yen it converted to, beside the original amount. */
function yenOf(cells: Cells<Column>, kind: Kind): number {
  if (cells.raw('currency') !== '' && !cells.is('currency', 'JPY')) {
    const yen = cells.whole(kind);
    if (!yen || !cells.raw('original') || yen === cells.whole('original')) {
      throw cells.fault('foreign_currency', 'currency');
    }
    cells.note('converted');
  }
  return cells.yenOfPair(kind, kind === 'income' ? 'expense' : 'income');
}

const bondOf = (date = '', shop = '') => `${date}\0${foldText(shop)}`;

const zaim: Layout<Column> = {
  format: 'zaim',
  columns: COLUMNS,
  unwrap: cell => (cell === '-' ? '' : cell),
  read(cells) {
    const kind = cells.choice('method', METHODS);
    if (kind === 'transfer' || kind === 'balance') {
      return kind;
    }
    const counting = cells.choice('counting', COUNTING, 'ordinary');
    const date = cells.day('date');
    const yen = yenOf(cells, kind);
    const storeName = cells.text('shop');
    const itemName = cells.text('item');
    const memo = cells.text('memo', LIMITS.memoLength);
    const main = cells.text('category');
    const sub = cells.text('subcategory');
    const facts = `${date}|${kind}|${yen}`;
    // Without its category and account, which are renamed and rearranged in Zaim for years after.
    const key = cells.contentKey(`zaim2|${facts}`, [storeName, itemName, memo]);
    const releasedKey =
      counting === 'excluded'
        ? undefined
        : cells.contentKey(`zaim|${facts}`, [
            cells.raw('paidFrom'),
            storeName,
            itemName,
            memo,
            main,
            sub,
          ]);
    const row: FileRow = {
      number: cells.row.number,
      key,
      releasedKey,
      group: storeName
        ? [
            date,
            kind,
            counting,
            ...SHARED.map(column => cells.folded(column)),
          ].join('\0')
        : key,
      date,
      kind,
      yen,
      payment: cells.payment('paidFrom'),
      counting,
      storeName,
      itemName,
      memo,
      category: cells.category(standardCategory(kind, main, sub)),
      subcategory: tellingSubcategory(sub),
    };
    return withoutNegativeIncome(row, cells);
  },
  bonds: {
    of: row => (row.storeName ? bondOf(row.date, row.storeName) : row.key),
    // The shop may have slipped into any cell, and a row that is cut short has lost it.
    possibleFor({cells, date, above, below}) {
      const isCutShort = cells.length < Object.keys(COLUMNS).length;
      const shops = isCutShort ? [...cells, above?.storeName] : cells;
      return (date ? [date] : [above?.date, below?.date]).flatMap(day =>
        shops.map(shop => bondOf(day, shop)),
      );
    },
  },
  assemble: assemblePurchase,
};

export const zaimLayouts = [
  zaim,
  {
    ...zaim,
    columns: {...COLUMNS, subcategory: 'ジャンル', item: '商品', shop: '場所'},
  },
];
