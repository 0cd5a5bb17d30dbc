import { randomBytes } from 'node:crypto';
import { createConnection, escape, escapeId, type RowDataPacket } from 'mysql2/promise';
import { connectionOptions } from '@/server/db/connection-options';

const serverUrl = process.env.MYSQL_URL ?? 'mysql://root@127.0.0.1:3306';

export const databaseUrl = (name: string) => Object.assign(new URL(serverUrl), { pathname: name }).href;

async function execute(statements: string) {
  const connection = await createConnection({ ...connectionOptions(databaseUrl('')), multipleStatements: true }).catch(
    (error: { code: string }) => {
      throw new Error(
        `MySQL at ${new URL(serverUrl).host} answered ${error.code}: set MYSQL_URL to mysql://USER:PASSWORD@HOST:PORT, for a user who can create databases.`,
      );
    },
  );
  const [rows] = await connection.query<RowDataPacket[]>(statements).finally(() => connection.end());
  return rows;
}

export const createDatabase = (name: string) => execute(`create database if not exists ${escapeId(name)}`);
export const dropDatabase = (name: string) => execute(`drop database if exists ${escapeId(name)}`);
export const databasesStarting = async (prefix: string): Promise<string[]> =>
  (await execute('show databases')).map((row) => row.Database).filter((name) => name.startsWith(prefix));
export const tablesOf = async (name: string): Promise<string[]> =>
  (await execute(`select table_name as name from information_schema.tables where table_schema = ${escape(name)}`)).map(
    (table) => table.name,
  );

export const scratchName = () => `tapat_scratch_${randomBytes(6).toString('hex')}`;

/** A database of one's own, for tests, a pay-case run or a benchmark. */
export async function createScratchDatabase(name = scratchName()) {
  await createDatabase(name);
  return {
    url: databaseUrl(name),
    drop: () => dropDatabase(name),
    async empty() {
      const tables = (await tablesOf(name)).filter((table) => !table.startsWith('__'));
      await execute(
        `set foreign_key_checks = 0; begin; ${tables.map((table) => `delete from ${name}.${table};`).join(' ')} commit`,
      );
    },
  };
}
