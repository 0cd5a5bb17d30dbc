import { and } from 'drizzle-orm';
import type { z } from 'zod';
import { chosenGroup, cutoffOfGroup, loadReachedGroups } from '@/server/features/attendance/grid';
import { namesById } from '@/server/features/employees/lookup';
import { postedThroughOf } from '@/server/features/pay-groups/periods';
import { matchingPeople, pageOfPeople } from '@/server/features/schedules/people';
import { type Context, today } from '@/server/services/context';
import { inReach, refuseOutOfReach } from '@/server/services/reach';
import type { sheetQuery } from '@/shared/api/timesheets';
import { addDays, earlierOf } from '@/shared/calendar';
import { notFound } from '@/shared/contract/api-error';

/** One cutoff, with a page of its people by name. */
export async function readSheetPage(context: Context, query: z.output<typeof sheetQuery>) {
  const { db } = context;
  const groups = await loadReachedGroups(context);
  const group = chosenGroup(groups, query.payGroupId);
  const postedThrough = group && (await postedThroughOf(db, group));
  const firstOpenDay = postedThrough && earlierOf(addDays(postedThrough, 1), today(context));
  const { cutoff, members } = cutoffOfGroup(context, group, query.period ?? firstOpenDay);
  return {
    ...cutoff,
    ...(await pageOfPeople(db, and(members, inReach(context), matchingPeople(db, query)), query)),
    posted: postedThrough !== undefined && cutoff.end <= postedThrough,
    payGroupId: group?.id ?? null,
    payGroups: groups.filter(({ archived }) => !archived),
  };
}

/** The names of the people whom some entries are about, who must all be in reach. */
export async function findPeopleOf(context: Context, entries: { employeeId: string }[]) {
  const ids = [...new Set(entries.map(({ employeeId }) => employeeId))];
  await refuseOutOfReach(context, ids);
  const names = await namesById(context.db, ids);
  if (names.size < ids.length) throw notFound('employee');
  return { ids, names };
}
