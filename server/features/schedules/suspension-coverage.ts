import { and, type SQL } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { loadPremiums } from '@/server/features/law/tables';
import { planDays } from '@/server/rules/attendance/plan';
import { shiftsLostIn, suspendedShiftsOf } from '@/server/rules/attendance/suspended-shifts';
import { mapInTurns } from '@/server/services/turns';
import type { SuspendedTimes } from '@/shared/api/suspensions';
import { addDays, type CalendarDate, earlierOf, inForceOn } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import { loadScheduleFacts } from './facts';
import { onStaffIn } from './people';

/** Anyone who works at an office has a shift there within this long, so a longer suspension need not be read whole. */
const DAYS_READ = 14;

/** Who has a shift that a suspension takes time from, and which shifts those are. */
export async function coverageOf(db: Db, scope: SuspendedTimes & { officeIds: string[] }, among?: SQL) {
  const { dateFrom, dateTo } = scope;
  // The night shift of the day before can still be running when work stops.
  const range = { start: addDays(dateFrom, -1), end: earlierOf(dateTo, addDays(dateFrom, DAYS_READ - 1)) };
  const people = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(onStaffIn(range), among));
  const suspensions = [{ ...scope, reason: '', paid: false }];
  const lost = [];
  for (const batch of batchesOf(people, BATCH_ROWS)) {
    const scheduled = await loadScheduleFacts(db, batch, range, { withRequests: false });
    lost.push(
      ...(await mapInTurns(scheduled, (facts) => ({
        id: facts.employee.id,
        shifts: shiftsLostIn(planDays({ ...facts, suspensions }, range)),
      }))),
    );
  }
  return suspendedShiftsOf(lost);
}

export const paidAfterMinOn = async (db: Db, date: CalendarDate) =>
  inForceOn(await loadPremiums(db), date)!.suspensionPaidAfterMin;
