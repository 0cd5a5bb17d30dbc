import { and, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { isRegularPeriod, payPeriods } from '@/server/db/schema/pay-groups';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { loadLaw } from '@/server/features/law/tables';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { loadPreviewedShares } from '@/server/features/service-charges/reshare';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import type { Reached } from '@/server/http/trial-runs';
import { cutoffOf } from '@/server/rules/pay/cutoff';
import { type ComputeDays, expectedPayslips, minutesWorked } from '@/server/rules/pay/outlook';
import { payGroupRanges } from '@/server/rules/pay/paid-days';
import type { Cutoff } from '@/server/rules/pay/types';
import { NEIGHBOURING_DAYS } from '@/shared/attendance/pairing';
import { addDays, type CalendarDate, earlierOf, laterOf, overlaps } from '@/shared/calendar';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { dateAt, dateOfMinute, type Minute } from '@/shared/company-time';
import { periodHolding } from '@/shared/pay-calendar';
import type { PayeeEmployment } from './employments';
import { loadPayFacts, loadPayItems } from './pay-facts';
import { loadPayees, type Payee, withShares } from './payees';

/** Earlier days show only in the pesos of their posted periods. */
const MOST_DAYS_BACK = 62;

/** Gives a look-up of a pay group's first unposted period that ends on or after a date. It need not have opened. */
async function loadCutoffs(db: Db) {
  const { payGroupId, start, payDate, status } = payPeriods;
  const [groups, law, opened] = await Promise.all([
    loadGroupStandings(db),
    loadLaw(db),
    db
      .select({ payGroupId, start, payDate })
      .from(payPeriods)
      .where(and(isRegularPeriod, ne(status, 'posted'))),
  ]);
  const payDates = new Map(opened.map((period) => [period.payGroupId + period.start, period.payDate]));
  const made = new Map<string, Cutoff>();
  return (groupId: string | null, date?: CalendarDate) => {
    const group = groups.get(groupId ?? '');
    if (!group || group.archived) return undefined;
    const firstOpen = addDays(group.postedThrough, 1);
    const dates = periodHolding(group, laterOf(firstOpen, date ?? firstOpen));
    const key = group.id + dates.start;
    if (!made.has(key)) {
      const run = { ...dates, kind: 'regular' as const, group, payDate: payDates.get(key) ?? dates.payDate };
      made.set(key, cutoffOf(run, group.postedThrough, law, payDates.get(group.id + addDays(dates.end, 1))));
    }
    return made.get(key);
  };
}

/** The next period, those in which a change starts and, if it has started, today's. */
function cutoffsReached(
  employment: PayeeEmployment,
  dates: CalendarDate[],
  today: CalendarDate,
  cutoffAt: Awaited<ReturnType<typeof loadCutoffs>>,
) {
  const wanted = [undefined, ...dates, ...(dates.some((date) => date < today) ? [today] : [])];
  const cutoffs = payGroupRanges(employment).flatMap((range) =>
    wanted
      .flatMap((date) => cutoffAt(range.payGroupId, date) ?? [])
      .filter((cutoff) => overlaps(cutoff, range) && employment.hiredOn <= cutoff.end),
  );
  return [...new Set(cutoffs)];
}

/** A trial stores no marks, so they are added here. */
const marked = (payee: Payee, since: Date | undefined): Payee =>
  since && since <= (payee.change?.since ?? since) ? { ...payee, change: { since, revision: 0 } } : payee;

/** Reads what these people's coming payslips rest on. The look-up that it gives reads nothing, and computes them. */
export async function loadExpectedPayslips(db: Db, people: Reached[], now: Minute, loadShares = loadPreviewedShares) {
  const ids = idsOf(people);
  const reached = byId(people);
  const [payees, employmentsOf, cutoffAt, items, shares] = await Promise.all([
    loadPayees(db, inArray(employments.employeeId, ids)),
    loadPayrollEmployments(db, ids),
    loadCutoffs(db),
    loadPayItems(db, ids),
    loadShares(db, people, now),
  ]);
  const inRuns = withShares(payees, shares).flatMap((payee) => {
    const { since, dates } = reached.get(payee.id)!;
    const places = employmentsOf(payee.id).flatMap((employment) =>
      cutoffsReached(employment, dates, dateOfMinute(now), cutoffAt).map((cutoff) => ({ cutoff, id: employment.id })),
    );
    return [...groupBy(places, ({ cutoff }) => cutoff)].map(([cutoff, inRun]) => {
      const own = payee.employments.filter(({ id }) => idsOf(inRun).includes(id));
      return { cutoff, payee: { ...marked(payee, since), employments: own } };
    });
  });

  const runs = [];
  for (const [cutoff, inRun] of groupBy(inRuns, (each) => each.cutoff)) {
    const paid = inRun.map(({ payee }) => payee);
    const { makers } = await loadPayFacts(db, paid, cutoff, items, now);
    runs.push(...makers.map((makeFacts, index) => ({ id: paid[index]!.id, cutoff, makeFacts })));
  }
  runs.sort((a, b) => a.cutoff.end.localeCompare(b.cutoff.end));
  const byPerson = groupBy(runs, ({ id }) => id);
  return (id: string, computeDays: ComputeDays) =>
    expectedPayslips(
      byPerson.get(id)?.map(({ cutoff, makeFacts }) => ({ cutoff, facts: makeFacts(computeDays) })) ?? [],
    );
}

/** The same for the days that have been worked since each one's change, whether or not they are on a payroll. */
export async function loadWorkedDays(db: Db, people: Reached[], now: Minute) {
  const end = dateOfMinute(now);
  const changed = people
    .flatMap(({ id, since }) => (since ? { id, start: addDays(dateAt(since), -NEIGHBOURING_DAYS) } : []))
    .map(({ id, start }) => ({ id, start: laterOf(start, addDays(end, -MOST_DAYS_BACK)) }))
    .filter(({ start }) => start <= end);
  const earliest = changed.map(({ start }) => start).reduce(earlierOf, end);
  const loaded = changed.length ? await loadAttendanceFacts(db, changed, { start: earliest, end }) : [];
  const byPerson = new Map(loaded.map((facts) => [facts.employee.id, facts]));
  return (id: string) => {
    const facts = byPerson.get(id);
    return facts ? minutesWorked(facts, { start: facts.employee.start, end }, now) : [];
  };
}
