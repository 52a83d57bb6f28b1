import {FlashList} from '@shopify/flash-list';
import {formatYen, sumOf} from '@tsumoreshi/core/money';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {Card} from '../../components/card';
import {CategoryTile} from '../../components/category-tile';
import {EmptyState} from '../../components/empty-state';
import {Screen} from '../../components/screen';
import {SectionHeading} from '../../components/section-heading';
import {useBook} from '../../context/book.context';
import {useDateText} from '../../hooks/use-date-text';
import {useEntries} from '../../hooks/use-entries';
import type {ScreenProps} from '../../models/routes';
import {PartCard} from './components/part-card';
import {UnknownPeriod} from './components/period-states';
import {partsInCategory} from './figures/categories';

export function CategoryEntriesScreen({route}: ScreenProps<'CategoryEntries'>) {
  const {categoryId, kind, period} = route.params;
  const {t} = useTranslation();
  const dateText = useDateText();
  const book = useBook();
  const category = book.categoryOf(categoryId, kind);
  const loaded = useEntries(period);
  const parts = useMemo(
    () => partsInCategory(loaded.entries, category, book),
    [loaded.entries, category, book],
  );

  return (
    <Screen back title={category.label} scrolls={false}>
      {loaded.state === 'ready' ? (
        <FlashList
          data={parts}
          renderItem={({item}) => <PartCard {...item} category={category} />}
          keyExtractor={({entry}) => entry.id}
          ListEmptyComponent={
            <EmptyState
              icon="receipt-outline"
              tone="muted"
              message={t('history.empty')}
            />
          }
          ListHeaderComponent={
            <View className="gap-5 p-4 pb-3">
              <Card hero accessible className="items-center gap-1 px-3 py-5">
                <CategoryTile category={category} size={48} />
                <AppText variant="hero" className="text-center">
                  {formatYen(sumOf(parts, ({yen}) => yen))}
                </AppText>
                <AppText variant="note" tone="muted" className="text-center">
                  {dateText.period(period)}
                </AppText>
              </Card>
              {parts.length > 0 && (
                <SectionHeading
                  title={t('history.category.entries', {count: parts.length})}
                />
              )}
            </View>
          }
        />
      ) : (
        <UnknownPeriod {...loaded} />
      )}
    </Screen>
  );
}
