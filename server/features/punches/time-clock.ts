import { and, desc, eq, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isWithHr, punches } from '@/server/db/schema/punches';
import { findHistory } from '@/server/features/employees/history';
import { findEmployee } from '@/server/features/employees/lookup';
import { facePolicyOf } from '@/server/features/enrolment/policy';
import { asNowRead } from '@/server/features/time-records/directions';
import { termOn } from '@/server/rules/employee-terms';
import { unbrokenDatesOn } from '@/server/rules/employment';
import { type Context, today } from '@/server/services/context';
import { clockRange, loadClockDays } from './clock-days';
import { handOutTurns, loadTurnRule } from './head-turns';
import { placesOf } from './zones';

const LATEST_PUNCHES = 30;

/** Oldest first. */
export async function loadLatestPunches(db: Db, employeeId: string) {
  const stored = await db
    .select()
    .from(punches)
    .where(and(eq(punches.employeeId, employeeId), ne(punches.status, 'voided')))
    .orderBy(desc(punches.at))
    .limit(LATEST_PUNCHES);
  return asNowRead(db, stored.reverse());
}

export async function readTimeClock(context: Context, employeeId: string) {
  const { db, clock } = context;
  const [employee, history] = await Promise.all([findEmployee(db, employeeId), findHistory(db, employeeId)]);
  const [days, places, latest] = await Promise.all([
    loadClockDays(context, { id: employeeId, history }),
    placesOf(db, employeeId, clockRange(context)),
    loadLatestPunches(db, employeeId),
  ]);
  const policy = await facePolicyOf(db, employeeId);
  const faceExempt = policy.check === 'exempt';
  const isTurnDueAt = await loadTurnRule(db, policy);
  const offices = places.offices.map((office) => ({ ...office, headTurn: isTurnDueAt(office.id) }));
  const anywhere = places.anywhere.map((terms) => ({ ...terms, headTurn: isTurnDueAt(null) }));
  const isTurnDue = [...offices, ...anywhere].some(({ headTurn }) => headTurn);
  const headTurns = await handOutTurns(context, employeeId, isTurnDue);
  return {
    serverTime: clock.now(),
    faceEnrolled: employee.faceEnrolled || faceExempt,
    faceExempt,
    punchExempt: termOn(history.terms, 'punchExempt', today(context)),
    headTurns,
    offices,
    anywhere,
    lacksHomeZone: places.lacksHomeZone,
    ...unbrokenDatesOn(history.employments, today(context)),
    days,
    punches: latest.map((punch) => ({
      ...punch,
      // An app from before 1.2.0 won't keep a time clock with a source that it doesn't know, and so can't punch offline.
      source: punch.source === 'kiosk' ? ('terminal' as const) : punch.source,
      withHr: isWithHr(punch),
    })),
  };
}
