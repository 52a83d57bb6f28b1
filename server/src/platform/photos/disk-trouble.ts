import {access, constants, statfs} from 'node:fs/promises';
import {LIMITS} from '@tsumoreshi/core/limits';

/** Why the directory could not take the largest photo, or null. */
export async function findDiskTrouble(
  directory: string,
  name: string,
): Promise<string | null> {
  try {
    await access(directory, constants.W_OK);
    const {bavail, bsize} = await statfs(directory);
    return bavail * bsize < LIMITS.photoBytes ? `${name} is full` : null;
  } catch {
    return `${name} cannot be written`;
  }
}
