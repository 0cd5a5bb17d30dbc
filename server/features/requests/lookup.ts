import { and, eq, inArray, ne, notExists, or, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees, isActiveOn } from '@/server/db/schema/employees';
import { isPending, requests, type StoredRequest } from '@/server/db/schema/requests';
import { findEmployee, hasLeft } from '@/server/features/employees/lookup';
import { listedColumns } from '@/server/features/schedules/people';
import type { Decider } from '@/server/rules/requests/decision';
import { type Context, today } from '@/server/services/context';
import { byId } from '@/shared/collections';
import { notFound } from '@/shared/contract/api-error';

export async function findRequest(db: Db, id: string): Promise<StoredRequest> {
  const [request] = await db.select().from(requests).where(eq(requests.id, id));
  if (!request) throw notFound('request');
  return request;
}

/** Changes to one person's requests take turns, and each sees the last one's result. */
export async function lockRequest(db: Db, id: string) {
  const employee = await findEmployee(db, (await findRequest(db, id)).employeeId, { lock: true });
  return { employee, request: await findRequest(db, id) };
}

/** What requests need to know of someone, which leaves out their pay and government numbers. */
const personColumns = { ...listedColumns, email: employees.email, archived: employees.archived };

export async function loadPeople(context: Context, ids: (string | null)[]) {
  const wanted = [...new Set(ids)].filter((id) => id !== null);
  const rows = await context.db.select(personColumns).from(employees).where(inArray(employees.id, wanted));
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

export const markAsApprovers = (db: Db, ids: (string | null)[]) =>
  db
    .update(employees)
    .set({ isApprover: true, version: sql`${employees.version} + 1` })
    .where(
      and(
        inArray(
          employees.id,
          ids.filter((id) => id !== null),
        ),
        eq(employees.isApprover, false),
      ),
    );

/** Whom a pending request's waiting tier names. */
export const namedApproverId = sql`if(${requests.status} = 'pending_t1', ${requests.t1ApproverId}, ${requests.t2ApproverId})`;

export const lacksApprover = (context: Context) =>
  notExists(
    context.db
      .select({ id: employees.id })
      .from(employees)
      .where(and(eq(employees.id, namedApproverId), isActiveOn(today(context)))),
  );

/** The requests that this person can decide now: `waitingTiers` as a condition. */
export function inQueueOf(context: Context, { employeeId, scope }: Decider) {
  const byName = or(
    and(eq(requests.t1ApproverId, employeeId), eq(requests.status, 'pending_t1')),
    and(eq(requests.t2ApproverId, employeeId), eq(requests.status, 'pending_t2')),
  );
  if (scope !== 'admin') return byName;
  return and(isPending, ne(requests.employeeId, employeeId), or(byName, lacksApprover(context)));
}

export const approvesAttachment = async (db: Db, approverId: string, mediaId: string) =>
  (await db.$count(
    requests,
    and(
      eq(requests.attachmentId, mediaId),
      or(eq(requests.t1ApproverId, approverId), eq(requests.t2ApproverId, approverId)),
    ),
  )) > 0;
