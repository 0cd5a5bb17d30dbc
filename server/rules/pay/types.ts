import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import type { TermEntry } from '@/server/rules/employee-terms';
import type { Employment } from '@/server/rules/employment';
import type { WageArea } from '@/server/rules/statutory/amounts';
import type { Coverage } from '@/shared/api/contributions';
import type { Deduction } from '@/shared/api/deductions';
import type { DeMinimisKind, EarningFields } from '@/shared/api/earnings';
import type { RateKind } from '@/shared/api/employees';
import type { Law } from '@/shared/api/law';
import type { SssLeaveKind, LeaveKind } from '@/shared/api/leave';
import type { WageRegion } from '@/shared/api/offices';
import type { OpeningBalance } from '@/shared/api/opening-balances';
import type {
  LineCode,
  LoanBalance,
  PayslipKind,
  PayslipLine,
  PayslipTotals,
  RunKind,
  YearToDate,
} from '@/shared/api/payslips';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import type { Centavos } from '@/shared/money';
import type { CutoffChoice, Frequency, PayCalendar, PeriodDates, PlaceInMonth } from '@/shared/pay-calendar';
import type { TaxItems } from '@/shared/tax-items';
import type { PersonsItems } from './items/given';
import type { PaidItem } from './items/item-pay';
import type { LeavingFacts, LeavingPaid } from './leaving-pay';
import type { Earned, PayParts } from './parts';
import type { PreviousEmployer } from './previous-employer';
import type { DueShare } from './service-charge';
import type { Stint } from './stints';

/** What is the same for everyone in a run. A 13th-month or off-cycle run starts and ends on its pay date. */
export interface Cutoff extends PeriodDates {
  kind: RunKind;
  group: PayCalendar & { id: string; firstPeriodStart: CalendarDate; contributionsOn: CutoffChoice };
  /** The day before the group's first period that is not posted. */
  postedThrough: CalendarDate;
  /** The month that its pay counts in for contributions. */
  month: string;
  place: PlaceInMonth;
  /** The year whose 13th month it adds to or pays. */
  thirteenthMonthYear: number;
  /** It is the last period to be paid in its year, or the last to end in it. */
  lastPaid: boolean;
  lastEnded: boolean;
  /** Where HR pays ahead, today's date. */
  aheadFrom?: CalendarDate;
  law: Law;
}

export interface Rate {
  from: CalendarDate;
  kind: RateKind;
  amount: Centavos;
}

/** A span's days at one office, with their pay for time. */
export interface WorkAtOffice {
  officeId: string | null;
  pay: Centavos;
  overtimePay: Centavos;
  absencePay: Centavos;
  workedMin: number;
  overtimeMin: number;
  absenceMin: number;
}

/** Days that are paid together: a period, or what is left of one after a change of pay group. */
export interface TimeSpan extends DateRange {
  period: DateRange;
  frequency: Frequency;
  firstPeriodStart: CalendarDate;
  /** Where an earlier release posted it: how much more today's rules gave for the same facts. No adjustment pays this. */
  ruleDifference?: PayParts;
  /** What has been paid for it of the company's pay items. */
  paidItems?: PaidItem[];
  /** Its shifts count as scheduled until they have ended. */
  paidAhead?: true;
  /** As it was last paid. Releases 1.0 and 1.1 kept none. */
  work?: WorkAtOffice[];
}
export interface PaidSpan extends TimeSpan {
  paid: PayParts;
  closes: Minute;
}

/** The benefit that HR has confirmed, and how much of it posted payslips have paid. */
export interface SssClaim {
  days: number;
  sssBenefit: Centavos;
  /** Null where HR entered the amount. */
  creditTotal: Centavos | null;
  creditMonths: string[] | null;
  settledAfterCancelling: boolean;
  paidDays: number;
  paidBenefit: Centavos;
  paidTopUp: Centavos;
  payslipId: string | null;
}

