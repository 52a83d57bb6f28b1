import {useMemo} from 'react';
import type {BookEntry} from '../models/book-entry';
import {overlay} from '../sync/overlay';
import {useOutbox} from './use-outbox';

/** The entries of any month that the server does not have as they are shown, newest first. */
export function useUnsent(): {queued: BookEntry[]; failed: BookEntry[]} {
  const {pending} = useOutbox();
  return useMemo(() => {
    const unsent = overlay([], pending);
    return {
      queued: unsent.filter(entry => entry.status === 'queued'),
      failed: unsent.filter(entry => entry.status === 'failed'),
    };
  }, [pending]);
}
