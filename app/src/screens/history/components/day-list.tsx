import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {Period} from '@tsumoreshi/core/periods';
import {
  useCallback,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';
import {isDay, type DayListRow} from '../figures/days';
import {CLEAR_OF_ADD_MENU} from './add-menu';
import {DayHeading} from './day-heading';
import {SwipeRow} from './swipe-row';
import {useRowActions} from './use-row-actions';
import {WhileLaidOut} from './while-laid-out';

export type DayListHandle = FlashListRef<DayListRow>;

const keyOf = (row: DayListRow) => (isDay(row) ? row.day : row.id);
const typeOf = (row: DayListRow) => (isDay(row) ? 'day' : 'entry');

// Each row drawn past the edge adds to the wait for another period.
const DRAWN_AHEAD = 150;

// Holding the rows in place would push a new entry out of sight above them.
const LET_ROWS_MOVE = {disabled: true};

interface Props {
  listRef: RefObject<DayListHandle | null>;
  /** Another period starts from the top. */
  period: Period;
  rows: readonly DayListRow[];
  header: ReactNode;
  footer: ReactNode;
}

/** Entries under their days' headings, for the list and for the calendar's chosen day. */
export function DayList({listRef, period, rows, header, footer}: Props) {
  const actions = useRowActions();
  const [openId, setOpenId] = useState<string | null>(null);
  const onSwipe = useCallback(
    (id: string, open: boolean) =>
      setOpenId(open ? id : before => (before === id ? null : before)),
    [],
  );
  const renderRow = useCallback(
    ({item}: {item: DayListRow}) =>
      isDay(item) ? (
        <DayHeading bookDay={item} />
      ) : (
        <SwipeRow
          entry={item}
          actions={actions}
          open={item.id === openId}
          onSwipe={onSwipe}
        />
      ),
    [actions, onSwipe, openId],
  );

  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [listRef, period.from],
  );

  return (
    <WhileLaidOut>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={LET_ROWS_MOVE}
        drawDistance={DRAWN_AHEAD}
        onScrollBeginDrag={() => setOpenId(null)}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-1 pt-3">{header}</View>
        }
        ListFooterComponent={
          <View className={`px-4 ${CLEAR_OF_ADD_MENU}`}>{footer}</View>
        }
      />
    </WhileLaidOut>
  );
}
