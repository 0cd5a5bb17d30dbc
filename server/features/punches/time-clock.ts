import { and, desc, eq, ne } from 'drizzle-orm';
import { punches } from '@/server/db/schema/punches';
import { findEmployee } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import { officesOf } from '@/server/features/offices/lookup';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { asNowRead } from '@/server/features/time-records/directions';
import { planDays } from '@/server/rules/attendance/plan';
import { type Context, today } from '@/server/services/context';
import { addDays } from '@/shared/calendar';
import { handOutTurns, loadTurnRule } from './head-turns';

const DAYS_AHEAD = 7;
const LATEST_PUNCHES = 30;

export async function readTimeClock(context: Context, employeeId: string) {
  const { db, clock } = context;
  const employee = await findEmployee(db, employeeId);
  const range = { start: addDays(today(context), -2), end: addDays(today(context), DAYS_AHEAD) };
  const [facts, zones, latest] = await Promise.all([
    loadScheduleFacts(db, [employee], range),
    officesOf(db, employeeId),
    db
      .select()
      .from(punches)
      .where(and(eq(punches.employeeId, employeeId), ne(punches.status, 'voided')))
      .orderBy(desc(punches.at))
      .limit(LATEST_PUNCHES),
  ]);
  const days = facts
    .flatMap((each) => planDays(each, range))
    .map((plan) => ({
      ...plan,
      shift: { name: plan.shift.name, start: plan.terms.start, end: plan.terms.end },
      // The app takes a named holiday for a day off, which a special working day is not.
      holidayName: plan.workday ? null : (plan.holidays[0]?.name ?? null),
      leaveName: plan.leaves[0]?.name ?? null,
    }));
  const policy = await facePolicyOf(db, employeeId);
  const faceExempt = policy.check === 'exempt';
  const isTurnDueAt = await loadTurnRule(db, policy);
  const headTurns = await handOutTurns(
    context,
    employeeId,
    zones.some(({ id }) => isTurnDueAt(id)),
  );
  return {
    serverTime: clock.now(),
    faceEnrolled: employee.faceEnrolled || faceExempt,
    faceExempt,
    punchExempt: employee.punchExempt,
    headTurns,
    offices: zones.map((zone) => ({ ...zone, headTurn: isTurnDueAt(zone.id) })),
    days,
    punches: await asNowRead(db, latest.reverse()),
  };
}
