import {bookedAmounts} from '@tsumoreshi/core/book/booked-amounts';
import {formatYen} from '@tsumoreshi/core/money';
import {hasPriceHistory} from '@tsumoreshi/core/search/purchases';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {EntryRow} from '../../../components/entry-row';
import {Icon} from '../../../components/icon';
import {useDateText} from '../../../hooks/use-date-text';
import {useAppNavigation} from '../../../navigations/stack';
import type {SearchResults} from '../../../sync/entries/search';
import type {Selection} from '../use-selection';

const ITEMS_SHOWN = 4;

export type Match = SearchResults['matches'][number];

/** An entry that was found, with the items that matched. A purchased item opens its price history. */
export function MatchCard({
  entry,
  lineIds,
  matchedYen,
  selection,
}: Match & {selection: Selection}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const booked = bookedAmounts(entry.lines);
  const items = entry.lines.flatMap((line, at) =>
    lineIds.includes(line.id)
      ? {...line, paid: formatYen(booked[at] ?? 0)}
      : [],
  );
  const row = <EntryRow entry={entry} dateText={dateText.short(entry.date)} />;
  const isTicked = selection.has(entry.id);
  const isPurchase = entry.kind === 'expense' && !entry.refund;
  // The row leaves out the memo of an itemised purchase, and it may be all that matched.
  const addsMemo =
    entry.memo !== '' && entry.storeName !== null && entry.lines.length > 0;

  return (
    <Card className="mx-4 mb-2">
      {selection.isOn ? (
        <Pressable
          role="checkbox"
          aria-checked={isTicked}
          onPress={() => selection.toggle(entry.id)}
          className="flex-row items-center pl-3 active:opacity-60">
          <Icon
            name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isTicked ? 'link' : 'muted'}
            size={24}
          />
          <View className="flex-1">{row}</View>
        </Pressable>
      ) : (
        <Pressable
          role="button"
          onPress={() =>
            navigation.navigate('EntryDetail', {entryId: entry.id})
          }
          className="active:opacity-60">
          {row}
        </Pressable>
      )}
      {addsMemo && (
        <AppText
          variant="note"
          tone="muted"
          className="mx-3 border-t border-rule py-2">
          {entry.memo}
        </AppText>
      )}
      {items.slice(0, ITEMS_SHOWN).map((item, at) => {
        const {name, barcode, quantity, paid} = item;
        const opensPrices =
          isPurchase && !selection.isOn && hasPriceHistory(item);
        const title = quantity > 1 ? `${name} ×${quantity}` : name;
        return (
          <Pressable
            key={at}
            role="button"
            aria-label={
              opensPrices
                ? `${title}, ${paid}. ${t('history.prices.title')}`
                : undefined
            }
            disabled={!opensPrices}
            onPress={() =>
              navigation.navigate('PriceHistory', {
                name,
                barcode: barcode ?? undefined,
              })
            }
            className="mx-3 min-h-11 flex-row items-center gap-2 border-t border-rule py-1.5 active:opacity-60">
            <AppText
              variant="action"
              tone={opensPrices ? 'link' : 'ink'}
              className="flex-1">
              {title}
            </AppText>
            <AppText variant="action">{paid}</AppText>
            {opensPrices && <Icon name="trending-up" size={18} />}
          </Pressable>
        );
      })}
      {items.length > 1 && (
        <View className="mx-3 flex-row gap-2 border-t border-rule py-2">
          <AppText variant="note" tone="muted" className="flex-1">
            {items.length > ITEMS_SHOWN &&
              t('search.moreItems', {count: items.length - ITEMS_SHOWN})}
          </AppText>
          <AppText variant="note" tone="muted">
            {t('search.matched', {yen: formatYen(matchedYen)})}
          </AppText>
        </View>
      )}
    </Card>
  );
}
