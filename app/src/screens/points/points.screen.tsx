import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import {IconButton} from '../../components/button';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {SectionHeading} from '../../components/section-heading';
import {Skeleton} from '../../components/skeleton';
import {useBook} from '../../context/book.context';
import {usePalette} from '../../context/palette.context';
import {useOnline} from '../../hooks/use-online';
import {useAwards, usePointSummary} from '../../hooks/use-points';
import {useAppNavigation} from '../../navigations/stack';
import {AwardHistory} from './components/award-history';
import {BalanceCard} from './components/balance-card';
import {StampCard} from './components/stamp-card';

export function PointsScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {link} = usePalette();
  const {profile} = useBook();
  const online = useOnline();
  const summary = usePointSummary();
  const awards = useAwards();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await Promise.all([summary.refetch(), awards.refetch()]);
    setRefreshing(false);
  }

  return (
    <Screen
      book={false}
      title={t('common.tabs.Points')}
      actions={
        <IconButton
          icon="refresh"
          tone="white"
          label={t('common.refresh')}
          disabled={refreshing && online}
          onPress={refresh}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={refreshing && online}
          onRefresh={refresh}
          tintColor={link}
          colors={[link]}
        />
      }>
      {profile.cardLinkedAt === null && (
        <Notice
          status="warning"
          icon="card-outline"
          message={t('points.unlinked')}
          action={{
            label: t('common.linkCard'),
            onPress: () => navigation.navigate('CardLink'),
          }}
        />
      )}
      <Loaded query={summary} skeleton={<Skeleton hero />}>
        {points => (
          <>
            <BalanceCard summary={points} stale={!online || summary.isError} />
            <StampCard summary={points} />
            <View className="gap-3">
              <SectionHeading title={t('points.history')} />
              <AwardHistory awards={awards} />
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
