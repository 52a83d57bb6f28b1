import {LIMITS} from '@tsumoreshi/core/limits';
import {periodContaining} from '@tsumoreshi/core/periods';
import {daysOfYear, yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {useTranslation} from 'react-i18next';
import {SpanStepper} from './span-stepper';
import {useDateText} from '../hooks/use-date-text';
import {useToday} from '../hooks/use-today';

interface Props {
  year: number;
  monthStartDay: number;
  onShow: (year: number) => void;
}

export function YearStepper({year, monthStartDay, onShow}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const days = daysOfYear(year, monthStartDay);
  const present = yearOfPeriod(periodContaining(useToday(), monthStartDay));

  return (
    <SpanStepper
      title={t('reports.year.name', {year})}
      range={dateText.period(days)}
      present={
        year === present
          ? undefined
          : {label: t('reports.year.now'), onPress: () => onShow(present)}
      }
      earlier={{
        label: t('reports.year.earlier'),
        disabled: LIMITS.firstDate >= `${year}`,
        onPress: () => onShow(year - 1),
      }}
      later={{
        label: t('reports.year.later'),
        disabled: LIMITS.lastDate < `${year + 1}`,
        onPress: () => onShow(year + 1),
      }}
    />
  );
}
