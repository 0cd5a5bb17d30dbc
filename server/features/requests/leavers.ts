import { and, isNotNull } from 'drizzle-orm';
import { isPending, requests } from '@/server/db/schema/requests';
import { namedTier } from '@/server/rules/requests/decision';
import { atomically, type Context } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { moveOn } from './decide';
import { lockRequest } from './lookup';
import { tellHolders } from './notices';
import { loadPeople, partiesTo } from './people';
import { lacksApprover, namedApproverId } from './queue';

/** Taking the leaver's name off the tier records that the administrators have been told. */
async function handToAdministrators(context: Context, id: string) {
  const { request } = await lockRequest(context.db, id);
  const people = await loadPeople(context, partiesTo(request));
  const named = namedTier(request);
  if (!named?.approverId || people.canAct(named.approverId)) return;
  const handed = await moveOn(context, request, named.tier === 1 ? { t1ApproverId: null } : { t2ApproverId: null });
  await tellHolders(context, handed, people);
}

/** An approver's last day passes with no write, so their requests have to be looked for. */
export const handOverFromLeavers = defineJob({
  kind: 'hand-over-from-leavers',
  everySeconds: 600,
  async run(context) {
    const stranded = await context.db
      .select({ id: requests.id })
      .from(requests)
      .where(and(isPending, isNotNull(namedApproverId), lacksApprover(context)));
    for (const { id } of stranded) await atomically(context, (inside) => handToAdministrators(inside, id));
  },
});
