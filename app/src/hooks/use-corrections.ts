import {useQuery} from '@tanstack/react-query';
import type {Corrections} from '@tsumoreshi/core/api/corrections';
import {mergeCorrections} from '@tsumoreshi/core/receipt/corrections';
import {useMemo} from 'react';
import {useSync} from '../context/sync.context';
import {oldestFirst} from '../sync/pending';
import {useOutbox} from './use-outbox';

const NONE: Corrections = {stores: [], items: []};

/** Whatever is known now, with those of unsent receipts on top. Reading a receipt never waits for them. */
export function useCorrections(): Corrections {
  const {data = NONE} = useQuery(useSync().queries.corrections);
  const {pending} = useOutbox();
  return useMemo(
    () =>
      oldestFirst(pending).reduce(
        (known, {corrections}) =>
          corrections ? mergeCorrections(known, corrections) : known,
        data,
      ),
    [data, pending],
  );
}
