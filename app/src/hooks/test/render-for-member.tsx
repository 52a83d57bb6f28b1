import {renderHook, waitFor} from '@testing-library/react-native';
import {ServicesProvider} from '../../context/services.context';
import {SessionProvider} from '../../context/session.context';
import {SyncProvider} from '../../context/sync.context';

/** Runs a hook under the real providers. `becomes` waits until its result matches. */
export async function renderForMember(services, useHook) {
  const wrapper = ({children}) => (
    <ServicesProvider value={services}>
      <SessionProvider>
        <SyncProvider>{children}</SyncProvider>
      </SessionProvider>
    </ServicesProvider>
  );
  const view = renderHook(useHook, {wrapper});
  const becomes = expected =>
    waitFor(() => expect(view.result.current).toMatchObject(expected), {
      timeout: 5_000,
    });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return {...view, becomes};
}
