import { z } from 'zod';
import { calendarDate, centavos, id } from './fields';
import { storedFormat } from './format';
import { deMinimisKind } from './law';

export const taxKind = z.enum([
  'de_minimis',
  'exempt',
  'benefits',
  'allowance',
  'transport',
  'representation',
  'housing',
  'cola',
  'hazard',
  'commission',
  'taxable',
]);

const terms = z.strictObject({
  from: calendarDate,
  basis: z.enum(['cutoff', 'month', 'month_end', 'day', 'paid_day', 'hour', 'quantity', 'amount', 'piece']),
  amount: centavos.nullable(),
  prorated: z.boolean(),
  conditions: z.array(z.enum(['no_absence', 'little_lateness', 'night_shift', 'overtime'])),
  lateUnderMin: z.int().nullable(),
  leastNightMin: z.int().nullable(),
  leastOvertimeMin: z.int().nullable(),
  taxKind: taxKind.nullable(),
  deMinimis: deMinimisKind.nullable(),
  exemptAtMinimumWage: z.boolean().nullable(),
  contributes: z.boolean().nullable(),
  inThirteenthMonth: z.boolean(),
  everyone: z.boolean(),
  payGroupIds: z.array(id),
  officeIds: z.array(id),
  departments: z.array(z.string()),
  positions: z.array(z.string()),
  employeeIds: z.array(id),
  withinPayGroupIds: z.array(id),
  endDate: calendarDate.nullable(),
});

export const storedPayItemTerms = storedFormat('a pay item’s terms', z.array(terms));
