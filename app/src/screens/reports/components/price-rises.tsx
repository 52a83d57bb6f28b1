import {formatYen} from '@tsumoreshi/core/money';
import type {PriceRise} from '@tsumoreshi/core/reports/price-rises';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {IconTile} from '../../../components/icon';
import {ListRow} from '../../../components/list-card';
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
    <Card>
      <Pressable
        role="button"
        className="active:opacity-60"
        onPress={() =>
          navigation.navigate('PriceHistory', {
            name,
            barcode: barcode ?? undefined,
          })
        }>
        <ListRow
          tile={<IconTile name="trending-up" tone="warning" />}
          title={name}
          subtitle={storeName ?? undefined}
          trailing={
            <View className="items-end">
              <AppText variant="strong">{formatYen(yen)}</AppText>
              <Change yen={yen - beforeYen} measure="expense" />
            </View>
          }
        />
        {!!advice && (
          <AppText
            variant="note"
            tone="link"
            className="mx-3 border-t border-rule py-2">
            {advice}
          </AppText>
        )}
      </Pressable>
    </Card>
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
