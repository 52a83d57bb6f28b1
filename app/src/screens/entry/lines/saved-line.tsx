import type {Kind} from '@tsumoreshi/core/api/fields';
import type {Line} from '@tsumoreshi/core/api/lines';
import {hasPriceHistory} from '@tsumoreshi/core/search/purchases';
import {Pressable, View} from 'react-native';
import {Icon} from '../../../components/icon';
import {useBook} from '../../../context/book.context';
import {useAppNavigation} from '../../../navigations/stack';
import {CardSlice, LineMark, LineText, type LinePlace} from './line-parts';

/** A line of a saved entry. Something that was bought opens its price history. */
export function SavedLine({
  line,
  kind,
  ...place
}: LinePlace & {line: Line; kind: Kind}) {
  const navigation = useAppNavigation();
  const category = useBook().categoryOf(line.categoryId, kind);
  const opensPrices = kind === 'expense' && hasPriceHistory(line);
  const row = (
    <View className="min-h-12 flex-row items-center">
      <LineMark line={line} category={category} />
      <View className="flex-1 py-1.5">
        <LineText line={line} category={category} />
      </View>
      <View className="w-8 items-center">
        {opensPrices && <Icon name="chevron-forward" tone="muted" size={16} />}
      </View>
    </View>
  );
  return (
    <CardSlice {...place}>
      {opensPrices ? (
        <Pressable
          role="button"
          onPress={() =>
            navigation.navigate('PriceHistory', {
              name: line.name,
              barcode: line.barcode ?? undefined,
            })
          }
          className="active:opacity-60">
          {row}
        </Pressable>
      ) : (
        row
      )}
    </CardSlice>
  );
}
