import { and, eq, gt, ne, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { adjustments, deductions, earnings, isUnpaidEarning, isWaitingAdjustment } from '@/server/db/schema/pay-items';
import { loadPayrollEmployments } from '@/server/features/employees/payroll-employments';
import { byEmployee } from '@/server/features/employees/terms';
import { byEmployment, type LeaveConversion, loadConvertibleLeave } from '@/server/features/leave/conversion';
import { loadLeaveDue } from '@/server/features/leave/due';
import { loadGroupStandings } from '@/server/features/pay-groups/standings';
import { loadHeldPay } from '@/server/features/pay-items/held-final-pay';
import { loadOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { enteredAdjustment } from '@/server/rules/pay/adjustments';
import { stoppedIfArchived } from '@/server/rules/pay/deductions';
import { isFinalPay } from '@/server/rules/pay/final-pay';
import type { ComputeDays } from '@/server/rules/pay/outlook';
import { awaitsOtherGroup, firstDayOwed, movesPastYearEnd, showsEarlierPay } from '@/server/rules/pay/spans';
import { periodsSharedWith } from '@/server/rules/pay/stints';
import { firstPayGroupIn } from '@/server/rules/pay/tax-year';
import { presentFrom } from '@/server/rules/pay/thirteenth-month';
import type { Cutoff, PayFacts } from '@/server/rules/pay/types';
import { type CalendarDate, yearOf } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { dateAt, instantOfMinute, type Minute } from '@/shared/company-time';
import { loadEarlierPayslips } from './earlier-payslips';
import type { PayeeEmployment } from './employments';
import { loadLeavingFacts } from './leaving-facts';
import type { Payee } from './payees';
import { loadPreviousEmployers } from './previous-employers';
import { loadChangedSpans, spansToPay } from './spans-to-pay';
import { loadTimeFacts } from './time-facts';

export interface PayeeFacts extends PayFacts {
  employment: PayeeEmployment;
  convertibleLeave: LeaveConversion[];
  owedFrom: CalendarDate;
  /** The serial of the person's latest posted payslip. */
  lastSerial: number;
}

/** An archived loan is not collected, but final pay's review names what is owed on it. */
const isUnsettledDeduction = and(
  ne(deductions.status, 'paid'),
  or(eq(deductions.archived, false), gt(deductions.balance, 0)),
);

/** With `lock`, an edit of one of these waits until the posting has recorded what it took. */
export async function loadPayItems(db: Db, ids: string[], lock = false) {
  const read = <Row extends { employeeId: string }>(
    query: PromiseLike<Row[]> & { for(strength: 'update'): PromiseLike<Row[]> },
  ) => (lock ? query.for('update') : query).then(byEmployee);
  return Promise.all([
    read(
      db
        .select()
        .from(earnings)
        .where(and(isAmong(earnings.employeeId, ids), isUnpaidEarning))
        .orderBy(earnings.employeeId, earnings.id),
    ),
    read(
      db
        .select()
        .from(adjustments)
        .where(and(isAmong(adjustments.employeeId, ids), isWaitingAdjustment))
        .orderBy(adjustments.employeeId, adjustments.id),
    ),
    read(
      db
        .select()
        .from(deductions)
        .where(and(isAmong(deductions.employeeId, ids), isUnsettledDeduction)),
    ),
  ]);
}

export type PayItems = Awaited<ReturnType<typeof loadPayItems>>;

/** Of each person's employments, those that are in the run, with the marks of changed facts that bear on them. */
const employmentsInRun = (people: Payee[], employed: PayeeEmployment[][]) =>
  people.flatMap((payee, index) =>
    employed[index]!.flatMap((employment, _place, employments) => {
      const listed = payee.employments.find(({ id }) => id === employment.id);
      if (!listed) return [];
      const changedSince = [payee.change, listed.change].flatMap((mark) => mark?.since ?? []);
      return { employment, employments, changedSince, deactivated: payee.deactivated };
    }),
  );

/**
 * Reads all that these people's payslips depend on, in a fixed number of queries. Gives for each person a maker of the facts
 * of their employments in the run.
 */
export async function loadPayFacts(
  db: Db,
  people: Payee[],
  cutoff: Cutoff,
  [allEarnings, allAdjustments, allDeductions]: PayItems,
  now: Minute,
) {
  const ids = idsOf(people);
  const year = yearOf(cutoff.payDate);
  const [employed, balances, groups] = await Promise.all([
    loadPayrollEmployments(db, ids).then((employmentsOf) => ids.map(employmentsOf)),
    loadOpeningBalances(db, ids),
    loadGroupStandings(db),
  ]);
  const inRun = employmentsInRun(people, employed);
  const leavers = inRun.filter(
    ({ employment }) => isFinalPay(employment, cutoff) && employment.separatedOn! <= cutoff.end,
  );
  const ending = leavers.map(({ employment }) => employment);
  const [posted, changedOf, previousEmployerOf, leave, leaveDue, leaving, heldPayOf] = await Promise.all([
    loadEarlierPayslips(db, inRun, cutoff),
    loadChangedSpans(db, cutoff.kind === 'off_cycle' ? [] : inRun),
    loadPreviousEmployers(db, employed.flat(), balances, year),
    loadConvertibleLeave(db, ending, cutoff.end),
    loadLeaveDue(db, inRun, cutoff.kind === 'regular' ? cutoff.end : undefined).then(byEmployment),
    loadLeavingFacts(db, leavers, cutoff.group.frequency),
    loadHeldPay(db, cutoff.kind === 'off_cycle' ? ending.map(({ employeeId }) => employeeId) : []),
  ]);

  const shares = groupBy(
    people.flatMap(({ serviceCharges = [] }) => serviceCharges),
    ({ employmentId }) => employmentId,
  );
  const allOpenings = byEmployee(balances);
  const plans = inRun.map(({ employment, employments, deactivated }) => {
    const { id, employeeId, employerId } = employment;
    const openings = (allOpenings.get(employeeId) ?? []).filter((opening) => opening.employerId === employerId);
    const cameWithBalances = !posted.has(employeeId) && openings.some(showsEarlierPay);
    const owedFrom = firstDayOwed(employment, groups, cameWithBalances);
    const spans = spansToPay({ employment, owedFrom, changed: changedOf(id), groups }, cutoff);
    return { employeeId, spans, known: { employment, employments, deactivated, openings, owedFrom } };
  });
  const today = dateAt(instantOfMinute(now));
  const { timeOf, approvalsOf } = await loadTimeFacts(
    db,
    plans.flatMap(({ known: { employment, employments, owedFrom }, spans: { current, past, projected } }) => [
      ...[current, ...past].map((span) => ({ employment, employments, owedFrom, span })),
      ...projected.map((span) => ({ employment: presentFrom(today, employment), employments, owedFrom, span })),
    ]),
    now,
  );

  function factsOf({ employeeId, known, spans }: (typeof plans)[number], computeDays?: ComputeDays): PayeeFacts {
    const { employment, employments, deactivated, openings, owedFrom } = known;
    const theirs = posted.get(employeeId) ?? [];
    const openedIn = openings.length ? groups.get(firstPayGroupIn(year, employment, employments) ?? '') : undefined;
    return {
      employment,
      employments,
      deactivated,
      openings,
      owedFrom,
      lastSerial: theirs.at(-1)?.serial ?? 0,
      earlier: theirs.filter(({ employerId }) => employerId === employment.employerId),
      openingFrequency: (openedIn ?? cutoff.group).frequency,
      previousEmployer: previousEmployerOf(employment),
      awaitsOtherGroup: employments.some(
        (each) => each.employerId === employment.employerId && awaitsOtherGroup(cutoff, each, groups),
      ),
      movesPastYearEnd: movesPastYearEnd(cutoff, employment, groups),
      time: timeOf(spans.current, computeDays),
      paysDays: spans.paysDays,
      past: spans.past.map((span) => ({ ...timeOf(span, computeDays), paid: span.paid })),
      projected: spans.projected.map((span) => ({ ...timeOf(span, computeDays), paid: span.paid })),
      earnings: allEarnings.get(employeeId) ?? [],
      adjustments: (allAdjustments.get(employeeId) ?? []).map(enteredAdjustment),
      serviceCharges: shares.get(employment.id) ?? [],
      leaving: leaving.get(employment.id),
      heldPay: heldPayOf(employment.id),
      deductions: (allDeductions.get(employeeId) ?? []).map(stoppedIfArchived),
      sharedPeriods: allDeductions.has(employeeId) ? periodsSharedWith(cutoff, known, groups) : [],
      convertibleLeave: [leaveDue, leave].flatMap((days) => days.get(employment.id) ?? []),
    };
  }
  const makers = [...byEmployee(plans).values()].map(
    (own) => (computeDays?: ComputeDays) => own.map((plan) => factsOf(plan, computeDays)),
  );
  return { makers, approvalsOf };
}
