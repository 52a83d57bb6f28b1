import type {RevisionMark} from '@tsumoreshi/core/book/feed';
import type {BookRead} from '../change-book';
import {BookRevision} from './book-revision.entity';

export const latestRevision = ({
  manager,
  bookId,
}: BookRead): Promise<RevisionMark> =>
  manager.findOneOrFail(BookRevision, {
    where: {bookId},
    order: {revision: 'DESC'},
  });
