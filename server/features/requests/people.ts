import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn, lastDayEmployed } from '@/server/db/schema/employments';
import type { StoredRequest } from '@/server/db/schema/requests';
import { hasLeft } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { listedColumns } from '@/server/features/schedules/people';
import { type Context, today } from '@/server/services/context';
import { byId } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';

/** What requests need to know of someone, which leaves out their pay and government numbers. */
const personColumns = {
  ...listedColumns,
  email: employees.email,
  archived: employees.archived,
  separatedOn: lastDayEmployed,
};

const named = (ids: (string | null)[]) => [...new Set(ids)].filter((id) => id !== null);

export async function loadPeople(context: Context, ids: (string | null)[]) {
  const rows = await context.db
    .select(personColumns)
    .from(employees)
    .where(inArray(employees.id, named(ids)));
  const people = byId(
    rows.map((person) => ({ ...person, active: !person.archived && !hasLeft(person, today(context)) })),
  );
  return { get: (id: string) => people.get(id)!, canAct: (id: string) => people.get(id)?.active ?? false };
}
export type People = Awaited<ReturnType<typeof loadPeople>>;

export const partiesTo = ({ employeeId, t1ApproverId, t2ApproverId }: StoredRequest) => [
  employeeId,
  t1ApproverId,
  t2ApproverId,
];

export const loadOtherAdministrators = (context: Context, requesterId: string) =>
  context.db
    .select(personColumns)
    .from(employees)
    .where(and(eq(employees.role, 'admin'), ne(employees.id, requesterId), isActiveOn(today(context))));

/** Refuses, on its field, an approver who could never act for this employee. */
export async function refuseUnfitApprovers(
  context: Context,
  employeeId: string | null,
  approvers: Record<string, string | null>,
) {
  const { canAct } = await loadPeople(context, Object.values(approvers));
  for (const [field, id] of Object.entries(approvers)) {
    if (id && id === employeeId)
      throw invalid({ [field]: 'Nobody can approve their own request. Choose someone else.' });
    if (id && !canAct(id)) throw invalid({ [field]: 'This person no longer works here. Choose someone else.' });
  }
}

export const markAsApprovers = (db: Db, ids: (string | null)[]) =>
  reviseEmployees(db, named(ids), { isApprover: true }, eq(employees.isApprover, false));
