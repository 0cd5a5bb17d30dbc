import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { isLive, requests, type StoredRequest } from '@/server/db/schema/requests';
import { byEmployee } from '@/server/features/employees/terms';
import { type Decider, waitingTiers } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import type { RequestInContext } from '@/shared/api/requests';
import { overlaps, rangeHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import type { People } from './people';
import { onTeamOf } from './team';
import { loadWorkmates } from './workmates';

const MOST_NAMED = 8;

/** Staff see those in their reach. An approver sees their team, and the team of whoever they stand in for. */
async function seenBy(context: Context, reader: Decider, { absences }: People) {
  if (reader.scope === 'admin') return inReach(context, 'leave');
  const covered = [...absences].flatMap(([approverId, standInId]) =>
    standInId === reader.employeeId ? approverId : [],
  );
  return or(...(await Promise.all([reader.employeeId, ...covered].map((id) => onTeamOf(context.db, id)))));
}

/** For each pending leave of someone else's: their workmates who have leave or whole days of official business then. */
export async function loadAlsoAway(context: Context, reader: Decider, rows: StoredRequest[], people: People) {
  const found = new Map<string, RequestInContext['alsoAway']>();
  const leaves = rows.filter(
    (row) => row.type === 'leave' && row.employeeId !== reader.employeeId && waitingTiers(row, people).length,
  );
  if (!leaves.length) return found;

  const { employeeId, type, dateFrom, dateTo, timeFrom, status } = requests;
  const requesterIds = leaves.map((leave) => leave.employeeId);
  const workmates = await loadWorkmates(context, requesterIds, await seenBy(context, reader, people));
  const workmateIds = [...new Set([...workmates.values()].flatMap(idsOf))];
  const { start, end } = rangeHolding(leaves.flatMap((leave) => [leave.dateFrom, leave.dateTo]));
  const isTimeAway = or(eq(type, 'leave'), and(eq(type, 'ob'), isNull(timeFrom)));
  const timeAway = await context.db
    .select({ employeeId, start: dateFrom, end: dateTo, status })
    .from(requests)
    .where(and(isAmong(employeeId, workmateIds), gte(dateTo, start), lte(dateFrom, end), isTimeAway, isLive))
    .orderBy(dateFrom)
    .then(byEmployee);

  for (const leave of leaves) {
    const away = workmates
      .get(leave.employeeId)!
      .flatMap(({ id, name }) =>
        (timeAway.get(id) ?? [])
          .filter((dates) => overlaps(dates, { start: leave.dateFrom, end: leave.dateTo }))
          .map((dates) => ({ name, start: dates.start, end: dates.end, pending: dates.status !== 'approved' })),
      );
    found.set(leave.id, { named: away.slice(0, MOST_NAMED), more: Math.max(0, away.length - MOST_NAMED) });
  }
  return found;
}
