import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';

/** Each table's rows, as MySQL holds them. */
export async function everyRow(db) {
  const [tables] = await db.execute(sql`show tables`);
  const read = async (name) => [name, (await db.execute(sql`select * from ${sql.identifier(name)}`))[0]];
  return Object.fromEntries(await Promise.all(tables.flatMap(Object.values).map(read)));
}

function digestOf(rows) {
  const digest = createHash('sha1');
  for (const cell of rows.flatMap(Object.values)) digest.update(Buffer.isBuffer(cell) ? cell : JSON.stringify([cell]));
  return digest.digest('hex');
}

/** Without the rate limits, toward which every call counts. */
export async function digestOfEachTable(db) {
  const tables = Object.entries(await everyRow(db)).filter(([name]) => name !== 'rate_counts');
  return Object.fromEntries(tables.map(([name, rows]) => [name, digestOf(rows)]));
}
