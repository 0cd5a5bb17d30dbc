import { z } from 'zod';
import { PERMISSIONS, SEES_POSTED_PAY } from '@/shared/access';
import { calendarDate, centavos, id, instant, oneOf, queryFlag, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import type { GroupRule } from '@/shared/pay-wording/group-rules';
import type { Label } from '@/shared/pay-wording/labels';
import type { Step } from '@/shared/pay-wording/steps';
import { t, translatable, type Translatable } from '@/shared/translate';
import { employerName } from './employers';
import { TIME_REQUEST_TYPES } from './requests';
import { dayTotals, formTimes } from './time-records';

export const RUN_KINDS = translatable({ regular: 'Regular', thirteenth_month: '13th month', off_cycle: 'Off-cycle' });
export type RunKind = keyof typeof RUN_KINDS;
export const PAYSLIP_KINDS = { ...RUN_KINDS, final: translatable('Final pay') };
export type PayslipKind = keyof typeof PAYSLIP_KINDS;
/** `Final pay`, `13th month of 2026` */
export const nameOfKind = ({ kind, year }: { kind: PayslipKind; year?: number | null }) =>
  kind === 'thirteenth_month' && year ? t('13th month of {{year}}', { year }) : t(PAYSLIP_KINDS[kind]);

export const PAYSLIP_SECTIONS = translatable({
  time: 'Pay for time',
  allowances: 'Allowances',
  other_pay: 'Other pay',
  contributions: 'Statutory contributions',
  tax: 'Tax',
  deductions: 'Deductions',
  reimbursements: 'Reimbursements',
});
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
  item_allowance: 'allowances',
  item_pay: 'other_pay',
  other_comp: 'other_pay',
  bonus: 'other_pay',
  service_charge: 'other_pay',
  adjustment: 'other_pay',
  thirteenth_month: 'other_pay',
  leave_conversion: 'other_pay',
  separation_pay: 'other_pay',
  retirement_pay: 'other_pay',
  ex_gratia: 'other_pay',
  maternity_benefit: 'other_pay',
  maternity_top_up: 'other_pay',
  sickness_benefit: 'other_pay',
  sss: 'contributions',
  philhealth: 'contributions',
  pagibig: 'contributions',
  tax: 'tax',
  loan: 'deductions',
  sss_loan: 'deductions',
  pagibig_loan: 'deductions',
  standing: 'deductions',
  union_dues: 'deductions',
  pagibig_extra: 'deductions',
  mp2: 'deductions',
  reimbursement: 'reimbursements',
} as const satisfies Record<string, PayslipSection>;
export type LineCode = keyof typeof LINE_SECTIONS;
export const addsToNetPay = (code: LineCode) =>
  code === 'reimbursement' || EARNING_SECTIONS.includes(LINE_SECTIONS[code]);

/** What all the lines of one code are called together. */
export const LINE_NAMES: Record<LineCode, Translatable> = translatable({
  basic: 'Basic pay',
  holiday: 'Unworked regular holidays',
  premium: 'Premium pay',
  overtime: 'Overtime',
  night: 'Night differential',
  allowance_nontaxable: 'Non-taxable allowances',
  item_allowance: 'Allowances',
  item_pay: 'Incentives and commissions',
  other_comp: 'Other taxable pay',
  bonus: 'Bonuses',
  service_charge: 'Service charge',
  adjustment: 'Adjustments',
  thirteenth_month: '13th month pay',
  leave_conversion: 'Converted leave',
  separation_pay: 'Separation pay',
  retirement_pay: 'Retirement pay',
  ex_gratia: 'Ex gratia pay',
  maternity_benefit: 'SSS maternity benefit',
  maternity_top_up: 'Maternity top-up',
  sickness_benefit: 'SSS sickness benefit',
  sss: 'SSS',
  philhealth: 'PhilHealth',
  pagibig: 'Pag-IBIG',
  tax: 'Withholding tax',
  loan: 'Company loans',
  sss_loan: 'SSS loans',
  pagibig_loan: 'Pag-IBIG loans',
  standing: 'Standing deductions',
  union_dues: 'Union dues',
  pagibig_extra: 'Extra Pag-IBIG savings',
  mp2: 'Pag-IBIG MP2 savings',
  reimbursement: 'Reimbursements',
});

