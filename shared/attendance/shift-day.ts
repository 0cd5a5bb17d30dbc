import type { PunchType } from '@/shared/api/punches';
import type { CalendarDate } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import type { Span } from './spans';

export const OPENS_BEFORE_START_MIN = 4 * 60;
export const CLOSES_AFTER_END_MIN = 8 * 60;
/** How far a window reaches on each side of approved overtime. */
export const AROUND_OVERTIME_MIN = 60;
export const LONGEST_OVERTIME_MIN = 16 * 60;

export interface DayPunch {
  id: string;
  type: PunchType;
  at: Minute;
  officeId?: string | null;
  /** A terminal's tap with no trusted key, whose type is read from the shifts. The database's driver gives a number. */
  typeInferred?: boolean | number;
  /** HR typed it in the timesheet. */
  fromTimesheet?: boolean | number;
  /** Only where nobody clocked. A `handover` ends one shift and begins the next, for someone who worked through both. */
  addedBy?: 'missed_punch' | 'ob' | 'exempt' | 'handover';
}

/** All that pairing needs to know of one date. A phone keeps these, to pair its queued punches while offline. */
export interface ShiftDay {
  date: CalendarDate;
  restDay: boolean;
  /** The shift's hours, which for a flexible one are its earliest. */
  start: Minute;
  end: Minute;
  /** The window whose punches can belong to the day. Both ends count. */
  opens: Minute;
  closes: Minute;
  /** When work is expected: the shift, unless it is a rest day, and approved overtime. */
  due: readonly Span[];
  /** The punches that requests, or an exemption from punching, give the day. */
  added: readonly DayPunch[];
}

export interface PairedDay<Plan extends ShiftDay = ShiftDay> {
  plan: Plan;
  /** In time order. One that a request added has the request's id. */
  punches: DayPunch[];
  /** Punches that fit no day's window, and most likely belong to this one. */
  strays: DayPunch[];
  /** The plan's window, widened on a rest day to follow its first in. */
  opens: Minute;
  closes: Minute;
  /** The out that followed the day's last in, too late for its window. */
  lateOut?: DayPunch;
}
