import { eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employers, FIRST_EMPLOYER_ID } from '@/server/db/schema/company';

/** Nobody adds the first employer: its row is made when something first needs to point at it. */
export async function firstEmployerId(db: Db) {
  if (!(await db.$count(employers, eq(employers.id, FIRST_EMPLOYER_ID))))
    await db.insert(employers).ignore().values({ id: FIRST_EMPLOYER_ID });
  return FIRST_EMPLOYER_ID;
}
