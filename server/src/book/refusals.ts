import {QueryFailedError} from 'typeorm';
import {ApiError} from '../common/api-error';

const UNIQUE_VIOLATION = '23505';

/** Also for another member's record, so that its existence is not given away. */
export const notFound = (record: string): ApiError =>
  new ApiError('not_found', `There is no such ${record}`);

export const invalidField = (path: string, message: string): ApiError =>
  new ApiError('invalid_input', `${path}: ${message}`, [{path, message}]);

/** For the `catch` of an insert. Phones choose ids, and the table's primary key refuses one that is in use. */
export function refuseTakenId(error: unknown): never {
  throw error instanceof QueryFailedError &&
    error.driverError.code === UNIQUE_VIOLATION
    ? new ApiError('id_taken', 'This id is already in use')
    : error;
}

export const entryDeleted = (): ApiError =>
  new ApiError('entry_deleted', 'This entry has been deleted');
