import {useMutation} from '@tanstack/react-query';
import type {EntryContent} from '@tsumoreshi/core/api/entries';
import {useEffect, useEffectEvent, useRef} from 'react';

export type Saving = ReturnType<typeof useSaving>;

/** Saves a form once, however often it is tapped. `leave` runs after the render that lifts the form's discard guard. */
export function useSaving(
  store: (content: EntryContent) => Promise<void>,
  leave: (saved: EntryContent) => void,
) {
  const started = useRef(false);
  const {mutate, error, isPending, isSuccess, variables} = useMutation({
    mutationFn: (content: EntryContent) => store(content),
    onError() {
      started.current = false;
    },
    gcTime: 0,
  });
  const saved = isSuccess ? variables : null;
  const onSaved = useEffectEvent(leave);

  useEffect(() => {
    if (saved) {
      onSaved(saved);
    }
  }, [saved]);

  return {
    error,
    busy: isPending || isSuccess,
    done: isSuccess,
    save(content: EntryContent) {
      if (!started.current) {
        started.current = true;
        mutate(content);
      }
    },
  };
}
