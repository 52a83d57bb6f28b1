import type {Day, MonthKey} from '@tsumoreshi/core/dates';
import {isInPeriod, shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/button';
import {Screen} from '../../components/screen';
import {Segments} from '../../components/segments';
import {useEntries} from '../../hooks/use-entries';
import {usePeople} from '../../hooks/use-household';
import {useToday} from '../../hooks/use-today';
import {useAppNavigation} from '../../navigations/stack';
import {AddMenu} from './components/add-menu';
import {KeptView} from './components/kept-view';
import {UnknownPeriod} from './components/period-states';
import {PeriodStepper} from './components/period-stepper';
import {PersonFilter} from './components/person-filter';
import {useShownPeriod} from './use-shown-period';
import {CalendarView} from './views/calendar-view';
import {GraphView} from './views/graph-view';
import {ListView} from './views/list-view';

const VIEWS = ['list', 'calendar', 'graph'] as const;

type ViewName = (typeof VIEWS)[number];

/** Loads the period before, so that a step back shows no skeleton. */
function ReadAhead({period}: {period: Period}) {
  useEntries(shiftPeriod(period, -1));
  return null;
}

interface ViewsProps {
  view: ViewName;
  period: Period;
  /** Narrows the list and the calendar. The graph shows everyone side by side. */
  payerId: string | undefined;
  /** The calendar's chosen day. */
  date: Day;
  onChooseDate: (day: Day) => void;
  onShowMonth: (month: MonthKey) => void;
}

/** Apart from the screen, so that news of the period's fetch does not draw the header again. */
function PeriodViews({
  view,
  period,
  payerId,
  onShowMonth,
  ...calendar
}: ViewsProps) {
  const loaded = useEntries(period);
  const ready = loaded.state === 'ready';
  const entries = useMemo(
    () =>
      payerId
        ? loaded.entries.filter(entry => entry.payerId === payerId)
        : loaded.entries,
    [loaded.entries, payerId],
  );
  const content = {period, entries};
  const views = {
    list: <ListView {...content} />,
    calendar: <CalendarView {...content} {...calendar} />,
    graph: (
      <GraphView
        period={period}
        entries={loaded.entries}
        onShowMonth={onShowMonth}
      />
    ),
  };
  return (
    <View className="flex-1">
      {VIEWS.map(name => (
        <KeptView key={name} shown={ready && name === view}>
          {views[name]}
        </KeptView>
      ))}
      {ready ? <ReadAhead period={period} /> : <UnknownPeriod {...loaded} />}
    </View>
  );
}

export function HistoryScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<ViewName>('list');
  const [tapped, setTapped] = useState<Day>();
  const [chosenPayerId, choosePayer] = useState<string>();
  const payerId = usePeople().find(({id}) => id === chosenPayerId)?.id;
  const today = useToday();
  const shown = useShownPeriod();
  const {period} = shown;
  const date =
    [tapped, today].find(day => day && isInPeriod(day, period)) ?? period.from;

  return (
    <Screen
      title={t('common.tabs.History')}
      scrolls={false}
      actions={
        <IconButton
          icon="search"
          tone="white"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      }>
      <View className="gap-2 border-b border-rule bg-card px-4 pb-2.5 pt-2">
        <PeriodStepper {...shown} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Segments
              label={t('history.view')}
              options={VIEWS.map(value => ({
                value,
                label: t(`history.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
          <AddMenu date={view === 'calendar' ? date : undefined} />
        </View>
        {view !== 'graph' && (
          <PersonFilter value={payerId} onChange={choosePayer} />
        )}
      </View>
      <PeriodViews
        view={view}
        period={period}
        payerId={payerId}
        date={date}
        onChooseDate={setTapped}
        onShowMonth={shown.show}
      />
    </Screen>
  );
}
