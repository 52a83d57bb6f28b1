import {alreadyDeleted} from '@tsumoreshi/core/api/api-error';
import type {NewCategory} from '@tsumoreshi/core/api/categories';
import {addedCategories} from '@tsumoreshi/core/book/writes/categories';
import {refuseTakenId} from '../../platform/database/taken-id';
import type {BookWrite} from '../change-book';
import {wasDeleted} from '../changes/tombstones';
import {CategoryEntity} from './category.entity';
import {readCategories} from './read-categories';

/** One that the book already has, by id, is left as it is. */
export async function addCategories(
  write: BookWrite,
  wanted: readonly NewCategory[],
  importId: string | null = null,
): Promise<void> {
  const {manager, bookId, revision} = write;
  if (await wasDeleted(write, 'category', ...wanted.map(({id}) => id))) {
    throw alreadyDeleted('category');
  }
  const added = addedCategories(await readCategories(write), wanted);
  await manager
    .insert(
      CategoryEntity,
      added.map(category => ({...category, bookId, revision, importId})),
    )
    .catch(refuseTakenId);
}