export interface SssLeave extends DateRange {
  requestId: string;
  kind: SssLeaveKind;
  /** After its benefit was paid. Other cancelled leave is left out. */
  cancelled: boolean;
  claim: SssClaim | null;
}

export interface TimePayFacts {
  span: TimeSpan;
  employment: PayrollEmployment;
  /** The employment's own, oldest first, and never empty. */
  rates: Rate[];
  /** All of them, by id. */
  offices: Map<string, WageArea>;
  /** From `firstDayNeeded` to the period's end. */
  days: AttendanceDay[];
  holidays: Holiday[];
  sssLeave: SssLeave[];
  /** Left out for someone who has none. Their `days` go back to the month's start, if an item is judged on the month. */
  payItems?: PersonsItems & { days: AttendanceDay[]; owedFrom: CalendarDate };
}

export interface Earning extends Omit<EarningFields, 'employeeId'> {
  id: string;
  paidThrough: CalendarDate | null;
  /** HR chose not to pay the posted periods up to this day. */
  skippedThrough: CalendarDate | null;
}

/** A deduction as it stands after a payslip. */
export interface TakenDeduction extends Deduction {
  /** What was due, and the pay could not cover. */
  shortBy: Centavos;
  /** Of what was taken, the part that earlier periods asked for. */
  arrearsTaken: Centavos;
}

export type Fund = 'sss' | 'philhealth' | 'pagibig';
export type Shares = Record<Fund, Centavos>;
/** A fund that is left out follows its table. */
export type Coverages = Partial<Record<Fund, Coverage>>;

/** One payslip's amounts. What is remitted for the employee is its contribution lines with `advanced` and `prepaid`. */
export interface EmployerShares extends Shares {
  /** Employees' Compensation. */
  compensation: Centavos;
  /** Employee shares that the month's pay could not cover, which the employer remits all the same. */
  advanced: Shares;
  /** Employee shares that were kept back from a maternity top-up, which the employer now remits. */
  prepaid: Shares;
  /** The part of each side's SSS share that goes to the provident fund. */
  provident: { employee: Centavos; employer: Centavos };
}

export interface MonthSoFar {
  month: string;
  /** Its last cutoff, or a final pay, has brought it to the tables' amounts. */
  settled: boolean;
  /** The pay that SSS and Pag-IBIG count. */
  pay: Centavos;
  /** Of that, the basic pay, which PhilHealth counts for someone on call. Payslips before release 1.2 lack these three. */
  basicPay?: Centavos;
  onCall?: boolean;
  coverage?: Coverages;
  /** Voluntary savings with Pag-IBIG that have been taken. */
  savings?: Partial<Record<'pagibig_extra' | 'mp2', Centavos>>;
  /** What each fund's rate was applied to. For SSS it is the salary credit. */
  bases: Shares;
  /** Deducted or prepaid. With `advanced`, it makes the employee's share. */
  employee: Shares;
  advanced: Shares;
  employer: Shares & { compensation: Centavos };
  provident: EmployerShares['provident'];
}

/** What Tapat has paid in a year, by pay date. Opening balances are added where they are needed, so they can come late. */
export interface YearSoFar extends YearToDate {
  year: number;
  /** At its own payslip's frequency, so not always whole after a change of frequency. */
  periods: number;
  /** All that has counted against the yearly exclusion. */
  benefits: Centavos;
  /** Once the cumulative average applies, it does for the rest of the year. */
  averaged: boolean;
  annualised: boolean;
  /** For each ceiling, which of the year's stretches it was last used in, and how much. */
  deMinimis: Partial<Record<DeMinimisKind, { stretch: number; used: Centavos }>>;
  convertedLeaveDays: number;
}

