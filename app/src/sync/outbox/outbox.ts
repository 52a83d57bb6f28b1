import type {Services} from '../../services/services';
import {createMutex} from '../../utils/mutex';
import {createObservable} from '../../utils/observable';
import {parseStored} from '../../utils/stored-json';
import {namesUnder, outboxPrefix} from '../storage-keys';
import {
  keyOf,
  type EntryOperation,
  type Operation,
  type SettingOperation,
} from './operation';
import {storedOperationSchema} from './stored-operation';

export interface OutboxState {
  state: 'loading' | 'ready' | 'unavailable';
  /** By entry id. */
  entries: ReadonlyMap<string, EntryOperation>;
  /** Apart, so that a new entry does not draw again whatever shows a setting. */
  settings: ReadonlyMap<string, SettingOperation>;
}

type Step<One> = (operation?: One) => One | undefined;

export type Outbox = ReturnType<typeof createOutbox>;

export const oldestFirst = <One extends Operation>(all: Iterable<One>): One[] =>
  [...all].sort((a, b) => a.position - b.position);

/** One account's unsent work, for every book. Memory changes only after storage has, so what screens show survives a kill. */
export function createOutbox(
  {crashReporter, storage}: Pick<Services, 'crashReporter' | 'storage'>,
  accountKey: string,
) {
  const prefix = outboxPrefix(accountKey);
  const runExclusive = createMutex();
  const current = createObservable<OutboxState>({
    state: 'loading',
    entries: new Map(),
    settings: new Map(),
  });
  /** Stored operations that are still to be read. Null until the keys have been listed. */
  let unread: Set<string> | null = null;
  let lastPosition = 0;
  let closed = false;

  const find = (key: string): Operation | undefined =>
    current.get().entries.get(key) ?? current.get().settings.get(key);

  function show(stored: Operation[], removed: Operation[] = []) {
    const before = current.get();
    const entries = new Map(before.entries);
    const settings = new Map(before.settings);
    for (const operation of stored) {
      lastPosition = Math.max(lastPosition, operation.position);
      if (operation.kind === 'entry') {
        entries.set(operation.id, operation);
      } else {
        settings.set(keyOf(operation), operation);
      }
    }
    removed
      .map(keyOf)
      .forEach(key => entries.delete(key) || settings.delete(key));
    const changed = [...stored, ...removed];
    current.set({
      state: 'ready',
      entries: changed.some(({kind}) => kind === 'entry')
        ? entries
        : before.entries,
      settings: changed.some(({kind}) => kind !== 'entry')
        ? settings
        : before.settings,
    });
  }

  async function readStored(): Promise<Set<string>> {
    const keys = (unread ??= new Set(
      namesUnder(prefix, await storage.getAllKeys()),
    ));
    const read: Operation[] = [];
    // Singly, so that one value that cannot be read leaves the others readable.
    await Promise.allSettled(
      [...keys].map(async key => {
        const stored = parseStored(
          storedOperationSchema,
          await storage.getItem(prefix + key),
        );
        keys.delete(key);
        if (stored) {
          read.push(stored);
        } else {
          crashReporter.report(new Error('An outbox value is damaged'));
        }
      }),
    );
    show(read);
    return keys;
  }

  async function nextStates<One extends Operation>(
    steps: [string, Step<One>][],
  ) {
    const states: One[] = [];
    for (const [key, step] of steps) {
      if ((!unread || unread.has(key)) && (await readStored()).has(key)) {
        throw new Error('Unsent work for this record cannot be read');
      }
      const before = find(key) as One | undefined;
      const after = step(before);
      if (after && after !== before) {
        states.push(
          after.operationId === before?.operationId
            ? after
            : {...after, position: lastPosition + states.length + 1},
        );
      }
    }
    return states;
  }

  const whileOpen = (write: () => Promise<void>) =>
    runExclusive(() =>
      closed ? Promise.reject(new Error('The outbox is closed')) : write(),
    );

  return {
    get: current.get,
    subscribe: current.subscribe,
    find,

    list: (): Operation[] =>
      oldestFirst<Operation>([
        ...current.get().settings.values(),
        ...current.get().entries.values(),
      ]),

    /** Reads whatever has not been read yet. */
    load: () =>
      runExclusive(async () => {
        if (unread?.size !== 0) {
          await readStored().catch(() =>
            current.set({...current.get(), state: 'unavailable'}),
          );
        }
      }),

    /** Stores a record's next state, unless the step returns nothing. Something new to send goes to the back. */
    update: <One extends Operation>(key: string, step: Step<One>) =>
      whileOpen(async () => {
        for (const stored of await nextStates([[key, step]])) {
          await storage.setItem(prefix + key, JSON.stringify(stored));
          show([stored]);
        }
      }),

    /** Likewise for several records, all or none. Screens are drawn once for all of them. */
    updateMany: <One extends Operation>(steps: [string, Step<One>][]) =>
      whileOpen(async () => {
        const stored = await nextStates(steps);
        if (stored.length === 0) {
          return;
        }
        await storage.setMany(
          Object.fromEntries(
            stored.map(one => [prefix + keyOf(one), JSON.stringify(one)]),
          ),
        );
        show(stored);
      }),

    /** Leaves any that have changed since they were read. */
    remove: (operations: Operation[]) =>
      whileOpen(async () => {
        const same = operations.filter(one => find(keyOf(one)) === one);
        if (same.length > 0) {
          await storage.removeMany(same.map(one => prefix + keyOf(one)));
          show([], same);
        }
      }),

    /** Once this resolves nothing more is written, so the account's next outbox is the only writer. */
    close: () =>
      runExclusive(() => {
        closed = true;
      }),
  };
}
