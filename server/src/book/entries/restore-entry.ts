import {alreadyDeleted} from '@tsumoreshi/core/api/api-error';
import type {
  Entry,
  EntryContent,
  Restoration,
} from '@tsumoreshi/core/api/entries';
import {
  entryOvertaken,
  restoredVersion,
} from '@tsumoreshi/core/book/writes/entries';
import {isNewOperation, type MemberWrite} from '../change-book';
import {Tombstone} from '../changes/tombstone.entity';
import {attachPhoto} from '../media/attach-photo';
import {RecurringRule} from '../recurring/recurring-rule.entity';
import {EntryEdit} from './entry-edit.entity';
import {entryAsAnswered, entryOf} from './entry-of';
import {entriesWithLines} from './read-entries';
import {insertEntries, newEntryRow, recordEdit} from './write-entries';

/** Takes back a phone's copy of an entry that the book has lost. It keeps its photo and rule if the book still has them. */
export async function restoreEntry(
  write: MemberWrite,
  now: Date,
  copy: Restoration & Pick<Entry, 'id' | 'receiptImageKey'>,
  content: EntryContent,
): Promise<Entry> {
  const {manager, bookId} = write;
  const {id, operationId, receiptImageKey, recurringId} = copy;
  const stored = await entriesWithLines(manager).where({id, bookId}).getOne();
  if (stored) {
    const accepted = await manager.findOneBy(EntryEdit, {
      entryId: id,
      operationId,
    });
    if (!accepted) {
      throw entryOvertaken();
    }
    return entryAsAnswered(entryOf(stored), content, accepted);
  }
  if (!(await isNewOperation(write, operationId))) {
    throw alreadyDeleted('entry');
  }

  const tombstoneKey = {bookId, id, kind: 'entry' as const};
  const tombstone = await manager.findOneBy(Tombstone, tombstoneKey);
  await manager.delete(Tombstone, tombstoneKey);
  const imageHash = await attachPhoto(write, receiptImageKey);
  const hasRule =
    recurringId &&
    (await manager.existsBy(RecurringRule, {id: recurringId, bookId}));
  const row = newEntryRow(write, now, {
    ...content,
    id,
    version: restoredVersion(copy, tombstone?.version),
    registeredAt: new Date(copy.registeredAt),
    // The answer to a late repeat of its first creation must lose to every other copy.
    registeredRevision: 0,
    receiptImageKey: imageHash ? receiptImageKey : null,
    imageHash,
    recurringId: hasRule ? recurringId : null,
  });
  await insertEntries(write, [row]);
  await recordEdit(write, operationId, row);
  return entryOf(row);
}
