import type { Db } from './connection';
import { isLockConflict } from './errors';

const MOST_ATTEMPTS = 4;

const commitCallbacks = new WeakMap<Db, (() => void)[]>();
const commitGuards = new WeakMap<Db, (tx: Db) => Promise<void>>();

/**
 * Joins the transaction that `db` is, or starts one. It runs again after a deadlock, so `work` must have no effect
 * outside the database. Take locks in one order: period, employee, loan.
 */
export async function transaction<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  if (commitCallbacks.has(db)) return work(db);
  for (let attempt = 1; ; attempt++) {
    const callbacks: (() => void)[] = [];
    try {
      const result = await db.transaction(async (tx) => {
        commitCallbacks.set(tx, callbacks);
        const outcome = await work(tx);
        await commitGuards.get(db)?.(tx);
        return outcome;
      });
      for (const callback of callbacks) callback();
      return result;
    } catch (error) {
      if (attempt === MOST_ATTEMPTS || !isLockConflict(error)) throw error;
    }
  }
}

export function afterCommit(db: Db, callback: () => void) {
  const waiting = commitCallbacks.get(db);
  if (waiting) waiting.push(callback);
  else callback();
}

/** The same pool, but each of its transactions ends with `guard`, which can undo it by throwing. */
export function withCommitGuard(db: Db, guard: (tx: Db) => Promise<void>): Db {
  const guarded: Db = Object.create(db);
  commitGuards.set(guarded, guard);
  return guarded;
}
