import {bookChangeSchema, type BookChange} from '@tsumoreshi/core/api/books';
import type {Changes} from '@tsumoreshi/core/api/changes';
import {
  bookRestored,
  byChangeKey,
  pageOfChanges,
  readFeedCursor,
  type ChangeKey,
} from '@tsumoreshi/core/book/feed';
import {allOf, changeBookOnce, correctionsOf, type MemoryBook} from './book';
import {importOf} from './import-calls';
import {pointsMarkOf} from './point-calls';
import {profileOf, readHousehold, type Calls} from './records';
import {checked} from './refusals';

export function saveSettings(book: MemoryBook, change: BookChange): void {
  book.settings = {...book.settings, ...change, revision: book.head.revision};
}

function recordsAfter(book: MemoryBook, since: number) {
  const isChanged = ({revision}: ChangeKey) => revision > since;
  return {
    book: isChanged(book.settings) ? book.settings : null,
    categories: allOf(book, 'category').filter(isChanged),
    budgets: allOf(book, 'budget').filter(isChanged),
    recurring: allOf(book, 'recurring').filter(isChanged),
    imports: allOf(book, 'import').filter(isChanged).map(importOf),
    corrections: correctionsOf(book, since),
  };
}

function changesSince(
  book: MemoryBook,
  since?: string,
): Omit<Changes, 'profile' | 'lastWithdrawal' | 'household' | 'pointsMark'> {
  if (since === undefined) {
    return {...recordsAfter(book, 0), ...pageOfChanges(book.head, [], [])};
  }
  const {head: seen, after} = readFeedCursor(since);
  if (book.tokens.get(seen.revision) !== seen.token) {
    throw bookRestored();
  }
  const next = <Row extends ChangeKey>(rows: Row[]) =>
    rows.filter(row => byChangeKey(row, after) > 0).sort(byChangeKey);
  const deletions = [...book.tombstones.values()].map(
    ({version, ...deletion}) => deletion,
  );
  const page = pageOfChanges(
    book.head,
    next(allOf(book, 'entry')),
    next(deletions.filter(({kind}) => kind === 'entry')),
  );
  const otherDeletions = deletions.filter(
    ({kind, revision}) => kind !== 'entry' && revision > seen.revision,
  );
  return {
    ...recordsAfter(book, seen.revision),
    ...page,
    deleted: [...otherDeletions, ...page.deleted],
  };
}

export const changeCalls: Calls<'readChanges' | 'changeBook'> = (
  {account, book, memberId},
  shared,
) => ({
  readChanges: async since => ({
    ...changesSince(book, since),
    profile: profileOf(account),
    lastWithdrawal: account.lastWithdrawal,
    household: readHousehold(memberId, shared),
    pointsMark: pointsMarkOf(account, shared),
    unreadable: [],
  }),

  async changeBook({operationId, ...input}) {
    const change = checked(bookChangeSchema, input);
    changeBookOnce(book, operationId, () => saveSettings(book, change));
    return book.settings;
  },
});
