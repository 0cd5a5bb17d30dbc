import { and, desc, eq, not, or } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { type DeductionRow, deductions } from '@/server/db/schema/pay-items';
import { findEmployee, nameOf, ofEmployeeMatching } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { isAnnouncedDeduction } from '@/server/rules/announced';
import { endsBeforePosted } from '@/server/rules/pay/coming-payslips';
import { stoppedIfArchived } from '@/server/rules/pay/deductions';
import { fateOfDeduction } from '@/server/rules/pay/pay-states';
import { type Context, today } from '@/server/services/context';
import { markPayChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { refuseOutOfReach } from '@/server/services/reach';
import { askFirst } from '@/server/services/trial';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { conflict } from '@/shared/contract/api-error';
import { caughtUp, deductionColumns, hasPayments, missedSince, renewOpeningPayment, statusAt } from './deduction-terms';
import { loadLastPayslipsOfDeductions } from './item-payslips';
import { ITEM_REACH, withTheirPeople } from './item-reach';
import { lockDeductionInReach } from './loan-payments';
import { markItemChanged } from './mark-changed';
import { isInState, isRunningDeduction, loadOnceTaken } from './pay-states';
import { loadProspects } from './prospects';
import { refuseIfRequested } from './requested';

const isRepaid = eq(deductions.status, 'paid');
const HAS_STATUS = { active: isRunningDeduction, paid: isRepaid, stopped: not(or(isRunningDeduction, isRepaid)!) };

async function present(context: Context, rows: DeductionRow[]) {
  const { db } = context;
  const [named, prospectsOf, lastPayslipOf, taken] = await Promise.all([
    withTheirPeople(context, rows.map(stoppedIfArchived)),
    loadProspects(db, rows),
    loadLastPayslipsOfDeductions(db, rows),
    loadOnceTaken(db, rows),
  ]);
  return named.map((row) => {
    const prospects = prospectsOf(row);
    const lastPayslip = lastPayslipOf(row.id);
    const payState = {
      ...fateOfDeduction(row, taken.has(row.id), prospects),
      lastPayslip,
      missed: missedSince(row, lastPayslip, prospects),
      // A loan goes on past its end date until it is repaid.
      endedBeforePosted: row.principal === null && endsBeforePosted(row, prospects),
    };
    return { ...row, payState };
  });
}

export const deductionHandlers = [
  ...recordHandlers(deductionApi, {
    table: deductions,
    noun: 'deduction',
    nameOf: (deduction) => deduction.name,
    employeeOf: (deduction) => deduction.employeeId,
    ...ITEM_REACH.deductions,
    where: async ({ search, employeeId, status, state }, { db }) => [
      or(matching(search, [deductions.name]), ofEmployeeMatching(db, deductions.employeeId, search)),
      equalsIfGiven(deductions.employeeId, employeeId),
      status && HAS_STATUS[status],
      await isInState(db, 'deductions', state),
    ],
    usualOrder: [desc(deductions.startDate)],
    sortable: { name: deductions.name, balance: deductions.balance, startDate: deductions.startDate },
    present,
    async beforeRemove({ db }, { id, name }) {
      if (await hasPayments(db, id)) throw conflict('in_use', `${name} has payments on its ledger.`);
      await refuseIfRequested(db, { id });
    },
    async toColumns(context, fields, before) {
      await refuseOutOfReach(context, fields.employeeId);
      return deductionColumns(context.db, fields, before);
    },
    async onShelving({ db }, deduction, { archived, catchUp }) {
      const { employeeId, name, status, balance, arrears } = deduction;
      const owed = balance || arrears;
      if (archived && status === 'active' && owed)
        askFirst(db, ['collection_stops', nameOf(await findEmployee(db, employeeId)), name, owed]);
      return !archived && catchUp ? caughtUp(db, deduction) : {};
    },
    saveRelated: ({ db }, loan) => renewOpeningPayment(db, loan),
    onChange: (context, change) => markItemChanged(context, 'deduction', change),
  }),

  handle(loanApi.mine, async (context) => {
    const own = await context.db
      .select()
      .from(deductions)
      .where(and(eq(deductions.employeeId, context.actor.employeeId), eq(deductions.archived, false)))
      .orderBy(desc(deductions.startDate));
    return own.filter((deduction) => isAnnouncedDeduction(deduction, today(context)));
  }),

  handle(loanApi.stop, async (context) => {
    const { db, audit } = context;
    const { id, stopped, catchUp } = context.input;
    const loan = await lockDeductionInReach(context, id);
    const status = statusAt(loan.balance, { ...loan, status: stopped ? 'stopped' : 'active' });
    const after = { status, arrears: loan.arrears, ...(catchUp && !stopped && (await caughtUp(db, loan))) };
    await db.update(deductions).set(after).where(eq(deductions.id, id));
    notePayChanges(db, 'deduction', [{ before: loan, after: { ...loan, ...after } }]);
    await markPayChanged(db, [loan.employeeId], loan.startDate);
    audit({
      subject: loan.name,
      employeeId: loan.employeeId,
      before: { status: loan.status, arrears: loan.arrears },
      after,
    });
  }),
];
