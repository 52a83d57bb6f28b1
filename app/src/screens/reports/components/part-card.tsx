import {formatYen} from '@tsumoreshi/core/money';
import type {EntryPart} from '@tsumoreshi/core/reports/category-parts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {CategoryTile} from '../../../components/category-tile';
import {ListCard} from '../../../components/list-card';
import type {ShownCategory} from '../../../context/book.context';
import {useDateText} from '../../../hooks/use-date-text';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

/** Leads with the category's part of the entry, so that the column adds up to the category's total. */
export function PartCard({
  entry,
  yen,
  itemNames,
  category,
}: EntryPart<BookEntry> & {category: ShownCategory}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const contents =
    itemNames.length > 1
      ? t('common.items', {count: itemNames.length})
      : itemNames[0];
  const [title = category.label, ...details] = [
    entry.storeName,
    entry.memo,
    contents,
  ].filter((part): part is string => !!part);

  return (
    <View className="px-4 pb-2">
      <ListCard
        tile={<CategoryTile category={category} />}
        title={title}
        subtitle={[dateText.short(entry.date), ...details.slice(-1)].join(
          ' · ',
        )}
        onPress={() => navigation.navigate('EntryDetail', {entryId: entry.id})}
        trailing={
          <View className="items-end">
            <AppText variant="strong">{formatYen(yen)}</AppText>
            {Math.abs(yen) !== entry.totalYen && (
              <AppText variant="note" tone="muted">
                {t('reports.category.whole', {yen: formatYen(entry.totalYen)})}
              </AppText>
            )}
            {entry.refund && (
              <Badge
                status="success"
                icon="arrow-undo"
                label={t('common.refund')}
              />
            )}
          </View>
        }
      />
    </View>
  );
}
