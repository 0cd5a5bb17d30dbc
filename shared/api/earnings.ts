import { z } from 'zod';
import { calendarDate, id, oneOf, optional, positiveAmount, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';

export const EARNING_KINDS = { allowance_nontaxable: 'Non-taxable allowance', other_comp: 'Other taxable pay' };
export type EarningKind = keyof typeof EARNING_KINDS;

const earningFields = z
  .object({
    employeeId: id,
    kind: oneOf(EARNING_KINDS),
    name: text(60),
    amount: positiveAmount,
    recurring: z.boolean(),
    startDate: calendarDate,
    endDate: optional(calendarDate),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end can’t be before the start.',
  });

export const earningApi = recordApi({
  path: '/admin/earnings',
  noun: 'earning',
  fields: earningFields,
  row: earningFields.safeExtend({ ...storedRecord, employeeName: z.string() }),
  filters: { employeeId: id.optional() },
});
