import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Employee } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { approvalChains, isLive, requests } from '@/server/db/schema/requests';
import { findEmployee, hasLeft } from '@/server/features/employees/lookup';
import { costLeave } from '@/server/features/leave/cost';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { refuseMissingReferences } from '@/server/http/references';
import { approversFor } from '@/server/rules/requests/approvers';
import { claimSameTime } from '@/server/rules/requests/overlap';
import { settleDays, settleTimes } from '@/server/rules/requests/settle-times';
import { atomically, type Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { readOwnPhoto } from '@/server/services/media-store';
import type { RequestFields, RequestType } from '@/shared/api/requests';
import { minuteOf } from '@/shared/company-time';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { describeWhen } from '@/shared/request-wording';
import { recordEvent } from './events';
import { findRequest } from './lookup';
import { loadOtherAdministrators, loadPeople } from './people';

/** Keeps only the fields that the type uses. */
function claimOf({
  type,
  dateFrom,
  dateTo,
  timeFrom,
  timeTo,
  dayFrom,
  dayTo,
  dates,
  leaveTypeId,
  half,
}: RequestFields) {
  const particulars =
    type === 'leave'
      ? { leaveTypeId, half, timeFrom: null, timeTo: null }
      : { leaveTypeId: null, half: null, timeFrom, timeTo };
  return { type, dateFrom, dateTo: dateTo ?? dateFrom, dayFrom, dayTo, dates, ...particulars };
}
type Claim = ReturnType<typeof claimOf>;

/** Settles what the claim's times mean, and refuses those that are impossible. */
async function settleClaim({ db, clock }: Context, employee: Employee, claim: Claim) {
  if (claim.dateTo < employee.hiredOn)
    throw invalid({ dateFrom: `This is before the hire date, ${formatDate(employee.hiredOn)}.` });
  if (hasLeft(employee, claim.dateFrom)) throw invalid({ dateFrom: 'This is after the last day of employment.' });

  const now = minuteOf(clock.now());
  const [attendance] = await loadAttendance(db, [employee], { start: claim.dateFrom, end: claim.dateTo }, now);
  const { days } = attendance!;
  if (claim.type === 'missed_punch' && days[0]) {
    const { from = 0, to = 0 } = settleTimes(claim, days[0]);
    if (Math.max(from, to) > now)
      throw invalid({ [from > now ? 'timeFrom' : 'timeTo']: 'This time has not come yet.' });
  }
  const settled = {
    ...claim,
    days: settleDays(claim, days),
  };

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
  const clash = live.find((other) => days.some(({ plan }) => claimSameTime(settled, other, plan)));
  if (clash) throw invalid({ dateFrom: `This overlaps a request for ${describeWhen(clash)}.` });
  return settled;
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
    const settled = await settleClaim(context, employee, claim);
    await refuseUncoveredLeave(context, employee, claim, 'filing');

    const routing = approved
      ? { status: 'approved' as const, t1ApproverId: filerId }
      : await routeToApprovers(context, employeeId, claim.type);
    const id = newId();
    await db.insert(requests).values({
      ...settled,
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
