import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATE classes for a lost connection, a read-only standby, a rollback, no resources, a lock wait and a shutdown. */
const PASSING_FAULTS = ['08', '25', '40', '53', '55', '57'];

/** True when the database, not the query, is at fault, so that trying again may work. */
export function isDatabaseFault(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  const cause = error.parent;
  return !(cause instanceof pg.DatabaseError) || PASSING_FAULTS.some((kind) => cause.code?.startsWith(kind));
}
