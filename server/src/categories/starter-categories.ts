import {randomUUID} from 'node:crypto';
import {newBookCategories} from '@tsumoreshi/core/book/categories';
import type {EntityManager} from 'typeorm';
import {CategoryEntity} from './category.entity';

/** Belongs in the transaction that creates the member, since a book must have its Uncategorised. */
export async function addStarterCategories(
  manager: EntityManager,
  memberId: string,
): Promise<void> {
  await manager.insert(
    CategoryEntity,
    newBookCategories(randomUUID).map(category => ({...category, memberId})),
  );
}
