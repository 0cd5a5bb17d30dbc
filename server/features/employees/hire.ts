import { inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeTerms, employments, type StoredEmployment } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { firstEmployerId } from '@/server/features/company/employers';
import { DEFAULT_TERMS } from '@/shared/api/employments';
import { byId } from '@/shared/collections';
import { changedTerms, type TermFields } from './write-terms';

export type EmploymentDates = Pick<StoredEmployment, 'hiredOn' | 'separatedOn' | 'leavingReason'>;
type NewHire = TermFields & Partial<EmploymentDates> & Pick<StoredEmployment, 'id' | 'hiredOn'>;

/** Gives people who were just added their first employment, with their pay group's employer, and its dated terms. */
export async function startFirstEmployments(db: Db, people: NewHire[]) {
  if (!people.length) return;
  const payGroupIds = [...new Set(people.flatMap(({ payGroupId }) => payGroupId ?? []))];
  const groups = byId(await db.select().from(payGroups).where(inArray(payGroups.id, payGroupIds)));
  const usualEmployerId = await firstEmployerId(db);
  await insertAll(
    db,
    employments,
    people.map(({ id, payGroupId, hiredOn, separatedOn, leavingReason }) => ({
      employeeId: id,
      employerId: groups.get(payGroupId ?? '')?.employerId ?? usualEmployerId,
      hiredOn,
      separatedOn,
      leavingReason: separatedOn ? leavingReason : null,
    })),
  );
  await insertAll(
    db,
    employeeTerms,
    people.flatMap((person) =>
      changedTerms(person, DEFAULT_TERMS).map((entry) => ({ ...entry, employeeId: person.id, from: person.hiredOn })),
    ),
  );
}
