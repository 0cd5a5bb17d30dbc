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

export const storedLeaveTerms = storedFormat('a leave type’s terms', z.array(creditTerms));
