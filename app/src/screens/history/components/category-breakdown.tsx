import type {Kind} from '@tsumoreshi/core/api/fields';
import {formatYen} from '@tsumoreshi/core/money';
import type {Period} from '@tsumoreshi/core/periods';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {CategoryTile} from '../../../components/category-tile';
import {EmptyState} from '../../../components/empty-state';
import {Icon} from '../../../components/icon';
import {useBook} from '../../../context/book.context';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';
import {categoryRing, type CategoryFigure} from '../figures/categories';
import {KIND_LOOKS} from './kind-looks';
import {Ring} from './ring';

function LegendRow({
  category,
  yen,
  share,
  onPress,
}: CategoryFigure & {onPress: () => void}) {
  const {t} = useTranslation();
  const note =
    yen < 0 ? t('history.graph.refunded') : `${(share * 100).toFixed(1)}%`;
  return (
    <Pressable
      role="button"
      aria-label={`${category.label}, ${formatYen(yen)}, ${note}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2.5 border-t border-rule py-2 active:opacity-60">
      <CategoryTile category={category} size={36} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="row" className="flex-1">
            {category.label}
          </AppText>
          <AppText variant="strong">{formatYen(yen)}</AppText>
        </View>
        <View className="flex-row items-center justify-end">
          {yen >= 0 && (
            <View className="h-1.5 flex-1 rounded-full bg-raised">
              <View
                className="h-full min-w-1.5 rounded-full"
                style={{
                  width: `${share * 100}%`,
                  backgroundColor: category.hex,
                }}
              />
            </View>
          )}
          <AppText
            variant="note"
            tone="muted"
            className="min-w-12 shrink text-right">
            {note}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" tone="muted" size={16} />
    </Pressable>
  );
}

interface Props {
  period: Period;
  entries: readonly BookEntry[];
  kind: Kind;
}

/** The ring with its total, and the legend. Either opens a category's entries. */
export const CategoryBreakdown = memo(function Breakdown({
  period,
  entries,
  kind,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {legend, slices, totalYen} = categoryRing(entries, kind, useBook());
  const open = ({category}: CategoryFigure) =>
    navigation.navigate('CategoryEntries', {
      categoryId: category.id,
      kind,
      period,
    });

  if (legend.length === 0) {
    return (
      <EmptyState
        icon="pie-chart-outline"
        tone="muted"
        message={t(`history.graph.none.${kind}`)}
      />
    );
  }
  return (
    <>
      <Ring
        slices={slices}
        label={t(KIND_LOOKS[kind].name)}
        total={formatYen(totalYen)}
        onOpen={open}
      />
      <View role="group" aria-label={t('common.category')}>
        {legend.map(figure => (
          <LegendRow
            key={figure.category.id}
            {...figure}
            onPress={() => open(figure)}
          />
        ))}
      </View>
    </>
  );
});
