import { z } from 'zod';
import { span } from '@/shared/attendance/spans';
import { minuteAt, minutesBetween } from '@/shared/company-time';
import { calendarDate, clockTime, id, minute } from './fields';
import { type Shorthand, storedFormat } from './format';

const firstExceptions = z.enum(['absent', 'no_out', 'no_in', 'in_again', 'punched_on_leave', 'outside_shift']);

/** Format 1, in which a day was one interval. */
const intervalDay = z.strictObject({
  date: calendarDate,
  shift: z.strictObject({ id, name: z.string(), start: clockTime, end: clockTime }),
  restDay: z.boolean(),
  holidayType: z.enum(['regular', 'special_non_working', 'special_working']).nullable(),
  leave: z.strictObject({ name: z.string(), paid: z.boolean(), wholeDay: z.boolean() }).nullable(),
  firstIn: minute.nullable(),
  lastOut: minute.nullable(),
  regularMin: z.int(),
  lateMin: z.int(),
  undertimeMin: z.int(),
  otMin: z.int(),
  approvedOtMin: z.int(),
  nightDiffMin: z.int(),
  exceptions: z.array(firstExceptions),
});
type IntervalDay = z.output<typeof intervalDay>;

const exception = z.enum([
  ...firstExceptions.options,
  'double_punch',
  'long_gap',
  'off_shift',
  'not_employed',
  'punched_with_totals',
]);
const interval = z.tuple([minute, minute]).readonly();

/** Format 2. */
const day = intervalDay.extend({
  hours: interval.nullable(),
  officeId: id.nullable(),
  leaves: z.array(
    z.strictObject({ name: z.string(), paid: z.boolean(), half: z.enum(['first', 'second']).nullable() }),
  ),
  suspension: z.strictObject({ reason: z.string(), lostMin: z.int(), paidMin: z.int() }).nullable(),
  stretches: z.array(z.strictObject({ from: minute, to: minute, officeId: id.nullable() })),
  overtime: z.array(interval),
  gapMin: z.int(),
  paidOtMin: z.int(),
  exceptions: z.array(exception),
  reviews: z.array(z.strictObject({ exception, decision: z.enum(['reviewed', 'docked']) })),
  paidAhead: z.literal(true).optional(),
  totals: z
    .strictObject({ start: calendarDate, end: calendarDate, source: z.string().nullable(), absentDays: z.number() })
    .optional(),
  /** Never written: it marks a day that was read from format 1. */
  byRelease1: z.literal(true).optional(),
});
type Day = z.output<typeof day>;

/** What a day holds wherever its stored form is silent. A change here needs a new format. */
const blankDay = (): Omit<Day, 'date' | 'shift'> => ({
  hours: null,
  officeId: null,
  restDay: false,
  holidayType: null,
  leave: null,
  leaves: [],
  suspension: null,
  firstIn: null,
  lastOut: null,
  stretches: [],
  overtime: [],
  regularMin: 0,
  lateMin: 0,
  undertimeMin: 0,
  gapMin: 0,
  otMin: 0,
  approvedOtMin: 0,
  paidOtMin: 0,
  nightDiffMin: 0,
  exceptions: [],
  reviews: [],
});
const BLANK: Record<string, unknown> = blankDay();

function withoutBlanks(fields: Record<string, unknown>) {
  const filled: Record<string, unknown> = {};
  for (const field in fields) {
    const value = fields[field];
    const isBlank = Array.isArray(value) ? !value.length && Array.isArray(BLANK[field]) : value === BLANK[field];
    if (!isBlank) filled[field] = value;
  }
  return filled;
}

const isSameShift = (shift: Day['shift'], other: Day['shift'] | undefined) =>
  shift.id === other?.id && shift.name === other.name && shift.start === other.start && shift.end === other.end;

/** Leaves out what is blank, and a shift that is the day before's. Together they are most of the text. */
const shorthand: Shorthand<Day[], Partial<Day>[]> = {
  shorten: (days) =>
    days.map((each, index) => {
      const short = withoutBlanks(each);
      if (isSameShift(each.shift, days[index - 1]?.shift)) short.shift = undefined;
      return short;
    }),
  expand(days) {
    let shift: Day['shift'] | undefined;
    return days.map((short) => {
      shift = short.shift ?? shift;
      return { shift, ...blankDay(), ...short } as Day;
    });
  },
};

/** Format 1 kept only its length. It is put before the last out, and what can't have been there, before the shift. */
function placeOvertime({ firstIn, lastOut, otMin, restDay }: IntervalDay, shiftStart: number, shiftEnd: number) {
  if (firstIn === null || lastOut === null) return [];
  const earlyUntil = Math.min(shiftStart, lastOut);
  const notAfterShift = otMin - Math.max(0, lastOut - shiftEnd);
  const earlyMin = restDay ? 0 : Math.max(0, Math.min(notAfterShift, earlyUntil - firstIn));
  return [...span(earlyUntil - earlyMin, earlyUntil), ...span(lastOut - otMin + earlyMin, lastOut)];
}

/** Format 1 did not keep which half. It is taken to be the second if they came in the shift's first quarter. */
const halfOnLeave = ({ firstIn }: IntervalDay, shiftStart: number, shiftEnd: number) =>
  firstIn !== null && firstIn < shiftStart + (shiftEnd - shiftStart) / 4 ? 'second' : 'first';

function withOneStretch(earlier: IntervalDay): Day {
  const { shift, leave, firstIn, lastOut } = earlier;
  const start = minuteAt(earlier.date, shift.start);
  const end = start + minutesBetween(shift.start, shift.end);
  const worked = firstIn !== null && lastOut !== null ? span(firstIn, lastOut) : [];
  return {
    ...earlier,
    hours: earlier.restDay ? null : [start, end],
    officeId: null,
    leaves: leave
      ? [{ name: leave.name, paid: leave.paid, half: leave.wholeDay ? null : halfOnLeave(earlier, start, end) }]
      : [],
    suspension: null,
    stretches: worked.map(([from, to]) => ({ from, to, officeId: null })),
    overtime: placeOvertime(earlier, start, end),
    gapMin: 0,
    paidOtMin: Math.min(earlier.otMin, earlier.approvedOtMin),
    reviews: [],
    byRelease1: true,
  };
}

export const storedDays = storedFormat('a payslip’s days', z.array(intervalDay)).followedBy(
  z.array(day),
  (days) => days.map(withOneStretch),
  shorthand,
);
