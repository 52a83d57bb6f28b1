import {ApiError, invalidField} from '../api/api-error';
import type {Changes, Deletion} from '../api/changes';
import type {Entry} from '../api/entries';

/** The write that makes a book. A record that no server has stamped counts as 0. */
export const FIRST_REVISION = 1;

export const CHANGES_PER_PAGE = {entries: 200, deletions: 2_000};

/** A restored server uses its revisions again, so only the random token tells two histories apart. */
export interface RevisionMark {
  revision: number;
  token: string;
}

/** Entries and their deletions are told in this order, so that a page can end inside a revision. */
export interface ChangeKey {
  revision: number;
  id: string;
}

interface FeedPosition {
  /** The book's newest revision at the last call. Every record but the entries is told up to it. */
  head: RevisionMark;
  /** The entries are told up to here. */
  after: ChangeKey;
}

const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const CURSOR =
  /^(\d{1,9})_([\da-f]+)(?:_(\d{1,9})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

export const feedCursor = (head: RevisionMark, after?: ChangeKey): string =>
  [
    head.revision,
    head.token,
    ...(after ? [after.revision, after.id] : []),
  ].join('_');

export function readFeedCursor(cursor: string): FeedPosition {
  const [, revision, token, afterRevision = revision, id = LAST_ID] =
    CURSOR.exec(cursor) ?? [];
  if (!token) {
    throw invalidField('since', 'Must be the cursor of an earlier answer');
  }
  return {
    head: {revision: Number(revision), token},
    after: {revision: Number(afterRevision), id},
  };
}

export const bookRestored = (): ApiError =>
  new ApiError(
    'book_restored',
    'The book has no such revision, as after a restore from a backup. Ask again without since',
  );

export const byChangeKey = (a: ChangeKey, b: ChangeKey): number =>
  a.revision - b.revision || Number(a.id > b.id) - Number(a.id < b.id);

/**
 * Cuts a page of entries and their deletions, at the point where either list first overflows.
 * Both come in order, with more than a page's worth if there is more.
 */
export function pageOfChanges(
  head: RevisionMark,
  entries: Entry[],
  deletions: Deletion[],
): Pick<Changes, 'entries' | 'deleted' | 'cursor' | 'revision' | 'more'> {
  const lastToFit = (keys: ChangeKey[], size: number) =>
    keys.length > size ? keys.slice(size - 1, size) : [];
  const [end] = [
    ...lastToFit(entries, CHANGES_PER_PAGE.entries),
    ...lastToFit(deletions, CHANGES_PER_PAGE.deletions),
  ].sort(byChangeKey);
  const fits = (key: ChangeKey) => !end || byChangeKey(key, end) <= 0;
  return {
    entries: entries.filter(fits),
    deleted: deletions.filter(fits),
    cursor: feedCursor(head, end),
    revision: end ? end.revision - 1 : head.revision,
    more: end !== undefined,
  };
}
