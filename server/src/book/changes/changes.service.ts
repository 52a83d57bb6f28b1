import {Injectable} from '@nestjs/common';
import type {Changes, Deletion} from '@tsumoreshi/core/api/changes';
import {
  bookRestored,
  CHANGES_PER_PAGE,
  feedCursor,
  pageOfChanges,
  readFeedCursor,
  type ChangeKey,
  type RevisionMark,
} from '@tsumoreshi/core/book/feed';
import {DataSource, MoreThan, Not, type ObjectType} from 'typeorm';
import {findMember} from '../../members/find-member';
import {PointsService} from '../../points/points.service';
import type {BookAccess} from '../book-access';
import {BookEntity} from '../book.entity';
import {BudgetEntity} from '../budgets/budget.entity';
import {CategoryEntity} from '../categories/category.entity';
import type {BookRead} from '../change-book';
import {readCorrections} from '../corrections/corrections';
import {entryOf} from '../entries/entry-of';
import {EntryEntity} from '../entries/entry.entity';
import {withLines} from '../entries/read-entries';
import {readHousehold} from '../households/read-people';
import {importOf} from '../imports/import-of';
import {ImportEntity} from '../imports/import.entity';
import {profileOf} from '../read-profile';
import {OccurrencesService} from '../recurring/occurrences.service';
import {RecurringRule} from '../recurring/recurring-rule.entity';
import {BookRevision} from './book-revision.entity';
import {latestRevision} from './latest-revision';
import {Tombstone} from './tombstone.entity';

type BookChanges = Omit<
  Changes,
  'profile' | 'lastWithdrawal' | 'household' | 'pointsMark'
>;

const NO_RECORDS = {
  book: null,
  categories: [],
  budgets: [],
  recurring: [],
  imports: [],
  corrections: {stores: [], items: []},
};

const deletionOf = ({kind, id, revision}: Deletion) => ({kind, id, revision});

/** Everything but the entries. A book has few enough of these to tell them all at once. */
async function recordsAfter(book: BookRead, since: number) {
  const {manager, bookId} = book;
  const revision = MoreThan(since);
  const changed = {bookId, revision};
  return {
    book: await manager.findOneBy(BookEntity, {id: bookId, revision}),
    categories: await manager.findBy(CategoryEntity, changed),
    budgets: await manager.findBy(BudgetEntity, changed),
    recurring: await manager.findBy(RecurringRule, changed),
    imports: (await manager.findBy(ImportEntity, changed)).map(importOf),
    corrections: await readCorrections(book, since),
  };
}

async function entriesAfter(
  {manager, bookId}: BookRead,
  head: RevisionMark,
  after: ChangeKey,
) {
  const next = <Row extends ChangeKey>(entity: ObjectType<Row>, size: number) =>
    manager
      .createQueryBuilder(entity, 'entry')
      .where({bookId})
      .andWhere('(entry.revision, entry.id) > (:revision, :id)', after)
      .orderBy({'entry.revision': 'ASC', 'entry.id': 'ASC'})
      .limit(size + 1);
  const entries = await withLines(
    manager,
    next(EntryEntity, CHANGES_PER_PAGE.entries),
  );
  const tombstones = await next(Tombstone, CHANGES_PER_PAGE.deletions)
    .andWhere({kind: 'entry'})
    .getMany();
  return pageOfChanges(head, entries.map(entryOf), tombstones);
}

async function changesSince(
  book: BookRead,
  since?: string,
): Promise<BookChanges> {
  const {manager, bookId} = book;
  const head = await latestRevision(book);
  const noEntries = pageOfChanges(head, [], []);
  if (since === undefined) {
    return {...(await recordsAfter(book, 0)), ...noEntries};
  }
  // By far the commonest call: every open app makes it several times a minute.
  if (since === feedCursor(head)) {
    return {...NO_RECORDS, ...noEntries};
  }

  const {head: seen, after} = readFeedCursor(since);
  if (!(await manager.existsBy(BookRevision, {bookId, ...seen}))) {
    throw bookRestored();
  }
  const page = await entriesAfter(book, head, after);
  const otherTombstones = await manager.findBy(Tombstone, {
    bookId,
    kind: Not('entry'),
    revision: MoreThan(seen.revision),
  });
  return {
    ...(await recordsAfter(book, seen.revision)),
    ...page,
    deleted: [...otherTombstones, ...page.deleted].map(deletionOf),
  };
}

@Injectable()
export class ChangesService {
  constructor(
    private readonly database: DataSource,
    private readonly occurrences: OccurrencesService,
    private readonly points: PointsService,
  ) {}

  /** Read from one snapshot, so that the cursor covers exactly what is told. */
  async read({memberId, bookId}: BookAccess, since?: string): Promise<Changes> {
    await this.occurrences.catchUp(bookId);
    return this.database.transaction('REPEATABLE READ', async manager => {
      const changes = await changesSince({manager, bookId}, since);
      const member = await findMember(manager, memberId);
      return {
        ...changes,
        profile: await profileOf(manager, member),
        lastWithdrawal: member.lastWithdrawal,
        household: await readHousehold(manager, memberId),
        pointsMark: await this.points.mark(manager, memberId),
      };
    });
  }
}
