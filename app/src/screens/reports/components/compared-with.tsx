import {periodMonth} from '@tsumoreshi/core/periods';
import type {Comparison} from '@tsumoreshi/core/reports/comparison';
import {yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {useDateText} from '../../../hooks/use-date-text';

interface Props {
  comparison: Comparison<unknown> | null;
  className?: string;
}

/** Says which days the changes beside it are measured from. */
export function ComparedWith({comparison, className}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  if (!comparison) {
    return null;
  }
  const {days, isRunning, span} = comparison;
  const range =
    days.from === days.to ? dateText.short(days.to) : dateText.period(days);
  const [whole, part] =
    span === 'year'
      ? [
          t('reports.year.name', {year: yearOfPeriod(days)}),
          t('reports.change.daysIn', {days: range}),
        ]
      : [dateText.month(periodMonth(days)), range];
  return (
    <AppText variant="note" tone="muted" className={className}>
      {isRunning
        ? t('reports.change.soFar', {before: part})
        : t('reports.change.against', {before: whole})}
    </AppText>
  );
}
