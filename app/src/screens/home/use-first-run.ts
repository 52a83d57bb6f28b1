import {useMutation, useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {useServices} from '../../context/services.context';
import {useSync} from '../../context/sync.context';
import {firstRunKey} from '../../sync/storage-keys';

// A book starts on the 1st, so it cannot itself show that this day was chosen.
const stageSchema = z
  .enum(['none', 'begun', 'paydayChosen', 'closed'])
  .catch('none');

type Stage = z.infer<typeof stageSchema>;

/** How far the open book's first run has come on this phone. The stage is undefined while it is read. */
export function useFirstRun() {
  const {storage} = useServices();
  const {accountKey, book, queryClient} = useSync();
  const key = firstRunKey(accountKey, book.key);
  const {data: stage} = useQuery({
    queryKey: [key],
    queryFn: async () => stageSchema.parse(await storage.getItem(key)),
    staleTime: Infinity,
  });
  const {mutate: setStage} = useMutation({
    mutationFn(next: Stage) {
      queryClient.setQueryData([key], next);
      return storage.setItem(key, next);
    },
  });
  return {stage, setStage};
}
