import { and, desc, eq, inArray, or } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { employeeName, employees } from '@/server/db/schema/employees';
import { lastDayEmployed } from '@/server/db/schema/employments';
import { earnings } from '@/server/db/schema/pay-items';
import { payPositions } from '@/server/db/schema/pay-positions';
import { ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { earningApi, type EarningFields } from '@/shared/api/earnings';
import { byId } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import { formatDate } from '@/shared/format';
import { employeeIdsOf } from './employee-ids';
import { markItemChanged } from './mark-changed';

/** After a final pay there is no payslip for a later date to fall on. */
async function refuseAfterFinalPay(db: Db, wanted: EarningFields[]) {
  const leavers = await db
    .select({ id: employees.id, name: employeeName, left: payPositions.settledLeaving })
    .from(employees)
    .innerJoin(
      payPositions,
      and(eq(payPositions.employeeId, employees.id), eq(payPositions.settledLeaving, lastDayEmployed)),
    )
    .where(inArray(employees.id, employeeIdsOf(wanted)))
    .then(byId);
  for (const { employeeId, startDate } of wanted) {
    const { name, left } = leavers.get(employeeId) ?? {};
    if (left && startDate > left)
      throw invalid({ startDate: `${name} left on ${formatDate(left)}. Date it on or before that day.` });
  }
}

export async function saveEarnings(db: Db, added: EarningFields[]) {
  await refuseAfterFinalPay(db, added);
  await insertAll(db, earnings, added);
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
  async toColumns({ db }, fields, before) {
    if (!before?.paidThrough) {
      await refuseAfterFinalPay(db, [fields]);
      return {};
    }
    const fixed = before.recurring ? FIXED_ONCE_PAID : ([...FIXED_ONCE_PAID, 'kind', 'amount'] as const);
    const changed = fixed.find((field) => fields[field] !== before[field]);
    if (changed) throw invalid({ [changed]: 'This is on a posted payslip. Correct it with an adjustment.' });
    return {};
  },
  async beforeRemove(_context, { name, paidThrough }) {
    if (paidThrough) throw conflict('in_use', `${name} is on a posted payslip.`);
  },
  onChange: markItemChanged,
});
