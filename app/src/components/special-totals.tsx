import {totalsOf} from '@tsumoreshi/core/book/totals';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BookEntry} from '../models/book-entry';
import {AppText} from './app-text';
import {COUNTING_ICONS} from './counting-icons';
import {Icon} from './icon';

/** What a period's totals leave out as special. Shows nothing if there is none. */
export function SpecialTotals({entries}: {entries: readonly BookEntry[]}) {
  const {t} = useTranslation();
  const {expenseYen, incomeYen} = totalsOf(entries, 'special');
  const totals = (
    [
      {kind: 'expense', yen: expenseYen},
      {kind: 'income', yen: incomeYen},
    ] as const
  ).filter(({yen}) => yen !== 0);
  return (
    totals.length > 0 && (
      <View
        testID="special-totals"
        className="gap-1 rounded-card bg-raised px-3 py-2">
        {totals.map(({kind, yen}) => (
          <View key={kind} accessible className="flex-row items-center gap-1.5">
            <Icon name={COUNTING_ICONS.special} size={14} tone="link" />
            <AppText variant="note" tone="muted" className="flex-1">
              {t(`home.special.${kind}`)}
            </AppText>
            <AppText variant="action">{formatYen(yen)}</AppText>
          </View>
        ))}
      </View>
    )
  );
}
