import { inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { employeeTerms, employments, type StoredEmployment } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { firstEmployerId } from '@/server/features/company/employers';
import { DEFAULT_TERMS } from '@/shared/api/employments';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { changedTerms, type TermFields } from './write-terms';

export type EmploymentDates = Pick<StoredEmployment, 'hiredOn' | 'separatedOn' | 'leavingReason'>;
type NewHire = TermFields & Partial<EmploymentDates> & Pick<StoredEmployment, 'id' | 'hiredOn'>;

/** Gives people who were just added their first employment, with their pay group's employer, and its dated terms. */
export async function startFirstEmployments(db: Db, people: NewHire[]) {
  if (!people.length) return;
  const payGroupIds = [...new Set(people.flatMap(({ payGroupId }) => payGroupId ?? []))];
  const groups = byId(await db.select().from(payGroups).where(inArray(payGroups.id, payGroupIds)));
  const usualEmployerId = await firstEmployerId(db);
  const employerOf = ({ payGroupId }: Pick<NewHire, 'payGroupId'>) =>
    groups.get(payGroupId ?? '')?.employerId ?? usualEmployerId;
  for (const [employerId, hired] of groupBy(people, employerOf))
    await db
      .update(employees)
      .set({ employerId })
      .where(inArray(employees.id, idsOf(hired)));
  await insertAll(
    db,
    employments,
    people.map(({ id, payGroupId, hiredOn, separatedOn, leavingReason }) => ({
      employeeId: id,
      employerId: employerOf({ payGroupId }),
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
