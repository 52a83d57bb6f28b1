import {bookedAmounts} from '@tsumoreshi/core/book/booked-amounts';
import {formatYen} from '@tsumoreshi/core/money';
import {hasPriceHistory} from '@tsumoreshi/core/search/purchases';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {EntryRow} from '../../../components/entry-row';
import {Icon} from '../../../components/icon';
import {useDateText} from '../../../hooks/use-date-text';
import {useAppNavigation} from '../../../navigations/stack';
import type {SearchResults} from '../../../sync/entries/search';

export type Match = SearchResults['matches'][number];

/** An entry that was found, with the items that matched. A purchased item opens its price history. */
export function MatchCard({entry, lineIds}: Match) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const booked = bookedAmounts(entry.lines);
  const items = entry.lines.flatMap((line, at) =>
    lineIds.includes(line.id)
      ? {...line, paid: formatYen(booked[at] ?? 0)}
      : [],
  );
  const isPurchase = entry.kind === 'expense' && !entry.refund;
  // The row leaves out the memo of an itemised purchase, and it may be all that matched.
  const addsMemo =
    entry.memo !== '' && entry.storeName !== null && entry.lines.length > 0;

  return (
    <Card className="mx-4 mb-2">
      <Pressable
        role="button"
        onPress={() => navigation.navigate('EntryDetail', {entryId: entry.id})}
        className="active:opacity-60">
        <EntryRow entry={entry} dateText={dateText.short(entry.date)} />
      </Pressable>
      {addsMemo && (
        <AppText
          variant="note"
          tone="muted"
          className="mx-3 border-t border-rule py-2">
          {entry.memo}
        </AppText>
      )}
      {items.map((item, at) => {
        const {name, barcode, quantity, paid} = item;
        const opensPrices = isPurchase && hasPriceHistory(item);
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
    </Card>
  );
}
