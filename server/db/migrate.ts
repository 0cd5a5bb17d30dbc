import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection, type RowDataPacket } from 'mysql2/promise';
import { COLLATION, connectionOptions } from './connection-options';
import { driverErrorOf } from './errors';
import { admitDataKey } from './key-rotation';
import { findPrimary } from './primary';

/** Brings the schema up to date, and checks the data key. Servers that start together take turns, so each migration runs once. */
export async function migrateDatabase(databaseUrl: string, migrationsFolder = 'drizzle') {
  const connection = await createConnection(connectionOptions(await findPrimary(databaseUrl)));
  const valueOf = async (expression: string) =>
    (await connection.query<RowDataPacket[]>(`select (${expression}) as value`))[0][0]?.value;
  const db = drizzle({ client: connection, casing: 'snake_case' });
  try {
    if (!(await valueOf("get_lock(concat('migrate:', md5(database())), 3600)")))
      throw new Error('Another server has been migrating this database for an hour.');
    // The change waits for every open transaction, a backup's too, and all other servers' queries wait behind it.
    if ((await valueOf('@@collation_database')) !== COLLATION)
      await connection.query(`alter database collate ${COLLATION}`);
    await migrate(db, { migrationsFolder });
    if ((await valueOf('select count(*) from __drizzle_migrations')) > readMigrationFiles({ migrationsFolder }).length)
      throw new Error('A newer release of Tapat has upgraded this database. Run that release, or a later one.');
    await admitDataKey(db);
  } catch (error) {
    const cause = driverErrorOf(error);
    throw cause ? new Error(`The database could not be migrated: ${cause.sqlMessage ?? cause.code}`) : error;
  } finally {
    await connection.end();
  }
}
