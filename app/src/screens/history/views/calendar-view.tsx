import type {Day} from '@tsumoreshi/core/dates';
import {memo, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {useDateText} from '../../../hooks/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';
import {CalendarGrid} from '../components/calendar-grid';
import {DayList, type DayListHandle} from '../components/day-list';
import {EmptyPeriod} from '../components/period-states';
import {PeriodTotals} from '../components/period-totals';
import {calendarWeeks} from '../figures/days';
import type {HistoryViewProps} from './view-props';

// A day's heading and its first entry.
const PEEK = 116;

/** On a short screen the chosen day lies below the edge, where a tap would seem to do nothing. */
function bringDayIntoView(list: DayListHandle) {
  const offset = list.getFirstItemOffset() + PEEK - list.getWindowSize().height;
  if (offset > list.getAbsoluteLastScrollOffset()) {
    list.scrollToOffset({offset, animated: true});
  }
}

interface Props extends HistoryViewProps {
  date: Day;
  onChooseDate: (day: Day) => void;
}

export const CalendarView = memo(function Calendar({
  period,
  entries,
  date,
  onChooseDate,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const today = useToday();
  const list = useRef<DayListHandle>(null);
  const weeks = useMemo(
    () => calendarWeeks(period, entries),
    [period, entries],
  );
  const chosen = weeks.flat().find(bookDay => bookDay?.day === date);
  const days = useMemo(
    () => (chosen && entries.length > 0 ? [chosen] : []),
    [chosen, entries],
  );

  function choose(day: Day) {
    onChooseDate(day);
    if (list.current) {
      bringDayIntoView(list.current);
    }
  }

  return (
    <DayList
      listRef={list}
      period={period}
      days={days}
      header={
        <>
          <PeriodTotals entries={entries} />
          {entries.length === 0 && <EmptyPeriod low period={period} />}
          <CalendarGrid
            weeks={weeks}
            today={today}
            chosen={date}
            onChoose={choose}
          />
        </>
      }
      footer={
        <>
          {entries.length > 0 && chosen?.entries.length === 0 && (
            <AppText tone="muted" className="px-1 pb-2">
              {t('history.calendar.noEntries')}
            </AppText>
          )}
          <Button
            small
            variant="quiet"
            icon="add-circle-outline"
            label={t('history.calendar.add', {day: dateText.short(date)})}
            className="mt-2 bg-link/10"
            onPress={() => navigation.navigate('ManualEntry', {date})}
          />
        </>
      }
    />
  );
});
