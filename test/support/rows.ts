import { sql } from 'drizzle-orm';

/** Each table's rows, as MySQL holds them. */
export async function everyRow(db) {
  const [tables] = await db.execute(sql`show tables`);
  const read = async (name) => [name, (await db.execute(sql`select * from ${sql.identifier(name)}`))[0]];
  return Object.fromEntries(await Promise.all(tables.flatMap(Object.values).map(read)));
}
