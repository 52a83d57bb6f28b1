import type {Entry} from '../../api/entries';
import type {Person} from '../../api/households';
import type {Recurring} from '../../api/recurring';
import {currentPeople, type Membership} from './households';

type Names = Pick<Entry, 'authorId' | 'payerId'>;

/** Gives the field the first of the candidates that the book knows, or takes it away. Never a refusal. */
function withPerson<Named extends Names>(
  people: Person[],
  record: Named,
  field: keyof Names,
  fallbackId?: string,
): Named {
  const id = [record[field], fallbackId].find(candidate =>
    people.some(person => person.id === candidate),
  );
  if (id === record[field]) {
    return record;
  }
  const {[field]: _unknown, ...rest} = record;
  return {...rest, ...(id && {[field]: id})} as Named;
}

export const withKnownPayer = <Paid extends Names>(
  people: Person[],
  record: Paid,
  fallbackId?: string,
): Paid => withPerson(people, record, 'payerId', fallbackId);

/** A new entry with its author and payer. In a member's own book it has neither. */
export function withKnownPeople<New extends Names>(
  {memberId, people}: Membership,
  entry: New,
): New & Names {
  const authored = withPerson(people, entry, 'authorId', memberId);
  return withKnownPayer(people, authored, authored.authorId);
}

/** Whoever makes a rule pays it, unless they name another. Someone who has left pays nothing more. */
export const withCurrentPayer = (
  membership: Membership,
  rule: Recurring,
  before?: Recurring | null,
): Recurring =>
  withKnownPayer(
    currentPeople(membership),
    rule,
    before ? before.payerId : membership.memberId,
  );
