import {addDays} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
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
  const {entries, state} = useEntries({
    from: addDays(today, -LIMITS.receiptAgeDays - TWIN_DAYS),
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
