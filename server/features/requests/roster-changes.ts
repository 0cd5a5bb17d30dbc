import { and, eq } from 'drizzle-orm';
import type { StoredRequest } from '@/server/db/schema/requests';
import { requestedDays } from '@/server/db/schema/schedule-requests';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { saveRoster } from '@/server/features/schedules/roster-entries';
import { planDay } from '@/server/rules/attendance/plan';
import { standsAs } from '@/server/rules/requests/schedule-claims';
import { announcedOnly } from '@/server/services/announced-only';
import { type Context, THE_SERVER } from '@/server/services/context';
import { conflict } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { AS_USUAL, peopleOf } from '@/shared/roster/assignments';
import { t } from '@/shared/translate';
import { loadRequestedDays } from './requested-days';
import { asAsked, loadScheduleReviews, rangeOfDays } from './schedule-review';

const daysOf = async ({ db }: Context, request: StoredRequest) =>
  (await loadRequestedDays(db, [request])).get(request.id)!;

/** The chain's approval is the authority, so whoever decides needs no permission to roster. */
const onChainsAuthority = (context: Context) => ({ ...context, caller: THE_SERVER });

/** For an undecided request, before anyone agrees to it or approves it. */
export async function refuseIfOvertaken(context: Context, request: StoredRequest, readerId: string) {
  const obstacle = (await loadScheduleReviews(announcedOnly(context), [request], readerId))(request.id)?.obstacle;
  if (obstacle) throw conflict('schedule_changed', obstacle);
}

export async function rosterAsAsked(context: Context, request: StoredRequest) {
  const { changes } = await saveRoster(onChainsAuthority(context), asAsked(await daysOf(context, request)));
  const { requestId, employeeId, date } = requestedDays;
  for (const day of changes.filter(({ replaced }) => replaced))
    await context.db
      .update(requestedDays)
      .set({ wasRostered: true })
      .where(and(eq(requestId, request.id), eq(employeeId, day.employeeId), eq(date, day.date)));
}

/** All its days go back or none do, since half a swap would put two people on one shift. */
export async function putRosterBack(context: Context, request: StoredRequest) {
  const days = await daysOf(context, request);
  const people = peopleOf(days).map((id) => ({ id }));
  const everyone = await loadScheduleFacts(context.db, people, rangeOfDays(days));
  const entries = days.flatMap(({ employeeId, date, from, to, wasRostered }) => {
    const facts = everyone.find(({ employee }) => employee.id === employeeId)!;
    const plan = planDay(facts, date);
    if (standsAs(plan, to)) return { employeeId, date, ...(wasRostered ? from : AS_USUAL) };
    if (standsAs(plan, from) || !plan?.employed) return [];
    throw conflict('schedule_changed', () =>
      t(
        'The roster for {{date}} has changed since this was approved, so it can’t be put back. Undo the later change first, or set these days on the roster.',
        { date: formatDate(date) },
      ),
    );
  });
  if (entries.length) await saveRoster(onChainsAuthority(context), entries);
}
