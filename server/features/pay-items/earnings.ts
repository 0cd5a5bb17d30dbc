import { desc, or } from 'drizzle-orm';
import { equalsIfGiven, matching } from '@/server/db/paging';
import { earnings } from '@/server/db/schema/pay-items';
import { ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { recordHandlers } from '@/server/http/record-handlers';
import { earningApi } from '@/shared/api/earnings';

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
});
