import {budgetLevel, type BudgetUse} from '@tsumoreshi/core/book/budget-status';
import {formatYen} from '@tsumoreshi/core/money';
import type {TFunction} from 'i18next';
import {ProgressBar} from './progress-bar';

const LOOKS = {
  fine: {fill: 'accent', status: 'info', tone: 'ink', icon: undefined},
  near: {fill: 'amber', status: 'warning', tone: 'warning', icon: 'warning'},
  over: {fill: 'alarm', status: 'danger', tone: 'danger', icon: 'alert-circle'},
} as const;

export const budgetLook = (use: BudgetUse) => LOOKS[budgetLevel(use)];

/** "¥9,000 left" or "¥500 over". */
export const remainderText = (
  {spentYen, budgetYen}: BudgetUse,
  t: TFunction,
): string =>
  t(spentYen > budgetYen ? 'home.budget.over' : 'home.budget.left', {
    yen: formatYen(Math.abs(budgetYen - spentYen)),
  });

export function BudgetBar({
  label,
  use,
  thin,
}: {
  label: string;
  use: BudgetUse;
  thin?: boolean;
}) {
  return (
    <ProgressBar
      label={label}
      share={use.spentYen / use.budgetYen}
      fill={budgetLook(use).fill}
      thin={thin}
    />
  );
}
