import {randomUUID} from 'node:crypto';
import {BOOK_HEADER} from '@tsumoreshi/core/api/books';

/** Valid in this order, for a member who is alone in a household and holds a code for another. */
export function householdSamplesFor(own) {
  const {displayName: name, code = '0000-0000-0000'} = own;
  const headers = {[BOOK_HEADER]: own.householdId};
  const operationId = randomUUID();
  return {
    'POST /household/invitations': {headers},
    'GET /household/invitations': {headers},
    'PUT /household/me': {headers, body: {name}},
    'POST /entries/{id}/move': {
      path: {id: own.movableId},
      body: {operationId, toBookId: own.householdId, categoryIds: {}},
    },
    'DELETE /household/invitations/{id}': {
      headers,
      path: {id: own.invitationId},
    },
    'POST /household/people/{id}/remove': {
      headers,
      path: {id: randomUUID()},
      body: {operationId},
    },
    'DELETE /household': {headers},
    'POST /households/preview': {body: {code}},
    'POST /households/join': {body: {code, name}},
    'POST /household/leave': {headers, body: {operationId}},
    'POST /households': {body: {operationId, name, withContents: false}},
  };
}
