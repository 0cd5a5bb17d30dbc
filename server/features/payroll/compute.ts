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
import type { Approval } from '@/shared/api/payslips';
import { batchesOf } from '@/shared/collections';
import { hasCode } from '@/shared/contract/api-error';
import { loadApprovals } from './evidence';
import { loadPayFacts, type PayeeFacts } from './pay-facts';
import { loadPayees, mayBePaidIn, type Payee } from './payees';

export interface Computed {
  facts: PayeeFacts;
  payslip: ComputedPayslip;
  days: AttendanceDay[];
  /** The days of posted periods behind its adjustments. */
  adjustedDays: AttendanceDay[];
  approvals: Approval[];
}

/** Small enough that punches are answered between batches, and that memory stays flat at any company size. */
const PEOPLE_PER_BATCH = 250;
const UNREADABLE = 'Something in their record can’t be worked out. Check their rates, shift and rest days.';

async function computePeople(context: Context, people: Payee[], cutoff: Cutoff, lock: boolean): Promise<Computed[]> {
  const results = (await loadPayFacts(context, people, cutoff, lock)).flatMap((facts) => {
    const payslip = computePayslip(facts, cutoff);
    if (!payslip) return [];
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
  async function isolating(people: Payee[]): Promise<Computed[]> {
    try {
      return await computePeople(context, people, cutoff, lock);
    } catch (fault) {
      if (fault instanceof DrizzleQueryError) throw fault;
      const half = people.length >> 1;
      if (half) return [...(await isolating(people.slice(0, half))), ...(await isolating(people.slice(half)))];
      const [employeeId, known] = [people[0]!.id, hasCode(fault, 'bad_record') && fault.message];
      if (!known) log.error('A payslip could not be computed', { employeeId, ...loggable(fault) });
      failures.push({ employeeId, message: known || UNREADABLE });
      return [];
    }
  }

  async function* batches() {
    let done = 0;
    for (const people of batchesOf(payees, PEOPLE_PER_BATCH))
      yield { batch: await isolating(people), progress: { done: (done += people.length), total: payees.length } };
  }

  return { cutoff, payees, failures, batches };
}
