import {notFound} from '@tsumoreshi/core/api/api-error';
import type {Household, Person} from '@tsumoreshi/core/api/households';
import {householdOf} from '@tsumoreshi/core/book/writes/households';
import type {EntityManager} from 'typeorm';
import {PersonEntity} from './person.entity';

const personOf = (row: PersonEntity): Person => ({
  id: row.memberId,
  name: row.name,
  joinedAt: row.joinedAt.toISOString(),
  hasLeft: row.hasLeft,
});

/** Longest-standing first, with those who have left. */
export async function readPeople(
  manager: EntityManager,
  bookId: string,
): Promise<Person[]> {
  const rows = await manager.find(PersonEntity, {
    where: {bookId},
    order: {joinedRevision: 'ASC'},
  });
  return rows.map(personOf);
}

/** The one that the member is in now. One query, as every call of the feed asks. */
export async function readHousehold(
  manager: EntityManager,
  memberId: string,
): Promise<Household | null> {
  const rows = await manager
    .createQueryBuilder(PersonEntity, 'person')
    .innerJoin(PersonEntity, 'own', 'own.bookId = person.bookId')
    .where('own.memberId = :memberId AND NOT own.hasLeft', {memberId})
    .orderBy('person.joinedRevision')
    .getMany();
  return rows[0] ? householdOf(rows[0].bookId, rows.map(personOf)) : null;
}

export async function findHousehold(
  manager: EntityManager,
  memberId: string,
): Promise<Household> {
  const household = await readHousehold(manager, memberId);
  if (!household) {
    throw notFound('household');
  }
  return household;
}
