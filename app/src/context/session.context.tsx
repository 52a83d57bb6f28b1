import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {createSession, type SessionService} from '../services/session.service';
import {useRequired} from './required';
import {useServices} from './services.context';

const SessionContext = createContext<SessionService | null>(null);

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
  const {state, member, expired} = useSessionState();
  const memberId = member?.memberId ?? null;
  return useMemo(
    () => ({state, memberId, expired, signIn, signOut, deleteAccount}),
    [state, memberId, expired, signIn, signOut, deleteAccount],
  );
}
