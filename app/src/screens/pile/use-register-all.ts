import {useMutation} from '@tanstack/react-query';
import type {SortedPile} from '@tsumoreshi/core/pile/holds';
import {useRef} from 'react';
import {useSync} from '../../context/sync.context';
import type {Draft} from '../../models/draft';
import {useAppNavigation} from '../../navigations/stack';

type Ready = SortedPile<Draft>['ready'];

/** Registers receipts and opens their result. Any that the phone cannot store stay in the pile. */
export function useRegisterAll() {
  const navigation = useAppNavigation();
  const {drafts} = useSync();
  const started = useRef(false);
  const {mutate, error, isPending, isSuccess} = useMutation({
    async mutationFn(ready: Ready) {
      const entryIds: string[] = [];
      try {
        for (const {draft, content} of ready) {
          await drafts.register(draft, content);
          entryIds.push(draft.entryId);
        }
      } catch (fault) {
        if (entryIds.length === 0) {
          started.current = false;
          throw fault;
        }
      }
      return entryIds;
    },
    gcTime: 0,
  });
  return {
    error,
    busy: isPending || isSuccess,
    registerAll(ready: Ready) {
      if (!started.current) {
        started.current = true;
        mutate(ready, {
          onSuccess: entryIds => navigation.replace('PileResult', {entryIds}),
        });
      }
    },
  };
}
