import { and, eq, gte, lte } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn, lastDayEmployed } from '@/server/db/schema/employments';
import { standIns, type StoredRequest } from '@/server/db/schema/requests';
import { hasLeft } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { listedColumns } from '@/server/features/schedules/people';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import type { Availability } from '@/server/rules/requests/decision';
import { type Context, today } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import type { DateRange } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';

/** What requests need to know of someone, which leaves out their pay and government numbers. */
const personColumns = {
  ...listedColumns,
  email: employees.email,
  supervisorId: employees.supervisorId,
  archived: employees.archived,
  separatedOn: lastDayEmployed,
};

const named = (ids: (string | null)[]) => [...new Set(ids)].filter((id) => id !== null);

export const standsInToday = (context: Context) =>
  and(lte(standIns.dateFrom, today(context)), gte(standIns.dateTo, today(context)));

export const awayDuring = (approverId: string, { start, end }: DateRange) =>
  and(eq(standIns.employeeId, approverId), lte(standIns.dateFrom, end), gte(standIns.dateTo, start));

/** Who is away today, with their stand-in. One who has left or is away too counts as none: nothing is passed on twice. */
export async function loadAbsences(context: Context) {
  const rows = await context.db
    .select({ id: standIns.employeeId, standInId: employees.id })
    .from(standIns)
    .leftJoin(employees, and(eq(employees.id, standIns.standInId), isActiveOn(today(context))))
    .where(standsInToday(context));
  const away = byId(rows);
  return new Map(rows.map(({ id, standInId }) => [id, standInId && !away.has(standInId) ? standInId : null]));
}

export const withStandIns = (ids: (string | null)[], absences: Availability['absences']) =>
  named(named(ids).flatMap((id) => [id, absences.get(id) ?? null]));

/** These people, and whoever stands in for one of them today. */
export async function loadPeople(context: Context, ids: (string | null)[]) {
  const absences = await loadAbsences(context);
  const rows = await context.db
    .select(personColumns)
    .from(employees)
    .where(isAmong(employees.id, withStandIns(ids, absences)));
  const people = byId(
    rows.map((person) => ({ ...person, active: !person.archived && !hasLeft(person, today(context)) })),
  );
  return {
    get: (id: string) => people.get(id)!,
    canAct: (id: string) => people.get(id)?.active ?? false,
    absences,
  };
}
export type People = Awaited<ReturnType<typeof loadPeople>>;

export const partiesTo = ({ employeeId, colleagueId, t1ApproverId, t2ApproverId }: StoredRequest) => [
  employeeId,
  colleagueId,
  t1ApproverId,
  t2ApproverId,
];

/** Gives the test of whom staff may name as an approver: themselves, and those in their reach. */
export async function nameableAmong(context: Context, ids: (string | null)[]) {
  const isReached = await reachedAmong(context, named(ids), 'leave');
  return (id: string) => id === context.caller.id || isReached(id);
}

/** Refuses, on its field, an approver who could never act for this employee. Those `alreadyNamed` may be out of reach. */
export async function refuseUnfitApprovers(
  context: Context,
  employeeId: string | null,
  approvers: Record<string, string | null>,
  alreadyNamed: (string | null)[] = [],
) {
  const { canAct } = await loadPeople(context, Object.values(approvers));
  const isNameable = await nameableAmong(context, Object.values(approvers));
  for (const [field, id] of Object.entries(approvers)) {
    if (!id) continue;
    if (!isNameable(id) && !alreadyNamed.includes(id)) throw invalid({ [field]: NO_LONGER_EXISTS });
    if (id === employeeId) throw invalid({ [field]: 'Nobody can approve their own request. Choose someone else.' });
    if (!canAct(id)) throw invalid({ [field]: 'This person no longer works here. Choose someone else.' });
  }
}

export const markAsApprovers = (db: Db, ids: (string | null)[]) =>
  reviseEmployees(db, named(ids), { isApprover: true }, eq(employees.isApprover, false));
