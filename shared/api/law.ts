import { z } from 'zod';
import { ANY_STAFF, SEES_PAY } from '@/shared/access';
import { codesOf } from '@/shared/collections';
import {
  across,
  amount,
  calendarDate,
  id,
  oneOf,
  positiveAmount,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { CUTOFF_CHOICES, FREQUENCIES } from '@/shared/pay-calendar';
import { translatable } from '@/shared/translate';
import { DE_MINIMIS_KINDS } from './earnings';
import { WAGE_REGIONS } from './offices';

export const LAW_KINDS = {
  premiums: 'Premium rates',
  sss: 'SSS',
  philhealth: 'PhilHealth',
  pagibig: 'Pag-IBIG',
  tax: 'Withholding tax',
  benefits: 'Tax-free benefits',
  minimumWages: 'Minimum wages',
};
export type LawKind = keyof typeof LAW_KINDS;

export const DAY_KINDS = translatable({
  ordinary: 'ordinary day',
  special: 'special day',
  double_special: 'double special day',
  regular: 'regular holiday',
  double_regular: 'double holiday',
});
export type DayKind = keyof typeof DAY_KINDS;

export const TAX_COLUMNS = { ...FREQUENCIES, annual: 'Annual' };

/** The months that each de minimis ceiling covers. */
export const CEILING_MONTHS = {
  rice: 1,
  laundry: 1,
  dependants_medical: 6,
  clothing: 12,
  medical: 12,
  award: 12,
  gift: 12,
  productivity: 12,
} satisfies Partial<Record<keyof typeof DE_MINIMIS_KINDS, number>>;

const percentUpTo = (most: number) => z.number().min(0).max(most).multipleOf(0.01, 'Use at most two decimals.');
const percent = percentUpTo(100);
const multiplier = percentUpTo(1000).min(100);
const dated = z.object({ from: calendarDate, source: text(150) });

const taxBracket = z.object({ over: amount, fixed: amount, percent });
export type TaxBracket = z.output<typeof taxBracket>;

export const premiums = dated.extend({
  worked: z.record(oneOf(DAY_KINDS), multiplier),
  workedOnRestDay: z.record(oneOf(DAY_KINDS), multiplier),
  overtime: multiplier,
  overtimeOnPremiumDay: multiplier,
  night: percentUpTo(1000),
  /** Pays a whole shift at the holiday of the day on which it starts, in place of splitting it at midnight. */
  holidaysFollowShiftDay: z.boolean().default(false),
  /** Leaves a rest day's work unpaid unless it was rostered or approved. */
  restDayWorkNeedsApproval: z.boolean(),
  /** Once this much is worked, the time that a suspension takes from the day is paid. */
  suspensionPaidAfterMin: wholeNumber(0, 1440),
});

const TABLES = {
  /** Percentages. Overtime and night work multiply the day's rate. */
  premiums,
  sss: dated
    .extend({
      employeePercent: percent,
      employerPercent: percent,
      lowestCredit: positiveAmount,
      highestCredit: positiveAmount,
      creditStep: positiveAmount,
      /** Credit above this goes to the provident fund. */
      regularCreditLimit: positiveAmount,
      compensation: z.object({ low: amount, high: amount, highFromCredit: amount }),
    })
    .check(
      across(['lowestCredit', 'highestCredit'], ({ lowestCredit, highestCredit }, refuse) => {
        if (highestCredit < lowestCredit) refuse('highestCredit', 'This can’t be below the lowest credit.');
      }),
    ),
  philhealth: dated.extend({ percent, floor: amount, ceiling: positiveAmount }).check(
    across(['floor', 'ceiling'], ({ floor, ceiling }, refuse) => {
      if (ceiling < floor) refuse('ceiling', 'This can’t be below the floor.');
    }),
  ),
  pagibig: dated.extend({
    employeePercent: percent,
    employerPercent: percent,
    lowPay: amount,
    lowPayPercent: percent,
    ceiling: positiveAmount,
  }),
  tax: dated.extend({
    brackets: z.record(
      oneOf(TAX_COLUMNS),
      z
        .array(taxBracket)
        .min(1)
        .max(12)
        .superRefine((rows, context) => {
          const index = rows.findIndex((row, at) => at > 0 && row.over <= rows[at - 1]!.over);
          if (index > 0)
            context.addIssue({ code: 'custom', path: [index, 'over'], message: 'Start above the bracket before.' });
        }),
    ),
  }),
  benefits: dated.extend({
    /** A year's tax-free 13th month and other benefits. */
    exclusion: amount,
    ceilings: z.record(oneOf(CEILING_MONTHS), amount),
    /** Of the daily minimum wage, for each day of overtime or night work. */
    mealPercent: percent,
    convertedLeaveDays: wholeNumber(0, 366),
  }),
  /** `daily` is the highest tier, and applies to every office where there is no lowest. */
  minimumWages: dated
    .extend({ region: oneOf(WAGE_REGIONS), daily: positiveAmount, lowestDaily: positiveAmount.nullish() })
    .check(
      across(['daily', 'lowestDaily'], ({ daily, lowestDaily }, refuse) => {
        if (lowestDaily && lowestDaily >= daily)
          refuse('lowestDaily', 'Enter less than the highest tier, or leave it empty.');
      }),
    ),
};
export type LawTable<Kind extends LawKind = LawKind> = z.output<(typeof TABLES)[Kind]>;

/** Each list is oldest first. A table that HR added has an id. */
export type Law = { [Kind in LawKind]: (LawTable<Kind> & { id?: string })[] };

const forEachKind = <Value>(valueOf: (kind: LawKind) => Value) =>
  Object.fromEntries(codesOf(LAW_KINDS).map((kind) => [kind, valueOf(kind)])) as Record<LawKind, Value>;

const law = z.object(
  forEachKind((kind) => z.array((TABLES[kind] as z.ZodObject).safeExtend({ id: id.optional() }))),
) as z.ZodType as z.ZodType<Law, Law>;

/** A setting that is left out stays as it is on the table's date. */
const confirmedPremiums = premiums
  .partial({ restDayWorkNeedsApproval: true, suspensionPaidAfterMin: true })
  .extend({ belowLawConfirmed: z.boolean().default(false) });
export type SentPremiums = z.output<typeof confirmedPremiums>;

/** A route for each kind of table. Of two tables with one date, the later added is in force. */
export const addLawTableApi = forEachKind((kind) =>
  route({
    method: 'POST',
    path: `/admin/law/${kind}`,
    scope: 'admin',
    permission: 'pay',
    about: 'company',
    summary: `Add table: ${LAW_KINDS[kind]}`,
    input: kind === 'premiums' ? confirmedPremiums : TABLES[kind],
    output: withId,
  }),
);

export const lawApi = {
  get: route({
    method: 'GET',
    path: '/admin/law',
    scope: 'admin',
    permission: ANY_STAFF,
    about: 'company',
    summary: 'Read every legal table and premium rate',
    input: nothing,
    output: law,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/law/:id',
    scope: 'admin',
    permission: 'pay',
    about: 'company',
    summary: 'Delete added table',
    input: withId,
    output: nothing,
  }),
  contributionCutoffs: route({
    method: 'GET',
    path: '/admin/contribution-cutoffs',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List when each pay group takes contributions',
    input: nothing,
    output: z.array(z.object({ id, name: z.string(), contributionsOn: oneOf(CUTOFF_CHOICES) })),
  }),
  setContributionCutoff: route({
    method: 'PUT',
    path: '/admin/contribution-cutoffs/:id',
    scope: 'admin',
    permission: 'payroll',
    summary: 'Set when a pay group takes contributions',
    input: withId.extend({ contributionsOn: oneOf(CUTOFF_CHOICES) }),
    output: nothing,
  }),
};
