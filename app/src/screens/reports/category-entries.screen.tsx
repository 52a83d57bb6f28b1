import {FlashList} from '@shopify/flash-list';
import {counting} from '@tsumoreshi/core/api/fields';
import {healthCategoryOf} from '@tsumoreshi/core/medical/costs';
import {periodMonth} from '@tsumoreshi/core/periods';
import {partsInCategory} from '@tsumoreshi/core/reports/category-parts';
import {yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/empty-state';
import {MedicalLink} from '../../components/medical-link';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {SectionHeading} from '../../components/section-heading';
import {useBook} from '../../context/book.context';
import {useEntries} from '../../hooks/use-entries';
import {usePeriodChoice} from '../../hooks/use-period-choice';
import type {ScreenProps} from '../../models/routes';
import {UnknownPeriod} from '../history/components/period-states';
import {PeriodStepper} from '../history/components/period-stepper';
import {CategorySummary} from './components/category-summary';
import {CategoryTrend} from './components/category-trend';
import {PartCard} from './components/part-card';

export function CategoryEntriesScreen({route}: ScreenProps<'CategoryEntries'>) {
  const {categoryId, kind} = route.params;
  const {t} = useTranslation();
  const book = useBook();
  const category = book.categoryOf(categoryId, kind);
  const choice = usePeriodChoice(periodMonth(route.params.period));
  const {period} = choice;
  const loaded = useEntries(period);
  // A heading, then the parts that count in that way.
  const rows = useMemo(() => {
    const parts = partsInCategory(loaded.entries, category, book);
    return counting.options.flatMap(way => {
      const own = parts.filter(({entry}) => entry.counting === way);
      return own.length > 0
        ? [t(`reports.category.${way}`, {count: own.length}), ...own]
        : [];
    });
  }, [loaded.entries, category, book, t]);

  return (
    <Screen back title={category.label} scrolls={false}>
      <View className="border-b border-rule bg-card px-4 py-2">
        <PeriodStepper {...choice} />
      </View>
      {loaded.state === 'ready' ? (
        <FlashList
          data={rows}
          getItemType={row => typeof row}
          keyExtractor={row => (typeof row === 'string' ? row : row.entry.id)}
          maintainVisibleContentPosition={{disabled: true}}
          renderItem={({item}) =>
            typeof item === 'string' ? (
              <View className="px-4 pb-3 pt-2">
                <SectionHeading title={item} />
              </View>
            ) : (
              <PartCard {...item} category={category} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="receipt-outline"
              tone="muted"
              message={t('history.empty')}
            />
          }
          ListHeaderComponent={
            <View className="gap-3 px-4 py-3">
              <CategorySummary
                category={category}
                period={period}
                entries={loaded.entries}
              />
              {category === healthCategoryOf(book.categories) && (
                <RowGroup>
                  <MedicalLink year={yearOfPeriod(period)} />
                </RowGroup>
              )}
              <CategoryTrend
                category={category}
                shown={period}
                onShowMonth={choice.show}
              />
            </View>
          }
        />
      ) : (
        <UnknownPeriod {...loaded} />
      )}
    </Screen>
  );
}
