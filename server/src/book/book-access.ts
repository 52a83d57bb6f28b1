import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  StreamableFile,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {id as uuid} from '@tsumoreshi/core/api/fields';
import {
  checkMayOpen,
  mayOpen,
  type Membership,
} from '@tsumoreshi/core/book/writes/households';
import {from, lastValueFrom, type Observable} from 'rxjs';
import {EntityManager} from 'typeorm';
import {callerOf, type CallerRequest} from '../platform/http/caller';
import {readPeople} from './households/read-people';

/** Who is asking, and about which book. */
export interface BookAccess {
  memberId: string;
  bookId: string;
  /** They were in the book while their write held its lock, so a removal since then does not take back its answer. */
  heldUnderLock?: boolean;
}

export const isOwnBook = ({memberId, bookId}: BookAccess): boolean =>
  bookId === memberId;

async function membershipOf(
  manager: EntityManager,
  access: BookAccess,
): Promise<Membership> {
  const {memberId, bookId} = access;
  const mayHavePeople = !isOwnBook(access) && uuid.safeParse(bookId).success;
  return {
    memberId,
    people: mayHavePeople ? await readPeople(manager, bookId) : [],
  };
}

export const hasAccess = async (
  manager: EntityManager,
  access: BookAccess,
): Promise<boolean> =>
  mayOpen(access.bookId, await membershipOf(manager, access));

/** Asked when a request arrives, and again once a write holds the book's lock or a read has its answer. */
export async function checkAccess(
  manager: EntityManager,
  access: BookAccess,
): Promise<Membership> {
  const membership = await membershipOf(manager, access);
  checkMayOpen(access.bookId, membership);
  return membership;
}

function accessOf(context: ExecutionContext): BookAccess {
  const request = context
    .switchToHttp()
    .getRequest<CallerRequest & {bookAccess?: BookAccess}>();
  const {memberId} = callerOf(request);
  const bookId = String(request.headers[BOOK_HEADER] ?? memberId).toLowerCase();
  return (request.bookAccess ??= {memberId, bookId});
}

/** Someone who is removed in mid-request learns nothing more of the book, not even from an error. */
@Injectable()
class BookAccessInterceptor implements NestInterceptor {
  constructor(private readonly manager: EntityManager) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return from(this.answer(accessOf(context), next));
  }

  private async answer(access: BookAccess, next: CallHandler) {
    await checkAccess(this.manager, access);
    let answer: unknown;
    try {
      answer = await lastValueFrom(next.handle());
      return answer;
    } finally {
      if (!access.heldUnderLock) {
        await checkAccess(this.manager, access).catch((refusal: unknown) => {
          if (answer instanceof StreamableFile) {
            answer.getStream().destroy();
          }
          throw refusal;
        });
      }
    }
  }
}

const guardRoute: ParameterDecorator = (controller, method = '') => {
  applyDecorators(
    UseInterceptors(BookAccessInterceptor),
    ApiHeader({name: BOOK_HEADER, required: false}),
  )(controller, method, Object.getOwnPropertyDescriptor(controller, method));
};

/** The `BookAccess` for the book that the request names, or else for the member's own. It closes the route to others. */
export const RequestedBook = createParamDecorator(
  (_data: unknown, context) => accessOf(context),
  [guardRoute],
);
