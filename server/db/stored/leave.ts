import { z } from 'zod';
import { calendarDate } from './fields';
import { storedFormat } from './format';

const creditTerms = z.strictObject({
  from: calendarDate,
  grant: z.enum(['unlimited', 'yearly', 'monthly', 'anniversary', 'per_event']),
  days: z.number().nullable(),
  serviceMonths: z.int(),
  carryOverDays: z.number().nullable(),
});

const withHolders = creditTerms.extend({
  proRata: z.boolean(),
  employeeIds: z.array(z.string()),
  payGroupIds: z.array(z.string()),
  departments: z.array(z.string()),
});

export const storedLeaveTerms = storedFormat('a leave type’s terms', z.array(creditTerms)).followedBy(
  z.array(withHolders),
  (history) =>
    history.map((terms) => ({ ...terms, proRata: false, employeeIds: [], payGroupIds: [], departments: [] })),
);
