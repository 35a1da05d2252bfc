import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

import { rootCause } from '../logger';

/** No connection could be had for a transaction. */
export class NoConnectionError extends Error {}

// SQLSTATE classes: connection, deadlock, out of resources, shutting down or starting up.
const PASSING_STATES = /^(08|40|53|57)/;

/** True when the database is away or overwhelmed, so that the same call can succeed later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return error instanceof NoConnectionError;
  const cause = rootCause(error);
  return !(cause instanceof pg.DatabaseError) || PASSING_STATES.test(cause.code ?? '');
}
