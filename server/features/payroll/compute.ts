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

/** Takes what a caller needs from one result, so that the rest is freed at once. It may be called twice for one person. */
type Keep<Kept> = (computed: Computed) => Kept;

async function computePeople<Kept>(
  context: Context,
  people: Payee[],
  cutoff: Cutoff,
  items: PayItems,
  keep: Keep<Kept>,
) {
  const { makers, approvalsOf } = await loadPayFacts(context, people, cutoff, items);
  return mapInTurns(makers, (makeFacts) => {
    const facts = makeFacts();
    const payslip = computePayslip(facts, cutoff);
    if (!payslip) return undefined;
    const days = facts.paysDays ? daysOfSpan(facts.time) : [];
    const adjustedDays = facts.past
      .flatMap(daysOfSpan)
      .filter(({ plan }) => payslip.lines.some(({ dates }) => dates?.includes(plan.date)));
    return keep({
      facts,
      payslip,
      days,
      adjustedDays,
      approvals: approvalsOf(facts.employee.id, [...days, ...adjustedDays]),
    });
  });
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
  async function isolating<Kept>(people: Payee[], compute: (people: Payee[]) => Promise<Kept[]>): Promise<Kept[]> {
    try {
      return await compute(people);
    } catch (fault) {
      if (fault instanceof DrizzleQueryError) throw fault;
      const half = people.length >> 1;
      if (half)
        return [
          ...(await isolating(people.slice(0, half), compute)),
          ...(await isolating(people.slice(half), compute)),
        ];
      const [employeeId, known] = [people[0]!.id, hasCode(fault, 'bad_record') && fault.message];
      if (!known) log.error('A payslip could not be computed', { employeeId, ...loggable(fault) });
      failures.push({ employeeId, message: known || UNREADABLE });
      return [];
    }
  }

  async function* computations<Kept>(keep: Keep<Kept>) {
    let done = 0;
    for (const people of batchesOf(payees, PEOPLE_PER_BATCH)) {
      // Locks are taken while the caller isn't writing. A write queued behind a deadlock would miss its transaction.
      const items = await loadPayItems(
        db,
        people.map(({ id }) => id),
        lock,
      );
      const progress = { done: (done += people.length), total: payees.length };
      const compute = (some: Payee[]) => computePeople(context, some, cutoff, items, keep);
      yield async () => ({ batch: await isolating(people, compute), progress });
    }
  }

  return { cutoff, payees, failures, batches: <Kept>(keep: Keep<Kept>) => oneAhead(computations(keep)) };
}
