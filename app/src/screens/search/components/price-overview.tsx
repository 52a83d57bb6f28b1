import {formatYen} from '@tsumoreshi/core/money';
import type {PriceSummary} from '@tsumoreshi/core/search/price-summary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {Card} from '../../../components/card';
import {Figures} from '../../../components/figures';
import {IconTile} from '../../../components/icon';
import {ListRow} from '../../../components/list-card';
import {RowGroup} from '../../../components/row-group';
import {SectionHeading} from '../../../components/section-heading';
import {useDateText} from '../../../hooks/use-date-text';

const STORES_SHOWN = 10;

export function LowestPrice({
  name,
  summary: {cheapest, latest, averageYen, stores},
}: {
  name: string;
  summary: PriceSummary;
}) {
  const {t} = useTranslation();
  const [best, ...tied] = stores.filter(
    ({eachYen}) => eachYen === cheapest.eachYen,
  );
  return (
    <View className="gap-2">
      <Card hero className="items-center gap-3 p-4">
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          className="text-center">
          {name}
        </AppText>
        <View accessible className="max-w-full items-center">
          <AppText variant="label" tone="muted">
            {t('history.prices.lowest')}
          </AppText>
          <AppText variant="hero">{formatYen(cheapest.eachYen)}</AppText>
          {best && (
            <AppText variant="action" tone="success" className="text-center">
              {tied.length > 0
                ? t('history.prices.tie', {stores: tied.length + 1})
                : t('history.prices.cheapestAt', {store: best.storeName})}
            </AppText>
          )}
        </View>
        <Figures
          figures={[
            {
              label: t('history.prices.latest'),
              value: formatYen(latest.eachYen),
            },
            {label: t('history.prices.average'), value: formatYen(averageYen)},
          ]}
        />
      </Card>
      <AppText variant="note" tone="muted" className="px-1 text-center">
        {t('history.prices.basis')}
      </AppText>
    </View>
  );
}

/** Shows nothing until there are two stores to compare. */
export function StorePrices({stores}: Pick<PriceSummary, 'stores'>) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const [best, second] = stores;
  if (!best || !second) {
    return null;
  }
  return (
    <View className="gap-3">
      <SectionHeading title={t('history.prices.stores')} />
      <RowGroup>
        {stores.slice(0, STORES_SHOWN).map(({storeName, date, eachYen}) => {
          const extraYen = eachYen - best.eachYen;
          return (
            <ListRow
              key={storeName}
              tile={
                <IconTile
                  name="storefront-outline"
                  tone={extraYen === 0 ? 'success' : 'muted'}
                />
              }
              title={storeName ?? ''}
              subtitle={dateText.full(date)}
              trailing={
                <View className="items-end">
                  <AppText variant="strong">{formatYen(eachYen)}</AppText>
                  {extraYen === 0 ? (
                    <Badge
                      status="success"
                      label={t('history.prices.cheapest')}
                    />
                  ) : (
                    <AppText
                      variant="note"
                      tone="muted">{`+${formatYen(extraYen)}`}</AppText>
                  )}
                </View>
              }
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
