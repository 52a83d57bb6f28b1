import {Inject, Injectable} from '@nestjs/common';
import {alreadyDeleted, notFound} from '@tsumoreshi/core/api/api-error';
import type {
  BookedPurchase,
  Import,
  ImportBatch,
  ImportProgress,
  KnownRows,
  NewImport,
  TwinQuery,
} from '@tsumoreshi/core/api/imports';
import {
  acceptedFromBatch,
  rowKeysOfBatch,
} from '@tsumoreshi/core/book/writes/imports';
import {withKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {withKnownPeople} from '@tsumoreshi/core/book/writes/known-people';
import type {Clock} from '@tsumoreshi/core/dates';
import {Any, DataSource} from 'typeorm';
import {CLOCK} from '../../platform/clock';
import {insertRows} from '../../platform/database/insert-rows';
import {refuseTakenId} from '../../platform/database/taken-id';
import type {BookAccess} from '../book-access';
import {addCategories} from '../categories/add-categories';
import {isCategoryInUse} from '../categories/category-references';
import {CategoryEntity} from '../categories/category.entity';
import {knownCategories} from '../categories/read-categories';
import {changeBook, type BookRead} from '../change-book';
import {deleteRecords, wasDeleted} from '../changes/tombstones';
import {deletedEntryIds, liveEntries} from '../entries/entry-ids';
import {EntryEntity} from '../entries/entry.entity';
import {insertEntries, newEntryRow} from '../entries/write-entries';
import {bookedPurchases} from './booked-purchases';
import {importOf} from './import-of';
import {ImportEntity} from './import.entity';
import {ImportedRow} from './imported-row.entity';
import {knownRows} from './known-rows';

async function findImport(
  {manager, bookId}: BookRead,
  id: string,
): Promise<ImportEntity> {
  const found = await manager.findOneBy(ImportEntity, {id, bookId});
  if (!found) {
    throw notFound('import');
  }
  return found;
}

@Injectable()
export class ImportsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  async list({bookId}: BookAccess): Promise<Import[]> {
    const imports = await this.database.manager.find(ImportEntity, {
      where: {bookId},
      order: {createdAt: 'DESC'},
    });
    return imports.map(importOf);
  }

  findKnownRows({bookId}: BookAccess, rowKeys: string[]): Promise<KnownRows> {
    return knownRows({manager: this.database.manager, bookId}, rowKeys);
  }

  findBookedPurchases(
    {bookId}: BookAccess,
    query: TwinQuery,
  ): Promise<BookedPurchase[]> {
    return bookedPurchases({manager: this.database.manager, bookId}, query);
  }

  /** Starting one again continues it, and adds only the categories that the book lacks. */
  start(
    access: BookAccess,
    {id, fileName, fileKey, categories}: NewImport,
  ): Promise<Import> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      const started = await manager.findOneBy(ImportEntity, {id, bookId});
      if (await wasDeleted(write, 'import', id)) {
        throw alreadyDeleted('import');
      }
      const row = started ?? {
        id,
        bookId,
        revision,
        fileName,
        fileKey: fileKey ?? null,
        entryCount: 0,
        rowCount: 0,
        createdAt: this.clock.now(),
      };
      if (!started) {
        await manager.insert(ImportEntity, row).catch(refuseTakenId);
      }
      await addCategories(write, categories, id);
      return importOf(row);
    });
  }

  addEntries(
    access: BookAccess,
    importId: string,
    batch: ImportBatch,
  ): Promise<ImportProgress> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      const before = await findImport(write, importId);
      const ids = batch.entries.map(({id}) => id);
      const {entries, rows, replacedKeys, rowCount} = acceptedFromBatch(batch, {
        known: await knownRows(write, rowKeysOfBatch(batch)),
        entryIds: [
          ...(await liveEntries(write, ids)).keys(),
          ...(await deletedEntryIds(write, ids)),
        ],
        rowCount: before.rowCount,
      });

      const now = this.clock.now();
      const categories = await knownCategories(write);
      await insertEntries(
        write,
        entries.map(entry =>
          newEntryRow(write, now, {
            ...withKnownPeople(write, withKnownCategories(categories, entry)),
            importId,
          }),
        ),
      );
      let entryCount = before.entryCount + entries.length;
      if (replacedKeys.length > 0) {
        await manager.delete(ImportedRow, {bookId, rowKey: Any(replacedKeys)});
        // An entry that comes a second time must not be counted twice.
        entryCount = await manager.countBy(EntryEntity, {importId});
      }
      await insertRows(
        manager,
        ImportedRow,
        rows.map(row => ({...row, bookId, importId})),
      );
      await manager.update(
        ImportEntity,
        {id: importId},
        {rowCount, entryCount, revision},
      );
      return {
        added: entries.length,
        skipped: batch.entries.length - entries.length,
      };
    });
  }

  undo(access: BookAccess, importId: string): Promise<void> {
    return changeBook(this.database, access, async write => {
      await findImport(write, importId);
      await deleteRecords(write, 'entry', {importId});
      for (const {id} of await write.manager.findBy(CategoryEntity, {
        importId,
      })) {
        if (!(await isCategoryInUse(write, id))) {
          await deleteRecords(write, 'category', {id});
        }
      }
      await deleteRecords(write, 'import', {id: importId});
    });
  }
}
