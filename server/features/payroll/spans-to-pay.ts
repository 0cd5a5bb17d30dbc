import { and, eq, gte, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { spansPaidAhead } from '@/server/rules/pay/pay-ahead';
import { type GroupStandings, missedSpans, projectedSpans, unpaidSpansOf, wholeSpanOf } from '@/server/rules/pay/spans';
import type { Cutoff, PaidSpan, TimeSpan } from '@/server/rules/pay/types';
import { type CalendarDate, yearOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import type { PayeeEmployment } from './employments';

/** By employment, the paid spans that a changed fact can reach. For most people there are none. */
export async function loadChangedSpans(db: Db, marked: { employment: PayeeEmployment; changedSince: Date[] }[]) {
  const { employeeId, employmentId, closesAt, span } = paidSpans;
  const reached = marked.flatMap(({ employment, changedSince }) =>
    changedSince
      .filter((since) => employment.position?.closesAt && since <= employment.position.closesAt)
      .map((since) =>
        and(eq(employeeId, employment.employeeId), eq(employmentId, employment.id), gte(closesAt, since)),
      ),
  );
  const query = db
    .select({ employmentId, span })
    .from(paidSpans)
    .where(or(...reached))
    .orderBy(employeeId, paidSpans.start);
  const byEmployment = groupBy(reached.length ? await query : [], (row) => row.employmentId);
  return (id: string) => byEmployment.get(id)?.map((row) => row.span) ?? [];
}

const neverPaid = (span: TimeSpan) => ({ ...span, paid: {} });

interface Standing {
  employment: PayeeEmployment;
  owedFrom: CalendarDate;
  changed: PaidSpan[];
  groups: GroupStandings;
}

/** The days that a run prices for one employment: its own, those of earlier periods, and the rest of a 13th month's year. */
export function spansToPay({ employment, owedFrom, changed, groups }: Standing, cutoff: Cutoff) {
  const own = cutoff.kind === 'regular' ? spansPaidAhead(unpaidSpansOf(cutoff, employment), employment, cutoff) : [];
  // Someone who left the group and came back within the period has more than one.
  const current = own.pop();
  const past =
    cutoff.kind === 'regular'
      ? [...changed, ...[...missedSpans(cutoff, employment, owedFrom, groups), ...own].map(neverPaid)]
      : [];
  // Once a year's periods are all posted, what comes late counts toward the next 13th month.
  const projects = cutoff.kind === 'thirteenth_month' && yearOf(cutoff.month) <= cutoff.thirteenthMonthYear;
  return {
    current: current ?? wholeSpanOf(cutoff),
    paysDays: current !== undefined,
    past,
    projected: projects ? [...changed, ...projectedSpans(cutoff, employment, owedFrom).map(neverPaid)] : [],
  };
}
