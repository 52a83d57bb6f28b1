import {guessedPayment} from '@tsumoreshi/core/editing/receipt-content';
import {useEffect} from 'react';
import {useSync} from '../../context/sync.context';
import {useShopHabits} from '../../hooks/use-habits';
import type {Draft} from '../../models/draft';

/** A receipt that does not say how it was paid takes its shop's usual way, also once that shop has been corrected. */
export function useUsualPayment({
  entryId,
  storeName,
  filledInStoreName,
}: Draft) {
  const {drafts} = useSync();
  const habits = useShopHabits('expense');
  const usual =
    storeName === filledInStoreName ? null : habits.at(storeName)?.payment;
  useEffect(() => {
    if (usual) {
      drafts.change(entryId, draft => guessedPayment(draft, usual));
    }
  }, [drafts, entryId, usual]);
}
