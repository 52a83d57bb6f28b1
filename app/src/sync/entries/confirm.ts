import type {Entry} from '@tsumoreshi/core/api/entries';
import {monthOf} from '@tsumoreshi/core/dates';
import {isRefusal, nullIfGone} from '../../middleware/backend-errors';
import type {MemberApi} from '../../services/backend';
import type {BookCache} from '../cache/book-cache';
import type {EntryOperation} from '../outbox/operation';
import type {Outbox} from '../outbox/outbox';
import {FIRST_VERSION, offered} from './entry-steps';

interface ConfirmParts {
  api: MemberApi;
  cache: BookCache;
  outbox: Outbox;
}

/** An accepted operation leaves the outbox only once the feed has shown that the server still has its result. */
export function createConfirmer({api, cache, outbox}: ConfirmParts) {
  /** By entry id, the versions that the feed has told. The cache has only those of its own months. */
  const versions = new Map<string, number>();

  function note(entries: Entry[]) {
    for (const {id, version} of entries.filter(one => outbox.find(one.id))) {
      versions.set(id, version);
    }
  }

  /** One that the server has lost since, by going back to a backup, is offered again. */
  async function isKept(operation: EntryOperation) {
    const {id} = operation;
    const version = operation.version ?? FIRST_VERSION;
    if (operation.deleting || (versions.get(id) ?? 0) >= version) {
      return true;
    }
    const theirs = await api
      .readEntry(id)
      .catch((error: unknown) =>
        isRefusal(error, 'entry_deleted') || isRefusal(error, 'entry_moved')
          ? ('gone' as const)
          : nullIfGone(error),
      );
    if (theirs === 'gone' || (theirs && theirs.version >= version)) {
      return true;
    }
    await outbox.update<EntryOperation>(id, now =>
      now === operation ? offered(now, theirs) : undefined,
    );
    return false;
  }

  return {
    note,
    forget: () => versions.clear(),

    /** For operations that were accepted before the last pull began. */
    async confirm(accepted: EntryOperation[]): Promise<void> {
      await cache.save();
      const generation = (await cache.records())?.generation;
      const outdated = [...(await cache.indexes())].filter(
        ([, index]) => index.generation !== generation,
      );
      note(await cache.findEntries(new Set(accepted.map(({id}) => id))));

      const confirmed: EntryOperation[] = [];
      for (const operation of accepted) {
        const {id, value} = operation;
        const awaitsMonth = outdated.some(
          ([month, {ids}]) => month === monthOf(value.date) || ids.includes(id),
        );
        if (!awaitsMonth && (await isKept(operation))) {
          confirmed.push(operation);
        }
      }
      await outbox.remove(confirmed);
    },
  };
}
