import type {Entry, EntryContent} from '@tsumoreshi/core/api/entries';
import type {Line} from '@tsumoreshi/core/api/lines';
import type {EntryEdit} from './entry-edit.entity';
import type {EntryEntity} from './entry.entity';
import type {LineItem} from './line-item.entity';

const lineOf = ({entryId, position, bookId, ...line}: LineItem): Line => line;

/** An entry as the API gives it: the row without what only the server needs. */
export const entryOf = ({
  bookId,
  importId,
  pointOutcome,
  registeredRevision,
  foldedText,
  foldedHeading,
  foldedItems,
  bookedYen,
  bookedCategories,
  ...row
}: EntryEntity): Entry => ({
  ...row,
  status: 'registered',
  lines: row.lines.map(lineOf),
  registeredAt: row.registeredAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
});

/**
 * The entry as an accepted operation left it. Old versions need no stored copy: if the entry has
 * moved on, the operation that is being sent again brings its own content.
 */
export const entryAsAnswered = (
  current: Entry,
  resent: EntryContent,
  {
    version,
    revision,
    updatedAt,
  }: Pick<EntryEdit, 'version' | 'revision' | 'updatedAt'>,
): Entry =>
  current.version === version
    ? current
    : {
        ...current,
        ...resent,
        version,
        revision,
        updatedAt: updatedAt.toISOString(),
      };
