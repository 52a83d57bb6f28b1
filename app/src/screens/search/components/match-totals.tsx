import type {SearchFigures} from '@tsumoreshi/core/api/search';
import type {Totals} from '@tsumoreshi/core/book/totals';
import {formatYen, groupDigits} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {FigureStrip} from '../../../components/figure-strip';

export function MatchTotals(figures: SearchFigures) {
  const {t} = useTranslation();
  const {count} = figures;
  const found = {
    label: t('search.found'),
    value: t('search.count', {count, digits: groupDigits(count)}),
  };
  const apart = (['special', 'excluded'] as const).filter(
    way => figures[way].expenseYen !== 0 || figures[way].incomeYen !== 0,
  );

  function sumsOf({expenseYen, incomeYen}: Totals) {
    const spending = {
      label: t('common.spending'),
      value: formatYen(expenseYen),
    };
    const income = {
      label: t('common.income'),
      value: formatYen(incomeYen),
      tone: 'success',
    } as const;
    return [
      ...(expenseYen !== 0 || incomeYen === 0 ? [spending] : []),
      ...(incomeYen !== 0 ? [income] : []),
    ];
  }

  return (
    <View className="gap-1.5">
      <FigureStrip figures={[found, ...sumsOf(figures)]} />
      {apart.map(way => (
        <AppText key={way} variant="note" tone="muted" className="px-1">
          {t('search.apart', {
            counting: t(`common.countings.${way}`),
            sums: sumsOf(figures[way])
              .map(({label, value}) => `${label} ${value}`)
              .join(' · '),
          })}
        </AppText>
      ))}
    </View>
  );
}
