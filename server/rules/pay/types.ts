import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import type { Law } from '@/server/rules/statutory/tables';
import type { EarningKind } from '@/shared/api/earnings';
import type { RateKind } from '@/shared/api/employees';
import type { PayslipLine, PayslipTotals } from '@/shared/api/payslips';
import type { CalendarDate } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import type { PayCalendar, PeriodDates } from '@/shared/pay-calendar';

/** What is the same for everyone in a cutoff. */
export interface Cutoff extends PeriodDates {
  group: PayCalendar & { firstPeriodStart: CalendarDate };
  place: { index: number; count: number };
  law: Law;
}

export interface Rate {
  from: CalendarDate;
  kind: RateKind;
  amount: Centavos;
}
export interface Earning {
  id: string;
  kind: EarningKind;
  name: string;
  amount: Centavos;
  recurring: boolean;
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}
export interface Loan {
  id: string;
  name: string;
  principal: Centavos;
  balance: Centavos;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type Fund = 'sss' | 'philhealth' | 'pagibig';

export interface EmployerShares extends Record<Fund | 'compensation', Centavos> {
  /** Employee shares that the month's pay could not cover, which the employer remits all the same. */
  advanced: Record<Fund, Centavos>;
}

export interface MonthSoFar {
  month: string;
  /** The pay that SSS and Pag-IBIG count. */
  pay: Centavos;
  employee: Record<Fund, Centavos>;
  employer: Record<Fund | 'compensation', Centavos>;
}

export interface YearSoFar {
  year: number;
  periods: number;
  basic: Centavos;
  taxable: Centavos;
  tax: Centavos;
  /** Once the cumulative average applies, it does for the rest of the year. */
  averaged: boolean;
}

/** The running totals after a payslip. The next one needs no other history. */
export interface Carry {
  month: MonthSoFar;
  year: YearSoFar;
}

export interface TimePayFacts {
  employee: { hiredOn: CalendarDate; daysPerYear: number | null; minimumWageEarner: boolean };
  /** Oldest first, and never empty. */
  rates: Rate[];
  /** From `firstDayNeeded` to the cutoff's end. */
  days: AttendanceDay[];
  holidays: Holiday[];
}

export interface PayFacts extends TimePayFacts {
  earnings: Earning[];
  loans: Loan[];
  carry: Carry | undefined;
}

export interface ComputedPayslip {
  totals: PayslipTotals;
  lines: PayslipLine[];
  employer: EmployerShares;
  carry: Carry;
}
