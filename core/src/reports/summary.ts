import type {EntryContent} from '../api/entries';
import {totalsOf, type Scope, type Totals} from '../book/totals';
import type {Comparison} from './comparison';

export const MEASURES = ['expense', 'income', 'balance'] as const;

export type Measure = (typeof MEASURES)[number];

type Amounts = Record<Measure, number>;

export interface Summary {
  yen: Amounts;
  /** Null where there is nothing to compare with. */
  changeYen: Amounts | null;
  /** Of the special entries, whether or not `yen` takes them in. */
  special: Totals;
}

const amountsOf = (expense: number, income: number): Amounts => ({
  expense,
  income,
  balance: income - expense,
});

function changeOf(comparison: Comparison<EntryContent>, scope: Scope) {
  const now = totalsOf(comparison.now, scope);
  const before = totalsOf(comparison.before, scope);
  return amountsOf(
    now.expenseYen - before.expenseYen,
    now.incomeYen - before.incomeYen,
  );
}

export function summaryOf(
  entries: readonly EntryContent[],
  comparison: Comparison<EntryContent> | null,
  scope: Scope,
): Summary {
  const {expenseYen, incomeYen} = totalsOf(entries, scope);
  return {
    yen: amountsOf(expenseYen, incomeYen),
    changeYen: comparison && changeOf(comparison, scope),
    special: totalsOf(entries, 'special'),
  };
}
