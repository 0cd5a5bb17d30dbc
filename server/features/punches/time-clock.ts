import { and, desc, eq, ne } from 'drizzle-orm';
import { punches } from '@/server/db/schema/punches';
import { findHistory } from '@/server/features/employees/history';
import { findEmployee } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import { asNowRead } from '@/server/features/time-records/directions';
import { termOn } from '@/server/rules/employee-terms';
import { unbrokenDatesOn } from '@/server/rules/employment';
import { type Context, today } from '@/server/services/context';
import { clockRange, loadClockDays } from './clock-days';
import { handOutTurns, loadTurnRule } from './head-turns';
import { zonesOf } from './zones';

const LATEST_PUNCHES = 30;

export async function readTimeClock(context: Context, employeeId: string) {
  const { db, clock } = context;
  const [employee, history] = await Promise.all([findEmployee(db, employeeId), findHistory(db, employeeId)]);
  const [days, zones, latest] = await Promise.all([
    loadClockDays(context, { id: employeeId, history }),
    zonesOf(db, employeeId, clockRange(context)),
    db
      .select()
      .from(punches)
      .where(and(eq(punches.employeeId, employeeId), ne(punches.status, 'voided')))
      .orderBy(desc(punches.at))
      .limit(LATEST_PUNCHES)
      .then((stored) => asNowRead(db, stored)),
  ]);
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
    punchExempt: termOn(history.terms, 'punchExempt', today(context)),
    headTurns,
    offices: zones.map((zone) => ({ ...zone, headTurn: isTurnDueAt(zone.id) })),
    ...unbrokenDatesOn(history.employments, today(context)),
    days,
    punches: latest.reverse().map((punch) => ({ ...punch, withHr: punch.status === 'rejected' && punch.inReview })),
  };
}
