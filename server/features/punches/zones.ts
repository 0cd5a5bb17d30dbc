import { and, between, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import { findEmployee } from '@/server/features/employees/lookup';
import { officesOf } from '@/server/features/offices/lookup';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { planDays } from '@/server/rules/attendance/plan';
import type { DayPlan } from '@/server/rules/attendance/types';
import type { DateRange } from '@/shared/calendar';
import { DAY_MIN, midnightOf } from '@/shared/company-time';
import type { ZoneWindow } from '@/shared/punch-place';

type Zone = typeof offices.$inferSelect & { windows?: ZoneWindow[] };

/** The whole date, and whatever of the shift's window lies beyond it. A rest day's work can start late and run all night. */
function windowOf({ date, opens, closes, restDay }: DayPlan): ZoneWindow {
  const midnight = midnightOf(date);
  return { opens: Math.min(opens, midnight), closes: Math.max(closes, midnight + (restDay ? 2 : 1) * DAY_MIN) };
}

/** Where someone can clock in: their own offices, and then those that they are only rostered at in a range. */
export async function zonesOf(db: Db, employeeId: string, range: DateRange): Promise<Zone[]> {
  const [own, rostered] = await Promise.all([
    officesOf(db, employeeId),
    db
      .selectDistinct(getTableColumns(offices))
      .from(rosterEntries)
      .innerJoin(offices, eq(offices.id, rosterEntries.officeId))
      .where(
        and(
          eq(rosterEntries.employeeId, employeeId),
          between(rosterEntries.date, range.start, range.end),
          eq(offices.archived, false),
        ),
      ),
  ]);
  const visited = rostered.filter((office) => !own.some(({ id }) => id === office.id));
  if (!visited.length) return own;
  const [facts] = await loadScheduleFacts(db, [await findEmployee(db, employeeId)], range);
  const plans = planDays(facts!, range);
  const windowsAt = (id: string) => plans.filter(({ rosteredOfficeId }) => rosteredOfficeId === id).map(windowOf);
  return [...own, ...visited.map((office) => ({ ...office, windows: windowsAt(office.id) }))];
}
