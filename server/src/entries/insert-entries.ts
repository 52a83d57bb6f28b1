import type {EntryContent} from '@tsumoreshi/core/api/entries';
import type {EntityManager} from 'typeorm';
import {refuseTakenId} from '../book/refusals';
import {searchColumns} from '../search/search-columns';
import type {EntryEntity} from './entry.entity';
import {INSERT_ENTRIES} from './registration.sql';

type Origin = Pick<
  EntryEntity,
  'receiptImageKey' | 'pointOutcome' | 'recurringId' | 'importId'
>;

/** The one way into the book. The entries must have been through `fileEntry`. */
export async function insertEntries(
  manager: EntityManager,
  memberId: string,
  now: Date,
  entries: (EntryContent & {id: string} & Partial<Origin>)[],
): Promise<void> {
  const rows = entries.map(entry => ({...entry, ...searchColumns(entry)}));
  await manager
    .query(INSERT_ENTRIES, [memberId, now, JSON.stringify(rows)])
    .catch(refuseTakenId);
}
