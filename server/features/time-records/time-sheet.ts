import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { payGroups } from '@/server/db/schema/pay-groups';
import { punches } from '@/server/db/schema/punches';
import { isAboutTime, requests } from '@/server/db/schema/requests';
import { timeTotals } from '@/server/db/schema/time-totals';
import { findHistory, type History } from '@/server/features/employees/history';
import { findEmployee } from '@/server/features/employees/lookup';
import { datesStandingAsPosted } from '@/server/rules/attendance/release-1-postings';
import { entriesOf, termOn } from '@/server/rules/employee-terms';
import { type Context, today } from '@/server/services/context';
import type { SheetSpan } from '@/shared/api/time-records';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { dateAt, minuteOf } from '@/shared/company-time';
import { loadAttendance } from './attendance';
import { cutoffHolding } from './cutoff';
import { loadLockedDays } from './locked-days';
import { presentDay, presentPunch } from './present';
import { withAppeal } from './with-appeal';

const MOST_REJECTED_LISTED = 20;

async function loadFirstPunchDate(db: Db, employeeId: string) {
  const [first] = await db
    .select({ at: punches.at })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .where(and(eq(punches.employeeId, employeeId), eq(punches.status, 'accepted')))
    .orderBy(punches.at)
    .limit(1);
  return first && dateAt(first.at);
}

const loadRejectedPunches = (db: Db, employeeId: string) =>
  db
    .select()
    .from(punches, { forceIndex: 'punches_by_employee' })
    .where(and(eq(punches.employeeId, employeeId), eq(punches.status, 'rejected')))
    .orderBy(desc(punches.at))
    .limit(MOST_REJECTED_LISTED);

async function hasRequestOrTotals(db: Db, employeeId: string) {
  if (await db.$count(timeTotals, eq(timeTotals.employeeId, employeeId))) return true;
  return (
    (await db.$count(
      requests,
      and(eq(requests.employeeId, employeeId), eq(requests.status, 'approved'), isAboutTime),
    )) > 0
  );
}

/** The person's pay group on a date, and the first day that any of their groups pays. */
async function loadCalendar(db: Db, { employments, terms }: History, date: CalendarDate) {
  const ids = entriesOf(terms, 'payGroupId').flatMap(({ value }) => value ?? []);
  const groups = await db
    .select()
    .from(payGroups)
    .where(inArray(payGroups.id, ids))
    .orderBy(payGroups.firstPeriodStart);
  const payGroupId = termOn(terms, 'payGroupId', laterOf(date, employments[0]!.hiredOn));
  return { group: groups.find(({ id }) => id === payGroupId), recordedFrom: groups[0]?.firstPeriodStart };
}

/** The cutoff that holds a date, or the month for someone in no pay group. */
export async function readTimeSheet(
  context: Context,
  employeeId: string,
  date: CalendarDate = today(context),
  by: SheetSpan = 'cutoff',
) {
  const { db, clock } = context;
  await findEmployee(db, employeeId);
  const history = await findHistory(db, employeeId);
  const { hiredOn } = history.employments[0]!;
  const { group, recordedFrom } = await loadCalendar(db, history, date);
  const firstPunchedOn = await loadFirstPunchDate(db, employeeId);
  // A punch from before the hire date must be within reach, to show why it doesn't count.
  const firstDay = earlierOf(hiredOn, firstPunchedOn ?? hiredOn);
  const earliest = laterOf(firstDay, recordedFrom ?? firstDay);
  const range = cutoffHolding(date, { group: by === 'cutoff' ? group : undefined, today: today(context), earliest });
  const [[attendance], locked, started] = await Promise.all([
    loadAttendance(db, [{ id: employeeId, history }], range, minuteOf(clock.now())),
    loadLockedDays(db, employeeId, range),
    entriesOf(history.terms, 'punchExempt').some(({ value }) => value) ||
      firstPunchedOn !== undefined ||
      hasRequestOrTotals(db, employeeId),
  ]);
  // A month can begin before the first cutoff, and those days were never recorded here.
  const days = attendance!.days.filter(({ plan }) => by === 'cutoff' || plan.date >= earliest);
  const standingAsPosted = datesStandingAsPosted(attendance!.facts, range, locked);
  return {
    ...range,
    started,
    rejected: started ? [] : (await loadRejectedPunches(db, employeeId)).map(withAppeal),
    days: days.map((day) => presentDay(day, locked, standingAsPosted)),
    punchesWithoutShift: attendance!.punchesWithoutShift.map(presentPunch),
  };
}
