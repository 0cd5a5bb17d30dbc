import { and, count, eq, inArray, isNotNull, isNull, ne, not, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { equalsIfGiven, matching, withoutIndex } from '@/server/db/paging';
import { holdsARole } from '@/server/db/schema/access';
import { devices } from '@/server/db/schema/accounts';
import {
  employeeOffices,
  employeeRates,
  employees,
  employeeSchedules,
  employeeSearchColumns,
} from '@/server/db/schema/employees';
import { employments, hasTermOn, isActiveOn } from '@/server/db/schema/employments';
import { facePolicies } from '@/server/db/schema/face-checks';
import { type Context, today } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import { ANY_STAFF, hasOneReach, holds, SEES_PAY } from '@/shared/access';
import { type Need, NEED_MET_WITH, NEEDS } from '@/shared/api/employees';
import type { ChosenPeople } from '@/shared/api/workforce';
import type { CalendarDate } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { lacksNumberOn } from './missing-numbers';

// Neither subquery names the outer row, so the database can run it once for everyone.
const has = (owner: MySqlColumn, condition: SQL = sql`true`) =>
  sql`${employees.id} in (select ${owner} from ${owner.table} where ${condition})`;
const lacks = (owner: MySqlColumn) =>
  sql`${employees.id} in (select ${employees.id} from ${employees}
    left join ${owner.table} on ${owner} = ${employees.id} where ${owner} is null)`;
const takesSelfiesOn = (date: CalendarDate) =>
  and(not(hasTermOn('punchExempt', date)), not(has(facePolicies.employeeId, eq(facePolicies.check, 'exempt'))));

/** The needs that a row in another table meets. */
const KEPT_APART = {
  rate: employeeRates.employeeId,
  shift: employeeSchedules.employeeId,
  office: employeeOffices.employeeId,
};

const needsOn = (date: CalendarDate): Record<Need, SQL | undefined> => ({
  pay_group: isNull(employees.payGroupId),
  rate: not(has(KEPT_APART.rate)),
  shift: not(has(KEPT_APART.shift)),
  office: not(has(KEPT_APART.office)),
  face: and(eq(employees.faceEnrolled, false), takesSelfiesOn(date)),
  device_release: has(devices.employeeId, isNotNull(devices.releaseAskedAt)),
  bank_account: and(ne(employees.payMethod, 'cash'), isNull(employees.bankAccount)),
  government_numbers: or(...Object.values(lacksNumberOn(date))),
  email: isNull(employees.email),
  invitation: and(isNotNull(employees.email), isNull(employees.invitedOn), not(holdsARole), lacks(devices.employeeId)),
});

/** Everyone who works here now. Someone with a role, and neither a pay group nor a rate, is taken for an outsider. */
const isWorker = (context: Context) =>
  and(isActiveOn(today(context)), or(not(holdsARole), isNotNull(employees.payGroupId), has(employeeRates.employeeId)));

export async function hasWorkers(context: Context) {
  const found = await context.db.select({ id: employees.id }).from(employees).where(isWorker(context)).limit(1);
  return found.length > 0;
}

/** Of the people in the caller's reach, those for whom they can meet a need. With one reach, that is all or none. */
function canMeet(context: Context, need: Need) {
  const { access } = context.caller;
  return hasOneReach(access) && holds(access, NEED_MET_WITH[need]) ? undefined : inReach(context, NEED_MET_WITH[need]);
}

const hasNeed = (context: Context, need: Need) => and(canMeet(context, need), needsOn(today(context))[need]);

/** How many have each need, of the people for whom the caller can meet it. */
export async function countNeeds(context: Context, among?: SQL) {
  const { db } = context;
  const staff = and(withoutIndex(isWorker(context)), inReach(context, ANY_STAFF), among);
  const sums = codesOf(NEEDS)
    .filter((need) => !(need in KEPT_APART))
    .map((need) => [need, sql`coalesce(sum(${hasNeed(context, need)}), 0)`.mapWith(Number)] as const);
  // For a whole company, a join of its own is much faster than a subquery inside a sum.
  const countLacking = async (need: keyof typeof KEPT_APART) => {
    const owner = KEPT_APART[need];
    const [row] = await db
      .select({ people: count() })
      .from(employees)
      .leftJoin(owner.table, eq(owner, employees.id))
      .where(and(isNull(owner), staff, canMeet(context, need)));
    return [need, row!.people] as const;
  };
  const [[totals], ...lacking] = await Promise.all([
    db.select(Object.fromEntries(sums)).from(employees).where(staff),
    ...codesOf(KEPT_APART).map(countLacking),
  ]);
  return { ...totals, ...Object.fromEntries(lacking) } as Record<Need, number>;
}

/** The employer of the employment that `employmentOwning` gives for a date. */
const worksFor = (employerId: string, date: CalendarDate) =>
  sql`${employerId} = (select own.employer_id from ${employments} own where own.employee_id = ${employees.id}
    order by own.hired_on > ${date}, abs(datediff(own.hired_on, ${date})) limit 1)`;

export const employeesMatching = (filters: Omit<ChosenPeople, 'count'>, context: Context) => [
  matching(filters.search, [...employeeSearchColumns, employees.email, employees.department, employees.position]),
  filters.payGroupId ? and(eq(employees.payGroupId, filters.payGroupId), inReach(context, SEES_PAY)) : undefined,
  filters.payMethod && and(eq(employees.payMethod, filters.payMethod), inReach(context, SEES_PAY)),
  equalsIfGiven(employees.department, filters.department),
  equalsIfGiven(employees.supervisorId, filters.supervisorId),
  equalsIfGiven(employees.employmentStatus, filters.employmentStatus),
  equalsIfGiven(employees.faceEnrolled, filters.faceEnrolled),
  filters.officeId ? has(employeeOffices.employeeId, eq(employeeOffices.officeId, filters.officeId)) : undefined,
  filters.employerId ? worksFor(filters.employerId, today(context)) : undefined,
  filters.needs && withoutIndex(and(isWorker(context), hasNeed(context, filters.needs))),
  filters.only && inArray(employees.id, filters.only),
  filters.except && notInArray(employees.id, filters.except),
];
