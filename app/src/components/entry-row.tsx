import {mainCategoryId} from '@tsumoreshi/core/book/main-category';
import {formatYen} from '@tsumoreshi/core/money';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBook} from '../context/book.context';
import {usePersonName} from '../hooks/use-household';
import type {BookEntry} from '../models/book-entry';
import {AppText} from './app-text';
import {Badge} from './badge';
import {CategoryTile} from './category-tile';
import {CountingBadge} from './counting-badge';
import {ListRow} from './list-card';
import {TwinBadge} from './twin-badge';
import {UnsentBadge} from './unsent-badge';

interface Props {
  entry: BookEntry;
  /** The date, for lists that are not grouped by day. */
  dateText?: string;
  /** Flags a recurring entry that has a twin, for which it loads the days around it. */
  flagsTwin?: boolean;
}

/** An entry as every list shows it. The list supplies the card and what a press does. */
export const EntryRow = memo(function Row({entry, dateText, flagsTwin}: Props) {
  const {t} = useTranslation();
  const category = useBook().categoryOf(mainCategoryId(entry), entry.kind);
  const payer = usePersonName(entry.payerId);
  const items = entry.lines.filter(line => line.role === 'item');
  const title = entry.storeName ?? (entry.memo || category.label);
  const contents =
    items.length > 1
      ? t('common.items', {count: items.length})
      : (items[0]?.name ?? entry.memo);
  const details = new Set(
    [dateText, payer, category.label, contents].filter(
      part => part && part !== title,
    ),
  );
  const comesIn = entry.kind === 'income' || entry.refund;

  return (
    <ListRow
      tile={<CategoryTile category={category} />}
      title={title}
      subtitle={[...details].join(' · ')}
      trailing={
        <View className="items-end gap-0.5">
          <AppText variant="strong" tone={comesIn ? 'success' : 'ink'}>
            {`${comesIn ? '+' : ''}${formatYen(entry.totalYen)}`}
          </AppText>
          {entry.refund && (
            <Badge
              status="success"
              icon="arrow-undo"
              label={t('common.refund')}
            />
          )}
          <CountingBadge counting={entry.counting} />
          {entry.recurringId !== null && (
            <Badge icon="repeat" label={t('common.recurring')} />
          )}
          {flagsTwin && entry.recurringId !== null && (
            <TwinBadge entry={entry} />
          )}
          {entry.status !== 'registered' && (
            <UnsentBadge status={entry.status} />
          )}
        </View>
      }
    />
  );
});
