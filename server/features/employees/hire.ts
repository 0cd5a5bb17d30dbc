import { inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { employees } from '@/server/db/schema/employees';
import { employeeTerms, employments, type StoredEmployment } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { firstEmployerId, loadEmployers } from '@/server/features/company/employers';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { accessAt, type Placement } from '@/server/rules/people/placement';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { reachOf } from '@/server/services/reach';
import type { EmployeeFields } from '@/shared/api/employees';
import { DEFAULT_TERMS } from '@/shared/api/employments';
import type { PayAccount } from '@/shared/api/pay-changes';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { changedTerms, type TermFields } from './write-terms';

export type EmploymentDates = Pick<StoredEmployment, 'hiredOn' | 'separatedOn' | 'leavingReason'>;
type NewHire = TermFields &
  Partial<EmploymentDates & PayAccount> &
  Pick<EmployeeFields, 'hiredOn' | 'hiringEmployerId'> & { id: string };

export const HIRED_OUT_OF_REACH =
  'You can add only people that you will look after. Give them one of your offices, departments or pay groups.';

export async function refuseClosedEmployer(db: Db, field: string, employerId: string) {
  if (!(await loadEmployers(db)).some(({ id, archived }) => id === employerId && !archived))
    throw invalid({ [field]: NO_LONGER_EXISTS });
}

/** The employer of new people who have no pay group. If none is chosen, it is one that the caller hires for. */
export async function chooseHiringEmployer(context: Context, chosen: string | null | undefined) {
  if (chosen) await refuseClosedEmployer(context.db, 'hiringEmployerId', chosen);
  const reach = reachOf(context, 'people');
  return chosen ?? (reach === 'everyone' ? undefined : reach.employers.toSorted()[0]) ?? FIRST_EMPLOYER_ID;
}

/** A reach of employers lists their pay groups too, so someone in a pay group needs no employer here. */
export const accessToNewHire = (
  { caller }: Context,
  hired: Omit<Placement, 'employerId'> & Pick<NewHire, 'hiringEmployerId'>,
) => accessAt(caller.access, { ...hired, employerId: hired.payGroupId ? null : (hired.hiringEmployerId ?? null) });

function noteNewHires(db: Db, people: NewHire[]) {
  const hires = people.map(({ id, hiredOn, payMethod = 'cash', bankAccount = null }) => ({
    employeeId: id,
    hiredOn,
    payMethod,
    bankAccount,
  }));
  notePayAdded(db, 'hire', hires);
  notePayAdded(
    db,
    'account',
    hires.filter(({ payMethod }) => payMethod !== 'cash'),
  );
}

/** Gives people who were just added their first employment, with their pay group's employer, and its dated terms. */
export async function startFirstEmployments(db: Db, people: NewHire[]) {
  if (!people.length) return;
  noteNewHires(db, people);
  const payGroupIds = [...new Set(people.flatMap(({ payGroupId }) => payGroupId ?? []))];
  const groups = byId(await db.select().from(payGroups).where(inArray(payGroups.id, payGroupIds)));
  const usualEmployerId = await firstEmployerId(db);
  const employerOf = ({ payGroupId, hiringEmployerId }: Partial<NewHire>) =>
    groups.get(payGroupId ?? '')?.employerId ?? hiringEmployerId ?? usualEmployerId;
  for (const [employerId, hired] of groupBy(people, employerOf))
    await db
      .update(employees)
      .set({ employerId })
      .where(inArray(employees.id, idsOf(hired)));
  await insertAll(
    db,
    employments,
    people.map(({ id, hiredOn, separatedOn, leavingReason, ...terms }) => ({
      employeeId: id,
      employerId: employerOf(terms),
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
