import {formatYen} from '@tsumoreshi/core/money';
import type {PriceRise} from '@tsumoreshi/core/reports/price-rises';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconTile} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {useAppNavigation} from '../../../navigations/stack';
import {Change} from './change';
import {RecapSection} from './recap-section';

function RiseCard({
  name,
  barcode,
  storeName,
  yen,
  beforeYen,
  cheapest,
}: PriceRise) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const advice =
    cheapest &&
    (cheapest.yen < yen || !storeName
      ? t('reports.recap.cheapest', {
          store: cheapest.storeName,
          yen: formatYen(cheapest.yen),
        })
      : t('reports.recap.stillCheapest'));
  return (
    <ListCard
      tile={<IconTile name="trending-up" tone="warning" />}
      title={name}
      subtitle={[storeName, advice].filter(Boolean).join('\n')}
      trailing={
        <View className="items-end">
          <AppText variant="strong">{formatYen(yen)}</AppText>
          <Change yen={yen - beforeYen} measure="expense" />
        </View>
      }
      onPress={() =>
        navigation.navigate('PriceHistory', {
          name,
          barcode: barcode ?? undefined,
        })
      }
    />
  );
}

export function PriceRises({rises}: {rises: PriceRise[]}) {
  const {t} = useTranslation();
  return (
    <RecapSection
      title={t('reports.recap.rises')}
      empty={t('reports.recap.noRises')}>
      {rises.map(rise => (
        <RiseCard key={rise.name} {...rise} />
      ))}
      {rises.length > 0 && (
        <AppText variant="note" tone="muted">
          {t('history.prices.basis')}
        </AppText>
      )}
    </RecapSection>
  );
}
