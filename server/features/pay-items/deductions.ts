import { and, desc, eq, or } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { deductions, loanPayments } from '@/server/db/schema/pay-items';
import { findEmployee, ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { invalid } from '@/shared/contract/api-error';
import { formatPeso } from '@/shared/money';
import { loanSchedule } from '@/shared/pay-calendar';

export const deductionHandlers = [
  ...recordHandlers(deductionApi, {
    table: deductions,
    noun: 'deduction',
    nameOf: (deduction) => deduction.name,
    employeeOf: (deduction) => deduction.employeeId,
    where: ({ search, employeeId }, { db }) => [
      or(matching(search, [deductions.name]), ofEmployeeMatching(db, deductions.employeeId, search)),
      equalsIfGiven(deductions.employeeId, employeeId),
    ],
    usualOrder: [desc(deductions.startDate)],
    sortable: { name: deductions.name, balance: deductions.balance, startDate: deductions.startDate },
    usedBy: [[loanPayments.deductionId, 'payment']],
    present: ({ db }, rows) => withEmployeeNames(db, rows),
    async toColumns({ db }, fields, before) {
      const { payGroupId } = await findEmployee(db, fields.employeeId);
      if (!payGroupId) throw invalid({ employeeId: 'Put this employee in a pay group first.' });
      const paid = before ? before.principal - before.balance : 0;
      if (paid && fields.employeeId !== before?.employeeId)
        throw invalid({ employeeId: 'A loan with payments can’t move to someone else.' });
      if (fields.principal < paid) throw invalid({ principal: `${formatPeso(paid)} has already been paid.` });
      const [first] = loanSchedule(await findPayGroup(db, payGroupId), fields);
      return {
        perPeriod: first?.amount,
        balance: fields.principal - paid,
        status: fields.principal === paid ? ('paid' as const) : ('active' as const),
      };
    },
  }),

  handle(loanApi.mine, ({ db, actor }) =>
    db
      .select()
      .from(deductions)
      .where(and(eq(deductions.employeeId, actor.employeeId), eq(deductions.archived, false)))
      .orderBy(desc(deductions.startDate)),
  ),
];
