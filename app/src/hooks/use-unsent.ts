import {useMemo} from 'react';
import type {BookEntry} from '../models/book-entry';
import {overlay} from '../sync/overlay';
import {useOutbox} from './use-outbox';

interface Unsent {
  queued: BookEntry[];
  failed: BookEntry[];
  /** How many deletes are still to be sent. Their entries are in neither list. */
  deletes: number;
}

/** The entries of any month that the server does not have as they are shown, newest first. */
export function useUnsent(): Unsent {
  const {pending} = useOutbox();
  return useMemo(() => {
    const unsent = overlay([], pending);
    return {
      queued: unsent.filter(entry => entry.status === 'queued'),
      failed: unsent.filter(entry => entry.status === 'failed'),
      deletes: pending.size - unsent.length,
    };
  }, [pending]);
}
