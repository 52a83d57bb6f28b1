import {Inject, Injectable} from '@nestjs/common';
import {notFound} from '@tsumoreshi/core/api/api-error';
import type {
  Entry,
  EntryChange,
  EntryContent,
  EntryPage,
  EntryQuery,
} from '@tsumoreshi/core/api/entries';
import {feedCursor} from '@tsumoreshi/core/book/feed';
import {
  checkBaseVersion,
  editedContent,
  withEdit,
} from '@tsumoreshi/core/book/writes/entries';
import {withKnownCategories} from '@tsumoreshi/core/book/writes/known-categories';
import {withKnownPayer} from '@tsumoreshi/core/book/writes/known-people';
import {dayInJapan, type Clock} from '@tsumoreshi/core/dates';
import {isPurchaseReceipt} from '@tsumoreshi/core/points/earning';
import {Between, DataSource, type EntityManager} from 'typeorm';
import {findMember} from '../../members/find-member';
import {CLOCK} from '../../platform/clock';
import {recordReceipt} from '../../points/standing';
import type {BookAccess} from '../book-access';
import {knownCategories} from '../categories/read-categories';
import {changeBook} from '../change-book';
import {latestRevision} from '../changes/latest-revision';
import {
  deleteRecords,
  leaveTombstones,
  wasDeleted,
} from '../changes/tombstones';
import {rememberCorrections} from '../corrections/corrections';
import {removePhotos} from '../media/photo-removals';
import {OccurrencesService} from '../recurring/occurrences.service';
import {EntryEdit} from './entry-edit.entity';
import {entryAsAnswered, entryOf} from './entry-of';
import {EntryEntity} from './entry.entity';
import {checkNotMoved, findEntry, pageOfEntries} from './read-entries';
import {recordEdit, updateEntry} from './write-entries';

/** A busy household's month fits on one page. */
const ENTRIES_PER_PAGE = 200;

/** A receipt is a duplicate in every form that it has had in a book, not only as it was first sent. */
async function recordEditedReceipt(
  manager: EntityManager,
  memberId: string,
  entry: Entry,
): Promise<void> {
  const {imageHash} = entry;
  if (imageHash && isPurchaseReceipt(entry)) {
    const member = await findMember(manager, entry.authorId ?? memberId);
    await recordReceipt(manager, member, {...entry, imageHash});
  }
}

@Injectable()
export class EntriesService {
  constructor(
    @Inject(CLOCK) private readonly clock: Clock,
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
  ) {}

  async list(
    {bookId}: BookAccess,
    {from, to, cursor}: EntryQuery,
  ): Promise<EntryPage> {
    await this.occurrences.catchUp(bookId);
    const {manager} = this.database;
    // Read before the entries, which are then at least as new.
    const head = await latestRevision({manager, bookId});
    const page = await pageOfEntries(
      manager,
      {bookId, date: Between(from, to)},
      ENTRIES_PER_PAGE,
      cursor,
    );
    return {...page, revision: head.revision, changesCursor: feedCursor(head)};
  }

  async read(access: BookAccess, id: string): Promise<Entry> {
    const {manager} = this.database;
    return entryOf(await findEntry({manager, ...access}, id));
  }

  change(access: BookAccess, id: string, change: EntryChange): Promise<Entry> {
    const {operationId, corrections} = change;
    return changeBook(this.database, access, async write => {
      const {manager} = write;
      const row = await findEntry(write, id);
      const before = entryOf(row);
      const categories = await knownCategories(write);
      const known = <Content extends EntryContent>(content: Content) =>
        withKnownPayer(
          write.people,
          withKnownCategories(categories, content),
          before.payerId,
        );
      const accepted = await manager.findOneBy(EntryEdit, {
        entryId: id,
        operationId,
      });
      if (accepted) {
        const resent = known(withEdit(before, change));
        return entryAsAnswered(before, resent, accepted);
      }

      const now = this.clock.now();
      const content = known(editedContent(before, change, dayInJapan(now)));
      const updated = await updateEntry(write, now, row, content);
      const entry = entryOf(updated);
      await recordEdit(write, operationId, updated);
      await recordEditedReceipt(manager, access.memberId, entry);
      if (corrections) {
        await rememberCorrections(write, categories, corrections);
      }
      return entry;
    });
  }

  /** Takes the lines and the photo with it. Points stay. */
  remove(access: BookAccess, id: string, baseVersion?: number): Promise<void> {
    return changeBook(this.database, access, async write => {
      const {manager} = write;
      if (await wasDeleted(write, 'entry', id)) {
        return checkNotMoved(write, id);
      }
      const row = await manager.findOneBy(EntryEntity, {
        id,
        bookId: write.bookId,
      });
      if (!row) {
        if (!baseVersion) {
          throw notFound('entry');
        }
        // The caller has such an entry, so its creation may still be on the way.
        return leaveTombstones(write, 'entry', [{id}]);
      }
      checkBaseVersion(row, baseVersion);
      await deleteRecords(write, 'entry', {id});
      const {receiptImageKey} = row;
      if (
        receiptImageKey &&
        !(await manager.existsBy(EntryEntity, {receiptImageKey}))
      ) {
        await removePhotos(manager, {key: receiptImageKey});
      }
    });
  }
}
