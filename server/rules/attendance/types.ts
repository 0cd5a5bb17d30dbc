import type { TermEntry } from '@/server/rules/employee-terms';
import type { Employment } from '@/server/rules/employment';
import type { GroupPremiums } from '@/shared/api/group-premiums';
import type { HolidayType } from '@/shared/api/holidays';
import type { LawTable } from '@/shared/api/law';
import type { Half, TimeRequestType } from '@/shared/api/requests';
import type { ShiftTerms } from '@/shared/api/shifts';
import type { DayDecision, Exception, MeasuredDay } from '@/shared/api/time-records';
import type { PairedDay, ShiftDay } from '@/shared/attendance/shift-day';
import type { Span } from '@/shared/attendance/spans';
import type { CalendarDate, DateRange, Weekday } from '@/shared/calendar';
import type { ClockTime, Minute } from '@/shared/company-time';
import type { GroupRule } from '@/shared/pay-wording/group-rules';
import type { Figure, Figures } from '@/shared/time-figures';

export interface Shift {
  id: string;
  name: string;
  terms: (ShiftTerms & { from: CalendarDate })[];
}
export interface Holiday {
  date: CalendarDate;
  name: string;
  type: HolidayType;
  /** What a payslip cites, where the day is a holiday only for the person's group. */
  groupRule?: GroupRule;
}

interface HolidaySwap {
  name: string;
  from: CalendarDate;
  to: CalendarDate;
  /** Otherwise this person keeps the holiday on its own date. */
  applies: boolean;
}

/** What a request means on one shift day, in minutes from that date's midnight. With no times it means the shift. */
export interface RequestDay {
  date: CalendarDate;
  from: number | null;
  to: number | null;
}

export interface FiledRequest {
  id: string;
  type: TimeRequestType;
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
  timeFrom: ClockTime | null;
  timeTo: ClockTime | null;
  /** Settled at filing. Leave has none, and nor has a request that was filed before release 1.2. */
  days: RequestDay[] | null;
  half: Half | null;
  leave: { name: string; paid: boolean } | null;
}

/** It covers whole shift days, except where a time says when work stopped or began again. */
export interface Suspension {
  /** Empty for every office. */
  officeIds: string[];
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
  timeFrom: ClockTime | null;
  timeTo: ClockTime | null;
  paid: boolean;
  reason: string;
}

/** The company's table, with the rates that a person's groups set. `groupTables` are those, closest first. */
export type OwnPremiums = LawTable<'premiums'> & { groupTables?: GroupPremiums[] };

/** HR's word on one of a day's exceptions. */
interface DayReview {
  date: CalendarDate;
  exception: Exception;
  decision: DayDecision;
  note?: string | null;
}

/** Time that was kept elsewhere. */
export interface TimeTotals extends DateRange {
  figures: Figures;
  source: string | null;
  /** All of the person's, so that two employments within its dates share the figures, and neither gets them whole. */
  employments: Employment[];
  schedules: ScheduleFacts['schedules'];
}

/** All that decides when one employee is expected at work. */
export interface ScheduleFacts {
  history: { employments: Employment[]; terms: TermEntry[] };
  /** Oldest first. */
  schedules: { from: CalendarDate; shift: Shift; restDays: Weekday[] }[];
  roster: { date: CalendarDate; shift: Shift | undefined; restDay: boolean; officeId?: string | null }[];
  /** Those of their home office and their groups, on the dates on which they keep them. */
  holidays: Holiday[];
  holidaySwaps: HolidaySwap[];
  /** The approved ones. */
  requests: FiledRequest[];
  rejectedOvertime: FiledRequest[];
  /** Of every office, since a day's office is known only from its punches. */
  suspensions: Suspension[];
  reviews: DayReview[];
  /** The other facts then reach over all of their dates. */
  totals?: TimeTotals[];
  /** Oldest first. */
  policies: OwnPremiums[];
}

/** What is expected of one shift day, before any punch is looked at. */
export interface DayPlan extends ShiftDay {
  shift: Shift;
  terms: ShiftTerms;
  /** How much later than `start` a flexible shift may begin. */
  flexMin: number;
  /** The shift's length less an unpaid break, and the same of the person's usual shift. */
  regularMinutes: number;
  usualMinutes: number;
  /** Only in a compressed week, where a whole shift is the day, however long. */
  shiftsPerYear: number | null;
  employed: boolean;
  overtimeExempt: boolean;
  /** They work only when called, so a day with no punch is no absence. */
  onCall: boolean;
  restDaysPerWeek: number;
  /** The roster gives this date a shift. */
  rostered: boolean;
  rosteredOfficeId: string | null;
  homeOfficeId: string | null;
  /** Highest rank first. */
  holidays: Holiday[];
  /** Those from or to this date. */
  holidaySwaps: HolidaySwap[];
  /** Employed, and neither a rest day nor a non-working holiday. */
  workday: boolean;
  leaves: DayRecord['leaves'];
  approvedOvertime: Span[];
  /** The same, a span for each request. */
  overtimeRequests: Span[];
  rejectedOvertime: Span[];
  /** Official business and an exemption's shift: time at work that nobody clocks. */
  unclocked: Span[];
  /** The approved requests that cover the date. */
  requests: FiledRequest[];
  /** Those that touch the shift, at any office. */
  suspensions: (Suspension & { span: Span })[];
  reviews: DayReview[];
  policy: OwnPremiums;
}

/** Minutes that are paid alike. A `break` is an unplaced one at night, which earns the differential only. */
export interface PaidTime {
  kind: 'regular' | 'overtime' | 'break';
  /** The calendar date of these minutes, which decides their holiday. */
  date: CalendarDate;
  night: boolean;
  minutes: number;
}

/** Unbroken time at work. It has no office where nobody clocked at one. */
export interface Stretch {
  from: Minute;
  to: Minute;
  officeId: string | null;
}

/** A time record, with minutes for its instants. */
export type DayRecord = Omit<MeasuredDay, 'firstIn' | 'lastOut' | 'hours' | 'stretches' | 'overtime'> & {
  firstIn: Minute | null;
  lastOut: Minute | null;
  hours: Span | null;
  stretches: Stretch[];
  overtime: Span[];
};

export interface AttendanceDay extends PairedDay<DayPlan> {
  record: DayRecord;
  paidTime: PaidTime[];
  paidLeaveDays: number;
  /** Clocked time that only an approval would pay, and that no approver has rejected. */
  needsApproval: Span[];
  /** The like time that an approver did reject. */
  rejected: Span[];
  /** A rest day's regular minutes that are paid, though nobody rostered or approved them. */
  unplannedMin: number;
  /** Work was suspended for its whole shift. */
  closed: boolean;
  /** Its shift has not ended and it has no result yet, so it is not time missed. */
  upcoming: boolean;
  /** The first figure of its totals that their days no longer have room for. */
  unfitFigure?: Figure;
}
