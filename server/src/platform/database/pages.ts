import {invalidField} from '@tsumoreshi/core/api/api-error';
import type {z} from 'zod';

const SEPARATOR = '_';

/** Takes the rows of a query that asked for one more than `size`. The cursor is the last row's sort key. */
export function cutPage<Row>(
  found: Row[],
  size: number,
  keyOf: (row: Row) => (string | number)[],
): {rows: Row[]; nextCursor: string | null} {
  const last = found.length > size && found[size - 1];
  return {
    rows: found.slice(0, size),
    nextCursor: last ? keyOf(last).join(SEPARATOR) : null,
  };
}

export function readCursor<Key>(
  cursor: string,
  keySchema: z.ZodType<Key>,
): Key {
  const key = keySchema.safeParse(cursor.split(SEPARATOR));
  if (!key.success) {
    throw invalidField('cursor', 'Must be the nextCursor of an earlier page');
  }
  return key.data;
}
