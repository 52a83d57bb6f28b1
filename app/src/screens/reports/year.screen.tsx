import type {Kind} from '@tsumoreshi/core/api/fields';
import {periodsOfYear} from '@tsumoreshi/core/reports/spans';
import {yearReport} from '@tsumoreshi/core/reports/year';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../components/card';
import {EmptyState} from '../../components/empty-state';
import {MedicalLink} from '../../components/medical-link';
import {PullToRefresh} from '../../components/pull-to-refresh';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {SectionHeading} from '../../components/section-heading';
import {Skeleton} from '../../components/skeleton';
import {YearStepper} from '../../components/year-stepper';
import {useBook} from '../../context/book.context';
import {useToday} from '../../hooks/use-today';
import type {ScreenProps} from '../../models/routes';
import {BreakdownCard} from './components/breakdown-card';
import {MissingNotice} from './components/missing-notice';
import {SummaryCard} from './components/summary-card';
import {YearChart} from './components/year-chart';
import {YearTable} from './components/year-table';
import {useSpan, useWithEarlier} from './use-span';

function useYearSpan(year: number) {
  const {monthStartDay} = useBook().profile;
  return useSpan(
    useMemo(() => periodsOfYear(year, monthStartDay), [year, monthStartDay]),
  );
}

function YearFigures({year}: {year: number}) {
  const {t} = useTranslation();
  const {monthStartDay} = useBook().profile;
  const today = useToday();
  const [kind, setKind] = useState<Kind>('expense');
  const span = useYearSpan(year);
  const earlier = useYearSpan(year - 1);
  const known = useWithEarlier(span, earlier);
  const isLoading = span.state === 'loading';
  const report = useMemo(
    () => (isLoading ? null : yearReport(known, year, monthStartDay, today)),
    [isLoading, known, year, monthStartDay, today],
  );
  // The breakdown lies below the table, so the year is drawn without waiting for it.
  const showsBreakdown = useDeferredValue(true, false);

  if (!report) {
    return <Skeleton hero />;
  }
  // The phone seldom holds the months to come, and the year so far is worth showing without them.
  const missing = report.periods.map(
    ({period}, at) => period.from <= today && span.states[at] !== 'ready',
  );
  const hasTotals = !missing.includes(true);
  if (report.entries.length === 0) {
    return span.state === 'ready' ? (
      <EmptyState icon="bar-chart-outline" message={t('reports.year.empty')} />
    ) : (
      <MissingNotice spans={{totals: span}} />
    );
  }
  return (
    <>
      {hasTotals && <SummaryCard summary={report} special="within" />}
      <MissingNotice
        spans={hasTotals ? {ahead: span, comparison: earlier} : {totals: span}}
      />
      <Card hero className="gap-3 px-2.5 pb-1 pt-4">
        <View className="px-1">
          <SectionHeading title={t('reports.year.byMonth')} />
        </View>
        <YearChart periods={report.periods} missing={missing} />
        <YearTable periods={report.periods} missing={missing} />
      </Card>
      {hasTotals && showsBreakdown && (
        <BreakdownCard
          scope="year"
          days={report.days}
          entries={report.entries}
          comparison={report.comparison}
          kind={kind}
          onKind={setKind}
        />
      )}
    </>
  );
}

export function YearScreen({route}: ScreenProps<'Year'>) {
  const {t} = useTranslation();
  const {monthStartDay} = useBook().profile;
  const [year, setYear] = useState(route.params.year);

  return (
    <Screen back title={t('reports.year.title')} scrolls={false}>
      <View className="border-b border-rule bg-card px-4 py-2">
        <YearStepper
          year={year}
          monthStartDay={monthStartDay}
          onShow={setYear}
        />
      </View>
      <ScrollView
        refreshControl={<PullToRefresh />}
        contentContainerClassName="gap-3 px-4 pb-6 pt-3">
        <YearFigures year={year} />
        <RowGroup>
          <MedicalLink year={year} />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
