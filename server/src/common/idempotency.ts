import {isPrimaryKeyViolation} from '../database/database-errors.js';
import {ClientIdInUseError} from './errors.js';

/**
 * Runs `create`, a transaction that inserts a row with a unique `clientId`, and returns the first result on a repeat.
 * A repeat always fails, on the unique index or on a rule that the first run made false, so only failures need a lookup.
 */
export async function createIdempotently<Result>(
  create: () => Promise<Result>,
  findExisting: () => Promise<Result | null>,
): Promise<Result> {
  try {
    return await create();
  } catch (error) {
    const existing = await findExisting();
    if (existing !== null) return existing;
    // A `clientId` that serves as a row's id can collide with a row that `findExisting` does not cover.
    throw isPrimaryKeyViolation(error) ? new ClientIdInUseError() : error;
  }
}
