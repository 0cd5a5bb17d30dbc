import type { Cell, Read } from '@/server/rules/imports/cells';
import type { PunchType } from '@/shared/api/punches';
import type { Weekday } from '@/shared/calendar';
import type { Half } from './headings';
import type { WrittenDate, WrittenPeriod } from './written-dates';
import type { WrittenPerson } from './written-people';
import type { Clock, Stamp } from './written-times';

export interface WrittenTime extends Clock {
  pressed: PunchType | null;
  /** What its column's heading says. */
  half?: Half;
}

/** What every layout comes down to: someone, a date, and times in the order in which they happened. */
export interface WrittenDay {
  row: number;
  person: Read<WrittenPerson> | undefined;
  date: WrittenDate | undefined;
  weekday?: Weekday;
  period?: WrittenPeriod;
  times: WrittenTime[];
  /** It is one tap of a log, and the day's others have rows of their own. */
  isTap?: boolean;
  /** Its direction is a key that someone pressed, and not the column that it stands in. */
  isKeyed?: boolean;
}

/** Where a layout puts what it finds. */
export interface Found {
  days: WrittenDay[];
  faults: { row: number; column: string; cell: Cell | undefined; message: string }[];
}

export const timesOf = ({ clocks, isRange }: Stamp, pressed: PunchType | null, half?: Half) =>
  clocks.map((clock, index): WrittenTime => {
    const byTurns = index % 2 ? 'out' : 'in';
    return { ...clock, half, pressed: isRange ? byTurns : clocks.length > 1 ? null : pressed };
  });
