import { desc, inArray, or } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { earnings } from '@/server/db/schema/pay-items';
import { ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { earningApi, type EarningFields } from '@/shared/api/earnings';
import { conflict, invalid } from '@/shared/contract/api-error';
import { employeeIdsOf, unsaved } from './unsaved';

/** Adds those that are not stored yet, so that saving a list twice adds nothing. */
export async function saveEarnings(db: Db, wanted: EarningFields[]) {
  const stored = await db
    .select()
    .from(earnings)
    .where(inArray(earnings.employeeId, employeeIdsOf(wanted)));
  const added = unsaved(wanted, stored, ['employeeId', 'kind', 'name', 'amount', 'recurring', 'startDate']);
  await insertAll(db, earnings, added);
  return { added: added.length, unchanged: wanted.length - added.length };
}

const FIXED_ONCE_PAID = ['employeeId', 'recurring', 'startDate'] as const;

export const earningHandlers = recordHandlers(earningApi, {
  table: earnings,
  noun: 'earning',
  nameOf: (earning) => earning.name,
  employeeOf: (earning) => earning.employeeId,
  where: ({ search, employeeId }, { db }) => [
    or(matching(search, [earnings.name]), ofEmployeeMatching(db, earnings.employeeId, search)),
    equalsIfGiven(earnings.employeeId, employeeId),
  ],
  usualOrder: [desc(earnings.startDate)],
  sortable: { name: earnings.name, amount: earnings.amount, startDate: earnings.startDate },
  present: ({ db }, rows) => withEmployeeNames(db, rows),
  toColumns(_context, fields, before) {
    if (!before?.paidThrough) return {};
    const fixed = before.recurring ? FIXED_ONCE_PAID : ([...FIXED_ONCE_PAID, 'kind', 'amount'] as const);
    const changed = fixed.find((field) => fields[field] !== before[field]);
    if (changed) throw invalid({ [changed]: 'This is on a posted payslip. Correct it with an adjustment.' });
    return {};
  },
  async beforeRemove(_context, { name, paidThrough }) {
    if (paidThrough) throw conflict('in_use', `${name} is on a posted payslip.`);
  },
});
