import {totalsOf} from '@tsumoreshi/core/book/totals';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {FigureStrip} from '../../../components/figure-strip';
import {SpecialTotals} from '../../../components/special-totals';
import type {BookEntry} from '../../../models/book-entry';

/** Shows nothing for a period with no entries, which has its empty state instead. */
export function PeriodTotals({entries}: {entries: readonly BookEntry[]}) {
  const {t} = useTranslation();
  const {expenseYen, incomeYen} = totalsOf(entries);
  return (
    entries.length > 0 && (
      <>
        <FigureStrip
          testID="period-totals"
          figures={[
            {label: t('common.spending'), value: formatYen(expenseYen)},
            {
              label: t('common.income'),
              value: formatYen(incomeYen),
              tone: 'success',
            },
            {
              label: t('common.balance'),
              value: formatYen(incomeYen - expenseYen),
              tone: incomeYen < expenseYen ? 'danger' : 'link',
            },
          ]}
        />
        <SpecialTotals entries={entries} />
      </>
    )
  );
}
