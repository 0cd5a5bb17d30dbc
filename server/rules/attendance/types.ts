import type { HolidayType } from '@/shared/api/holidays';
import type { PunchType } from '@/shared/api/punches';
import type { Half, RequestType } from '@/shared/api/requests';
import type { ShiftTerms } from '@/shared/api/shifts';
import type { ADDED_BY, TimeRecord } from '@/shared/api/time-records';
import type { CalendarDate, Weekday } from '@/shared/calendar';
import type { ClockTime, Minute } from '@/shared/company-time';
import type { ShiftWindow } from '@/shared/shift-day';
import type { Span } from './spans';

export interface Shift {
  id: string;
  name: string;
  terms: (ShiftTerms & { from: CalendarDate })[];
}
export interface Holiday {
  date: CalendarDate;
  name: string;
  type: HolidayType;
}
export interface AcceptedPunch {
  id: string;
  type: PunchType;
  at: Minute;
  /** Only where nobody clocked. */
  addedBy?: keyof typeof ADDED_BY;
}

export interface ApprovedRequest {
  id: string;
  type: RequestType;
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
  timeFrom: ClockTime | null;
  timeTo: ClockTime | null;
  half: Half | null;
  leave: { name: string; paid: boolean } | null;
}

/** All that decides when one employee is expected at work. */
export interface ScheduleFacts {
  employee: { hiredOn: CalendarDate; separatedOn: CalendarDate | null; punchExempt: boolean; overtimeExempt: boolean };
  /** Oldest first. */
  schedules: { from: CalendarDate; shift: Shift; restDays: Weekday[] }[];
  roster: { date: CalendarDate; shift: Shift | undefined; restDay: boolean }[];
  holidays: Holiday[];
  requests: ApprovedRequest[];
}

/** What is expected of one shift day, before any punch is looked at. */
export interface DayPlan extends ShiftWindow {
  date: CalendarDate;
  shift: Shift;
  terms: ShiftTerms;
  employed: boolean;
  restDay: boolean;
  restDaysPerWeek: number;
  /** Highest rank first. */
  holidays: Holiday[];
  /** Employed, and neither a rest day nor a non-working holiday. */
  workday: boolean;
  leaves: { name: string; paid: boolean; half: Half | null }[];
  approvedOvertime: Span[];
  /** The approved requests that cover the date. */
  requests: ApprovedRequest[];
}

/** Minutes that are paid alike. A `break` is an unplaced one at night, which earns the differential only. */
export interface PaidTime {
  kind: 'regular' | 'overtime' | 'break';
  /** The calendar date of these minutes, which decides their holiday. */
  date: CalendarDate;
  night: boolean;
  minutes: number;
}

export type DayRecord = Omit<TimeRecord, 'firstIn' | 'lastOut' | 'locked'> & {
  firstIn: Minute | null;
  lastOut: Minute | null;
};

export interface AttendanceDay {
  plan: DayPlan;
  /** In time order. One that a request added has the request's id. */
  punches: AcceptedPunch[];
  /** Punches of this calendar date that fit no shift's window. */
  strays: AcceptedPunch[];
  /** The plan's, or later where a rest day's shift has moved. */
  closes: Minute;
  record: DayRecord;
  paidTime: PaidTime[];
  paidLeaveDays: number;
  /** Its shift has not ended and it has no result yet, so it is not time missed. */
  upcoming: boolean;
}
