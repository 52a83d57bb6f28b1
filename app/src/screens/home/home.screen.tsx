import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Card} from '../../components/card';
import {PullToRefresh} from '../../components/pull-to-refresh';
import {Screen} from '../../components/screen';
import {Skeleton} from '../../components/skeleton';
import {Wallpaper} from '../../components/wallpaper';
import {useBook} from '../../context/book.context';
import {useCurrentBudget} from '../../hooks/use-current-budget';
import {useWallpaperPhoto} from '../../hooks/use-wallpaper-photo';
import {UnavailablePeriod} from '../history/components/period-states';
import {EndingNotice} from '../household/components/ending-notice';
import {RestoreNotice} from '../unsent/components/restore-notice';
import {PileNotice} from '../pile/components/pile-notice';
import {RecapOffer} from '../reports/components/recap-offer';
import {AddButtons} from './components/add-buttons';
import {BudgetCard} from './components/budget-card';
import {BudgetsToWatch} from './components/budgets-to-watch';
import {FailedNotice} from './components/failed-notice';
import {FirstSteps} from './components/first-steps';
import {PointTiles} from './components/point-tiles';
import {RecentEntries} from './components/recent-entries';
import {useWallpaperRoom} from './use-wallpaper-room';

export function HomeScreen() {
  const {t} = useTranslation();
  const {wallpaperKey} = useBook().profile;
  const {loaded, standing} = useCurrentBudget();
  const {period, budgets} = standing;
  const {entries, state} = loaded;
  const photoUri = useWallpaperPhoto().uri;
  const room = useWallpaperRoom(photoUri ? 'photo' : 'preset');

  return (
    <Screen title={t('common.appName')} scrolls={false}>
      <Wallpaper wallpaperKey={wallpaperKey} photoUri={photoUri} />
      <ScrollView
        refreshControl={<PullToRefresh />}
        onLayout={room.onViewLayout}
        contentContainerClassName="gap-3 px-4 pb-4">
        <View
          onLayout={room.onCardsLayout}
          style={{marginTop: room.height}}
          className="gap-3">
          <EndingNotice />
          <RestoreNotice />
          <FailedNotice />
          <PileNotice />
          {state === 'loading' && <Skeleton hero rows={0} />}
          {state === 'unavailable' && (
            <Card hero>
              <UnavailablePeriod {...loaded} />
            </Card>
          )}
          {state === 'ready' && <BudgetCard {...standing} />}
          <AddButtons />
        </View>
        <RecapOffer />
        <PointTiles />
        {state === 'ready' && budgets && (
          <BudgetsToWatch period={period} entries={entries} budgets={budgets} />
        )}
        {state === 'ready' && (
          <RecentEntries period={period} entries={entries} />
        )}
        <FirstSteps />
      </ScrollView>
    </Screen>
  );
}
