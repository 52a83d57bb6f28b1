import type {Membership} from '@tsumoreshi/core/book/writes/households';
import type {MemberApi} from '../../services/backend';

/** The member among the people of the book that these calls go to, as the server has them now. */
export async function readMembership(api: MemberApi): Promise<Membership> {
  const {book, household, profile} = await api.readChanges();
  return {
    memberId: profile.id,
    people: household && household.id === book?.id ? household.people : [],
  };
}
