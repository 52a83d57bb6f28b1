import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {Line} from '@tsumoreshi/core/api/lines';
import {useCallback, type ReactElement, type ReactNode, type Ref} from 'react';
import {View} from 'react-native';
import type {LinePlace} from './line-parts';

interface Props<Shown> {
  lines: readonly Shown[];
  /** Rows are drawn again only when this function changes. */
  rowOf: (line: Shown, place: LinePlace) => ReactElement;
  above: ReactNode;
  below: ReactNode;
  ref?: Ref<FlashListRef<Shown>>;
}

const idOf = (line: Line) => line.id;
const roleOf = (line: Line) => line.role;
// Holding a row still would push the form above it away whenever an error appears there.
const FREE_POSITION = {disabled: true};
// A screenful at once. By default the list lays the screen out again after every two rows.
const FIRST_ROWS = {initialDrawBatchSize: 12};

/** A screen's whole scrolling content, of which only the lines in view are drawn. */
export function LineList<Shown extends Line>({
  lines,
  rowOf,
  above,
  below,
  ref,
}: Props<Shown>) {
  const count = lines.length;
  const renderItem = useCallback(
    ({item, index}: {item: Shown; index: number}) => (
      <View className="px-4">
        {rowOf(item, {first: index === 0, last: index === count - 1})}
      </View>
    ),
    [rowOf, count],
  );
  return (
    <FlashList
      ref={ref}
      data={lines}
      renderItem={renderItem}
      keyExtractor={idOf}
      getItemType={roleOf}
      maintainVisibleContentPosition={FREE_POSITION}
      overrideProps={FIRST_ROWS}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-1 pt-3">{above}</View>
      }
      ListFooterComponent={
        <View className={`gap-3 px-4 pb-6 ${count > 0 ? 'pt-3' : ''}`}>
          {below}
        </View>
      }
    />
  );
}
