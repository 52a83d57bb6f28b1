import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import {namesakeOf} from '@tsumoreshi/core/book/categories';
import {differingFields} from '@tsumoreshi/core/book/merge';
import {dequal} from 'dequal/lite';
import {isFinalRefusal, nullIfGone} from '../../middleware/backend-errors';
import type {BookParts} from '../book';
import type {BookRecords} from '../cache/apply-changes';
import {
  CHANGED_ELSEWHERE,
  commonBase,
  failed,
  keyOf,
  type Edit,
  type SettingOperation,
} from '../outbox/operation';
import {replaceCategoryIds} from '../outbox/replace-ids';
import {mergedWith, rulesOf} from './shown-records';

interface SendingParts extends BookParts {
  /** Resolves to the server's records once the cache has them. */
  pull: () => Promise<BookRecords>;
  saveCache: () => Promise<void>;
}

/** Every field of the record that the member has touched, even one that they put back. */
const touchedFields = ({base, earlier, value}: Edit<object>, record: object) =>
  Object.fromEntries(
    Object.entries(record).filter(
      ([field]) =>
        field in differingFields(value, base) ||
        earlier.some(fields => field in fields),
    ),
  );

/** Returns the function that sends a setting, unless another phone has changed the same field. */
export function createSettingSender(parts: SendingParts) {
  const {api, followSetting, outbox, pull, saveCache} = parts;
  const fail = (sent: SettingOperation, failure: ErrorBody, change?: object) =>
    outbox.update<SettingOperation>(keyOf(sent), now =>
      now === sent ? failed({...sent, ...change}, failure) : undefined,
    );

  /** Two phones that each make "Travel" mean the same category. */
  async function joinNamesake(
    sent: SettingOperation,
    {categories}: BookRecords,
  ) {
    const {book, id} = sent;
    const namesake =
      sent.kind === 'category' &&
      !sent.base &&
      !sent.deleting &&
      !categories.some(category => category.id === id) &&
      namesakeOf(categories, {...sent.value, id, name: sent.value.name ?? ''});
    if (namesake) {
      await replaceCategoryIds(parts, book, new Map([[id, namesake.id]]));
    }
    return Boolean(namesake);
  }

  /** The server applies an id once, so using up the replaced ones keeps a late request from undoing this. */
  async function write(
    sent: SettingOperation,
    value: object,
    change: object | null,
  ) {
    const {deleting, id, knownWithdrawals, replacedIds = []} = sent;
    const rules = rulesOf(sent.kind);
    async function writeAs(operationId: string) {
      const request = {id, operationId, value, change, knownWithdrawals};
      await (deleting
        ? rules.sendDelete?.(api, request).catch(nullIfGone)
        : rules.send(api, request));
    }
    for (const operationId of replacedIds) {
      // One that arrived as a delete has no record to be answered with.
      await writeAs(operationId).catch(nullIfGone);
    }
    await writeAs(sent.operationId);
  }

  /** Resolves to whether the server took it. */
  async function send(sent: SettingOperation) {
    const {deleting, id} = sent;
    const rules = rulesOf(sent.kind);
    if (rules.laterWins) {
      await write(sent, sent.value, touchedFields(sent, sent.value));
      return true;
    }
    const records = await pull();
    const theirs = rules.list(records).get(id);
    if (!theirs && (await followSetting?.(sent))) {
      return false;
    }
    const {merged, conflict} = mergedWith(sent, theirs);
    const isUnseen =
      theirs && !dequal(commonBase<object>(sent, theirs), theirs);
    if (deleting ? isUnseen : conflict) {
      await fail(sent, CHANGED_ELSEWHERE, {
        base: theirs,
        value: merged,
        earlier: [],
      });
      return false;
    }
    if (await joinNamesake(sent, records)) {
      return false;
    }
    await write(sent, merged, theirs ? touchedFields(sent, merged) : null);
    return true;
  }

  return async (sent: SettingOperation): Promise<void> => {
    const isAccepted = await send(sent).catch((error: unknown) =>
      isFinalRefusal(error) ? fail(sent, error.body) : Promise.reject(error),
    );
    // Until the cache has it, only the operation shows it. Sent again meanwhile, it changes nothing.
    if (isAccepted) {
      await pull();
      await saveCache();
      // A record that moved while its delete was on the way answers as if it were gone.
      if (sent.deleting) {
        await followSetting?.(sent);
      }
      await outbox.remove([sent]);
    }
  };
}
