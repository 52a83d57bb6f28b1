import {useMember} from '../context/member.context';

/** `add`, `change`, `remove`, `discard` and `waitForRegistration`. The same object for as long as the member is signed in. */
export const useEntryActions = () => useMember().actions;
