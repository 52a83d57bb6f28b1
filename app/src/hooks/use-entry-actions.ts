import {useSync} from '../context/sync.context';

/** `add`, `change`, `remove`, `requeue`, `discard` and `waitForRegistration`. The same object for as long as the book is open. */
export const useEntryActions = () => useSync().book.entries;
