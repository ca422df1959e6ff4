import pg from 'pg';
import { BaseError, ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATE classes for a lost connection, a read-only standby, a rollback, no resources, a lock wait and a shutdown. */
const PASSING_FAULTS = ['08', '25', '40', '53', '55', '57'];

/** True when the database, not the query, is at fault, so that trying again may work. */
export function isDatabaseFault(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const cause = error.parent;
  return !(cause instanceof pg.DatabaseError) || PASSING_FAULTS.some((kind) => cause.code?.startsWith(kind));
}

function sqlStateOf(error: unknown): string {
  return (
    (error instanceof BaseError &&
      'parent' in error &&
      error.parent instanceof pg.DatabaseError &&
      error.parent.code) ||
    ''
  );
}

/** True when PostgreSQL turned the statement down, so that none of it was stored. After a lost connection nobody knows. */
export function isRejection(error: unknown): boolean {
  return /^(?!08|57)./.test(sqlStateOf(error));
}

/** True when another call took a key or removed a row first, or the two were deadlocked. */
export function lostARace(error: unknown): boolean {
  return ['23503', '23505', '23P01', '40P01'].includes(sqlStateOf(error));
}
