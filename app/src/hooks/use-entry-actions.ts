import {useSync} from '../context/sync.context';

/** `add`, `change`, `remove`, `discard` and `waitForRegistration`. The same object for as long as the member is signed in. */
export const useEntryActions = () => useSync().actions;
