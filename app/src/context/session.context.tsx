import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {createSession, type SessionStore} from '../sync/session';
import {useRequired} from './required';
import {useServices} from './services.context';

const SessionContext = createContext<SessionStore | null>(null);

export function SessionProvider({children}: PropsWithChildren) {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  useEffect(() => {
    void session.restore();
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSessionState() {
  const session = useRequired(SessionContext);
  return useSyncExternalStore(session.subscribe, session.get);
}

export function useSession() {
  const {signIn, signOut, deleteAccount} = useRequired(SessionContext);
  const {state, client, expired} = useSessionState();
  const memberId = client?.memberId ?? null;
  return useMemo(
    () => ({state, memberId, expired, signIn, signOut, deleteAccount}),
    [state, memberId, expired, signIn, signOut, deleteAccount],
  );
}
