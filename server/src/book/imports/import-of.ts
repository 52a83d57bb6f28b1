import type {Import} from '@tsumoreshi/core/api/imports';
import type {ImportEntity} from './import.entity';

/** An import as the API gives it. */
export const importOf = ({bookId, rowCount, ...row}: ImportEntity): Import => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
