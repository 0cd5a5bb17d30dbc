import { z } from 'zod';
import { calendarDate, centavos, id } from './fields';
import { storedFormat } from './format';
import { wageRegion } from './law';

/** Those that releases 1.0 and 1.1 had. */
export const firstTaxItem = z.enum([
  'minimumWageBasic',
  'minimumWageHoliday',
  'minimumWageOvertime',
  'minimumWageNight',
  'exemptBenefits',
  'deMinimis',
  'contributions',
  'otherExempt',
  'taxableBasic',
  'taxableAllowances',
  'taxableOvertime',
  'taxableBenefits',
  'taxableOther',
]);
export const taxItem = z.enum([
  ...firstTaxItem.options,
  'minimumWageHazard',
  'taxableRepresentation',
  'taxableTransport',
  'taxableCola',
  'taxableHousing',
  'taxableCommission',
  'taxableHazard',
]);
export const fundShares = z.strictObject({ sss: centavos, philhealth: centavos, pagibig: centavos });
export const providentShares = z.strictObject({ employee: centavos, employer: centavos });
export const yearToDate = z.strictObject({
  gross: centavos,
  contributions: centavos,
  taxable: centavos,
  tax: centavos,
});

export const storedTaxItems = storedFormat('a payslip’s tax items', z.partialRecord(taxItem, centavos));

export const employerShares = fundShares.extend({
  compensation: centavos,
  advanced: fundShares,
  prepaid: fundShares,
  provident: providentShares,
});
export const storedEmployerShares = storedFormat('the employer’s shares', employerShares);

export const storedYearToDate = storedFormat('year-to-date totals', yearToDate);

export const storedLoanBalances = storedFormat(
  'loan balances',
  z.array(z.strictObject({ id, name: z.string(), balance: centavos })),
);

const payslipTerms1 = z.strictObject({
  rateKind: z.enum(['daily', 'monthly', 'hourly']),
  dailyRate: centavos,
  monthlyRate: centavos,
  daysPerYear: z.number(),
  minimumWageEarner: z.boolean(),
  region: wageRegion.nullable(),
});
export const storedPayslipTerms = storedFormat('a payslip’s rates', payslipTerms1).followedBy(
  payslipTerms1.extend({ eightHourRate: centavos }),
  (terms) => ({ ...terms, eightHourRate: terms.dailyRate }),
);

export const storedApprovals = storedFormat(
  'a payslip’s approvals',
  z.array(
    z.strictObject({
      id,
      type: z.enum(['ot', 'leave', 'ob', 'missed_punch']),
      dateFrom: calendarDate,
      dateTo: calendarDate,
      approvers: z.array(z.string()),
    }),
  ),
);
