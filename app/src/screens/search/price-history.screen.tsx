import {FlashList} from '@shopify/flash-list';
import type {Purchase} from '@tsumoreshi/core/api/search';
import {groupDigits} from '@tsumoreshi/core/money';
import {priceSummary} from '@tsumoreshi/core/search/price-summary';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/empty-state';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {SectionHeading} from '../../components/section-heading';
import {Skeleton} from '../../components/skeleton';
import {usePurchases} from '../../hooks/use-search';
import type {ScreenProps} from '../../models/routes';
import {PartialNotice} from './components/partial-notice';
import {PriceChart} from './components/price-chart';
import {LowestPrice, StorePrices} from './components/price-overview';
import {PurchaseCard, type PricedPurchase} from './components/purchase-card';

const renderPurchase = ({item}: {item: PricedPurchase}) => (
  <PurchaseCard {...item} />
);

interface Props {
  name: string;
  purchases: Purchase[];
  failure?: unknown;
  onRetry: () => void;
}

function Prices({name, purchases, failure, onRetry}: Props) {
  const {t} = useTranslation();
  const summary = useMemo(() => priceSummary(purchases), [purchases]);
  const newestFirst = useMemo(
    () => [...(summary?.overTime ?? [])].reverse(),
    [summary],
  );
  const count = purchases.length;

  return (
    <FlashList
      data={newestFirst}
      renderItem={renderPurchase}
      keyExtractor={({entryId, lineId}) => `${entryId}/${lineId}`}
      ListEmptyComponent={
        <EmptyState
          icon="pricetag-outline"
          tone="muted"
          title={name}
          message={t('history.prices.none')}
        />
      }
      ListHeaderComponent={
        <View className="gap-5 p-4 pb-3">
          <PartialNotice failure={failure} onRetry={onRetry} />
          {summary && (
            <>
              <LowestPrice name={name} summary={summary} />
              <PriceChart purchases={summary.overTime} />
              <StorePrices stores={summary.stores} />
              <SectionHeading
                title={t('history.prices.purchases', {
                  count,
                  digits: groupDigits(count),
                })}
              />
            </>
          )}
        </View>
      }
    />
  );
}

export function PriceHistoryScreen({
  route: {params},
}: ScreenProps<'PriceHistory'>) {
  const {t} = useTranslation();
  const query = usePurchases(params);
  return (
    <Screen back title={t('history.prices.title')} scrolls={false}>
      <Loaded
        query={query}
        skeleton={
          <View className="p-4">
            <Skeleton hero />
          </View>
        }>
        {found => (
          <Prices {...found} name={params.name} onRetry={query.refetch} />
        )}
      </Loaded>
    </Screen>
  );
}
