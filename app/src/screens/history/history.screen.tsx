import type {Kind} from '@tsumoreshi/core/api/fields';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/button';
import {Screen} from '../../components/screen';
import {Segments} from '../../components/segments';
import {useEntries} from '../../hooks/use-entries';
import {useAppNavigation} from '../../navigations/stack';
import {AddMenu} from './components/add-menu';
import {UnknownPeriod} from './components/period-states';
import {PeriodStepper} from './components/period-stepper';
import {useShownPeriod} from './use-shown-period';
import {CalendarView} from './views/calendar-view';
import {GraphView} from './views/graph-view';
import {ListView} from './views/list-view';

const VIEWS = ['list', 'calendar', 'graph'] as const;

export function HistoryScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  // Kept here, since the graph is gone while a period loads.
  const [kind, setKind] = useState<Kind>('expense');
  const shown = useShownPeriod();
  const loaded = useEntries(shown.period);
  const content = {period: shown.period, entries: loaded.entries};
  const views = {
    list: <ListView {...content} />,
    calendar: <CalendarView {...content} />,
    graph: (
      <GraphView
        {...content}
        kind={kind}
        onShowKind={setKind}
        onShowMonth={shown.show}
      />
    ),
  };

  return (
    <Screen
      title={t('common.tabs.History')}
      scrolls={false}
      actions={
        <IconButton
          icon="search"
          tone="white"
          label={t('history.search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      }>
      <View className="gap-2 border-b border-rule bg-card px-4 pb-2.5 pt-2">
        <PeriodStepper {...shown} />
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
      {loaded.state === 'ready' ? views[view] : <UnknownPeriod {...loaded} />}
      <AddMenu />
    </Screen>
  );
}
