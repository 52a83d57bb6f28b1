import {
  memberIdsSchema,
  partnersSchema,
  sessionSchema,
  tokensSchema,
} from '@tsumoreshi/core/api/auth';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';
import {withBearer} from '../middleware/bearer.middleware';
import {
  asJson,
  asNothing,
  createSend,
  type Fetch,
} from '../middleware/request.middleware';
import type {Backend} from './backend';
import {createMemberApi} from './member-api.service';

interface HttpOptions {
  baseUrl: string;
  fetch?: Fetch;
}

export function createHttpBackend(options: HttpOptions): Backend {
  const address = options.baseUrl.replace(/\/+$/, '');
  const send = createSend(address, options.fetch ?? fetch);
  return {
    address,
    readPartners: () => send('GET', '/partners', asJson(partnersSchema)),
    openSession: json =>
      send('POST', '/auth/session', asJson(sessionSchema), {json}),
    refreshSession: refreshToken =>
      send('POST', '/auth/refresh', asJson(tokensSchema), {
        json: {refreshToken},
      }),
    closeSession: refreshToken =>
      send('POST', '/auth/sign-out', asNothing, {json: {refreshToken}}),
    findDeletedAccounts: memberIds =>
      send('POST', '/auth/deleted-accounts', asJson(memberIdsSchema), {
        json: {memberIds},
      }).then(reply => reply.memberIds),
    forMember: (tokens, bookId) =>
      createMemberApi((method, path, read, request) =>
        withBearer(tokens, token =>
          send(method, path, read, {
            ...request,
            headers: {
              ...request?.headers,
              ...(bookId && {[BOOK_HEADER]: bookId}),
              Authorization: `Bearer ${token}`,
            },
          }),
        ),
      ),
  };
}
