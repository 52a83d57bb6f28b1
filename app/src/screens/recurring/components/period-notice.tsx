import {periodContaining, periodMonth} from '@tsumoreshi/core/periods';
import type {Schedule} from '@tsumoreshi/core/recurring/occurrences';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useBook} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {nextPeriodCrossing} from '../schedule';

/** Warns where a holiday would give one period two rents, and another none. */
export function PeriodNotice({schedule}: {schedule: Schedule}) {
  const {t} = useTranslation();
  const {month, short} = useDateText();
  const {monthStartDay} = useBook().profile;
  const crossing = nextPeriodCrossing(schedule, useToday(), monthStartDay);
  return (
    crossing && (
      <Notice
        status="warning"
        message={t('transfer.recurring.crossesPeriods', {
          due: short(crossing.due),
          date: short(crossing.date),
          month: month(
            periodMonth(periodContaining(crossing.date, monthStartDay)),
          ),
        })}
      />
    )
  );
}
