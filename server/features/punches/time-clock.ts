import { and, desc, eq, ne } from 'drizzle-orm';
import { punches } from '@/server/db/schema/punches';
import { findEmployee } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import { asNowRead } from '@/server/features/time-records/directions';
import type { Context } from '@/server/services/context';
import { clockRange, loadClockDays } from './clock-days';
import { handOutTurns, loadTurnRule } from './head-turns';
import { zonesOf } from './zones';

const LATEST_PUNCHES = 30;

export async function readTimeClock(context: Context, employeeId: string) {
  const { db, clock } = context;
  const employee = await findEmployee(db, employeeId);
  const [days, zones, latest] = await Promise.all([
    loadClockDays(context, employee),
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
    punchExempt: employee.punchExempt,
    headTurns,
    offices: zones.map((zone) => ({ ...zone, headTurn: isTurnDueAt(zone.id) })),
    hiredOn: employee.hiredOn,
    separatedOn: employee.separatedOn,
    days,
    punches: latest.reverse().map((punch) => ({ ...punch, withHr: punch.status === 'rejected' && punch.inReview })),
  };
}
