import { and, eq, lt } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { payGroups } from '@/server/db/schema/pay-groups';
import { isPending, requests, standIns } from '@/server/db/schema/requests';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { atomically, type Context, today } from '@/server/services/context';
import { defineJob } from '@/server/services/jobs/queue';
import { addDays, laterOf } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { clockAt, instantAt } from '@/shared/company-time';
import { periodHolding } from '@/shared/pay-calendar';
import { sendDigests } from './notices';
import { standsInToday } from './people';
import { waitsFor } from './queue';

/** Three, so that a Monday's cutoff is chased on the Friday. */
const DAYS_BEFORE_CUTOFF = 3;
const NOT_BEFORE = '08:00';

/** Tells stand-ins whose dates have begun of what was already waiting. Give an `id` for only one of them. */
export async function briefStandIns(context: Context, id?: string) {
  const { db } = context;
  const begun = await db
    .select()
    .from(standIns)
    .where(and(standsInToday(context), eq(standIns.briefed, false), equalsIfGiven(standIns.id, id)));
  for (const { employeeId, employeeName } of await withEmployeeNames(db, begun)) {
    const waiting = await db.select().from(requests).where(waitsFor(employeeId));
    await sendDigests(context, waiting, (theirs, queue) => ['requests_while_away', theirs.length, queue, employeeName]);
  }
  await db
    .update(standIns)
    .set({ briefed: true })
    .where(isAmong(standIns.id, idsOf(begun)));
}

/**
 * A request is chased once for each turn, and only if it has waited since before today. So nobody hears more than once
 * a day.
 */
async function chaseBeforeCutoff(context: Context) {
  const { db } = context;
  const isIdle = and(isPending, eq(requests.chased, false), lt(requests.updatedAt, instantAt(today(context))));
  const idle = await db
    .select({ request: requests, group: payGroups })
    .from(requests)
    .innerJoin(employees, eq(employees.id, requests.employeeId))
    .innerJoin(payGroups, eq(payGroups.id, employees.payGroupId))
    .where(isIdle);
  const cutoffs = new Map(idle.map(({ request, group }) => [request, periodHolding(group, request.dateFrom).end]));
  const horizon = addDays(today(context), DAYS_BEFORE_CUTOFF);
  const due = [...cutoffs].filter(([, cutoff]) => cutoff <= horizon).map(([request]) => request);
  await db
    .update(requests)
    .set({ chased: true })
    .where(and(isAmong(requests.id, idsOf(due)), isIdle));
  await sendDigests(context, due, (theirs, queue) => {
    const cutoff = theirs.map((request) => cutoffs.get(request)!).reduce(laterOf);
    return ['requests_before_cutoff', theirs.length, queue, cutoff];
  });
}

export const remindApprovers = defineJob({
  kind: 'remind-approvers',
  everySeconds: 600,
  async run(context) {
    if (clockAt(context.clock.now()) < NOT_BEFORE) return;
    await atomically(context, briefStandIns);
    await atomically(context, chaseBeforeCutoff);
  },
});
