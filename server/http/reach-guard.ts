import { eq } from 'drizzle-orm';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { refuseOutOfReach, refuseRunOutOfReach } from '@/server/services/reach';
import { holdsForEveryone } from '@/shared/access';
import { isWrite, type Route } from '@/shared/contract/route';
import type { RequestContext, Work } from './handler';

/** Checks the person or the run that a route says it is about. */
export async function refuseSubjectOutOfReach({ about }: Route, request: RequestContext) {
  const { id, employeeId = id } = request.input as { id: string; employeeId?: string };
  if (about === 'employee') await refuseOutOfReach(request, employeeId);
  if (about === 'run') await refuseRunOutOfReach(request, id);
}

/** Files a write's audit entry under its run's pay group. That is read first, since the write may delete the run. */
async function loggingUnderRun(context: RequestContext): Promise<RequestContext> {
  const [run] = await context.db
    .select({ payGroupId: payPeriods.payGroupId })
    .from(payPeriods)
    .where(eq(payPeriods.id, (context.input as { id: string }).id));
  context.audit({ ...run });
  return { ...context, audit: (change) => context.audit({ ...run, ...change }) };
}

/** Work that never asked whom a limited caller may see would show or change everyone, so it fails. */
export const heldToReach =
  (route: Route, work: Work): Work =>
  async (context) => {
    const reply = await work(route.about === 'run' && isWrite(route) ? await loggingUnderRun(context) : context);
    const { access, needs, hasAskedReach } = context.caller;
    if (route.scope === 'admin' && !route.about && !hasAskedReach && !holdsForEveryone(access, needs))
      throw new Error(`${route.method} ${route.path} never asked for its caller’s reach.`);
    return reply;
  };
