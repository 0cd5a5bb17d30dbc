import { and, eq, inArray, isNotNull, isNull, not, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employeeOffices, employees } from '@/server/db/schema/employees';
import { approvalChains as chains } from '@/server/db/schema/requests';
import type { ReportingLine } from '@/server/features/employees/supervisors';
import { approversFor, closestChain } from '@/server/rules/requests/approvers';
import { ownersOf } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import { CHAIN_SCOPES, type ChainAudience, type ChainScope, scopeOf } from '@/shared/api/approval-chains';
import { isScheduleRequest, type RequestType } from '@/shared/api/requests';
import { byId, codesOf } from '@/shared/collections';
import { loadHr } from './hr';
import { loadPeople } from './people';

const isHomeOffice = eq(employeeOffices.position, 0);

export const OF_SCOPE: Record<ChainScope, SQL | undefined> = {
  employee: isNotNull(chains.employeeId),
  department: isNotNull(chains.department),
  office: isNotNull(chains.officeId),
  company: and(isNull(chains.employeeId), isNull(chains.department), isNull(chains.officeId)),
};

const basedAt = (db: Db, office: SQL) =>
  inArray(
    employees.id,
    db.select({ id: employeeOffices.employeeId }).from(employeeOffices).where(and(isHomeOffice, office)),
  );

/** The employees whom a chain is for, whether or not they have a closer one. */
export function inAudience(db: Db, { employeeId, department, officeId }: ChainAudience) {
  if (employeeId) return eq(employees.id, employeeId);
  if (department) return eq(employees.department, department);
  return officeId ? basedAt(db, eq(employeeOffices.officeId, officeId)) : undefined;
}

/** The employees who have a current chain of this scope among `which`. The company's is taken to exist. */
function haveChain(db: Db, scope: ChainScope, which: SQL | undefined) {
  const where = and(eq(chains.archived, false), OF_SCOPE[scope], which);
  const listed = (field: keyof ChainAudience) => db.select({ value: chains[field] }).from(chains).where(where);
  if (scope === 'employee') return inArray(employees.id, listed('employeeId'));
  if (scope === 'department') return sql`(${inArray(employees.department, listed('department'))} is true)`;
  return scope === 'office' ? basedAt(db, inArray(employeeOffices.officeId, listed('officeId'))) : sql`true`;
}

export function haveCloserChain(db: Db, scope: ChainScope, type: RequestType) {
  const scopes = codesOf(CHAIN_SCOPES);
  const closer = scopes.slice(0, scopes.indexOf(scope));
  return or(sql`false`, ...closer.map((each) => haveChain(db, each, eq(chains.requestType, type))))!;
}

/** The employees who have some type of request governed by one of these chains: `closestChain` as a condition. */
export async function governedBy(db: Db, which: SQL | undefined) {
  const found = await db
    .select()
    .from(chains)
    .where(and(eq(chains.archived, false), which));
  const kinds = new Map(found.map((chain) => [`${scopeOf(chain)} ${chain.requestType}`, chain]));
  const governed = [...kinds.values()].map((chain) =>
    and(
      haveChain(db, scopeOf(chain), and(eq(chains.requestType, chain.requestType), which)),
      not(haveCloserChain(db, scopeOf(chain), chain.requestType)),
    ),
  );
  return or(sql`false`, ...governed);
}

/** Everyone who could approve for these requesters: their two superiors, and those whom chains name. */
export async function loadApprovers(context: Context, requesters: ReportingLine[], namedIds: (string | null)[]) {
  const supervisorIds = [...new Set(requesters.flatMap(({ supervisorId }) => supervisorId ?? []))];
  const supervisors = supervisorIds.map((await loadPeople(context, supervisorIds)).get);
  const lines = byId<ReportingLine>([...requesters, ...supervisors]);
  const nextUp = supervisors.map(({ supervisorId }) => supervisorId);
  return {
    ...(await loadPeople(context, [...supervisorIds, ...nextUp, ...namedIds])),
    supervisorOf: (id: string) => lines.get(id)?.supervisorId ?? null,
  };
}

/** Where each type of request would go if the employee filed it now. With no approvers it goes to HR, if `hasHr`. */
export async function loadRouting(context: Context, employee: Employee) {
  const { db } = context;
  const { id, department, supervisorId } = employee;
  const home = db
    .select({ id: employeeOffices.officeId })
    .from(employeeOffices)
    .where(and(eq(employeeOffices.employeeId, id), isHomeOffice));
  const forTheirGroups = or(
    department ? eq(chains.department, department) : undefined,
    inArray(chains.officeId, home),
    OF_SCOPE.company,
  );
  const theirs = await db
    .select()
    .from(chains)
    .where(
      and(eq(chains.archived, false), or(eq(chains.employeeId, id), and(isNull(chains.employeeId), forTheirGroups))),
    );
  const people = await loadApprovers(
    context,
    [employee],
    theirs.flatMap((chain) => [chain.tier1ApproverId, chain.tier2ApproverId]),
  );

  const chainOf = (type: RequestType) => closestChain(theirs.filter(({ requestType }) => requestType === type));

  return async (type: RequestType, colleagueId?: string | null) => {
    const owners = ownersOf({ employeeId: id, colleagueId });
    const canAct = (approverId: string) => approverId !== colleagueId && people.canAct(approverId);
    // Whoever decides someone's overtime also decides their hours, unless the company says otherwise.
    const chain = chainOf(type) ?? (isScheduleRequest({ type }) ? chainOf('ot') : undefined);
    const ids = chain ? approversFor(id, chain, { ...people, canAct }) : [];
    const hasHr = !ids.length && (await loadHr(context, owners))(...owners).length > 0;
    // The only administrator has no HR above them, but may have a supervisor.
    if (!ids.length && !hasHr && supervisorId && canAct(supervisorId)) ids.push(supervisorId);
    return { scope: chain ? scopeOf(chain) : null, approvers: ids.map(people.get), hasHr };
  };
}
