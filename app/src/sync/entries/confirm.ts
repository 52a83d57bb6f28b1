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

/**
 * Takes operations that were accepted before the last pull began out of the outbox, now that the cache shows them.
 * One that the server has lost since, by going back to a backup, is offered again.
 */
export async function confirmAccepted(
  {api, cache, outbox}: ConfirmParts,
  accepted: EntryOperation[],
): Promise<void> {
  await cache.save();
  const generation = (await cache.records())?.generation;
  const outdated = [...(await cache.indexes())].filter(
    ([, index]) => index.generation !== generation,
  );
  const cached = await cache.findEntries(new Set(accepted.map(({id}) => id)));
  const versions = new Map(cached.map(({id, version}) => [id, version]));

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

  const confirmed: EntryOperation[] = [];
  for (const operation of accepted) {
    const awaitsMonth = outdated.some(
      ([month, {ids}]) =>
        month === monthOf(operation.value.date) || ids.includes(operation.id),
    );
    if (!awaitsMonth && (await isKept(operation))) {
      confirmed.push(operation);
    }
  }
  await outbox.remove(confirmed);
}
