import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { calendarDate, centavos, id, oneOf, text } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { pesos } from '@/shared/money';
import { payItemFilters, withPayState } from './pay-states';

/** What an adjustment corrects, which decides its tax, its contributions and whether the 13th month counts it. */
export const ADJUSTED_PAY = {
  basic: 'Basic pay',
  overtime: 'Overtime or premium pay',
  taxable: 'Other taxable pay',
  exempt: 'Non-taxable pay',
};

const LARGEST_ADJUSTMENT = pesos(100_000_000);

const adjustmentFields = z.object({
  employeeId: id,
  part: oneOf(ADJUSTED_PAY),
  /** Negative to take back an overpayment. */
  amount: z
    .number({ error: (issue) => (issue.input ? 'Enter an amount, such as 1,234.50 or -500.' : undefined) })
    .int()
    .min(-LARGEST_ADJUSTMENT, 'This amount is too large.')
    .max(LARGEST_ADJUSTMENT, 'This amount is too large.')
    .refine((value) => value !== 0, 'Enter an amount other than zero.'),
  reason: text(200),
});

export const adjustmentApi = recordApi({
  path: '/admin/adjustments',
  noun: 'adjustment',
  permission: 'pay',
  toRead: SEES_PAY,
  fields: adjustmentFields,
  row: adjustmentFields.extend({
    ...storedRecord,
    ...withPayState,
    addedOn: calendarDate,
    payslipId: id.nullable(),
    /** How much of a posted negative one no pay has covered yet. */
    uncovered: centavos,
  }),
  filters: payItemFilters,
});
