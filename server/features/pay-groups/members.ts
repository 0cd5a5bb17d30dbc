import { and, gte, isNull, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employments, inPayGroupDuring } from '@/server/db/schema/employments';
import type { PayGroup } from '@/server/db/schema/pay-groups';
import { markPayChanged } from '@/server/services/fact-changes';
import { addDays, ALL_TIME, type CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { postedThroughOf } from './periods';

/** The people whom a group has still to pay. */
export async function unpaidMembersOf(db: Db, group: PayGroup) {
  const open = { start: addDays(await postedThroughOf(db, group), 1), end: ALL_TIME.end };
  const { employeeId: id, separatedOn } = employments;
  return idsOf(
    await db
      .selectDistinct({ id })
      .from(employments)
      .where(and(inPayGroupDuring(group.id, open), or(isNull(separatedOn), gte(separatedOn, open.start)))),
  );
}

export const markGroupChanged = async (db: Db, group: PayGroup, from?: CalendarDate) =>
  markPayChanged(db, await unpaidMembersOf(db, group), from);
