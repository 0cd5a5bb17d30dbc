import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, or } from 'drizzle-orm';
import { BATCH_ROWS, insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payGroups } from '@/server/db/schema/pay-groups';
import { type StoredTotals, timeTotals } from '@/server/db/schema/time-totals';
import { loadDatedTerms } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import { loadLeaveBalances } from '@/server/features/leave/balances';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { nightsBetween } from '@/server/rules/attendance/paid-time';
import { clockedPunchesOf } from '@/server/rules/attendance/plan';
import { occasionOf, spreadTotals } from '@/server/rules/attendance/spread-totals';
import { entriesOf } from '@/server/rules/employee-terms';
import { type Context, today } from '@/server/services/context';
import { markEachFromFirst } from '@/server/services/fact-changes';
import type { ExaminedTotals } from '@/shared/api/timesheets';
import { type DateRange, isWithin, overlaps } from '@/shared/calendar';
import { batchesOf, byId, codesOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { countOf, formatDay, formatRange } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { periodHolding } from '@/shared/pay-calendar';
import {
  faultOfFigure,
  FIGURES,
  type Figures,
  PRESENCE_FIGURES,
  tidyFigures,
  wordFigures,
} from '@/shared/time-figures';

/** Totals that take the place of one person's within their dates. */
export interface TotalsChange {
  employeeId: string;
  removed: StoredTotals[];
  added: StoredTotals | undefined;
}

const isEmpty = (figures: Figures) => !Object.keys(figures).length;

/** Gives, for each of these people, the totals that they have within some dates, and what they can be given. */
export async function loadTotalsBooks(context: Context, ids: string[], dates: DateRange) {
  const { db, clock } = context;
  const people = ids.map((id) => ({ id }));
  const [allFacts, balances, terms, groups] = await Promise.all([
    loadAttendanceFacts(db, people, dates),
    loadLeaveBalances(db, people, dates.end),
    loadDatedTerms(db, ids, ['payGroupId']),
    db.select().from(payGroups).then(byId),
  ]);
  const factsOf = new Map(allFacts.map((facts) => [facts.employee.id, facts]));

  return (employeeId: string) => {
    const facts = factsOf.get(employeeId)!;
    const days = computeAttendance(facts, dates, minuteOf(clock.now())).filter(({ plan }) => plan.employed);
    const daysIn = (range: DateRange) => days.filter(({ plan }) => isWithin(plan.date, range));
    const ownGroups = entriesOf(terms.get(employeeId) ?? [], 'payGroupId').flatMap(
      ({ value }) => groups.get(value ?? '') ?? [],
    );

    const totalsIn = (range: DateRange): StoredTotals[] =>
      (facts.totals ?? [])
        .filter((totals) => overlaps(totals, range))
        .map(({ start, end, figures, source }) => ({ employeeId, start, end, figures, source }));

    const stampOf = (range: DateRange) => hash('sha256', JSON.stringify(totalsIn(range)), 'base64url').slice(0, 8);

    function whyClosed(range: DateRange) {
      if (!facts.schedules.length) return 'They have no shift yet.';
      if (!ownGroups.length) return 'They are in no pay group yet.';
      if (!daysIn(range).length) return `They are not employed in ${formatRange(range)}.`;
      if (range.start > today(context)) return 'These days have not begun.';
      if (!ownGroups.some((group) => range.end <= periodHolding(group, range.start).end))
        return `${formatRange(range)} is more than one of their cutoffs.`;
      const punched = daysIn(range).find((day) => clockedPunchesOf(day).length);
      return punched
        ? `They have punches or typed times from ${formatDay(punched.plan.date)}, so totals would count that time twice.`
        : null;
    }

    function whyNotWhole(range: DateRange, figures: Figures) {
      const straddling = totalsIn(range).find(({ start, end }) => start < range.start || end > range.end);
      if (straddling) return `They have totals for ${formatRange(straddling)}. Clear those first.`;
      if (isEmpty(figures)) return null;
      const saysPresence = PRESENCE_FIGURES.some((figure) => figure in figures);
      return whyClosed(range) ?? (saysPresence ? null : 'Give the days worked, or the days absent: 0 for none.');
    }

    /** Totals don't say which leave it was, so only a request can take it off a balance. */
    function faultsOfLeave(unfiledDays: number): ExaminedTotals['faults'] {
      const cashable = balances
        .get(employeeId)!
        .find(({ convertible, credits }) => convertible && (credits?.balance ?? 0) > 0);
      if (!unfiledDays || !cashable) return [];
      const message = `File ${countOf(unfiledDays, 'day')} of leave under Requests first. Otherwise it stays in their ${cashable.name}, and is paid again in cash.`;
      return [{ figure: 'paidLeaveDays', message }];
    }

    function examine({ start, end }: DateRange, given: Figures): ExaminedTotals {
      const range = { start, end };
      const figures = tidyFigures(given);
      const whole = whyNotWhole(range, figures);
      const faults: ExaminedTotals['faults'] = whole ? [{ figure: null, message: whole }] : [];
      for (const figure of codesOf(FIGURES)) {
        const message = faultOfFigure(figure, figures[figure] ?? 0);
        if (message) faults.push({ figure, message });
      }
      const plans = daysIn(range).map(({ plan }) => plan);
      const { workdays, daysWorked, shares, misfits } = spreadTotals(faults.length ? {} : figures, plans);
      if (!faults.length && !isEmpty(figures))
        faults.push(...(misfits.length ? misfits : faultsOfLeave(sumOf(shares, ({ leaveDays }) => leaveDays))));
      return { ...range, figures, workdays, daysWorked, faults };
    }

    /** Undefined if they have those totals already. */
    function replace({ start, end, figures }: ExaminedTotals, source: string | null): TotalsChange | undefined {
      const removed = totalsIn({ start, end });
      const added = isEmpty(figures)
        ? undefined
        : { employeeId, start, end, figures, source: removed[0]?.source ?? null };
      if (isDeepStrictEqual(removed, added ? [added] : [])) return undefined;
      return { employeeId, removed, added: added && { ...added, source: source ?? added.source } };
    }

    const occasionsIn = (range: DateRange) => [...new Set(daysIn(range).map(({ plan }) => occasionOf(plan)))];
    const worksNights = days.some(({ plan }) => nightsBetween(plan.terms, plan.start, plan.end).length > 0);
    return { totalsIn, stampOf, whyClosed, examine, replace, occasionsIn, worksNights };
  };
}

export async function saveTotals(db: Db, changes: TotalsChange[]) {
  const removed = changes.flatMap((change) => change.removed);
  const added = changes.flatMap((change) => change.added ?? []);
  const isRow = ({ employeeId, start }: StoredTotals) =>
    and(eq(timeTotals.employeeId, employeeId), eq(timeTotals.start, start));
  for (const batch of batchesOf(removed, BATCH_ROWS)) await db.delete(timeTotals).where(or(...batch.map(isRow)));
  await insertAll(db, timeTotals, added);
  await markEachFromFirst(
    db,
    [...removed, ...added].map(({ employeeId, start }) => ({ employeeId, date: start })),
  );
}

const inWords = (all: StoredTotals[]) =>
  all.map((totals) => `${formatRange(totals)}: ${wordFigures(totals.figures)}`).join('; ') || null;

/** For the audit log: each person's totals, before and after. */
export const describeTotalsChanges = (changes: TotalsChange[], nameOf: (employeeId: string) => string | undefined) =>
  [...byEmployee(changes)].map(([employeeId, own]) => ({
    employeeId,
    subject: nameOf(employeeId),
    before: { totals: inWords(own.flatMap(({ removed }) => removed)) },
    after: { totals: inWords(own.flatMap(({ added }) => added ?? [])) },
  }));
