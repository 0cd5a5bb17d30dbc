import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection } from 'mysql2/promise';

/** Brings the schema up to date. Servers that start together take turns, so each migration runs once. */
export async function migrateDatabase(databaseUrl: string) {
  const connection = await createConnection(databaseUrl);
  try {
    await connection.query("select get_lock(concat('migrate:', md5(database())), 3600)");
    await connection.query('alter database character set utf8mb4 collate utf8mb4_unicode_ci');
    await migrate(drizzle({ client: connection }), { migrationsFolder: 'drizzle' });
  } finally {
    await connection.end();
  }
}