/** Why some of a workday earned no basic pay. */
export const UNPAID_TIME_KINDS = translatable({
  lateness: 'Lateness',
  undertime: 'Undertime',
  long_break: 'Long breaks',
  absence: 'Absence',
  missing_punch: 'Missing punches',
  clocked_in: 'Time not yet clocked out',
  unpaid_leave: 'Unpaid leave',
  maternity_leave: 'Maternity leave',
  suspension: 'Work suspension',
});
export type UnpaidTimeKind = keyof typeof UNPAID_TIME_KINDS;

const unpaidTime = z.object({ kind: oneOf(UNPAID_TIME_KINDS), minutes: z.number(), amount: centavos });
export type UnpaidTime = z.output<typeof unpaidTime>;

/** Those of the caller's permissions that reach a row's person today. */
export const permissions = z.array(oneOf(PERMISSIONS));

/** What some words were made from, for a program that has words of its own. */
export const phraseData = z.object({ key: z.string(), values: z.array(z.unknown()) });

export const wordedLine = z.object({
  code: oneOf(LINE_SECTIONS),
  label: z.string(),
  /** Left out where the label is the name of the code. */
  labelData: phraseData.optional(),
  amount: centavos,
  /** What the line is and why it is this much, said plainly to the employee. */
  explanation: z.string(),
  /** The arithmetic behind the amount, a step a line. The last step ends with the amount. */
  workings: z.array(z.string()),
  /** The same steps, in their parts. */
  steps: z.array(phraseData.extend({ heading: z.string(), arithmetic: z.string() })),
  /** On basic pay, what its amount is already net of. */
  unpaidTime: z.array(unpaidTime).optional(),
  /** The shift days that earned it. */
  dates: z.array(calendarDate).optional(),
  /** The earning, pay item, deduction, adjustment, leave type or leave request that it comes from. */
  sourceId: id.optional(),
});
export type WordedLine = z.output<typeof wordedLine>;

/** A line as it is computed and stored. It gets its words when it is read. */
export interface PayslipLine extends Omit<WordedLine, 'label' | 'labelData' | 'explanation' | 'workings' | 'steps'> {
  label?: Label;
  workings: Step[];
  groupRules?: GroupRule[];
}

export const payslipTotals = z.object({
  gross: centavos,
  contributions: centavos,
  taxable: centavos,
  tax: centavos,
  deductionsTotal: centavos,
  /** Costs paid back. They are in net pay, and not in gross pay. */
  reimbursed: centavos,
  net: centavos,
});
export type PayslipTotals = z.output<typeof payslipTotals>;

/** With this employer in the pay date's year, opening balances and this payslip included. */
const yearToDate = payslipTotals.pick({ gross: true, contributions: true, taxable: true, tax: true });
export type YearToDate = z.output<typeof yearToDate>;

const loanBalance = z.object({ id, name: z.string(), balance: centavos });
export type LoanBalance = z.output<typeof loanBalance>;

const approval = z.object({
  id,
  type: oneOf(TIME_REQUEST_TYPES),
  dateFrom: calendarDate,
  dateTo: calendarDate,
  approvers: z.array(z.string()),
});
export type Approval = z.output<typeof approval>;

/** For each kind of line, the law or table behind it, with its date. */
const citations = z.partialRecord(oneOf(LINE_SECTIONS), z.string());
export type Citations = z.output<typeof citations>;

/** What lines are traced back to. */
const evidence = z.object({
  days: z.array(
    z.object({
      date: calendarDate,
      firstIn: instant.nullable(),
      lastOut: instant.nullable(),
      leave: z.string().nullable(),
      /** It was not over, so its times are the shift's. */
      paidAhead: z.literal(true).optional(),
      totals: dayTotals.optional(),
    }),
  ),
  approvals: z.array(approval),
  citations,
});
export type Evidence = z.input<typeof evidence>;

