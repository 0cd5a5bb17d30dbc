import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { createPool } from 'mysql2';

/** The pool, or a transaction on it. */
export type Db = MySql2Database;

export function connect(databaseUrl: string) {
  const pool = createPool({
    uri: databaseUrl,
    charset: 'utf8mb4_unicode_ci',
    timezone: 'Z',
    connectionLimit: 20,
    connectTimeout: 5000,
  });
  // Under REPEATABLE READ a count taken after a lock can still miss rows, which would let limits be passed.
  pool.on('connection', (connection) =>
    connection.query('set session transaction isolation level read committed', () => {}),
  );
  return { db: drizzle({ client: pool.promise(), casing: 'snake_case' }) as Db, close: () => pool.promise().end() };
}
