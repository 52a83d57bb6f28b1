import {LIMITS} from '../limits';
import {RowFault} from './faults';
import type {FileRow, Layout} from './layout';
import {assemblePurchase, withoutNegativeIncome} from './purchases';
import {hashOf} from './row-keys';
import {standardCategory, tellingSubcategory} from './standard-categories';

const COLUMNS = {
  counted: '計算対象',
  date: '日付',
  content: '内容',
  amount: '金額（円）',
  account: '保有金融機関',
  category: '大項目',
  subcategory: '中項目',
  memo: 'メモ',
  transfer: '振替',
  id: 'ID',
};

const INCOME = '収入';
const NO_CATEGORY = ['', '未分類'];

// Excel takes an ID that starts with a hyphen for a formula, and one of digits for a number.
const isLasting = (id: string) => /^\w/.test(id) && Number.isNaN(Number(id));

export const moneyForward: Layout<keyof typeof COLUMNS> = {
  format: 'moneyForward',
  columns: COLUMNS,
  optional: ['account'],
  read(cells) {
    if (cells.between('transfer', 0, 1) === 1) {
      return 'transfer';
    }
    const isCounted = cells.between('counted', 0, 1) === 1;
    const date = cells.day('date');
    const received = cells.yen('amount');
    const main = cells.text('category');
    const sub = cells.text('subcategory');
    const storeName = cells.text('content');
    const isIncome =
      main === INCOME || (received > 0 && NO_CATEGORY.includes(main));
    const kind = isIncome ? 'income' : 'expense';
    const id = cells.raw('id');
    // Release 1.0.0 skipped the rows that are not counted, so they must not shift the others' keys.
    const facts = `mf|${date}|${received}${isCounted ? '' : '|excluded'}`;
    const key = isLasting(id)
      ? `mf1:${hashOf(id)}`
      : cells.contentKey(facts, [storeName]);
    const row: FileRow = {
      number: cells.row.number,
      key,
      group: key,
      date,
      kind,
      yen: isIncome ? received : 0 - received,
      storeName,
      payment: isIncome ? null : cells.payment('account'),
      counting: isCounted ? 'ordinary' : 'excluded',
      itemName: '',
      memo: cells.text('memo', LIMITS.memoLength),
      subcategory: main === INCOME ? '' : tellingSubcategory(sub),
      category: cells.category(
        main === INCOME
          ? standardCategory(kind, sub, '')
          : standardCategory(kind, main, sub),
      ),
    };
    return withoutNegativeIncome(row, cells);
  },
  // An ID comes twice when overlapping downloads were pasted into one file.
  assemble([row, ...repeats], outcomes) {
    assemblePurchase([row], outcomes);
    for (const repeat of repeats) {
      if (repeat.date === row.date && repeat.yen === row.yen) {
        outcomes.skip('repeated', 1);
      } else {
        outcomes.refuse(new RowFault('rows_disagree', {row: repeat.number}));
      }
    }
  },
};
