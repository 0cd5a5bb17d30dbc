import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Employee } from '@/server/db/schema/employees';
import { media } from '@/server/db/schema/media';
import { requests } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { announcedOnly } from '@/server/services/announced-only';
import { atomically, type Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { readOwnPhoto } from '@/server/services/media-store';
import type { RequestFields, RequestType } from '@/shared/api/requests';
import { idsOf } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import { examineClaim } from './claim';
import { recordEvent } from './events';
import { findRequest } from './lookup';
import { loadRouting } from './routing';

async function routeToApprovers(context: Context, employee: Employee, type: RequestType) {
  const routeOf = await loadRouting(context, employee);
  const { approvers, hasHr } = await routeOf(type);
  const [t1ApproverId = null, t2ApproverId = null] = idsOf(approvers);
  if (!t1ApproverId && !hasHr)
    throw conflict(
      'no_approver',
      'Nobody else can approve this. An approver must be named first, in an approval chain or under Reports to.',
    );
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
    const { attachmentUrl: attachmentId, reason } = fields;
    if (approved && filerId === employeeId) throw invalid({ approved: 'You can’t approve your own request.' });
    if (attachmentId) {
      await readOwnPhoto(db, { id: attachmentId, ownerId: filerId, purpose: 'attachment' }, 'attachmentUrl');
      // It is the employee's data, whoever uploaded it.
      await db.update(media).set({ ownerId: employeeId }).where(eq(media.id, attachmentId));
    }
    const asFilerKnows = filerId === employeeId ? announcedOnly(context) : context;
    const { request: claim, refusal } = await examineClaim(asFilerKnows, employee, fields);
    if (refusal) throw invalid(refusal);

    const routing = approved
      ? { status: 'approved' as const, t1ApproverId: filerId }
      : await routeToApprovers(context, employee, claim.type);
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
