import {paidBy} from '@tsumoreshi/core/book/payers';
import type {EntryOperation} from '../outbox/operation';
import {withIds} from '../outbox/replace-ids';
import {OWN_BOOK} from '../storage-keys';

/** A household's operation as one of the own book. It keeps its id, so that the server can tell if the household has it. */
export function inOwnBook(
  operation: EntryOperation,
  categoryIds: Map<string, string>,
): EntryOperation {
  const {base, value, ...rest} = withIds(operation, categoryIds);
  return {
    ...rest,
    book: OWN_BOOK,
    base: base && paidBy(base, undefined),
    value: paidBy(value, undefined),
    replaces: undefined,
    fromHousehold: true,
  };
}
