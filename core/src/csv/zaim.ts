import type {Kind} from '../api/fields';
import {LIMITS} from '../limits';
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
  always: '常に集計に含める',
  yearly: '年の集計にのみ含める',
  never: '集計に含めない',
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

export const zaim: Layout<Column> = {
  format: 'zaim',
  columns: COLUMNS,
  unwrap: cell => (cell === '-' ? '' : cell),
  read(cells) {
    const kind = cells.choice('method', METHODS);
    if (kind === 'transfer' || kind === 'balance') {
      return kind;
    }
    if (cells.choice('counting', COUNTING, 'always') === 'never') {
      return 'excluded';
    }
    const date = cells.day('date');
    const yen = yenOf(cells, kind);
    const storeName = cells.text('shop');
    const itemName = cells.text('item');
    const memo = cells.text('memo', LIMITS.memoLength);
    const main = cells.text('category');
    const sub = cells.text('subcategory');
    const key = cells.contentKey(`zaim|${date}|${kind}|${yen}`, [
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
      group: storeName
        ? [date, kind, ...SHARED.map(column => cells.folded(column))].join('\0')
        : key,
      date,
      kind,
      yen,
      storeName,
      itemName,
      memo,
      category: cells.category(standardCategory(kind, main, sub)),
      subcategory: tellingSubcategory(sub),
    };
    return withoutNegativeIncome(row, cells);
  },
  assemble: assemblePurchase,
};
