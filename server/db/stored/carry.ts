import { z } from 'zod';
import { calendarDate, centavos } from './fields';
import { storedFormat } from './format';
import { deMinimisKind } from './law';
import { lineCode } from './payslip-lines';
import { fundShares, providentShares, yearToDate } from './payslips';

export const payParts = z.partialRecord(
  z.enum([
    'basic',
    'holiday',
    'premium',
    'overtime',
    'night',
    'allowance',
    'taxable',
    'exempt',
    'deMinimis',
    'benefits',
    'onLeaving',
    'transport',
    'representation',
    'housing',
    'cola',
    'commission',
    'hazard',
    'minimumWageHazard',
    'minimumWageCola',
  ]),
  centavos,
);

const monthSoFar = z.strictObject({
  month: z.string(),
  settled: z.boolean(),
  pay: centavos,
  basicPay: centavos.optional(),
  onCall: z.boolean().optional(),
  coverage: z
    .partialRecord(fundShares.keyof(), z.enum(['table', 'exempt', 'employer_only', 'solo_parent', 'disability']))
    .optional(),
  savings: z.partialRecord(z.enum(['pagibig_extra', 'mp2']), centavos).optional(),
  bases: fundShares,
  employee: fundShares,
  advanced: fundShares,
  employer: fundShares.extend({ compensation: centavos }),
  provident: providentShares,
});

const yearSoFar = yearToDate.extend({
  year: z.int(),
  periods: z.number(),
  benefits: centavos,
  averaged: z.boolean(),
  annualised: z.boolean(),
  deMinimis: z.partialRecord(deMinimisKind, z.strictObject({ stretch: z.int(), used: centavos })),
  convertedLeaveDays: z.number(),
});

const leavingPaid = z.strictObject({
  lastDay: calendarDate,
  allowances: centavos,
  paid: z.partialRecord(lineCode.extract(['separation_pay', 'retirement_pay', 'ex_gratia']), payParts),
});

export const storedCarry = storedFormat(
  'a payslip’s running totals',
  z.strictObject({
    month: monthSoFar,
    year: yearSoFar,
    thirteenthMonth: z.strictObject({ year: z.int(), basic: centavos, paid: centavos }),
    owed: payParts.optional(),
    prepaid: fundShares.extend({ from: calendarDate }).optional(),
    leaving: leavingPaid.optional(),
    last: z.strictObject({ net: centavos, amounts: z.partialRecord(lineCode, centavos) }).optional(),
  }),
);
