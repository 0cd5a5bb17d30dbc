import { z } from 'zod';
import { payParts } from './carry';
import { calendarDate, id, minute, payFrequency } from './fields';
import { storedFormat } from './format';

const dateRange = z.strictObject({ start: calendarDate, end: calendarDate });

const workTerms = z.strictObject({
  hiredOn: calendarDate,
  separatedOn: calendarDate.nullable(),
  daysPerYear: z.number().nullable(),
  punchExempt: z.boolean(),
  overtimeExempt: z.boolean(),
  homeOfficeId: id.nullable(),
});

const paidSpan = dateRange.extend({
  period: dateRange,
  frequency: payFrequency,
  firstPeriodStart: calendarDate,
  terms: workTerms,
  paid: payParts,
  closes: minute,
  ruleDifference: payParts.optional(),
});

export const storedPaidSpan = storedFormat('a paid span of days', paidSpan);
