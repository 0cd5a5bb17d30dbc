import { z } from 'zod';
import { payParts } from './carry';
import { calendarDate, centavos, id, minute, payFrequency } from './fields';
import { type Shorthand, storedFormat } from './format';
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

const workAtOffice = z.strictObject({
  officeId: id.nullable(),
  pay: centavos,
  overtimePay: centavos,
  absencePay: centavos,
  workedMin: z.int(),
  overtimeMin: z.int(),
  absenceMin: z.int(),
});
const WORK_FIELDS = workAtOffice.keyof().options;

const spanWithWork = paidSpan.extend({ work: z.array(workAtOffice).optional() });
type Span = z.output<typeof spanWithWork>;
type ShortSpan = Omit<Span, 'period' | 'work'> & { period?: Span['period']; work?: unknown[][] };

/** Leaves out a period that is the span's own days, and the names of its work's fields. */
const shorthand: Shorthand<Span, ShortSpan> = {
  shorten: ({ period, work, ...span }) => ({
    ...span,
    period: period.start === span.start && period.end === span.end ? undefined : period,
    work: work?.map((atOffice) => WORK_FIELDS.map((field) => atOffice[field])),
  }),
  expand: ({ work, ...span }) => ({
    period: { start: span.start, end: span.end },
    ...span,
    ...(work && {
      work: work.map(
        (values) =>
          Object.fromEntries(WORK_FIELDS.map((field, index) => [field, values[index]])) as z.output<
            typeof workAtOffice
          >,
      ),
    }),
  }),
};

export const storedPaidSpan = storedSpanWithTerms.followedBy(spanWithWork, ({ terms, ...span }) => span, shorthand);

export const storedDateRanges = storedFormat('a list of date ranges', z.array(dateRange));
