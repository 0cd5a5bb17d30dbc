import { DrizzleQueryError } from 'drizzle-orm';

interface DriverError {
  code?: string;
  errno?: number;
  fatal?: boolean;
  sqlMessage?: string;
}

const DUPLICATE_KEY = 1062;
const LOCK_CONFLICTS = [1205, 1213];
const STILL_REFERENCED = 1451;
const MISSING_REFERENCE = 1452;
/** Shutting down, read-only, interrupted, killed, or cut off from its group. */
const GOING_AWAY = [1053, 1290, 1317, 1836, 1927, 3098, 3100, 3101, 3796];

/** No connection could be had. */
export class DatabaseUnavailable extends Error {
  readonly fatal = true;
  constructor(readonly code: string) {
    super(`The database can’t be reached (${code}).`);
  }
}

export function driverErrorOf(error: unknown): DriverError | undefined {
  if (error instanceof DrizzleQueryError) return { code: 'QUERY_FAILED', ...error.cause };
  if (!(error instanceof Error)) return undefined;
  if ('sqlState' in error || 'fatal' in error) return error as DriverError;
  return (error.cause as { driverError?: DriverError } | undefined)?.driverError;
}

/** An error leaves a thread without its class or fields, but with its cause, where `driverErrorOf` also looks. */
export function forAnotherThread(error: unknown) {
  const driverError = driverErrorOf(error);
  return driverError ? new Error('A query failed on a thread.', { cause: { driverError: { ...driverError } } }) : error;
}

const errnoOf = (error: unknown) => driverErrorOf(error)?.errno ?? 0;

export const isLockConflict = (error: unknown) => LOCK_CONFLICTS.includes(errnoOf(error));
export const isStillReferenced = (error: unknown) => errnoOf(error) === STILL_REFERENCED;
export const isMissingReference = (error: unknown) => errnoOf(error) === MISSING_REFERENCE;
export const isDatabaseDown = (error: unknown) =>
  driverErrorOf(error)?.fatal === true || GOING_AWAY.includes(errnoOf(error));

/** The name of the unique key that a write broke, if that is why it failed. */
export const brokenUniqueKey = (error: unknown) =>
  errnoOf(error) === DUPLICATE_KEY ? /(\w+)'$/.exec(driverErrorOf(error)?.sqlMessage ?? '')?.[1] : undefined;
