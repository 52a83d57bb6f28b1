import {Offline} from '@tsumoreshi/app/src/middleware/backend-errors';
import type {Backend} from '@tsumoreshi/app/src/services/backend';
import {
  intercept,
  interceptBackend,
  type Around,
} from '../memory-backend/intercept';
import {createMemoryFiles} from './memory-files';
import {createMemoryKeychain} from './memory-keychain';
import {createMemoryNetwork} from './memory-network';
import {createMemoryStorage} from './memory-storage';

type Part = 'storage' | 'keychain' | 'files' | 'backend';

const never = () => new Promise<never>(() => {});

/** A phone. What it stores outlives each launch of the app. */
export function createMemoryDevice(backend: Backend) {
  const storage = createMemoryStorage();
  const keychain = createMemoryKeychain();
  const network = createMemoryNetwork();
  const {files, ...pictures} = createMemoryFiles();
  const crashes: Error[] = [];
  /** Set one to delay, fail or watch the calls to that part. */
  const faults: Partial<Record<Part, Around>> = {};
  let running: object | null = null;

  const connected = interceptBackend(backend, async (_name, proceed) =>
    network.isOnline() ? proceed() : Promise.reject(new Offline()),
  );

  return {
    ...pictures,
    storage,
    keychain,
    files,
    network,
    crashes,
    faults,

    /** From now on the running app's calls do nothing and are never answered. */
    kill() {
      running = null;
    },

    /** The services for a new launch, which kills the one before. */
    launch() {
      const own = (running = {});
      const through =
        (part: Part): Around =>
        (name, proceed, args) => {
          const unlessKilled = () => (running === own ? proceed() : never());
          const call =
            running === own
              ? faults[part]?.(name, unlessKilled, args)
              : undefined;
          return (call ?? unlessKilled()).finally(
            () => running === own || never(),
          );
        };
      return {
        backend: interceptBackend(connected, through('backend')),
        storage: intercept(storage, through('storage')),
        keychain: intercept(keychain, through('keychain')),
        files: intercept(files, through('files')),
        network,
        crashReporter: {report: (error: Error) => void crashes.push(error)},
      };
    },
  };
}

/** A fault for `device.faults`: the calls whose name matches reject, having done nothing. */
export const failing =
  (names: RegExp, error = new Error('The phone refused')): Around =>
  (name, proceed) =>
    names.test(name) ? Promise.reject(error) : proceed();
