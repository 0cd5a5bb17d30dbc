import { drizzle } from 'drizzle-orm/mysql2';
import { createConnection, type RowDataPacket } from 'mysql2/promise';
import { COLLATION, connectionOptions } from './connection-options';
import { driverErrorOf } from './errors';
import { admitDataKey } from './key-rotation';
import { findPrimary } from './primary';
import { applySqlMigrations } from './sql-migrations';
import { runUpgradeSteps, type UpgradeStep } from './upgrade-steps';

/**
 * Brings the schema up to date, checks the data key and runs the upgrade steps. All of it happens on the connection
 * that holds the lock. So servers that start together take turns, and each waits for a statement that a killed one
 * left running.
 */
export async function migrateDatabase(
  databaseUrl: string,
  { migrationsFolder = 'drizzle', steps = [] }: { migrationsFolder?: string; steps?: UpgradeStep[] } = {},
) {
  const connection = await createConnection(connectionOptions(await findPrimary(databaseUrl)));
  // A lost connection also fails the query that is waiting, or the next one.
  connection.on('error', () => {});
  const valueOf = async (expression: string) =>
    (await connection.query<RowDataPacket[]>(`select (${expression}) as value`))[0][0]?.value;
  const db = drizzle({ client: connection, casing: 'snake_case' });
  try {
    if (!(await valueOf("get_lock(concat('migrate:', md5(database())), 3600)")))
      throw new Error('Another server has been migrating this database for an hour.');
    // The change waits for every open transaction, a backup's too, and all other servers' queries wait behind it.
    if ((await valueOf('@@collation_database')) !== COLLATION)
      await connection.query(`alter database collate ${COLLATION}`);
    await applySqlMigrations(db, migrationsFolder);
    await admitDataKey(db);
    await runUpgradeSteps(db, steps);
  } catch (error) {
    const cause = driverErrorOf(error);
    throw cause ? new Error(`The database could not be migrated: ${cause.sqlMessage ?? cause.code}`) : error;
  } finally {
    await connection.end().catch(() => {});
  }
}
