import {LIMITS} from '@tsumoreshi/core/limits';
import {daysOfYear, yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {useTranslation} from 'react-i18next';
import {SpanStepper} from '../../../components/span-stepper';
import {useBook} from '../../../context/book.context';
import {useCurrentPeriod} from '../../../hooks/use-current-period';
import {useDateText} from '../../../hooks/use-date-text';

interface Props {
  year: number;
  onShow: (year: number) => void;
}

export function YearStepper({year, onShow}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const days = daysOfYear(year, useBook().profile.monthStartDay);
  const present = yearOfPeriod(useCurrentPeriod());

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
