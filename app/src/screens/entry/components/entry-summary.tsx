import {yenByCategory} from '@tsumoreshi/core/book/yen-by-category';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {Card} from '../../../components/card';
import {CategoryTile} from '../../../components/category-tile';
import {CountingBadge} from '../../../components/counting-badge';
import {UnsentBadge} from '../../../components/unsent-badge';
import {useBook} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import type {BookEntry} from '../../../models/book-entry';
import {PeopleBadges} from '../../household/components/people-badges';
import {hasPhoto, PhotoThumbnail} from '../photo/photo-thumbnail';

// The most that fits beside the photo on a small phone at full size.
const FULL_SIZE_YEN = 99_999;

export function EntrySummary({entry}: {entry: BookEntry}) {
  const {t} = useTranslation();
  const {categories, categoryOf} = useBook();
  const dateText = useDateText();
  const {kind, refund, status, totalYen, storeName, memo} = entry;
  const comesIn = kind === 'income' || refund;
  const shares = yenByCategory(
    [{...entry, refund: false}],
    kind,
    categoryOf,
    'all',
  );
  const used = categories.filter(({id}) => shares.has(id));

  return (
    <Card hero className="gap-3 p-5">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="note" tone="muted">
            {dateText.full(entry.date)}
          </AppText>
          {!!storeName && (
            <AppText selectable role="heading" aria-level={2} variant="heading">
              {storeName}
            </AppText>
          )}
          <AppText
            testID="entry-total"
            variant={totalYen > FULL_SIZE_YEN ? 'figure' : 'hero'}
            tone={comesIn ? 'success' : 'ink'}>
            {formatYen(totalYen)}
          </AppText>
          <View className="flex-row flex-wrap gap-1">
            <Badge
              status={comesIn ? 'success' : 'info'}
              label={t(refund ? 'common.refund' : `common.${kind}`)}
            />
            {entry.recurringId === null ? (
              <Badge label={t(`entry.detail.sources.${entry.source}`)} />
            ) : (
              <Badge icon="repeat" label={t('common.recurring')} />
            )}
            {entry.payment && (
              <Badge
                icon="wallet-outline"
                label={t(`common.payments.${entry.payment}`)}
              />
            )}
            <PeopleBadges entry={entry} />
            <CountingBadge counting={entry.counting} />
            {status !== 'registered' && <UnsentBadge status={status} />}
          </View>
        </View>
        {hasPhoto(entry) && <PhotoThumbnail owner={entry} />}
      </View>
      {used.length > 0 && (
        <View className="gap-2 border-t border-rule pt-3">
          {used.map(category => (
            <View
              key={category.id}
              accessible
              className="flex-row items-center gap-2.5">
              <CategoryTile category={category} size={28} />
              <AppText variant="row" className="flex-1">
                {category.label}
              </AppText>
              {used.length > 1 && (
                <AppText variant="strong">
                  {formatYen(shares.get(category.id) ?? 0)}
                </AppText>
              )}
            </View>
          ))}
        </View>
      )}
      {memo !== '' && (
        <View className="gap-0.5 border-t border-rule pt-3">
          <AppText variant="label" tone="muted">
            {t('common.memo')}
          </AppText>
          <AppText selectable>{memo}</AppText>
        </View>
      )}
    </Card>
  );
}
