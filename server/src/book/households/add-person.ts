import type {BookWrite} from '../change-book';
import {PersonEntity} from './person.entity';

/** Someone who comes back is the newest again, and their entries are still theirs. */
export async function addPerson(
  {manager, bookId, revision}: BookWrite,
  person: Pick<PersonEntity, 'memberId' | 'name' | 'joinedAt' | 'codeHash'>,
): Promise<void> {
  await manager.upsert(
    PersonEntity,
    {...person, bookId, joinedRevision: revision, hasLeft: false},
    ['bookId', 'memberId'],
  );
}
