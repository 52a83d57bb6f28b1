import {formatYen} from '@tsumoreshi/core/money';
import {periodMonth, shiftPeriod} from '@tsumoreshi/core/periods';
import {EARLIER_PERIODS, recapOf} from '@tsumoreshi/core/reports/recap';
import {periodsUpTo} from '@tsumoreshi/core/reports/spans';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryTile} from '../../components/category-tile';
import {ListCard} from '../../components/list-card';
import {Screen} from '../../components/screen';
import {Skeleton} from '../../components/skeleton';
import {useBook} from '../../context/book.context';
import {useDateText} from '../../hooks/use-date-text';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {Change} from './components/change';
import {MissingNotice} from './components/missing-notice';
import {PriceRises} from './components/price-rises';
import {RecapBudgets} from './components/recap-budgets';
import {RecapSection} from './components/recap-section';
import {SummaryCard} from './components/summary-card';
import {useSpan, useWithEarlier} from './use-span';

export function RecapScreen({route, navigation}: ScreenProps<'Recap'>) {
  const {period} = route.params;
  const {t} = useTranslation();
  const dateText = useDateText();
  const book = useBook();
  const today = useToday();
  const span = useSpan(useMemo(() => [period], [period]));
  const earlier = useSpan(
    useMemo(
      () => periodsUpTo(shiftPeriod(period, -1), EARLIER_PERIODS),
      [period],
    ),
  );
  const known = useWithEarlier(span, earlier);
  const recap = useMemo(
    () => recapOf(known, period, book, today),
    [known, period, book, today],
  );
  const states = [span.state, earlier.state];

  return (
    <Screen
      back
      title={t('reports.recap.title', {
        month: dateText.month(periodMonth(period)),
      })}>
      <MissingNotice spans={{totals: span}} />
      {span.state === 'ready' && (
        <>
          <RecapBudgets
            period={period}
            spentYen={recap.yen.expense}
            spending={recap.categories}
          />
          <SummaryCard summary={recap} special="apart" />
          <MissingNotice spans={{comparison: earlier}} />
        </>
      )}
      {states.includes('loading') && <Skeleton />}
      {states.every(state => state === 'ready') && (
        <>
          <RecapSection
            title={t('reports.recap.changedMost')}
            empty={t(
              recap.comparison
                ? 'reports.recap.noChange'
                : 'reports.recap.noComparison',
            )}>
            {recap.changedMost.map(({group, yen, changeYen}) => (
              <ListCard
                key={group.id}
                tile={<CategoryTile category={group} />}
                title={group.label}
                subtitle={t('reports.recap.fromTo', {
                  before: formatYen(yen - changeYen),
                  now: formatYen(yen),
                })}
                trailing={
                  <Change yen={changeYen} measure="expense" variant="strong" />
                }
                onPress={() =>
                  navigation.navigate('CategoryEntries', {
                    categoryId: group.id,
                    kind: group.kind,
                    period,
                  })
                }
              />
            ))}
          </RecapSection>
          <PriceRises rises={recap.rises} />
        </>
      )}
    </Screen>
  );
}
