import { and, desc, eq, ne, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import { ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { deductionApi, loanApi, termsOf } from '@/shared/api/deductions';
import { conflict, invalid, notFound } from '@/shared/contract/api-error';
import { usualInstalment } from '@/shared/instalments';
import { formatPeso } from '@/shared/money';
import { loadPayStandings, recordOpeningPayments, startingState, statusAt } from './deduction-terms';
import { markItemChanged } from './mark-changed';

const FIXED_ONCE_PAID = ['employeeId', 'kind', 'openingBalance'] as const;
const SCHEDULE_TERMS = [...FIXED_ONCE_PAID, 'principal', 'monthlyAmount', 'takenOn', 'startDate', 'endDate'] as const;

const hasPayments = async (db: Db, id: string) =>
  (await db.$count(loanPayments, and(eq(loanPayments.deductionId, id), ne(loanPayments.source, 'opening')))) > 0;

/** A posting holds the same lock, so that neither works from a balance that the other is moving. */
async function lockDeduction(db: Db, id: string) {
  const [deduction] = await db.select().from(deductions).where(eq(deductions.id, id)).for('update');
  if (!deduction) throw notFound('deduction');
  return deduction;
}

export const deductionHandlers = [
  ...recordHandlers(deductionApi, {
    table: deductions,
    noun: 'deduction',
    nameOf: (deduction) => deduction.name,
    employeeOf: (deduction) => deduction.employeeId,
    where: ({ search, employeeId, status }, { db }) => [
      or(matching(search, [deductions.name]), ofEmployeeMatching(db, deductions.employeeId, search)),
      equalsIfGiven(deductions.employeeId, employeeId),
      equalsIfGiven(deductions.status, status),
    ],
    usualOrder: [desc(deductions.startDate)],
    sortable: { name: deductions.name, balance: deductions.balance, startDate: deductions.startDate },
    present: ({ db }, rows) => withEmployeeNames(db, rows),
    async beforeRemove({ db }, { id, name }) {
      if (await hasPayments(db, id)) throw conflict('in_use', `${name} has payments on its ledger.`);
    },
    async toColumns({ db }, fields, before) {
      const terms = termsOf(fields);
      if (before && SCHEDULE_TERMS.every((field) => terms[field] === before[field])) return terms;
      const standing = (await loadPayStandings(db, [terms.employeeId]))(terms.employeeId);
      let state = startingState(terms, standing);
      if (before && (await hasPayments(db, before.id))) {
        const changed = FIXED_ONCE_PAID.find((field) => terms[field] !== before[field]);
        if (changed) throw invalid({ [changed]: 'This can’t change once there are payments.' });
        const paid = (before.principal ?? 0) - before.balance;
        state = { balance: (terms.principal ?? 0) - paid, arrears: before.arrears };
        if (state.balance < 0) throw invalid({ principal: `${formatPeso(paid)} has already been paid.` });
      }
      return {
        ...terms,
        ...state,
        perPeriod: usualInstalment(standing.group, terms),
        status: statusAt(state.balance, { ...before, ...terms }),
      };
    },
    async saveRelated({ db }, loan) {
      if (await hasPayments(db, loan.id)) return;
      await db.delete(loanPayments).where(eq(loanPayments.deductionId, loan.id));
      await recordOpeningPayments(db, [loan]);
    },
    onChange: markItemChanged,
  }),

  handle(loanApi.mine, ({ db, actor }) =>
    db
      .select()
      .from(deductions)
      .where(and(eq(deductions.employeeId, actor.employeeId), eq(deductions.archived, false)))
      .orderBy(desc(deductions.startDate)),
  ),

  handle(loanApi.ledger, ({ db, input }) =>
    db.select().from(loanPayments).where(eq(loanPayments.deductionId, input.id)).orderBy(loanPayments.id),
  ),

  handle(loanApi.payEarly, async (context) => {
    const { db, audit } = context;
    const { id, ...payment } = context.input;
    const loan = await lockDeduction(db, id);
    const balance = loan.balance - payment.amount;
    if (balance < 0) throw invalid({ amount: `Only ${formatPeso(loan.balance)} is owed.` });
    if (payment.paidOn > today(context)) throw invalid({ paidOn: 'Record a payment once it has been made.' });
    await db.insert(loanPayments).values({ ...payment, deductionId: id, source: 'early' });
    await db
      .update(deductions)
      .set({ balance, arrears: Math.max(0, loan.arrears - payment.amount), status: statusAt(balance, loan) })
      .where(eq(deductions.id, id));
    await markPayChanged(db, [loan.employeeId], loan.startDate);
    audit({
      subject: loan.name,
      employeeId: loan.employeeId,
      before: { balance: loan.balance },
      after: { balance, ...payment },
    });
  }),

  handle(loanApi.stop, async ({ db, input, audit }) => {
    const loan = await lockDeduction(db, input.id);
    const status = statusAt(loan.balance, { ...loan, status: input.stopped ? 'stopped' : 'active' });
    await db.update(deductions).set({ status }).where(eq(deductions.id, loan.id));
    await markPayChanged(db, [loan.employeeId], loan.startDate);
    audit({ subject: loan.name, employeeId: loan.employeeId, before: { status: loan.status }, after: { status } });
  }),
];
