import { desc, isNull, or } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { adjustments } from '@/server/db/schema/pay-items';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { fateOfAdjustment } from '@/server/rules/pay/pay-states';
import { type Context, today } from '@/server/services/context';
import { refuseOutOfReach } from '@/server/services/reach';
import { adjustmentApi } from '@/shared/api/adjustments';
import { byId } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { employeeIdsOf } from './employee-ids';
import { loadNamedPayslips } from './item-payslips';
import { ITEM_REACH, withTheirPeople } from './item-reach';
import { markItemChanged } from './mark-changed';
import { isInState } from './pay-states';
import { findProspects, loadProspects } from './prospects';
import { refuseIfObstructed } from './refusals';
import { loadUncoveredAdjustments } from './uncovered-adjustments';

async function present(context: Context, rows: (typeof adjustments.$inferSelect)[]) {
  const { db } = context;
  const [named, prospectsOf, payslipOf, partlyTaken] = await Promise.all([
    withTheirPeople(context, rows),
    loadProspects(db, rows),
    loadNamedPayslips(db, rows),
    loadUncoveredAdjustments(db, employeeIdsOf(rows)).then(byId),
  ]);
  const withUncovered = named.map((row) => ({ ...row, uncovered: partlyTaken.get(row.id)?.uncovered ?? 0 }));
  return withUncovered.map((row) => ({
    ...row,
    payState: {
      ...fateOfAdjustment(row, prospectsOf(row)),
      lastPayslip: payslipOf(row.id),
      missed: 0,
      endedBeforePosted: false,
    },
  }));
}

export const adjustmentHandlers = recordHandlers(adjustmentApi, {
  table: adjustments,
  noun: 'adjustment',
  nameOf: (adjustment) => adjustment.reason,
  employeeOf: (adjustment) => adjustment.employeeId,
  ...ITEM_REACH.adjustments,
  where: async ({ search, employeeId, state }, { db }) => [
    or(matching(search, [adjustments.reason]), ofEmployeeMatching(db, adjustments.employeeId, search)),
    equalsIfGiven(adjustments.employeeId, employeeId),
    await isInState(db, 'adjustments', state),
  ],
  usualOrder: [desc(isNull(adjustments.payslipId)), desc(adjustments.id)],
  sortable: { amount: adjustments.amount, addedOn: adjustments.addedOn },
  present,
  async toColumns(context, { employeeId }, before) {
    await refuseOutOfReach(context, employeeId);
    return { addedOn: before?.addedOn ?? today(context) };
  },
  async onChange(context, { before, after }) {
    if (before?.payslipId)
      throw conflict('already_posted', 'This is on a posted payslip. Correct it with another adjustment.');
    if (after && !before?.archived) {
      const { obstacle } = fateOfAdjustment(after, await findProspects(context.db, after));
      await refuseIfObstructed(context.db, after, obstacle);
    }
    await markItemChanged(context, 'adjustment', { before, after });
  },
});
