import {shopsOf} from '@tsumoreshi/core/receipt/store/known-shops';
import {useEffect, useEffectEvent} from 'react';
import {useBook} from '../../context/book.context';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {useCorrections} from '../../hooks/use-corrections';
import {usePile} from '../../hooks/use-drafts';
import {useRecentEntries, useShopHabits} from '../../hooks/use-habits';
import {useToday} from '../../hooks/use-today';
import {isUnread} from '../../models/draft';
import {readDrafts} from '../../sync/drafts/read-drafts';

function Reader() {
  const services = useServices();
  const {drafts} = useSync();
  const {categories} = useBook();
  const today = useToday();
  const corrections = useCorrections();
  const recent = useRecentEntries();
  const habits = useShopHabits('expense');
  // These may arrive while a photo is being read.
  const known = useEffectEvent(() => ({
    today,
    categories,
    corrections,
    habits,
    shops: shopsOf(recent),
  }));
  useEffect(
    () => readDrafts(drafts, services, () => known()),
    [drafts, services],
  );
  return null;
}

/** Reads the open book's pile behind whatever screen is open. It draws nothing, and loads nothing while there is nothing to read. */
export function BackgroundReader() {
  const {key} = useSync().book;
  // The key leaves a reading that is under way with what it knew of its own book.
  return usePile(pile => pile.some(isUnread)) && <Reader key={key} />;
}
