import {Inject, Injectable} from '@nestjs/common';
import type {
  Import,
  ImportedEntry,
  ImportProgress,
  NewImport,
} from '@tsumoreshi/core/api/imports';
import type {Clock} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {groupDigits} from '@tsumoreshi/core/money';
import {DataSource, type EntityManager} from 'typeorm';
import {changeBook} from '../book/change-book';
import {notFound, refuseTakenId} from '../book/refusals';
import {BudgetEntity} from '../budgets/budget.entity';
import {addCategories} from '../categories/add-categories';
import {CATEGORY_USERS} from '../categories/category-users';
import {CategoryEntity} from '../categories/category.entity';
import {fileEntry} from '../categories/filing';
import {ApiError} from '../common/api-error';
import {CLOCK} from '../common/clock';
import {EntryEntity} from '../entries/entry.entity';
import {insertEntries} from '../entries/insert-entries';
import {ImportEntity} from './import.entity';
import {knownRows, newEntries} from './known-rows';

const INSERT_ROW_KEYS = `
  INSERT INTO imported_rows (member_id, import_id, row_key) SELECT $1, $2, unnest($3::text[])`;

const importOf = ({
  id,
  fileName,
  entryCount,
  createdAt,
}: ImportEntity): Import => ({
  id,
  fileName,
  entryCount,
  createdAt: createdAt.toISOString(),
});

async function ownImport(
  manager: EntityManager,
  memberId: string,
  id: string,
): Promise<ImportEntity> {
  const found = await manager.findOneBy(ImportEntity, {id, memberId});
  if (!found) {
    throw notFound('import');
  }
  return found;
}

async function removeUnusedCategories(
  manager: EntityManager,
  importId: string,
): Promise<void> {
  const removal = manager
    .createQueryBuilder()
    .delete()
    .from(CategoryEntity)
    .where({importId});
  for (const user of [...CATEGORY_USERS, BudgetEntity]) {
    const {tableName} = manager.getRepository(user).metadata;
    removal.andWhere(
      `NOT EXISTS (SELECT FROM ${tableName} WHERE category_id = categories.id)`,
    );
  }
  await removal.execute();
}

@Injectable()
export class ImportsService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
  ) {}

  async list(memberId: string): Promise<Import[]> {
    const imports = await this.database.manager.find(ImportEntity, {
      where: {memberId},
      order: {createdAt: 'DESC'},
    });
    return imports.map(importOf);
  }

  findKnownRows(memberId: string, rowKeys: string[]): Promise<string[]> {
    return knownRows(this.database.manager, memberId, rowKeys);
  }

  start(
    memberId: string,
    {id, fileName, categories}: NewImport,
  ): Promise<Import> {
    return changeBook(this.database, memberId, async manager => {
      const started = await manager.findOneBy(ImportEntity, {id, memberId});
      if (started) {
        return importOf(started);
      }
      const row = {
        id,
        memberId,
        fileName,
        entryCount: 0,
        rowCount: 0,
        createdAt: this.clock.now(),
      };
      await manager.insert(ImportEntity, row).catch(refuseTakenId);
      await addCategories(manager, {memberId, importId: id}, categories);
      return importOf(row);
    });
  }

  addEntries(
    memberId: string,
    id: string,
    batch: ImportedEntry[],
  ): Promise<ImportProgress> {
    return changeBook(this.database, memberId, async manager => {
      const before = await ownImport(manager, memberId, id);
      const entries = await newEntries(manager, memberId, batch);
      const newRows = [...new Set(entries.flatMap(entry => entry.rowKeys))];
      const rowCount = before.rowCount + newRows.length;
      if (rowCount > LIMITS.importRows) {
        throw new ApiError(
          'too_many_rows',
          `An import can have at most ${groupDigits(LIMITS.importRows)} rows`,
        );
      }

      const categories = await manager.findBy(CategoryEntity, {memberId});
      await insertEntries(
        manager,
        memberId,
        this.clock.now(),
        entries.map(entry => ({...fileEntry(categories, entry), importId: id})),
      );
      await manager.query(INSERT_ROW_KEYS, [memberId, id, newRows]);
      await manager.update(
        ImportEntity,
        {id},
        {rowCount, entryCount: before.entryCount + entries.length},
      );
      return {added: entries.length, skipped: batch.length - entries.length};
    });
  }

  undo(memberId: string, id: string): Promise<void> {
    return changeBook(this.database, memberId, async manager => {
      await ownImport(manager, memberId, id);
      await manager.delete(EntryEntity, {importId: id});
      await removeUnusedCategories(manager, id);
      await manager.delete(ImportEntity, {id});
    });
  }
}
