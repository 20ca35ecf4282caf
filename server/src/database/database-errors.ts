import pg from 'pg';
import {QueryFailedError} from 'typeorm';

function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  const cause: unknown = error instanceof QueryFailedError ? error.driverError : error;
  return cause instanceof pg.DatabaseError ? cause : undefined;
}

/** SQLSTATE class 22: a value that its column or cast cannot hold. */
export function isDataException(error: unknown): error is Error {
  return getDatabaseError(error)?.code?.startsWith('22') ?? false;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return getDatabaseError(error)?.constraint === constraintName;
}

/** TypeORM names every primary key `PK_<hash>`. */
export function isPrimaryKeyViolation(error: unknown): boolean {
  return getDatabaseError(error)?.constraint?.startsWith('PK_') ?? false;
}
