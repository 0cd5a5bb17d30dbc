import { z } from 'zod';
import { calendarDate, centavos, id, oneOf, positiveAmount, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';

export const DEDUCTION_STATUSES = { active: 'Active', paid: 'Paid', stopped: 'Stopped' };

const terms = z.object({
  employeeId: id,
  name: text(60),
  principal: positiveAmount,
  startDate: calendarDate,
  endDate: calendarDate,
});
const loan = terms.extend({
  ...storedRecord,
  perPeriod: centavos,
  balance: centavos,
  status: oneOf(DEDUCTION_STATUSES),
});

export const deductionApi = recordApi({
  path: '/admin/deductions',
  noun: 'deduction',
  fields: terms.refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The end can’t be before the start.',
  }),
  row: loan.extend({ employeeName: z.string() }),
  filters: { employeeId: id.optional() },
});

export const loanApi = {
  mine: route({
    method: 'GET',
    path: '/loans',
    scope: 'mobile',
    summary: 'List own loans',
    input: nothing,
    output: z.array(loan),
    openToLeavers: true,
  }),
};
