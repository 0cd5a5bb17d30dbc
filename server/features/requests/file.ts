import { and, eq, gte, inArray, isNull, lte, ne, notInArray, or } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { approvalChains, requests } from '@/server/db/schema/requests';
import { findEmployee, isActiveOn } from '@/server/features/employees/lookup';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { refuseMissingReferences } from '@/server/http/references';
import { planDays } from '@/server/rules/attendance/plan';
import { approversFor } from '@/server/rules/requests/approvers';
import { claimSameTime } from '@/server/rules/requests/overlap';
import { atomically, type Context, today } from '@/server/services/context';
import { readOwnPhoto } from '@/server/services/media-store';
import type { RequestFields, RequestType } from '@/shared/api/requests';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { findRequest } from './lookup';

/** Keeps only the fields that the type uses. */
function claimOf({ type, dateFrom, dateTo, timeFrom, timeTo, leaveTypeId, half }: RequestFields) {
  const particulars =
    type === 'leave'
      ? { leaveTypeId, half, timeFrom: null, timeTo: null }
      : { leaveTypeId: null, half: null, timeFrom, timeTo };
  return { type, dateFrom, dateTo: dateTo ?? dateFrom, ...particulars };
}

async function refuseOverlap(db: Db, employee: Employee, claim: ReturnType<typeof claimOf>) {
  const live = await db
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, employee.id),
        eq(requests.type, claim.type),
        notInArray(requests.status, ['rejected', 'cancelled']),
        gte(requests.dateTo, claim.dateFrom),
        lte(requests.dateFrom, claim.dateTo),
      ),
    );
  if (!live.length) return;
  const firstDay = { start: claim.dateFrom, end: claim.dateFrom };
  const [plan] = (await loadScheduleFacts(db, [employee], firstDay)).flatMap((facts) => planDays(facts, firstDay));
  const clash = live.find((other) => claimSameTime(claim, other, plan?.opens ?? 0));
  if (clash)
    throw invalid({
      dateFrom: `This overlaps a request for ${formatRange({ start: clash.dateFrom, end: clash.dateTo })}.`,
    });
}

async function chooseApprovers(context: Context, employeeId: string, type: RequestType) {
  const { db } = context;
  const active = isActiveOn(today(context));
  const chains = await db
    .select()
    .from(approvalChains)
    .where(
      and(
        eq(approvalChains.requestType, type),
        eq(approvalChains.archived, false),
        or(eq(approvalChains.employeeId, employeeId), isNull(approvalChains.employeeId)),
      ),
    );
  const named = chains.flatMap((chain) => [chain.tier1ApproverId, chain.tier2ApproverId ?? chain.tier1ApproverId]);
  const able = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(inArray(employees.id, named), active));
  const [t1ApproverId = null, t2ApproverId = null] = approversFor(employeeId, chains, (approverId) =>
    able.some(({ id }) => id === approverId),
  );
  if (
    !t1ApproverId &&
    !(await db.$count(employees, and(eq(employees.role, 'admin'), ne(employees.id, employeeId), active)))
  ) {
    throw conflict('no_approver', 'Nobody else can approve this. An approver must be named first.');
  }
  return { t1ApproverId, t2ApproverId };
}

export const fileRequest = (outer: Context, employeeId: string, fields: RequestFields) =>
  atomically(outer, async (context) => {
    const { db, clock } = context;
    const employee = await findEmployee(db, employeeId, { lock: true });
    const claim = claimOf(fields);
    const { attachmentUrl: attachmentId, reason } = fields;
    if (attachmentId)
      await readOwnPhoto(db, { id: attachmentId, ownerId: employeeId, purpose: 'attachment' }, 'attachmentUrl');
    await refuseMissingReferences(db, requests, claim);
    await refuseOverlap(db, employee, claim);
    const approvers = await chooseApprovers(context, employeeId, claim.type);
    const id = newId();
    await db.insert(requests).values({
      ...claim,
      ...approvers,
      id,
      employeeId,
      reason,
      attachmentId,
      status: 'pending_t1',
      filedAt: clock.now(),
      updatedAt: clock.now(),
    });
    return findRequest(db, id);
  });
