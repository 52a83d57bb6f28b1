import {useState} from 'react';
import {useSync} from '../context/sync.context';
import {useToast} from '../context/toast.context';
import {useErrorText} from './use-error-text';

/** Asks for changes and sends what is waiting, because the member asked. A failure is shown, not thrown. */
export function useRefresh() {
  const {books, queryClient, sendAll} = useSync();
  const toast = useToast();
  const errorText = useErrorText();
  // Plain state, since a RefreshControl stops unless it is told at once that it is refreshing.
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      await books.refresh();
      void sendAll();
      await queryClient.refetchQueries({type: 'active', stale: true});
    } catch (error) {
      toast({status: 'warning', message: errorText(error)});
    }
    setRefreshing(false);
  }

  return {refreshing, refresh};
}
