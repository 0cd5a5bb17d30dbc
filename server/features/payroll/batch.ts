import { DrizzleQueryError } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import type { RunFailure } from '@/server/db/schema/pay-groups';
import { labourCostOf } from '@/server/rules/labour-cost/payslip-cost';
import { computeInTurn } from '@/server/rules/pay/in-turn';
import { problemsOf } from '@/server/rules/pay/review';
import { daysOfSpan, lastShiftEndOf, ownDaysOf } from '@/server/rules/pay/time-pay';
import type { ComputedPayslip, Cutoff } from '@/server/rules/pay/types';
import type { Context } from '@/server/services/context';
import { loggable } from '@/server/services/logger';
import { mapInTurns } from '@/server/services/turns';
import { idsOf } from '@/shared/collections';
import type { Minute } from '@/shared/company-time';
import { hasCode } from '@/shared/contract/api-error';
import { loadEarlierCosts } from './office-costs';
import { loadPayFacts, type PayeeFacts, type PayItems } from './pay-facts';
import type { Payee } from './payees';
import { settlementOf } from './settlement';
import { toStored } from './store';

interface Computation {
  facts: PayeeFacts;
  payslip: ComputedPayslip;
  serial: number;
  cutoff: Cutoff;
  now: Minute;
}

/** What each purpose needs beside the payslip. */
const EXTRAS = {
  draft: ({ facts, payslip, cutoff, now }: Computation) => ({ problems: problemsOf(facts, payslip, cutoff, now) }),
  posting: ({ facts, payslip, serial }: Computation) => ({
    settlement: settlementOf(facts, payslip, serial),
    lastShiftEnd: facts.paysDays ? lastShiftEndOf(facts.time) : undefined,
  }),
};
export type RunPurpose = keyof typeof EXTRAS;
type Extras<Purpose extends RunPurpose> = ReturnType<(typeof EXTRAS)[Purpose]>;

/** Some of a run's people. It is plain data, as are its results, so that another thread can compute it. */
export interface Batch {
  purpose: RunPurpose;
  people: Payee[];
  items: PayItems;
  cutoff: Cutoff;
  now: Minute;
}

const UNREADABLE = 'Something in their record can’t be worked out. Check their rates, shift and rest days.';

async function computePeople(db: Db, { purpose, people, items, cutoff, now }: Batch) {
  const { makers, approvalsOf } = await loadPayFacts(db, people, cutoff, items, now);
  const earlierCostOf = await loadEarlierCosts(db, idsOf(people), cutoff);
  const computed = await mapInTurns(makers, (makeFacts) =>
    computeInTurn(makeFacts(), cutoff).map(({ facts, payslip }, index) => {
      const days = facts.paysDays ? ownDaysOf(facts.time) : [];
      const adjustedDays = facts.past
        .flatMap(daysOfSpan)
        .filter(({ plan }) => payslip.lines.some(({ dates }) => dates?.includes(plan.date)));
      const approvals = approvalsOf(facts.employment.employeeId, [...days, ...adjustedDays]);
      const { costs, spans } = labourCostOf(facts, payslip, cutoff.law, earlierCostOf?.(facts.employment.id));
      return {
        stored: toStored(facts.time, payslip, { days, adjustedDays, approvals }, costs),
        ...EXTRAS[purpose]({
          facts,
          payslip: { ...payslip, spans },
          serial: facts.lastSerial + index + 1,
          cutoff,
          now,
        }),
      };
    }),
  );
  return computed.flat();
}

export interface BatchResult<Purpose extends RunPurpose = RunPurpose> {
  computed: ({ stored: ReturnType<typeof toStored> } & Extras<Purpose>)[];
  failures: RunFailure[];
}

/** Halves a batch that fails until the bad record stands alone, so that it hides nobody else's result. */
export async function computeBatch(context: Pick<Context, 'db' | 'log'>, batch: Batch): Promise<BatchResult> {
  try {
    return { computed: await computePeople(context.db, batch), failures: [] };
  } catch (fault) {
    if (fault instanceof DrizzleQueryError) throw fault;
    const { people } = batch;
    const half = people.length >> 1;
    if (half) {
      const first = await computeBatch(context, { ...batch, people: people.slice(0, half) });
      const second = await computeBatch(context, { ...batch, people: people.slice(half) });
      return { computed: [...first.computed, ...second.computed], failures: [...first.failures, ...second.failures] };
    }
    const [employeeId, known] = [people[0]!.id, hasCode(fault, 'bad_record') && fault.message];
    if (!known) context.log.error('A payslip could not be computed', { employeeId, ...loggable(fault) });
    return { computed: [], failures: [{ employeeId, message: known || UNREADABLE }] };
  }
}
