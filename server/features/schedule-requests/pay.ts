import { findEmployee } from '@/server/features/employees/lookup';
import { priceChange } from '@/server/features/payroll/request-pay';
import { asAsked, rangeOfDays } from '@/server/features/requests/schedule-review';
import { loadShifts } from '@/server/features/schedules/facts';
import { asScheduled } from '@/server/rules/pay/outlook';
import type { RequestedDay } from '@/server/rules/requests/schedule-claims';
import { withAssignments } from '@/server/rules/roster/duties';
import type { Context } from '@/server/services/context';

/** How one person's gross pay would change, if they work the days to come as scheduled. */
export async function priceRequestedDays(context: Context, employeeId: string, days: RequestedDay[]) {
  const own = days.filter((day) => day.employeeId === employeeId);
  const [employee, shifts] = await Promise.all([findEmployee(context.db, employeeId), loadShifts(context.db)]);
  return priceChange(context, employee, rangeOfDays(own), {
    before: asScheduled,
    after: (facts, range, now) => asScheduled(withAssignments(facts, asAsked(own), shifts), range, now),
  });
}
