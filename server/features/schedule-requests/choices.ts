import { matching } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { loadLeaveTest } from '@/server/features/requests/schedule-review';
import { loadWorkmates } from '@/server/features/requests/workmates';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { planDay } from '@/server/rules/attendance/plan';
import { officeOfDay } from '@/server/rules/attendance/suspension';
import { canBeSwapped } from '@/server/rules/requests/schedule-claims';
import { hasShift, namedShiftOf } from '@/server/rules/roster/duties';
import { type Context, today } from '@/server/services/context';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';

const MOST_COLLEAGUES_SEARCHED = 200;
/** Far enough for the end of next month. It also bounds how much of a colleague's schedule can be seen. */
const MOST_DAYS_FROM_TODAY = 62;

export const isNearToday = (context: Context, date: CalendarDate) =>
  Math.abs(daysBetween(today(context), date)) <= MOST_DAYS_FROM_TODAY;

/** The workmates who have another shift or site on a date. Those with leave are left out, with no word of why. */
export async function listColleagues(context: Context, id: string, date: CalendarDate, search: string | undefined) {
  const { db } = context;
  if (!isNearToday(context, date)) return { colleagues: [], hasMore: false };
  const range = { start: date, end: date };
  const isNamed = matching(search, [employees.firstName, employees.lastName]);
  const workmates = (await loadWorkmates(context, [id], isNamed)).get(id)!;
  const searched = workmates.slice(0, MOST_COLLEAGUES_SEARCHED);
  const [[ownFacts], everyone, hasLeaveOn, officeNames] = await Promise.all([
    loadScheduleFacts(db, [{ id }], range, { withRequests: false }),
    loadScheduleFacts(db, searched, range, { withRequests: false }),
    loadLeaveTest(db, idsOf(searched), range),
    loadOfficeNames(db),
  ]);
  const own = planDay(ownFacts!, date);
  const colleagues = everyone.flatMap((facts) => {
    const plan = planDay(facts, date);
    if (!own || !plan || !canBeSwapped(own, plan) || hasLeaveOn({ employeeId: facts.employee.id, date })) return [];
    const site = officeOfDay(plan, []);
    const isElsewhere = hasShift(plan) && site && site !== officeOfDay(own, []);
    const duty = {
      shift: namedShiftOf(plan),
      restDay: plan.restDay,
      officeName: isElsewhere ? officeNames.get(site)! : null,
    };
    return { ...facts.employee, duty };
  });
  return { colleagues, hasMore: workmates.length > searched.length };
}
