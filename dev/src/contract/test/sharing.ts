import {v4 as uuid} from 'uuid';
import {bookHelpers, newMember} from './members';

/** Gives the member `shared`, whose calls go to the household's book, and that book's helpers. */
async function withHousehold(member, {id}) {
  const shared = member.apiOf(id);
  return Object.assign(member, {
    householdId: id,
    shared,
    inHousehold: await bookHelpers(shared),
  });
}

export const started = async (member, more = {}) =>
  withHousehold(
    member,
    await member.api.startHousehold({
      operationId: uuid(),
      name: 'あや',
      withContents: false,
      ...more,
    }),
  );

export async function joined(member, inviter, name = 'けん') {
  const {code} = await inviter.shared.createInvitation();
  return withHousehold(member, await member.api.joinHousehold({code, name}));
}

export async function newCouple(server) {
  const aya = await started(await newMember(server));
  return {aya, ken: await joined(await newMember(server), aya)};
}

export const householdOf = async ({api}) => (await api.readChanges()).household;

export const namesIn = ({people}) =>
  people.map(({name, hasLeft}) => (hasLeft ? `(${name})` : name));
