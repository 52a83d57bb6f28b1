import {randomUUID} from 'node:crypto';
import type {RecordKind} from '@tsumoreshi/core/api/changes';
import {IsNull, Not, type ObjectLiteral, type ObjectType} from 'typeorm';
import {BookEntity} from '../book.entity';
import {CategoryEntity} from '../categories/category.entity';
import {knownCategories} from '../categories/read-categories';
import type {BookWrite} from '../change-book';
import {ENTITIES, leaveTombstones} from '../changes/tombstones';
import {readCorrections, rememberCorrections} from '../corrections/corrections';
import {EntryEdit} from '../entries/entry-edit.entity';
import {EntryEntity} from '../entries/entry.entity';
import {LineItem} from '../entries/line-item.entity';
import {ImportedRow} from '../imports/imported-row.entity';
import {Photo} from '../media/photo.entity';
import {saveBookSettings} from '../settings/book-settings.service';

/** The id of each category's copy, by its own. */
type CopyIds = Record<string, string>;

/** The own book keeps the originals, which entries that are still waiting on a phone name. */
async function copyCategories(
  from: BookWrite,
  to: BookWrite,
): Promise<CopyIds> {
  const {manager, bookId, revision} = to;
  const originals = await manager
    .createQueryBuilder(CategoryEntity, 'category')
    .addSelect('category.importId')
    .where({bookId: from.bookId})
    .getMany();
  const copyIds = Object.fromEntries(
    originals.map(({id}) => [id, randomUUID()]),
  );
  await manager.insert(
    CategoryEntity,
    originals.map(one => ({...one, id: copyIds[one.id], bookId, revision})),
  );
  await manager.update(
    CategoryEntity,
    {bookId: from.bookId, importId: Not(IsNull())},
    {importId: null},
  );
  return copyIds;
}

async function copyCorrections(
  from: BookWrite,
  to: BookWrite,
  copyIds: CopyIds,
) {
  const {stores, items} = await readCorrections(from);
  await rememberCorrections(to, await knownCategories(to), {
    stores,
    items: items.map(item => ({
      ...item,
      categoryId: copyIds[item.categoryId ?? ''] ?? null,
    })),
  });
}

/** Empties a member's own book into their new household's, with a fixed number of statements. */
export async function moveContents(
  from: BookWrite,
  to: BookWrite,
): Promise<void> {
  const {manager, bookId, revision} = to;
  const ownerId = from.bookId;
  const copyIds = await copyCategories(from, to);
  await copyCorrections(from, to, copyIds);
  const {monthStartDay} = await manager.findOneByOrFail(BookEntity, {
    id: ownerId,
  });
  await saveBookSettings(to, {monthStartDay});

  const copyOf = (id: string) =>
    `CAST(CAST(:copyIds AS jsonb) ->> CAST(${id} AS text) AS uuid)`;
  const categoryId = () => copyOf('category_id');
  const update = (entity: ObjectType<ObjectLiteral>, values: ObjectLiteral) =>
    manager
      .createQueryBuilder()
      .update(entity)
      .set(values)
      .setParameters({ownerId, copyIds: JSON.stringify(copyIds)});
  async function moveRecords(kind: RecordKind, values: ObjectLiteral = {}) {
    const {raw} = await update(ENTITIES[kind], {...values, bookId, revision})
      .where({bookId: ownerId})
      .returning(kind === 'entry' ? 'id, version' : 'id')
      .execute();
    await leaveTombstones(from, kind, raw);
  }

  const ofOwnEntries = `entry_id IN (${manager
    .createQueryBuilder(EntryEntity, 'entry')
    .select('entry.id')
    .where('entry.bookId = :ownerId')
    .getQuery()})`;
  await update(LineItem, {bookId, categoryId}).where(ofOwnEntries).execute();
  // The revisions of first answers were the other book's, and must lose to any of this one's.
  await update(EntryEdit, {revision: 0}).where(ofOwnEntries).execute();
  await moveRecords('entry', {
    categoryId,
    bookedCategories: () =>
      `ARRAY(SELECT ${copyOf('unnest(booked_categories)')})`,
    authorId: ownerId,
    payerId: ownerId,
    registeredRevision: 0,
  });
  await moveRecords('budget', {categoryId});
  await moveRecords('recurring', {categoryId, payerId: ownerId});
  await moveRecords('import');
  await manager.update(ImportedRow, {bookId: ownerId}, {bookId});
  await manager.update(Photo, {bookId: ownerId, attached: true}, {bookId});
}
