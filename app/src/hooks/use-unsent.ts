import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSync} from '../context/sync.context';
import type {Operation} from '../sync/outbox/operation';
import {oldestFirst} from '../sync/outbox/outbox';
import {useOutbox} from './use-outbox';

/** The changes of every kind that the server does not have, newest first: of that book, or else of both. */
export function useUnsent(bookKey?: string) {
  const {entries, settings} = useOutbox(outbox => outbox);
  return useMemo(() => {
    const all = oldestFirst<Operation>([
      ...entries.values(),
      ...settings.values(),
    ])
      .filter(
        ({book, state}) => state !== 'accepted' && book === (bookKey ?? book),
      )
      .reverse();
    const only = (wanted: Operation['state']) =>
      all.filter(({state}) => state === wanted);
    return {
      count: all.length,
      queued: only('queued'),
      failed: only('failed'),
      /** What this phone has and a restored server lacks. */
      offered: only('offered'),
    };
  }, [bookKey, entries, settings]);
}

/** Sends again, or drops, changes that failed or were offered. */
export function useSettle(operations: Operation[]) {
  const {books, sendAll} = useSync();
  return useMutation({
    async mutationFn(way: 'requeue' | 'discard') {
      for (const operation of oldestFirst(operations)) {
        const book = books.find(operation.book);
        await (operation.kind === 'entry'
          ? book?.entries[way](operation)
          : book?.settings[way](operation));
      }
    },
    onSettled: () => void sendAll(),
  });
}
