import {Inject, Injectable} from '@nestjs/common';
import {alreadyDeleted, notFound} from '@tsumoreshi/core/api/api-error';
import type {
  Import,
  ImportedEntry,
  ImportProgress,
  NewImport,
} from '@tsumoreshi/core/api/imports';
import {acceptedFromBatch} from '@tsumoreshi/core/book/writes/imports';
import {withKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import type {Clock} from '@tsumoreshi/core/dates';
import {DataSource} from 'typeorm';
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
import {deletedEntryIds, liveEntryIds} from '../entries/entry-ids';
import {insertEntries, newEntryRow} from '../entries/write-entries';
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

  findKnownRows({bookId}: BookAccess, rowKeys: string[]): Promise<string[]> {
    return knownRows({manager: this.database.manager, bookId}, rowKeys);
  }

  start(
    access: BookAccess,
    {id, fileName, categories}: NewImport,
  ): Promise<Import> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      const started = await manager.findOneBy(ImportEntity, {id, bookId});
      if (started) {
        return importOf(started);
      }
      if (await wasDeleted(write, 'import', id)) {
        throw alreadyDeleted('import');
      }
      const row = {
        id,
        bookId,
        revision,
        fileName,
        entryCount: 0,
        rowCount: 0,
        createdAt: this.clock.now(),
      };
      await manager.insert(ImportEntity, row).catch(refuseTakenId);
      await addCategories(write, categories, id);
      return importOf(row);
    });
  }

  addEntries(
    access: BookAccess,
    importId: string,
    batch: ImportedEntry[],
  ): Promise<ImportProgress> {
    return changeBook(this.database, access, async write => {
      const {manager, bookId, revision} = write;
      const {rowCount, entryCount} = await findImport(write, importId);
      const ids = batch.map(({id}) => id);
      const {entries, rowKeys} = acceptedFromBatch(batch, {
        rowKeys: await knownRows(
          write,
          batch.flatMap(entry => entry.rowKeys),
        ),
        entryIds: [
          ...(await liveEntryIds(write, ids)),
          ...(await deletedEntryIds(write, ids)),
        ],
        rowCount,
      });

      const now = this.clock.now();
      const categories = await knownCategories(write);
      await insertEntries(
        write,
        entries.map(entry =>
          newEntryRow(write, now, {
            ...withKnownCategories(categories, entry),
            importId,
          }),
        ),
      );
      await insertRows(
        manager,
        ImportedRow,
        rowKeys.map(rowKey => ({bookId, rowKey, importId})),
      );
      await manager.update(
        ImportEntity,
        {id: importId},
        {
          rowCount: rowCount + rowKeys.length,
          entryCount: entryCount + entries.length,
          revision,
        },
      );
      return {added: entries.length, skipped: batch.length - entries.length};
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
