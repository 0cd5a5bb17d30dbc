import { and, between, count, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { punches } from '@/server/db/schema/punches';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { batchesOf } from '@/shared/collections';
import type { Part } from './parts';

const PEOPLE_PER_DELETE = 100;

const isAsImported = eq(punches.version, 1);
const withPunches = (parts: Part[]) => parts.filter((part) => part.punches);

/** The tag has no index, which would slow every punch. The people and times lead to it. */
function broughtBy(importId: string, parts: Part[]) {
  const first = new Date(Math.min(...parts.map((part) => part.punches!.first)));
  const last = new Date(Math.max(...parts.map((part) => part.punches!.last)));
  return and(
    inArray(punches.employeeId, employeeIdsOf(parts)),
    between(punches.at, first, last),
    eq(punches.importId, importId),
  );
}

/** For each person, how many are as the import left them, and how many HR has decided to count. A voided one stays voided. */
export async function countPunches(db: Db, importId: string, parts: Part[]) {
  if (!withPunches(parts).length) return [];
  return db
    .select({
      employeeId: punches.employeeId,
      asImported: count(sql`if(${isAsImported}, 1, null)`),
      acceptedByHr: count(sql`if(not ${isAsImported} and ${eq(punches.status, 'accepted')}, 1, null)`),
    })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .where(broughtBy(importId, withPunches(parts)))
    .groupBy(punches.employeeId);
}

export async function removePunches(db: Db, importId: string, parts: Part[]) {
  for (const batch of batchesOf(withPunches(parts), PEOPLE_PER_DELETE))
    await db.delete(punches).where(and(broughtBy(importId, batch), isAsImported));
}
