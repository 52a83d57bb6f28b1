import type {EntityManager, FindOptionsWhere} from 'typeorm';
import {queueJob} from '../../platform/jobs/queue-job';
import {REMOVE_PHOTO_FILES} from '../../platform/photos/photo-files.service';
import {Photo} from './photo.entity';

const KEYS_PER_JOB = 500;

/** Deletes the rows now, and gives their keys. Their files go by job, and so only if this transaction commits. */
export async function removePhotos(
  manager: EntityManager,
  where: FindOptionsWhere<Photo>,
): Promise<string[]> {
  const {raw} = await manager
    .createQueryBuilder()
    .delete()
    .from(Photo)
    .where(where)
    .returning('key')
    .execute();
  const keys: string[] = raw.map(({key}: Photo) => key);
  for (let at = 0; at < keys.length; at += KEYS_PER_JOB) {
    await queueJob(manager, REMOVE_PHOTO_FILES, {
      keys: keys.slice(at, at + KEYS_PER_JOB),
    });
  }
  return keys;
}
