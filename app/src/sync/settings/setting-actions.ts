import {budgetKeyText} from '@tsumoreshi/core/book/budgets';
import {differingFields} from '@tsumoreshi/core/book/merge';
import {dequal} from 'dequal/lite';
import type {BookRecords} from '../cache/apply-changes';
import {
  EARLIER_KEPT,
  edited,
  keyOf,
  newEdit,
  queued,
  type Edit,
  type SettingKind,
  type SettingOperation,
  type SettingValues,
} from '../outbox/operation';
import type {Outbox} from '../outbox/outbox';
import {rulesOf, shownRecords} from './shown-records';

interface ActionParts {
  bookKey: string;
  outbox: Outbox;
  records: () => Promise<BookRecords>;
  send: (key: string) => Promise<void>;
}

/** What a member can do to anything but an entry. Each resolves once it is stored on the phone, and rejects if it is not. */
export function createSettingActions({
  bookKey,
  outbox,
  records,
  send,
}: ActionParts) {
  async function store(
    kind: SettingKind,
    id: string,
    step: (
      shown: BookRecords,
      operation?: Edit<object>,
    ) => Edit<object> | undefined,
  ) {
    const key = keyOf({book: bookKey, kind, id});
    const cached = await records();
    await outbox.update<SettingOperation>(key, operation => {
      const shown = shownRecords(cached, bookKey, outbox.get().settings);
      const next = step(shown, operation);
      const replacedIds =
        operation &&
        [...(operation.replacedIds ?? []), operation.operationId].slice(
          -EARLIER_KEPT,
        );
      const budgetId =
        cached.budgets.find(budget => budgetKeyText(budget) === id)?.id ??
        operation?.budgetId;
      const knownWithdrawals =
        kind === 'profile' && !shown.profile.reviewSharing
          ? [cached.lastWithdrawal ?? [], replacedIds ?? []].flat()
          : operation?.knownWithdrawals;
      const notes = {replacedIds, budgetId, knownWithdrawals};
      return next && ({...next, ...notes, kind} as SettingOperation);
    });
    void send(key);
  }

  /** What the member saw is the base, except for what was their own unsent change. */
  const startingFrom = (id: string, seen: object, operation?: Edit<object>) =>
    operation
      ? {
          ...operation,
          value: seen,
          base: operation.base && {
            ...seen,
            ...differingFields(operation.base, operation.value),
          },
        }
      : {...newEdit(bookKey, id, seen, seen), state: 'accepted' as const};

  return {
    /** Adds or changes. `opened` is the setting as it was when its form opened, if that could be a while ago. */
    save: <Kind extends SettingKind>(
      kind: Kind,
      id: string,
      change: Partial<SettingValues[Kind]>,
      opened?: SettingValues[Kind],
    ) =>
      store(kind, id, (shown, operation) => {
        const seen = opened ?? rulesOf(kind).list(shown).get(id);
        const value = {...seen, ...change};
        if (dequal(value, seen) && operation?.state !== 'failed') {
          return undefined;
        }
        rulesOf(kind).put(shown, id, value);
        return seen
          ? edited(startingFrom(id, seen, operation), value)
          : edited(
              operation ?? newEdit<object>(bookKey, id, null, value),
              value,
            );
      }),

    remove: (kind: SettingKind, id: string) =>
      store(kind, id, (shown, operation) => {
        const seen = rulesOf(kind).list(shown).get(id);
        if (!seen) {
          return undefined;
        }
        rulesOf(kind).drop?.(shown, id);
        return queued({...startingFrom(id, seen, operation), deleting: true});
      }),

    /** In a conflict, this phone's version wins. */
    requeue: (operation: SettingOperation) =>
      outbox.update(keyOf(operation), now => now && queued(now)),

    discard: (operation: SettingOperation) => outbox.remove([operation]),
  };
}
