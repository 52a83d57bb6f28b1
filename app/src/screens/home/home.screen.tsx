import {totalsOf} from '@tsumoreshi/core/book/totals';
import {periodContaining} from '@tsumoreshi/core/periods';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Card} from '../../components/card';
import {Screen} from '../../components/screen';
import {Skeleton} from '../../components/skeleton';
import {Unavailable} from '../../components/unavailable';
import {isPhotoKey, Wallpaper} from '../../components/wallpaper';
import {useBook} from '../../context/book.context';
import {useBudgets} from '../../hooks/use-budgets';
import {useEntries} from '../../hooks/use-entries';
import {useToday} from '../../hooks/use-today';
import {DraftNotice} from '../receipt/components/draft-notice';
import {AddButtons} from './components/add-buttons';
import {BudgetCard} from './components/budget-card';
import {BudgetsToWatch} from './components/budgets-to-watch';
import {FailedNotice} from './components/failed-notice';
import {PointTiles} from './components/point-tiles';
import {RecentEntries} from './components/recent-entries';

export function HomeScreen() {
  const {t} = useTranslation();
  const {monthStartDay, wallpaperKey} = useBook().profile;
  const today = useToday();
  const period = useMemo(
    () => periodContaining(today, monthStartDay),
    [today, monthStartDay],
  );
  const {entries, state, refetch} = useEntries(period);
  const budgets = useBudgets().data;

  return (
    <Screen title={t('common.appName')} scrolls={false}>
      <Wallpaper wallpaperKey={wallpaperKey} />
      {/* A member's own photo gets more room to be seen. */}
      <ScrollView
        contentContainerClassName={`gap-3 p-4 ${isPhotoKey(wallpaperKey) ? 'pt-44' : 'pt-14'}`}>
        <FailedNotice />
        <DraftNotice />
        {state === 'loading' && <Skeleton hero rows={0} />}
        {state === 'unavailable' && (
          <Card hero>
            <Unavailable message={t('history.unavailable')} onRetry={refetch} />
          </Card>
        )}
        {state === 'ready' && (
          <BudgetCard
            period={period}
            today={today}
            totals={totalsOf(entries)}
            budgets={budgets}
          />
        )}
        <AddButtons />
        <PointTiles />
        {state === 'ready' && budgets && (
          <BudgetsToWatch period={period} entries={entries} budgets={budgets} />
        )}
        {state === 'ready' && (
          <RecentEntries period={period} entries={entries} />
        )}
      </ScrollView>
    </Screen>
  );
}
