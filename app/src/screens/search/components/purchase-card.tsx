import {formatYen} from '@tsumoreshi/core/money';
import type {PriceSummary} from '@tsumoreshi/core/search/price-summary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconTile} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {useDateText} from '../../../hooks/use-date-text';
import {useAppNavigation} from '../../../navigations/stack';

export type PricedPurchase = PriceSummary['latest'];

export function PurchaseCard({
  entryId,
  storeName,
  date,
  quantity,
  paidYen,
  eachYen,
}: PricedPurchase) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  return (
    <View className="px-4 pb-2">
      <ListCard
        tile={<IconTile name="receipt-outline" />}
        title={storeName ?? t('history.prices.noStore')}
        subtitle={dateText.full(date)}
        onPress={() => navigation.push('EntryDetail', {entryId})}
        trailing={
          <View className="items-end">
            <AppText variant="strong">{formatYen(eachYen)}</AppText>
            {quantity > 1 && (
              <AppText variant="note" tone="muted">
                {t('history.prices.pieces', {
                  quantity,
                  yen: formatYen(paidYen),
                })}
              </AppText>
            )}
          </View>
        }
      />
    </View>
  );
}
