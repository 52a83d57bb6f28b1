import {Inject, Injectable} from '@nestjs/common';
import {
  entryContentSchema,
  type Entry,
  type EntryChange,
  type EntryPage,
  type EntryQuery,
} from '@tsumoreshi/core/api/entries';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {Between, DataSource, type EntityManager} from 'typeorm';
import {changeBook} from '../book/change-book';
import {entryDeleted, invalidField, notFound} from '../book/refusals';
import {CategoryEntity} from '../categories/category.entity';
import {fileEntry} from '../categories/filing';
import {ApiError} from '../common/api-error';
import {CLOCK} from '../common/clock';
import {removePhotos} from '../media/photo-removals';
import {OccurrencesService} from '../recurring/occurrences.service';
import {searchColumns} from '../search/search-columns';
import {EntryEdit} from './entry-edit.entity';
import {entryAsAnswered, entryOf} from './entry-of';
import {pageOfEntries} from './entry-pages';
import {EntryEntity} from './entry.entity';
import {LineItem} from './line-item.entity';
import {checkReceiptAge} from './receipt-age';
import {Tombstone} from './tombstone.entity';

/** A busy household's month fits on one page. */
const ENTRIES_PER_PAGE = 200;

async function ownEntry(
  manager: EntityManager,
  memberId: string,
  id: string,
): Promise<EntryEntity> {
  const row = await manager.findOneBy(EntryEntity, {id, memberId});
  if (row) {
    return row;
  }
  throw (await manager.existsBy(Tombstone, {memberId, entryId: id}))
    ? entryDeleted()
    : notFound('entry');
}

@Injectable()
export class EntriesService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async list(
    memberId: string,
    {from, to, cursor}: EntryQuery,
  ): Promise<EntryPage> {
    await this.occurrences.catchUp(memberId);
    return pageOfEntries(
      this.database,
      {memberId, date: Between(from, to)},
      ENTRIES_PER_PAGE,
      cursor,
    );
  }

  async read(memberId: string, id: string): Promise<Entry> {
    return entryOf(await ownEntry(this.database.manager, memberId, id));
  }

  change(
    memberId: string,
    id: string,
    {operationId, baseVersion, ...sent}: EntryChange,
  ): Promise<Entry> {
    return changeBook(this.database, memberId, async manager => {
      const row = await ownEntry(manager, memberId, id);
      const content = fileEntry(
        await manager.findBy(CategoryEntity, {memberId}),
        {...sent, source: row.source},
      );
      const accepted = await manager.findOneBy(EntryEdit, {
        entryId: id,
        operationId,
      });
      if (accepted) {
        return entryAsAnswered(row, content, accepted);
      }

      const made = {version: baseVersion + 1, updatedAt: this.clock.now()};
      if (row.version !== baseVersion) {
        throw new ApiError(
          'entry_overtaken',
          'This entry has been changed on another phone',
        );
      }
      if (
        sent.source !== row.source &&
        !entryContentSchema.safeParse(content).success
      ) {
        throw invalidField(
          'source',
          `The entry stays a ${row.source} entry, and must keep to those rules`,
        );
      }
      if (content.date !== row.date) {
        checkReceiptAge(content, dayInJapan(made.updatedAt));
      }

      const {lines, ...heading} = content;
      await manager.update(
        EntryEntity,
        {id},
        {...heading, ...searchColumns(content), ...made},
      );
      await manager.delete(LineItem, {entryId: id});
      await manager.insert(
        LineItem,
        lines.map((line, at) => ({
          ...line,
          memberId,
          entryId: id,
          position: at + 1,
        })),
      );
      await manager.insert(EntryEdit, {entryId: id, operationId, ...made});
      return entryOf({...row, ...content, ...made});
    });
  }

  /** Takes the lines and the photo with it. Points stay. */
  remove(memberId: string, id: string): Promise<void> {
    return changeBook(this.database, memberId, async manager => {
      if (await manager.existsBy(Tombstone, {memberId, entryId: id})) {
        return;
      }
      const {receiptImageKey} = await ownEntry(manager, memberId, id);
      await manager.delete(EntryEntity, {id});
      await manager.insert(Tombstone, {memberId, entryId: id});
      if (
        receiptImageKey &&
        !(await manager.existsBy(EntryEntity, {receiptImageKey}))
      ) {
        await removePhotos(manager, {key: receiptImageKey});
      }
    });
  }
}
