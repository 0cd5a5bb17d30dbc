import { createConnection, type RowDataPacket } from 'mysql2/promise';
import { memberUrls } from '@/server/config/addresses';
import { connectionOptions, PATIENCE_MS } from './connection-options';

/** A member that has lost its majority, or has restarted outside its group, may still look writable. */
const IS_PRIMARY = `
  select not @@read_only
    and sum(member_id = @@server_uuid and member_role = 'PRIMARY' and member_state = 'ONLINE')
    and 2 * sum(member_state <> 'UNREACHABLE') > count(*) as yes
  from performance_schema.replication_group_members`;

async function confirmed(url: string, inCluster: boolean) {
  const connection = await createConnection(connectionOptions(url));
  connection.on('error', () => {});
  try {
    const [[row]] = await connection.query<RowDataPacket[]>({
      sql: inCluster ? IS_PRIMARY : 'select 1 as yes',
      timeout: PATIENCE_MS,
    });
    await connection.end();
    if (!row?.yes) throw new Error('not the primary of a group with a majority');
    return url;
  } finally {
    connection.destroy();
  }
}

/** The URL of the one listed host that takes writes. */
export async function findPrimary(databaseUrl: string): Promise<string> {
  const members = memberUrls(databaseUrl);
  return Promise.any(members.map((url) => confirmed(url, members.length > 1))).catch(({ errors }: AggregateError) => {
    const answers = members.map((url, index) => `${new URL(url).host}: ${errors[index].message || errors[index].code}`);
    throw new Error(`The database in DATABASE_URL can’t be used.\n${answers.join('\n')}`);
  });
}
