import { desc, isNull, or } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { adjustments } from '@/server/db/schema/pay-items';
import { ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { today } from '@/server/services/context';
import { adjustmentApi } from '@/shared/api/adjustments';
import { conflict } from '@/shared/contract/api-error';
import { loadPayStandings } from './deduction-terms';
import { markItemChanged } from './mark-changed';

export const adjustmentHandlers = recordHandlers(adjustmentApi, {
  table: adjustments,
  noun: 'adjustment',
  nameOf: (adjustment) => adjustment.reason,
  employeeOf: (adjustment) => adjustment.employeeId,
  where: ({ search, employeeId }, { db }) => [
    or(matching(search, [adjustments.reason]), ofEmployeeMatching(db, adjustments.employeeId, search)),
    equalsIfGiven(adjustments.employeeId, employeeId),
  ],
  usualOrder: [desc(isNull(adjustments.payslipId)), desc(adjustments.id)],
  sortable: { amount: adjustments.amount, addedOn: adjustments.addedOn },
  present: ({ db }, rows) => withEmployeeNames(db, rows),
  async toColumns(context, { employeeId }, before) {
    (await loadPayStandings(context.db, [employeeId]))(employeeId);
    return { addedOn: before?.addedOn ?? today(context) };
  },
  async onChange(context, { before, after }) {
    if (before?.payslipId)
      throw conflict('already_posted', 'This is on a posted payslip. Correct it with another adjustment.');
    await markItemChanged(context, { before, after });
  },
});
