import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { yearOf } from '@/shared/calendar';
import {
  across,
  amount,
  calendarDate,
  centavos,
  id,
  oneOf,
  optional,
  positiveAmount,
  queryFlag,
  queryNumber,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { CUTOFF_CHOICES } from '@/shared/pay-calendar';
import { archiveOrRestore, catchingUp, OBSTACLES, payItemFilters, withPayState } from './pay-states';
import { undoable } from './undo';

export const DEDUCTION_STATUSES = { active: 'Active', paid: 'Paid', stopped: 'Stopped' };
export const DEDUCTION_KINDS = {
  loan: 'Company loan',
  sss_loan: 'SSS loan',
  pagibig_loan: 'Pag-IBIG loan',
  standing: 'Standing deduction',
  union_dues: 'Union dues',
};
export type DeductionKind = keyof typeof DEDUCTION_KINDS;
/** The other kinds have no principal, and go on until they are ended. */
export const isLoanKind = (kind: DeductionKind) => kind !== 'standing' && kind !== 'union_dues';
export const PAYMENT_SOURCES = {
  opening: 'Paid before Tapat',
  payslip: 'Payslip',
  early: 'Early payment',
  reversal: 'Reversal',
};
export const LONGEST_LOAN_YEARS = 30;
const LONGEST_SPREAD = 104;

const terms = z.object({
  employeeId: id,
  kind: oneOf(DEDUCTION_KINDS).default('loan'),
  name: text(60),
  /** Only a loan has one. */
  principal: optional(positiveAmount),
  /** For every kind but a company loan, whose dates decide its instalments. */
  monthlyAmount: optional(positiveAmount),
  takenOn: oneOf(CUTOFF_CHOICES).default('every'),
  startDate: calendarDate.refine((date) => date >= '1990-01-01', 'Choose a date from 1990 on.'),
  endDate: optional(calendarDate),
  /** What was still owed when Tapat took the loan over. If empty, instalments before the group's first period count as paid. */
  openingBalance: optional(amount),
});

export const deductionFields = terms.check(
  across(['kind', 'principal', 'monthlyAmount', 'endDate'], ({ kind, principal, monthlyAmount, endDate }, refuse) => {
    if (isLoanKind(kind) && !principal) refuse('principal', 'Enter the amount to be repaid.');
    if (kind !== 'loan' && !monthlyAmount) refuse('monthlyAmount', 'Enter the amount for a month.');
    if (kind === 'loan' && !endDate) refuse('endDate', 'Choose the date by which it is repaid.');
  }),
  across(['startDate', 'endDate'], ({ startDate, endDate }, refuse) => {
    if (endDate && endDate < startDate) refuse('endDate', 'The end can’t be before the start.');
    if (endDate && yearOf(endDate) - yearOf(startDate) > LONGEST_LOAN_YEARS)
      refuse('endDate', `Choose an end within ${LONGEST_LOAN_YEARS} years of the start.`);
  }),
  across(['principal', 'openingBalance'], ({ principal, openingBalance }, refuse) => {
    if (principal && (openingBalance ?? 0) > principal)
      refuse('openingBalance', 'The balance can’t be more than the principal.');
  }),
);
export type DeductionFields = z.output<typeof deductionFields>;

/** Without the fields that its kind has no use for. */
export function termsOf(fields: DeductionFields): DeductionFields {
  if (fields.kind === 'loan') return { ...fields, monthlyAmount: null, takenOn: 'every' };
  return isLoanKind(fields.kind) ? { ...fields, endDate: null } : { ...fields, principal: null, openingBalance: null };
}

const deduction = terms.extend({
  ...storedRecord,
  perPeriod: centavos,
  /** Always 0 without a principal. */
  balance: centavos,
  /** What earlier payslips could not take, which is due on the next. */
  arrears: centavos,
  /** Where HR has spread the arrears, the most of them that one payslip takes. */
  arrearsPerPeriod: centavos.nullable(),
  /** One that is archived is never active. */
  status: oneOf(DEDUCTION_STATUSES),
});
export type Deduction = z.output<typeof deduction>;

const records = recordApi({
  path: '/admin/deductions',
  noun: 'deduction',
  permission: 'pay',
  toRead: SEES_PAY,
  fields: deductionFields.safeExtend(catchingUp),
  row: deduction.extend(withPayState),
  filters: { ...payItemFilters, status: oneOf(DEDUCTION_STATUSES).optional() },
});
export const deductionApi = { ...records, archive: route({ ...records.archive, input: archiveOrRestore }) };

const queryAmount = optional(queryNumber(0, amount.maxValue!));

export const loanApi = {
  mine: route({
    method: 'GET',
    path: '/loans',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'List own loans and deductions',
    input: nothing,
    output: z.array(deduction),
    openToLeavers: true,
  }),
  ledger: route({
    method: 'GET',
    path: '/admin/deductions/:id/payments',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List a deduction’s payments',
    input: withId,
    output: z.array(
      z.object({
        id,
        source: oneOf(PAYMENT_SOURCES),
        paidOn: calendarDate,
        amount: centavos,
        payslipId: id.nullable(),
        note: z.string().nullable(),
      }),
    ),
  }),
  payEarly: route({
    method: 'POST',
    path: '/admin/deductions/:id/payments',
    scope: 'admin',
    permission: 'pay',
    summary: 'Record early loan payment',
    addsToRecord: true,
    input: withId.extend({ amount: positiveAmount, paidOn: calendarDate, note: optional(text(200)) }),
    output: undoable,
  }),
  stop: route({
    method: 'PUT',
    path: '/admin/deductions/:id/stopped',
    scope: 'admin',
    permission: 'pay',
    summary: 'Stop or resume deduction',
    input: withId.extend({ stopped: z.boolean(), ...catchingUp }),
    output: nothing,
  }),
  spread: route({
    method: 'PUT',
    path: '/admin/deductions/:id/spread',
    scope: 'admin',
    permission: 'pay',
    summary: 'Spread a deduction’s arrears',
    input: withId.extend({ payslips: wholeNumber(1, LONGEST_SPREAD) }),
    output: nothing,
  }),
  schedule: route({
    method: 'GET',
    path: '/admin/deduction-schedule',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Work out what the coming payslips would take on these terms',
    input: terms.omit({ name: true }).extend({
      /** The stored deduction that would get these terms. */
      deductionId: id.optional(),
      principal: queryAmount,
      monthlyAmount: queryAmount,
      openingBalance: queryAmount,
      catchUp: queryFlag.default(false),
    }),
    output: z.object({
      balance: centavos,
      status: oneOf(DEDUCTION_STATUSES),
      obstacle: oneOf(OBSTACLES).nullable(),
      /** As long as pay covers them. For one with no end, only the first few. */
      instalments: z.array(
        z.object({
          start: calendarDate,
          end: calendarDate,
          payDate: calendarDate,
          amount: centavos,
          /** The part of the amount that earlier cutoffs asked for. */
          arrears: centavos,
          /** Final pay takes all that is owed. */
          final: z.boolean(),
        }),
      ),
    }),
  }),
};
