import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import type { Pool, QueryOptions } from 'mysql2/promise';
import { memberUrls } from '@/server/config/addresses';
import { DatabaseUnavailable } from './errors';
import { openPool, type PoolLimits } from './pool';
import { findPrimary } from './primary';

/** The pool, or a transaction on it. */
export type Db = MySql2Database;

const USUAL_LIMITS: PoolLimits = { connections: 20, waitMs: 15_000 };
const LOOK_FOR_PRIMARY_MS = 2000;

/** Connects to the one host or, where the URL lists a cluster's members, to whichever is its primary at the time. */
export function connect(databaseUrl: string, limits: Partial<PoolLimits> = {}) {
  const open = (url: string) => openPool(url, { ...USUAL_LIMITS, ...limits });
  let pool = memberUrls(databaseUrl).length === 1 ? open(databaseUrl) : undefined;
  let closed = false;

  async function followPrimary() {
    const url = await findPrimary(databaseUrl).catch(() => undefined);
    if (closed) return;
    if (url && url !== pool?.url) {
      pool?.abandon();
      pool = open(url);
    }
    setTimeout(followPrimary, LOOK_FOR_PRIMARY_MS).unref();
  }
  const firstLook = pool ? undefined : followPrimary();

  async function getConnection() {
    await firstLook;
    if (!pool) throw new DatabaseUnavailable('NO_PRIMARY');
    return pool.borrow();
  }

  async function query(options: QueryOptions, values: never) {
    const connection = await getConnection();
    try {
      return await connection.query(options, values);
    } finally {
      connection.release();
    }
  }

  return {
    db: drizzle({ client: { getConnection, query } as Pool, casing: 'snake_case' }) as Db,
    async close() {
      closed = true;
      await pool?.close();
    },
  };
}