/** A person's running totals with one employer, after a payslip. */
export interface Carry {
  month: MonthSoFar;
  year: YearSoFar;
  /** By the year in which periods end, without opening balances. */
  thirteenthMonth: { year: number; basic: Centavos; paid: Centavos };
  /** Overpayments that pay could not yet cover. */
  owed?: PayParts;
  /** Contributions that were kept back from a maternity top-up, and are not yet used. */
  prepaid?: Shares & { from: CalendarDate };
  /** Of the payslip's own employment. */
  leaving?: LeavingPaid;
  /** The latest payslip of a regular period, to compare the next with. */
  last?: { net: Centavos; amounts: Partial<Record<LineCode, Centavos>> };
}

export interface Position {
  owedFrom: CalendarDate | null;
  paidFrom: CalendarDate | null;
  paidThrough: CalendarDate | null;
  gaps: DateRange[] | null;
  settledLeaving: CalendarDate | null;
}

export interface PayrollEmployment extends Employment {
  id: string;
  employeeId: string;
  employerId: string;
  carriesLoans: boolean;
  /** From its hire date to the eve of the next employment's. */
  ownDates: DateRange;
  /** Without those of a later employment. */
  terms: TermEntry[];
  /** Null until it has a posted payslip. */
  position: Position | null;
}

/** A payslip that a later one takes its running totals from. */
interface EarlierPayslip {
  employmentId: string;
  runKind: RunKind;
  periodEnd: CalendarDate;
  frequency: Frequency;
  carry: Carry;
}

export interface PayFacts {
  employment: PayrollEmployment;
  /** All of the person's, oldest first. */
  employments: PayrollEmployment[];
  deactivated: boolean;
  /** From this employer, in the order of posting: the latest, and the latest of each year and month that this one joins. */
  earlier: EarlierPayslip[];
  /** With this employer, and the frequency of the periods that they count. */
  openings: OpeningBalance[];
  openingFrequency: Frequency;
  previousEmployer: PreviousEmployer | null;
  /** Another pay group has still to pay days before these. */
  awaitsOtherGroup: boolean;
  /** This is their last payday of the year, though it is not the pay group's. */
  movesPastYearEnd: boolean;
  /** The run's own dates. They give the rate even where `paysDays` is false. */
  time: TimePayFacts;
  paysDays: boolean;
  /** Days of posted periods as they now stand, where they have changed or were never paid. */
  past: (TimePayFacts & { paid: PayParts })[];
  /** In a 13th-month run, the days that the year's payslips have still to pay or correct. */
  projected: PayFacts['past'];
  earnings: Earning[];
  adjustments: Earned[];
  serviceCharges: DueShare[];
  /** Only for a final pay. */
  leaving?: LeavingFacts;
  /** In an off-cycle run, the final pay that is still on hold. What is owed comes off it, as net pay below zero. */
  heldPay?: Centavos;
  deductions: Deduction[];
  /** The periods of their other payslips that share this one's days, and so its instalments. */
  sharedPeriods?: Stint[];
  convertibleLeave: { leaveTypeId: string; name: string; leaveKind: LeaveKind; days: number; isDue?: boolean }[];
}

export interface PayslipTerms {
  rateKind: RateKind;
  dailyRate: Centavos;
  monthlyRate: Centavos;
  /** More than the daily rate for someone whose usual shift is shorter. */
  eightHourRate: Centavos;
  daysPerYear: number;
  /** On the last day that it pays. */
  minimumWageEarner: boolean;
  region: WageRegion | null;
}

export interface ComputedPayslip {
  kind: PayslipKind;
  totals: PayslipTotals;
  lines: PayslipLine[];
  items: TaxItems;
  employer: EmployerShares;
  carry: Carry;
  yearToDate: YearToDate;
  loans: LoanBalance[];
  terms: PayslipTerms;
  /** What posting records: the days now paid for, and each deduction that was due, as it then stands. */
  spans: PaidSpan[];
  deductions: TakenDeduction[];
  /** The end of the last period that its recurring earnings are for. */
  earningsThrough: CalendarDate;
  /** Tax due for the year that this pay could not cover. */
  taxShort: Centavos;
}
