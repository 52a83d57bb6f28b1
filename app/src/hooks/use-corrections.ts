import {useQuery} from '@tanstack/react-query';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {useMemo} from 'react';
import {useSync} from '../context/sync.context';
import {NO_CORRECTIONS} from '../sync/cache/book-cache';
import {oldestFirst} from '../sync/outbox/outbox';
import {useEntryOperations} from './use-outbox';

/** Whatever is known now, with those of unsent entries on top. Reading a receipt never waits for them. */
export function useCorrections(): Corrections {
  const {data = NO_CORRECTIONS} = useQuery(useSync().book.queries.corrections);
  const operations = useEntryOperations();
  return useMemo(
    () =>
      oldestFirst(operations.values()).reduce(
        (known, {corrections}) =>
          corrections ? mergeCorrections(known, corrections) : known,
        data,
      ),
    [data, operations],
  );
}
