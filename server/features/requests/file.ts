import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Employee } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { announcedOnly } from '@/server/services/announced-only';
import { atomically, type Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { readOwnPhoto } from '@/server/services/media-store';
import type { RequestFields } from '@/shared/api/requests';
import { idsOf } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { examineClaim } from './claim';
import { recordEvent } from './events';
import { findRequest } from './lookup';
import { loadRouting } from './routing';

type Particulars = Pick<StoredRequest, 'type' | 'dateFrom' | 'dateTo'> & Partial<StoredRequest>;

export async function routeToApprovers(context: Context, employee: Employee, { type, colleagueId }: Particulars) {
  const routeOf = await loadRouting(context, employee);
  const { approvers, hasHr } = await routeOf(type, colleagueId);
  const [t1ApproverId = null, t2ApproverId = null] = idsOf(approvers);
  if (!t1ApproverId && !hasHr)
    throw conflict(
      'no_approver',
      translatable(
        'Nobody else can approve this. An approver must be named first, in an approval chain or under Reports to.',
      ),
    );
  return { status: 'pending_t1' as const, t1ApproverId, t2ApproverId };
}

/** `filerId` is the employee, or an administrator, who can also file it as `approved`. */
interface Filing extends Pick<RequestFields, 'reason' | 'attachmentUrl'> {
  filerId: string;
  employee: Employee;
  approved?: boolean;
  /** An approver files it for one of their team, which gives their own tier. The caller tells whoever it goes on to. */
  byApprover?: boolean;
}

async function firstStanding(context: Context, filing: Filing, particulars: Particulars) {
  const { filerId, employee, approved, byApprover } = filing;
  if (approved) return { status: 'approved' as const, t1ApproverId: filerId };
  // This refuses a swap that nobody could approve before the colleague is troubled with it.
  const routing = await routeToApprovers(context, employee, particulars);
  if (particulars.colleagueId) return { status: 'pending_colleague' as const };
  const approverIds = [routing.t1ApproverId, routing.t2ApproverId];
  if (!byApprover || !approverIds.includes(filerId)) return routing;
  const t2ApproverId = approverIds.find((id) => id !== filerId);
  return {
    status: t2ApproverId ? ('pending_t2' as const) : ('approved' as const),
    t1ApproverId: filerId,
    t2ApproverId,
  };
}

/** A refusal must not tell someone of a change that HR has only planned. */
export const asFilerKnows = (context: Context, filerId: string, employee: Employee) =>
  filerId === employee.id ? announcedOnly(context) : context;

/** Stores a request of any type and sends it up its chain. The caller has locked the employee and checked what it asks. */
export async function submitRequest(context: Context, filing: Filing, particulars: Particulars) {
  const { db, clock } = context;
  const { filerId, employee, approved, reason, attachmentUrl: attachmentId } = filing;
  if (approved && filerId === employee.id)
    throw invalid({ approved: translatable('You can’t approve your own request.') });
  if (attachmentId) {
    await readOwnPhoto(db, { id: attachmentId, ownerId: filerId, purpose: 'attachment' }, 'attachmentUrl');
    // It is the employee's data, whoever uploaded it.
    await db.update(media).set({ ownerId: employee.id }).where(eq(media.id, attachmentId));
  }
  const routing = await firstStanding(context, filing, particulars);
  const id = newId();
  await db.insert(requests).values({
    ...particulars,
    ...routing,
    id,
    employeeId: employee.id,
    reason,
    attachmentId,
    filedAt: clock.now(),
    updatedAt: clock.now(),
  });
  const request = await findRequest(db, id);
  const telling = { inDigest: filing.byApprover };
  await recordEvent(context, request, { kind: 'filed', actorId: filerId }, telling);
  if (request.status === 'approved' || request.status === 'pending_t2')
    await recordEvent(context, request, { kind: 'approved', tier: approved ? null : 1, actorId: filerId }, telling);
  return { employee, after: request };
}

/** Files overtime, leave, official business or a missed punch. */
export const fileRequest = (
  outer: Context,
  filerId: string,
  { employeeId, ...fields }: RequestFields & { employeeId: string; approved?: boolean },
) =>
  atomically(outer, async (context) => {
    const employee = await findEmployee(context.db, employeeId, { lock: true });
    const { request: claim, refusal } = await examineClaim(asFilerKnows(context, filerId, employee), employee, fields);
    if (refusal) throw invalid(refusal);
    const filed = await submitRequest(context, { filerId, employee, ...fields }, claim);
    if (fields.approved) await markFactsChanged(context.db, [employeeId], claim.dateFrom);
    return filed;
  });
