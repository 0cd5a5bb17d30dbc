import { z } from 'zod';
import { payParts } from './carry';
import { calendarDate, id, minute, payFrequency } from './fields';
import { storedFormat } from './format';
import { deMinimisKind } from './law';
import { taxKind } from './pay-items';

const dateRange = z.strictObject({ start: calendarDate, end: calendarDate });

const workTerms = z.strictObject({
  hiredOn: calendarDate,
  separatedOn: calendarDate.nullable(),
  daysPerYear: z.number().nullable(),
  punchExempt: z.boolean(),
  overtimeExempt: z.boolean(),
  homeOfficeId: id.nullable(),
});

const paidItem = z.strictObject({
  itemId: id,
  name: z.string(),
  taxKind,
  deMinimis: deMinimisKind.nullable(),
  contributes: z.boolean(),
  inThirteenthMonth: z.boolean(),
  parts: payParts,
});

const paidSpan = dateRange.extend({
  period: dateRange,
  frequency: payFrequency,
  firstPeriodStart: calendarDate,
  paid: payParts,
  paidItems: z.array(paidItem).optional(),
  closes: minute,
  ruleDifference: payParts.optional(),
  paidAhead: z.literal(true).optional(),
});

/** Format 1 kept the employee's terms, which had no dates of their own. */
export const storedSpanWithTerms = storedFormat('a paid span of days', paidSpan.extend({ terms: workTerms }));

export const storedPaidSpan = storedSpanWithTerms.followedBy(paidSpan, ({ terms, ...span }) => span);

export const storedDateRanges = storedFormat('a list of date ranges', z.array(dateRange));
