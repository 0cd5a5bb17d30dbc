import { and, DrizzleQueryError } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import type { RunFailure } from '@/server/db/schema/pay-groups';
import { loadLaw } from '@/server/features/law/tables';
import { payDateAfter, type PeriodWithGroup, postedThroughOf } from '@/server/features/pay-groups/periods';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { cutoffOf } from '@/server/rules/pay/cutoff';
import { computePayslip } from '@/server/rules/pay/payslip';
import { daysOfSpan } from '@/server/rules/pay/time-pay';
import type { ComputedPayslip, Cutoff } from '@/server/rules/pay/types';
import type { Context } from '@/server/services/context';
import { loggable } from '@/server/services/logger';
import { mapInTurns, oneAhead } from '@/server/services/turns';
import type { Approval } from '@/shared/api/payslips';
import { batchesOf } from '@/shared/collections';
import { hasCode } from '@/shared/contract/api-error';
import { loadApprovals } from './evidence';
import { loadPayFacts, loadPayItems, type PayeeFacts, type PayItems } from './pay-facts';
import { loadPayees, mayBePaidIn, type Payee } from './payees';

export interface Computed {
  facts: PayeeFacts;
  payslip: ComputedPayslip;
  days: AttendanceDay[];
  /** The days of posted periods behind its adjustments. */
  adjustedDays: AttendanceDay[];
  approvals: Approval[];
}

/** Small enough that memory stays flat at any company size. */
const PEOPLE_PER_BATCH = 250;
const UNREADABLE = 'Something in their record can’t be worked out. Check their rates, shift and rest days.';

async function computePeople(context: Context, people: Payee[], cutoff: Cutoff, items: PayItems): Promise<Computed[]> {
  const results = await mapInTurns(await loadPayFacts(context, people, cutoff, items), (facts) => {
    const payslip = computePayslip(facts, cutoff);
    if (!payslip) return undefined;
    const adjustedDays = facts.past
      .flatMap(daysOfSpan)
      .filter(({ plan }) => payslip.lines.some(({ dates }) => dates?.includes(plan.date)));
    return { facts, payslip, adjustedDays, days: facts.paysDays ? daysOfSpan(facts.time) : [] };
  });
  const approvalsOf = await loadApprovals(
    context.db,
    results.flatMap(({ days, adjustedDays }) => [...days, ...adjustedDays]),
  );
  return results.map((result) => ({ ...result, approvals: approvalsOf(result.facts.employee.id) }));
}

/** Prepares to compute a run's payslips, or one person's, from the facts as they now stand. It writes nothing. */
export async function openRun(
  context: Context,
  period: PeriodWithGroup,
  { only, lock = false }: { only?: string; lock?: boolean } = {},
) {
  const { db, log } = context;
  const payees = await loadPayees(db, and(mayBePaidIn(db, period), equalsIfGiven(employees.id, only)));
  const cutoff = cutoffOf(
    period,
    ...(await Promise.all([postedThroughOf(db, period.group), loadLaw(db), payDateAfter(db, period)])),
  );
  const failures: RunFailure[] = [];

  /** Halves a batch that fails until the bad record stands alone, so that it hides nobody else's result. */
  async function isolating(people: Payee[], items: PayItems): Promise<Computed[]> {
    try {
      return await computePeople(context, people, cutoff, items);
    } catch (fault) {
      if (fault instanceof DrizzleQueryError) throw fault;
      const half = people.length >> 1;
      if (half)
        return [...(await isolating(people.slice(0, half), items)), ...(await isolating(people.slice(half), items))];
      const [employeeId, known] = [people[0]!.id, hasCode(fault, 'bad_record') && fault.message];
      if (!known) log.error('A payslip could not be computed', { employeeId, ...loggable(fault) });
      failures.push({ employeeId, message: known || UNREADABLE });
      return [];
    }
  }

  async function* computations() {
    let done = 0;
    for (const people of batchesOf(payees, PEOPLE_PER_BATCH)) {
      // Locks are taken while the caller isn't writing. A write queued behind a deadlock would miss its transaction.
      const items = await loadPayItems(
        db,
        people.map(({ id }) => id),
        lock,
      );
      const progress = { done: (done += people.length), total: payees.length };
      yield async () => ({ batch: await isolating(people, items), progress });
    }
  }

  return { cutoff, payees, failures, batches: () => oneAhead(computations()) };
}
