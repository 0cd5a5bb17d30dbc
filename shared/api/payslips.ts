import { z } from 'zod';
import { calendarDate, centavos, id, oneOf, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';

export const PAYSLIP_SECTIONS = {
  time: 'Pay for time',
  allowances: 'Allowances',
  other_pay: 'Other pay',
  contributions: 'Statutory contributions',
  tax: 'Tax',
  deductions: 'Deductions',
};
export type PayslipSection = keyof typeof PAYSLIP_SECTIONS;
export const EARNING_SECTIONS: PayslipSection[] = ['time', 'allowances', 'other_pay'];

/** The section of each line code. Amounts are positive in every section; a negative one is a refund or a clawback. */
export const LINE_SECTIONS = {
  basic: 'time',
  holiday: 'time',
  premium: 'time',
  overtime: 'time',
  night: 'time',
  allowance_nontaxable: 'allowances',
  other_comp: 'other_pay',
  bonus: 'other_pay',
  sss: 'contributions',
  philhealth: 'contributions',
  pagibig: 'contributions',
  tax: 'tax',
  loan: 'deductions',
} as const satisfies Record<string, PayslipSection>;
export type LineCode = keyof typeof LINE_SECTIONS;

const payslipLine = z.object({
  code: oneOf(LINE_SECTIONS),
  label: z.string(),
  amount: centavos,
  /** The arithmetic behind the amount, a step a line. */
  workings: z.array(z.string()),
  /** The shift days that earned it. */
  dates: z.array(calendarDate).optional(),
  /** The earning or deduction that it comes from. */
  sourceId: id.optional(),
});
export type PayslipLine = z.output<typeof payslipLine>;

export const payslipTotals = z.object({
  gross: centavos,
  contributions: centavos,
  taxable: centavos,
  tax: centavos,
  deductionsTotal: centavos,
  net: centavos,
});
export type PayslipTotals = z.output<typeof payslipTotals>;

const summary = payslipTotals.extend({
  id,
  employeeId: id,
  employeeName: z.string(),
  employeeNo: z.string(),
  payPeriodId: id,
  start: calendarDate,
  end: calendarDate,
  payDate: calendarDate,
  posted: z.boolean(),
});
const payslip = summary.extend({ lines: z.array(payslipLine) });
export type Payslip = z.input<typeof payslip>;

export const payslipApi = {
  mine: route({
    method: 'GET',
    path: '/payslips',
    scope: 'mobile',
    summary: 'List own payslips',
    input: listQuery,
    output: pageOf(summary),
    openToLeavers: true,
  }),
  myPayslip: route({
    method: 'GET',
    path: '/payslips/:id',
    scope: 'mobile',
    summary: 'Read own payslip',
    input: withId,
    output: payslip,
    openToLeavers: true,
  }),
  list: route({
    method: 'GET',
    path: '/admin/payslips',
    scope: 'admin',
    summary: 'List draft and posted payslips',
    input: listQuery.extend({ payPeriodId: id.optional(), employeeId: id.optional() }),
    output: pageOf(summary),
  }),
  get: route({
    method: 'GET',
    path: '/admin/payslips/:id',
    scope: 'admin',
    summary: 'Read a payslip',
    input: withId,
    output: payslip,
  }),
};
