import {
  budgetLevel,
  categoryBudgetUse,
} from '@tsumoreshi/core/book/budget-status';
import type {PeriodBudget} from '@tsumoreshi/core/book/budgets';
import {yenByCategory} from '@tsumoreshi/core/book/yen-by-category';
import type {Period} from '@tsumoreshi/core/periods';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {
  BudgetBar,
  budgetLook,
  remainderText,
} from '../../../components/budget-bar';
import {Card} from '../../../components/card';
import {CategoryTile} from '../../../components/category-tile';
import {SectionHeading} from '../../../components/section-heading';
import {useBook} from '../../../context/book.context';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

/** The categories that are near or over their budgets, worst first. */
export function BudgetsToWatch({
  period,
  entries,
  budgets,
}: {
  period: Period;
  entries: readonly BookEntry[];
  budgets: PeriodBudget[];
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {categoryOf} = useBook();
  const spent = yenByCategory(entries, 'expense', categoryOf);
  const watched = budgets
    .flatMap(({categoryId, amountYen}) =>
      categoryId === null
        ? []
        : {
            category: categoryOf(categoryId, 'expense'),
            ...categoryBudgetUse(
              categoryId,
              {spentYen: spent.get(categoryId) ?? 0, budgetYen: amountYen},
              entries,
            ),
          },
    )
    .filter(use => budgetLevel(use) !== 'fine')
    .sort((a, b) => b.spentYen / b.budgetYen - a.spentYen / a.budgetYen);

  if (watched.length === 0) {
    return null;
  }
  return (
    <Card hero className="gap-2 p-4">
      <SectionHeading title={t('home.watch')} />
      {watched.map(({category, ...use}) => (
        <Pressable
          key={category.id}
          role="button"
          aria-label={`${category.label}, ${remainderText(use, t)}`}
          onPress={() =>
            navigation.navigate('CategoryEntries', {
              categoryId: category.id,
              kind: 'expense',
              period,
            })
          }
          className="min-h-11 flex-row items-center gap-3 active:opacity-60">
          <CategoryTile category={category} size={36} />
          <View className="flex-1 gap-1.5">
            <View className="flex-row items-center gap-2">
              <AppText variant="action" className="flex-1">
                {category.label}
              </AppText>
              <AppText variant="action" tone={budgetLook(use).tone}>
                {remainderText(use, t)}
              </AppText>
            </View>
            <BudgetBar thin label={category.label} use={use} />
          </View>
        </Pressable>
      ))}
    </Card>
  );
}
