import {kind as kindSchema, type Kind} from '@tsumoreshi/core/api/fields';
import type {MonthKey} from '@tsumoreshi/core/dates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Card} from '../../../components/card';
import {Segments} from '../../../components/segments';
import {useEntriesByPeriod} from '../../../hooks/use-entries';
import {CLEAR_OF_ADD_MENU} from '../components/add-menu';
import {CategoryBreakdown} from '../components/category-breakdown';
import {KIND_LOOKS} from '../components/kind-looks';
import {EmptyPeriod} from '../components/period-states';
import {PeriodTotals} from '../components/period-totals';
import {TrendCard} from '../components/trend-card';
import {trendBars, trendPeriods} from '../figures/trend';
import type {HistoryViewProps} from './view-props';

interface Props extends HistoryViewProps {
  kind: Kind;
  onShowKind: (kind: Kind) => void;
  onShowMonth: (month: MonthKey) => void;
}

export function GraphView({
  period,
  entries,
  kind,
  onShowKind,
  onShowMonth,
}: Props) {
  const {t} = useTranslation();
  const periods = useMemo(() => trendPeriods(period), [period]);
  const loaded = useEntriesByPeriod(periods);
  const hasAnyEntry = loaded.some(one => one.entries.length > 0);

  return (
    <ScrollView
      contentContainerClassName={`gap-3 px-4 pt-3 ${CLEAR_OF_ADD_MENU}`}>
      <PeriodTotals entries={entries} />
      {hasAnyEntry ? (
        <>
          <Card hero className="px-3 pb-1 pt-3">
            <Segments
              label={t('history.graph.kind')}
              options={kindSchema.options.map(value => ({
                value,
                label: t(KIND_LOOKS[value].name),
              }))}
              value={kind}
              onChange={onShowKind}
            />
            <CategoryBreakdown period={period} entries={entries} kind={kind} />
          </Card>
          <TrendCard
            kind={kind}
            bars={trendBars(periods, loaded, kind)}
            onShowMonth={onShowMonth}
          />
        </>
      ) : (
        <EmptyPeriod period={period} />
      )}
    </ScrollView>
  );
}
