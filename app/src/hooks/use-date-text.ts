import {
  dayInJapan,
  dayOfMonth,
  timeInJapan,
  weekdayOf,
  type Day,
  type MonthKey,
} from '@tsumoreshi/core/dates';
import type {Period} from '@tsumoreshi/core/periods';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Dates as each language writes them. */
export function useDateText() {
  const {t} = useTranslation();
  return useMemo(() => {
    const months = t('common.dates.months').split(' ');
    const weekdays = t('common.dates.weekdays').split(' ');
    const monthName = (month: MonthKey) =>
      months[Number(month.slice(5, 7)) - 1] ?? '';
    const partsOf = (date: Day) => ({
      year: date.slice(0, 4),
      month: monthName(date),
      day: dayOfMonth(date),
      weekday: weekdays[weekdayOf(date)] ?? '',
    });
    const short = (date: Day) => t('common.dates.short', partsOf(date));
    return {
      /** From Sunday. */
      weekdays,
      /** Mar */
      monthName,
      /** Mar 2027 */
      month: (month: MonthKey) =>
        t('common.dates.month', {
          year: month.slice(0, 4),
          month: monthName(month),
        }),
      /** 25 Mar */
      short,
      /** Thu 25 Mar */
      day: (date: Day) => t('common.dates.day', partsOf(date)),
      /** Thu 25 Mar 2027 */
      full: (date: Day) => t('common.dates.full', partsOf(date)),
      /** 25 Mar–24 Apr */
      period: ({from, to}: Period) =>
        t('common.dates.range', {from: short(from), to: short(to)}),
      /** 25 Mar 18:05, in Japan. */
      moment: (at: string | number) =>
        `${short(dayInJapan(new Date(at)))} ${timeInJapan(new Date(at))}`,
    };
  }, [t]);
}
