import {receiptDateFault} from '@tsumoreshi/core/book/receipt-date';
import {addDays} from '@tsumoreshi/core/dates';
import {sortPile} from '@tsumoreshi/core/pile/holds';
import {TWIN_DAYS} from '@tsumoreshi/core/twins/are-twins';
import {useMemo} from 'react';
import {usePile} from '../../hooks/use-drafts';
import {useEntries} from '../../hooks/use-entries';
import {useToday} from '../../hooks/use-today';
import {isRead} from '../../models/draft';

/** Offline, twins are looked for in the months that the phone has. */
export function useSortedPile() {
  const today = useToday();
  const items = usePile(pile => pile);
  const drafts = useMemo(() => items.filter(isRead), [items]);
  const [earliest = today] = drafts
    .flatMap(({date}) => (date && !receiptDateFault(date, today) ? date : []))
    .sort();
  const {entries, state} = useEntries({
    from: addDays(earliest, -TWIN_DAYS),
    to: today,
  });
  return {
    items,
    unreadCount: items.length - drafts.length,
    isLookingForTwins: state === 'loading',
    ...useMemo(
      () => sortPile(drafts, entries, today),
      [drafts, entries, today],
    ),
  };
}
