import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {Period} from '@tsumoreshi/core/periods';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';
import {PullToRefresh} from '../../../components/pull-to-refresh';
import {sectionsOf, type BookDay, type DaySection} from '../figures/days';
import {DayHeading} from './day-heading';
import {SwipeRow} from './swipe-row';
import {useRowActions} from './use-row-actions';

export type DayListHandle = FlashListRef<DaySection>;

// Each row drawn past the edge adds to the wait for another period.
const DRAWN_AHEAD = 150;

// Holding the rows in place would push a new entry out of sight above them.
const LET_ROWS_MOVE = {disabled: true};

interface Props {
  listRef: RefObject<DayListHandle | null>;
  /** Another period starts from the top. */
  period: Period;
  days: readonly BookDay[];
  header: ReactNode;
  footer: ReactNode;
}

/**
 * Entries under their days' headings, for the list and for the calendar's chosen day. A heading shares a
 * cell with its entries: cells are reused out of order, and a screen reader can meet them in that order.
 */
export function DayList({listRef, period, days, header, footer}: Props) {
  const sections = useMemo(() => days.flatMap(sectionsOf), [days]);
  const actions = useRowActions();
  const [openId, setOpenId] = useState<string | null>(null);
  const onSwipe = useCallback(
    (id: string, open: boolean) =>
      setOpenId(open ? id : before => (before === id ? null : before)),
    [],
  );
  const renderSection = useCallback(
    ({item}: {item: DaySection}) => (
      <>
        <DayHeading {...item} />
        {item.entries.map((entry, at) => (
          // By place, so that a reused cell reuses its rows.
          <SwipeRow
            key={at}
            entry={entry}
            actions={actions}
            open={entry.id === openId}
            onSwipe={onSwipe}
          />
        ))}
      </>
    ),
    [actions, onSwipe, openId],
  );

  useScrollToTop(listRef);
  useEffect(
    () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
    [listRef, period.from],
  );

  return (
    <FlashList
      refreshControl={<PullToRefresh />}
      ref={listRef}
      data={sections}
      renderItem={renderSection}
      maintainVisibleContentPosition={LET_ROWS_MOVE}
      drawDistance={DRAWN_AHEAD}
      onScrollBeginDrag={() => setOpenId(null)}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-1 pt-3">{header}</View>
      }
      ListFooterComponent={<View className="px-4 pb-4">{footer}</View>}
    />
  );
}
