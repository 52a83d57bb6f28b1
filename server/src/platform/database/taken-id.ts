import {ApiError} from '@tsumoreshi/core/api/api-error';
import {QueryFailedError} from 'typeorm';

const UNIQUE_VIOLATION = '23505';

/** For the `catch` of an insert. Phones choose ids, and the table's primary key refuses one that is in use. */
export function refuseTakenId(error: unknown): never {
  throw error instanceof QueryFailedError &&
    error.driverError.code === UNIQUE_VIOLATION
    ? new ApiError('id_taken', 'This id is already in use')
    : error;
}
