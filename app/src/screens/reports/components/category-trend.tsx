import type {MonthKey} from '@tsumoreshi/core/dates';
import {formatYen, sumOf} from '@tsumoreshi/core/money';
import {periodMonth, type Period} from '@tsumoreshi/core/periods';
import {averageOf, categoryTrend} from '@tsumoreshi/core/reports/trend';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Figures} from '../../../components/figures';
import {useBook, type ShownCategory} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {useSpan} from '../use-span';
import {useTwelvePeriods} from '../use-twelve-periods';
import {SpecialNote} from './special-note';
import {TrendCard} from './trend-card';

interface Props {
  category: ShownCategory;
  shown: Period;
  onShowMonth: (month: MonthKey) => void;
}

/** A category's bars, with their total and average once every period is known. */
export function CategoryTrend({category, shown, onShowMonth}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const book = useBook();
  const span = useSpan(useTwelvePeriods(shown));
  const bars = useMemo(
    () => categoryTrend(span.known, span.periods, category, book),
    [span, category, book],
  );
  const averageYen = averageOf(bars, span.known, useToday());
  const names = bars.map(({period}) => dateText.month(periodMonth(period)));
  const figures = [
    {label: t('reports.category.total'), yen: sumOf(bars, bar => bar.yen)},
    {label: t('reports.category.average'), yen: averageYen},
  ];

  return (
    <TrendCard
      title={t('common.dates.range', {from: names[0], to: names.at(-1)})}
      kind={category.kind}
      shown={shown}
      bars={bars}
      states={span.states}
      onShowMonth={onShowMonth}>
      {span.state === 'ready' && (
        <View className="items-center gap-2">
          <Figures
            figures={figures.flatMap(({label, yen}) =>
              yen === null ? [] : {label, value: formatYen(yen)},
            )}
          />
          <SpecialNote
            kind={category.kind}
            yen={sumOf(bars, bar => bar.specialYen)}
            counted="apart"
          />
        </View>
      )}
    </TrendCard>
  );
}
