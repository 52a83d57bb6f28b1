import {currentPeople, type Membership} from '../book/writes/households';
import type {FileRow, Layout} from './layout';
import type {BookFile} from './read-file';

/** In a household, a row is paid by the person that it names, or else by whoever imports it. */
export function withPayers(file: BookFile, membership: Membership): BookFile {
  if (membership.people.length === 0) {
    return file;
  }
  // The name of someone who has left may have been taken since.
  const ids = new Map(
    [...membership.people, ...currentPeople(membership)].map(({name, id}) => [
      name,
      id,
    ]),
  );
  const payerOf = ({payer = ''}: FileRow) =>
    ids.get(payer) ?? membership.memberId;
  const assemble: Layout['assemble'] = (rows, outcomes) => {
    const payerId = payerOf(rows[0]);
    file.layout.assemble(rows, {
      ...outcomes,
      add: fileEntry => outcomes.add({...fileEntry, payerId}),
    });
  };
  return {...file, payerOf, layout: {...file.layout, assemble}};
}
