import { eq, inArray } from 'drizzle-orm';
import { payslips } from '@/server/db/schema/payslips';
import { rosterDrafts } from '@/server/db/schema/roster-board';
import { byEmployee } from '@/server/features/employees/terms';
import { officeNameFor } from '@/server/features/offices/reach';
import { loadShifts } from '@/server/features/schedules/facts';
import { entriesOfDrafts, isWaiting, loadDrafts } from '@/server/features/schedules/roster-drafts';
import { quoteChanges } from '@/server/features/schedules/roster-notices';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { type AttendanceFacts, computeAttendance } from '@/server/rules/attendance/attendance';
import { withAssignments } from '@/server/rules/roster/duties';
import { followsDraft } from '@/server/rules/roster/worked-drafts';
import type { Context } from '@/server/services/context';
import { mapInTurns } from '@/server/services/turns';
import type { Problem } from '@/shared/api/payroll';
import type { DutyChange } from '@/shared/api/roster-board';
import type { DateRange } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';

type Run = DateRange & { id: string };

async function loadWorkedDrafts({ db, clock }: Context, run: Run) {
  const payees = db.select({ id: payslips.employeeId }).from(payslips).where(eq(payslips.payPeriodId, run.id));
  const waiting = (await loadDrafts(db, inArray(rosterDrafts.employeeId, payees), run)).filter(isWaiting);
  if (!waiting.length) return [];
  const people = [...byEmployee(waiting)].map(([id, drafts]) => ({ id, drafts }));
  const [everyone, shifts] = await Promise.all([loadAttendanceFacts(db, people, run), loadShifts(db)]);
  const daysOf = (facts: AttendanceFacts) =>
    new Map(computeAttendance(facts, run, minuteOf(clock.now())).map((day) => [day.plan.date, day]));
  const worked = await mapInTurns(everyone, (facts) => {
    const { drafts } = facts.employee;
    const published = daysOf(facts);
    const drafted = daysOf(withAssignments(facts, entriesOfDrafts(drafts), shifts));
    return drafts.filter(({ date }) => published.has(date) && followsDraft(published.get(date)!, drafted.get(date)!));
  });
  return worked.flat();
}

const problemOf = ({ date, before, after }: DutyChange): Problem => ({
  kind: 'unpublished_roster',
  date,
  detail: ['drafted_day', after, before],
});

/**
 * By person, the days of a run on which they kept to a roster that is still a draft, as when it was only printed.
 * Drafting marks no facts as changed, so these are never stored with the run.
 */
export async function findUnpublishedDays(context: Context, run: Run) {
  const worked = await loadWorkedDrafts(context, run);
  const quoted = await quoteChanges(context.db, worked, (office) => officeNameFor(context, office));
  return new Map([...quoted].map(([employeeId, days]) => [employeeId, days.map(problemOf)]));
}
