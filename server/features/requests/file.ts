import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Employee } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { approvalChains, isLive, requests } from '@/server/db/schema/requests';
import { findEmployee, hasLeft } from '@/server/features/employees/lookup';
import { costLeave } from '@/server/features/leave/cost';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { refuseMissingReferences } from '@/server/http/references';
import { planDays, requestMinutes } from '@/server/rules/attendance/plan';
import { approversFor } from '@/server/rules/requests/approvers';
import { claimSameTime } from '@/server/rules/requests/overlap';
import { atomically, type Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { readOwnPhoto } from '@/server/services/media-store';
import type { RequestFields, RequestType } from '@/shared/api/requests';
import { minuteAt, minuteOf } from '@/shared/company-time';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { describeWhen } from '@/shared/request-wording';
import { recordEvent } from './events';
import { findRequest } from './lookup';
import { loadOtherAdministrators, loadPeople } from './people';

/** Keeps only the fields that the type uses. */
function claimOf({ type, dateFrom, dateTo, timeFrom, timeTo, leaveTypeId, half }: RequestFields) {
  const particulars =
    type === 'leave'
      ? { leaveTypeId, half, timeFrom: null, timeTo: null }
      : { leaveTypeId: null, half: null, timeFrom, timeTo };
  return { type, dateFrom, dateTo: dateTo ?? dateFrom, ...particulars };
}
type Claim = ReturnType<typeof claimOf>;

async function refuseImpossibleTime({ db, clock }: Context, employee: Employee, claim: Claim) {
  if (claim.dateTo < employee.hiredOn)
    throw invalid({ dateFrom: `This is before the hire date, ${formatDate(employee.hiredOn)}.` });
  if (hasLeft(employee, claim.dateFrom)) throw invalid({ dateFrom: 'This is after the last day of employment.' });

  const firstDay = { start: claim.dateFrom, end: claim.dateFrom };
  const [plan] = (await loadScheduleFacts(db, [employee], firstDay)).flatMap((facts) => planDays(facts, firstDay));
  const opens = plan?.opens ?? minuteAt(claim.dateFrom, '00:00');
  if (claim.type === 'missed_punch') {
    const { from = 0, to = 0 } = requestMinutes(claim, opens);
    const now = minuteOf(clock.now());
    if (Math.max(from, to) > now)
      throw invalid({ [from > now ? 'timeFrom' : 'timeTo']: 'This time has not come yet.' });
  }

  const live = await db
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, employee.id),
        eq(requests.type, claim.type),
        isLive,
        gte(requests.dateTo, claim.dateFrom),
        lte(requests.dateFrom, claim.dateTo),
      ),
    );
  const clash = live.find((other) => claimSameTime(claim, other, opens));
  if (clash) throw invalid({ dateFrom: `This overlaps a request for ${describeWhen(clash)}.` });
}

export async function refuseUncoveredLeave(
  context: Context,
  employee: Employee,
  { leaveTypeId, ...span }: Pick<Claim, 'leaveTypeId' | 'dateFrom' | 'dateTo' | 'half'>,
  step: 'filing' | 'approval',
) {
  const refusal = leaveTypeId && (await costLeave(context, employee, { ...span, leaveTypeId }, step)).refusal;
  if (refusal) throw invalid(refusal);
}

async function routeToApprovers(context: Context, employeeId: string, type: RequestType) {
  const chains = await context.db
    .select()
    .from(approvalChains)
    .where(
      and(
        eq(approvalChains.requestType, type),
        eq(approvalChains.archived, false),
        or(eq(approvalChains.employeeId, employeeId), isNull(approvalChains.employeeId)),
      ),
    );
  const { canAct } = await loadPeople(
    context,
    chains.flatMap((chain) => [chain.tier1ApproverId, chain.tier2ApproverId]),
  );
  const [t1ApproverId = null, t2ApproverId = null] = approversFor(employeeId, chains, canAct);
  if (!t1ApproverId && !(await loadOtherAdministrators(context, employeeId)).length)
    throw conflict('no_approver', 'Nobody else can approve this. An approver must be named first.');
  return { status: 'pending_t1' as const, t1ApproverId, t2ApproverId };
}

/** `filerId` is the employee, or an administrator, who can also file it as `approved`. */
export const fileRequest = (
  outer: Context,
  filerId: string,
  { employeeId, approved, ...fields }: RequestFields & { employeeId: string; approved?: boolean },
) =>
  atomically(outer, async (context) => {
    const { db, clock } = context;
    const employee = await findEmployee(db, employeeId, { lock: true });
    const claim = claimOf(fields);
    const { attachmentUrl: attachmentId, reason } = fields;
    if (approved && filerId === employeeId) throw invalid({ approved: 'You can’t approve your own request.' });
    if (attachmentId) {
      await readOwnPhoto(db, { id: attachmentId, ownerId: filerId, purpose: 'attachment' }, 'attachmentUrl');
      // It is the employee's data, whoever uploaded it.
      await db.update(media).set({ ownerId: employeeId }).where(eq(media.id, attachmentId));
    }
    await refuseMissingReferences(db, requests, claim);
    await refuseImpossibleTime(context, employee, claim);
    await refuseUncoveredLeave(context, employee, claim, 'filing');

    const routing = approved
      ? { status: 'approved' as const, t1ApproverId: filerId }
      : await routeToApprovers(context, employeeId, claim.type);
    const id = newId();
    await db.insert(requests).values({
      ...claim,
      ...routing,
      id,
      employeeId,
      reason,
      attachmentId,
      filedAt: clock.now(),
      updatedAt: clock.now(),
    });
    const request = await findRequest(db, id);
    await recordEvent(context, request, { kind: 'filed', actorId: filerId });
    if (approved) {
      await recordEvent(context, request, { kind: 'approved', actorId: filerId });
      await markFactsChanged(db, [employeeId], claim.dateFrom);
    }
    return { employee, after: request };
  });