const lineChange = z.object({
  code: oneOf(LINE_SECTIONS),
  label: z.string(),
  /** Zero on the payslip that has no such line. */
  before: centavos,
  now: centavos,
  netEffect: centavos,
});
export type LineChange = z.output<typeof lineChange>;

/** The period and net pay of the payslip before, and the lines that have moved since. */
const sinceLast = z.object({ start: calendarDate, end: calendarDate, net: centavos, changes: z.array(lineChange) });
export type SinceLast = z.output<typeof sinceLast>;

const summary = payslipTotals.extend({
  id,
  kind: oneOf(PAYSLIP_KINDS),
  /** In a 13th-month run, the year that it is for. */
  year: z.number().nullable(),
  employeeId: id,
  employeeName: z.string(),
  employeeNo: z.string(),
  employmentId: id,
  employerId: id,
  payPeriodId: id,
  payGroupId: id,
  start: calendarDate,
  end: calendarDate,
  payDate: calendarDate,
  posted: z.boolean(),
  held: z.boolean(),
  /** `net` less this is what is paid out. Only a final pay has any: one whose net is below zero, and the held one that covers it. */
  setOff: centavos,
});
const payslip = summary.extend({
  ...evidence.shape,
  employerName,
  lines: z.array(wordedLine),
  /** Null if it takes in pay from a pay group that is outside the caller's reach. */
  yearToDate: yearToDate.nullable(),
  loans: z.array(loanBalance),
  /** Null on a first payslip, in a 13th-month or off-cycle run, and if the last is outside the caller's reach. */
  sinceLast: sinceLast.nullable(),
});
export type Payslip = z.input<typeof payslip>;

const estimate = evidence.extend({
  start: calendarDate,
  end: calendarDate,
  payDate: calendarDate,
  /** The last day counted. */
  through: calendarDate,
  /** With corrections to posted periods, down to zero. Reimbursements are outside it. */
  gross: centavos,
  /** What those corrections take beyond the pay so far. */
  stillToTakeBack: centavos,
  lines: z.array(wordedLine),
  /** What a request would add, with the times to file it for. */
  atStake: z.array(
    formTimes.extend({
      type: z.enum(['missed_punch', 'ot']),
      date: calendarDate,
      amount: centavos,
      pendingRequestId: id.optional(),
    }),
  ),
});
export type PayEstimate = z.input<typeof estimate>;

export const payslipApi = {
  mine: route({
    method: 'GET',
    path: '/payslips',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'List own payslips',
    input: listQuery,
    output: pageOf(summary),
    openToLeavers: true,
  }),
  myPayslip: route({
    method: 'GET',
    path: '/payslips/:id',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Read own payslip',
    input: withId,
    output: payslip,
    openToLeavers: true,
  }),
  soFar: route({
    method: 'GET',
    path: '/pay-so-far',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Estimate own earnings in this cutoff, and in the last if it is not posted',
    input: nothing,
    output: z.array(estimate),
    openToLeavers: true,
  }),
  list: route({
    method: 'GET',
    path: '/admin/payslips',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List draft and posted payslips',
    input: listQuery.extend({ payPeriodId: id.optional(), employeeId: id.optional(), held: queryFlag.optional() }),
    output: pageOf(summary),
  }),
  get: route({
    method: 'GET',
    path: '/admin/payslips/:id',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'Read a payslip',
    input: withId,
    output: payslip.extend({
      permissions,
      employerCosts: z.array(z.object({ label: z.string(), amount: centavos })),
      /** What each office bears of it. Empty in a company with one office. */
      officeCosts: z.array(z.object({ officeName: z.string(), client: z.string().nullable(), cost: centavos })),
    }),
  }),
  hold: route({
    method: 'PUT',
    path: '/admin/payslips/:id/held',
    scope: 'admin',
    permission: 'payroll',
    summary: 'Hold or release payslip',
    input: withId.extend({ held: z.boolean() }),
    output: nothing,
  }),
};
