import { and, eq, gte, inArray, ne } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { factChanges } from '@/server/db/schema/fact-changes';
import { adjustments, deductions, earnings, isUnpaidEarning, isWaitingAdjustment } from '@/server/db/schema/pay-items';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { payslipDetails } from '@/server/db/schema/payslips';
import { byEmployee } from '@/server/features/employees/terms';
import { loadConvertibleLeave } from '@/server/features/leave/conversion';
import { loadOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { isEmployedIn } from '@/server/rules/employment';
import { enteredAdjustment } from '@/server/rules/pay/adjustments';
import { isFinalPay } from '@/server/rules/pay/payslip';
import { asNowEmployed, missedSpans, projectedSpans, spansBefore, unpaidSpanOf } from '@/server/rules/pay/spans';
import type { Cutoff, PaidSpan, PayFacts } from '@/server/rules/pay/types';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import { byId, idsOf } from '@/shared/collections';
import { instantAt, type Minute } from '@/shared/company-time';
import type { Payee } from './payees';
import { loadTimeFacts } from './time-facts';

export type PayeeFacts = PayFacts & { employee: Payee };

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
        .where(and(inArray(earnings.employeeId, ids), isUnpaidEarning))
        .orderBy(earnings.employeeId, earnings.id),
    ),
    read(
      db
        .select()
        .from(adjustments)
        .where(and(inArray(adjustments.employeeId, ids), isWaitingAdjustment))
        .orderBy(adjustments.employeeId, adjustments.id),
    ),
    read(
      db
        .select()
        .from(deductions)
        .where(and(inArray(deductions.employeeId, ids), eq(deductions.archived, false), ne(deductions.status, 'paid'))),
    ),
  ]);
}

export type PayItems = Awaited<ReturnType<typeof loadPayItems>>;

async function loadCarries(db: Db, people: Payee[]) {
  const latest = people.flatMap(({ position }) => position?.payslipId ?? []);
  const { payslipId: id, carry } = payslipDetails;
  return byId(latest.length ? await db.select({ id, carry }).from(payslipDetails).where(inArray(id, latest)) : []);
}

/** Only the spans that a changed fact can reach, which for most people is none. */
async function loadChangedSpans(db: Db, people: Payee[]) {
  const ids = people
    .filter(({ change, position }) => change && position?.closesAt && change.since <= position.closesAt)
    .map(({ id }) => id);
  const query = db
    .select({ employeeId: paidSpans.employeeId, span: paidSpans.span })
    .from(paidSpans)
    .innerJoin(factChanges, eq(factChanges.employeeId, paidSpans.employeeId))
    .where(and(inArray(paidSpans.employeeId, ids), gte(paidSpans.closesAt, factChanges.since)))
    .orderBy(paidSpans.employeeId, paidSpans.start);
  return byEmployee(ids.length ? await query : []);
}

function pastSpansOf(employee: Payee, changed: PaidSpan[], openings: OpeningBalance[], cutoff: Cutoff) {
  const { position, change, hiredOn } = employee;
  // Only a change that reaches back to the hire date has loaded the very first span.
  const earlier =
    changed[0] && change && change.since <= instantAt(hiredOn) ? spansBefore(changed[0], employee, cutoff) : [];
  return [
    ...changed.map((span) => asNowEmployed(span, employee, position)),
    ...[...earlier, ...missedSpans(cutoff, employee, position, openings)].map((span) => ({ ...span, paid: {} })),
  ];
}

/** Reads all that these people's payslips depend on, in a fixed number of queries. Gives a maker of each one's facts. */
export async function loadPayFacts(
  db: Db,
  people: Payee[],
  cutoff: Cutoff,
  [allEarnings, allAdjustments, allDeductions]: PayItems,
  now: Minute,
) {
  const ids = idsOf(people);
  const regular = cutoff.kind === 'regular';
  const leavers = people.filter((employee) => isFinalPay({ employee, position: employee.position }, cutoff));
  const [carries, allOpenings, changed, leave] = await Promise.all([
    loadCarries(db, people),
    loadOpeningBalances(db, ids).then(byEmployee),
    loadChangedSpans(db, regular ? people : []),
    loadConvertibleLeave(db, leavers, cutoff.end),
  ]);

  const plans = people.map((employee) => {
    const { id, position } = employee;
    const openings = allOpenings.get(id) ?? [];
    return {
      employee,
      openings,
      current: unpaidSpanOf(cutoff, employee, position),
      past: regular
        ? pastSpansOf(
            employee,
            (changed.get(id) ?? []).map(({ span }) => span),
            openings,
            cutoff,
          )
        : [],
      projected: cutoff.kind === 'thirteenth_month' ? projectedSpans(cutoff, employee, position) : [],
    };
  });
  const { timeOf, approvalsOf } = await loadTimeFacts(
    db,
    plans.flatMap(({ employee: { id }, current, past, projected }) =>
      [current, ...past, ...projected].map((span) => ({ id, span })),
    ),
    now,
  );

  const makers = plans.map(({ employee, openings, current, past, projected }) => (): PayeeFacts => {
    const { id, position } = employee;
    return {
      employee,
      position,
      openings,
      carry: carries.get(position?.payslipId ?? '')?.carry,
      time: timeOf(current),
      paysDays: regular && isEmployedIn(current, employee),
      past: past.map((span) => ({ ...timeOf(span), paid: span.paid })),
      projected: projected.map((span) => timeOf(span)),
      earnings: allEarnings.get(id) ?? [],
      adjustments: cutoff.kind === 'thirteenth_month' ? [] : (allAdjustments.get(id) ?? []).map(enteredAdjustment),
      deductions: allDeductions.get(id) ?? [],
      convertibleLeave: leave.get(id) ?? [],
    };
  });
  return { makers, approvalsOf };
}
