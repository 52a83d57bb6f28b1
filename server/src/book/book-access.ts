import {createParamDecorator} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {callerOf, type CallerRequest} from '../platform/http/caller';

/** Who is asking, and about which book. */
export interface BookAccess {
  memberId: string;
  bookId: string;
}

/**
 * The one place that decides who may read and change a book. It is asked when a request arrives, and
 * again once a write holds the book's lock. Another's book is refused like one that does not exist.
 */
export function checkAccess({memberId, bookId}: BookAccess): void {
  if (bookId !== memberId) {
    throw new ApiError('book_not_found', 'There is no such book');
  }
}

const describeHeader: ParameterDecorator = (controller, method = '') => {
  ApiHeader({name: BOOK_HEADER, required: false})(
    controller,
    method,
    Object.getOwnPropertyDescriptor(controller, method) ?? {},
  );
};

/** The `BookAccess` for the book that the request names, or else for the member's own. */
export const RequestedBook = createParamDecorator(
  (_data: unknown, context): BookAccess => {
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const {memberId} = callerOf(request);
    const bookId = String(
      request.headers[BOOK_HEADER] ?? memberId,
    ).toLowerCase();
    const access = {memberId, bookId};
    checkAccess(access);
    return access;
  },
  [describeHeader],
);
