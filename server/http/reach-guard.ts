import { refuseOutOfReach, refuseRunOutOfReach } from '@/server/services/reach';
import { holdsForEveryone } from '@/shared/access';
import type { Route } from '@/shared/contract/route';
import type { RequestContext, Work } from './handler';

/** Checks the person or the run that a route says it is about. */
export async function refuseSubjectOutOfReach({ about }: Route, request: RequestContext) {
  const { id, employeeId = id } = request.input as { id: string; employeeId?: string };
  if (about === 'employee') await refuseOutOfReach(request, employeeId);
  if (about === 'run') await refuseRunOutOfReach(request, id);
}

/** Work that never asked whom a limited caller may see would show or change everyone, so it fails. */
export const heldToReach =
  (route: Route, work: Work): Work =>
  async (context) => {
    const reply = await work(context);
    const { access, needs, hasAskedReach } = context.caller;
    if (route.scope === 'admin' && !route.about && !hasAskedReach && !holdsForEveryone(access, needs))
      throw new Error(`${route.method} ${route.path} never asked for its caller’s reach.`);
    return reply;
  };
