import { DE_MINIMIS_KINDS } from '@/shared/api/earnings';
import { CEILING_MONTHS, DAY_KINDS, type LawKind } from '@/shared/api/law';
import { codesOf } from '@/shared/collections';

export type Figure = [path: string, label: string, unit: 'pesos' | 'percent' | 'days'];

const STRETCHES: Record<number, string> = { 1: 'a month', 6: 'a half-year', 12: 'a year' };

const byDayKind = (column: string) =>
  codesOf(DAY_KINDS).map((kind): Figure => [
    `${column}.${kind}`,
    DAY_KINDS[kind].replace(/^./, (first) => first.toUpperCase()),
    'percent',
  ]);

/** Each table's figures under their headings, for showing and for typing. Tax brackets are a list, and have their own. */
export const FIGURES: Record<LawKind, Record<string, Figure[]>> = {
  premiums: {
    'A day worked': byDayKind('worked'),
    'A rest day worked': byDayKind('workedOnRestDay'),
    'Of the day’s rate': [
      ['overtime', 'Overtime', 'percent'],
      ['overtimeOnPremiumDay', 'Rest-day or holiday overtime', 'percent'],
      ['night', 'Night differential', 'percent'],
    ],
  },
  sss: {
    Shares: [
      ['employeePercent', 'Employee', 'percent'],
      ['employerPercent', 'Employer', 'percent'],
    ],
    'Monthly salary credit': [
      ['lowestCredit', 'Lowest', 'pesos'],
      ['highestCredit', 'Highest', 'pesos'],
      ['creditStep', 'Step', 'pesos'],
      ['regularCreditLimit', 'Provident fund above', 'pesos'],
    ],
    'Employees’ Compensation': [
      ['compensation.low', 'Lower amount', 'pesos'],
      ['compensation.high', 'Higher amount', 'pesos'],
      ['compensation.highFromCredit', 'Higher from a credit of', 'pesos'],
    ],
  },
  philhealth: {
    'Premium, shared equally': [
      ['percent', 'Rate', 'percent'],
      ['floor', 'Salary floor', 'pesos'],
      ['ceiling', 'Salary ceiling', 'pesos'],
    ],
  },
  pagibig: {
    Shares: [
      ['employeePercent', 'Employee', 'percent'],
      ['employerPercent', 'Employer', 'percent'],
      ['ceiling', 'Pay counted up to', 'pesos'],
    ],
    'Low pay': [
      ['lowPay', 'Up to', 'pesos'],
      ['lowPayPercent', 'Employee on low pay', 'percent'],
    ],
  },
  tax: {},
  benefits: {
    'Tax-free': [
      ['exclusion', '13th month and benefits, a year', 'pesos'],
      ['convertedLeaveDays', 'Converted leave, a year', 'days'],
      ['mealPercent', 'Meals, of the daily minimum wage', 'percent'],
    ],
    'De minimis ceilings': codesOf(CEILING_MONTHS).map((kind) => [
      `ceilings.${kind}`,
      `${DE_MINIMIS_KINDS[kind]}, ${STRETCHES[CEILING_MONTHS[kind]]}`,
      'pesos',
    ]),
  },
  minimumWages: {
    'Minimum wage': [
      ['daily', 'A day', 'pesos'],
      ['lowestDaily', 'Lowest tier, if there are tiers', 'pesos'],
    ],
  },
};
