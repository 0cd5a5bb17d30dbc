import { staysOf } from '@/server/rules/attendance/expected-time';
import { clockedPunchesOf } from '@/server/rules/attendance/plan';
import { shiftOwed } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { CLOSED_DAYS, type TypedEntry } from '@/shared/api/timesheets';
import { LONGEST_OVERTIME_MIN } from '@/shared/attendance/shift-day';
import { unite } from '@/shared/attendance/spans';
import type { CalendarDate } from '@/shared/calendar';
import { clockOf, type Minute } from '@/shared/company-time';
import { formatClock, formatDay, formatMinutes } from '@/shared/format';
import { readTypedDay, type TypedDay } from '@/shared/typed-day';
import {
  cellOn,
  clockingsOf,
  daysWith,
  isTypedOn,
  overtimeToApprove,
  type PersonSheet,
  punchedOn,
  scheduledStaysOf,
  shownAs,
  type TypedCell,
  whyClosed,
} from './sheet';
import { type Clocking, isSameClocking, readTimes } from './typed-times';

interface Typist {
  now: Minute;
  mayApprove: boolean;
}

interface Wanted {
  cell: TypedCell;
  approvesOvertime: boolean;
}

type Fault = string;

const formatMinute = (minute: Minute) => formatClock(clockOf(minute));

/** A word for no work must agree with the day, or it would be paid otherwise than the timesheet reads. */
function faultOfWord(kind: TypedDay['kind'], { plan, paidLeaveDays, closed }: AttendanceDay): Fault | undefined {
  if (!plan.workday) return undefined;
  if (kind === 'leave' && !plan.leaves.length) return 'No leave is approved for this day. File it under Requests.';
  if (kind === 'off' && !plan.onCall && !closed)
    return 'This is a workday in their schedule. Change the roster or add the holiday, or write A for absent.';
  if (kind !== 'absent') return undefined;
  if (paidLeaveDays === 1) return 'This day is paid leave. Cancel the leave to make it an absence.';
  return plan.unclocked.length
    ? 'Official business or an exemption from punching makes them present. File unpaid leave for an absence.'
    : undefined;
}

function clockingsMeant(typed: TypedDay, day: AttendanceDay, sheet: PersonSheet): Clocking[] | Fault {
  const { plan } = day;
  if (typed.kind === 'slip') return typed.message;
  if (typed.kind === 'times') {
    const { clockings, doubt } = readTimes(typed.times, plan);
    return doubt ?? clockings;
  }
  if (typed.kind !== 'present') return faultOfWord(typed.kind, day) ?? [];
  const scheduled = scheduledStaysOf(day, sheet);
  return clockingsOf(scheduled.length || plan.unclocked.length ? scheduled : staysOf(plan, shiftOwed(plan, null)));
}

function readEntry(text: string, day: AttendanceDay, sheet: PersonSheet, { now, mayApprove }: Typist): Wanted | Fault {
  const { plan } = day;
  const stored = cellOn(sheet, plan.date);
  const typed = readTypedDay(text);
  const meant = clockingsMeant(typed, day, sheet);
  if (typeof meant === 'string') return meant;
  const closed = whyClosed(day, now);
  if (closed && typed.kind !== 'blank') return CLOSED_DAYS[closed];

  const coming = meant.find(({ at }) => at > now);
  if (coming) return `${formatMinute(coming.at)} has not come yet.`;
  if (meant.some(({ at }, index) => at < (meant[index - 1]?.at ?? at))) return 'These times are out of order.';
  const length = meant.length ? meant.at(-1)!.at - meant[0]!.at : 0;
  if (length > plan.end - plan.start + LONGEST_OVERTIME_MIN)
    return `This makes ${formatMinutes(length)}. Check the order of the times, and AM and PM.`;
  const punched = punchedOn(day, sheet);
  const dropped = punched.find((punch) => !meant.some((each) => isSameClocking(each, punch)));
  if (dropped && typed.kind !== 'blank')
    return `This day has a clock-${dropped.type} at ${formatMinute(dropped.at)}. Keep that time, or open the day to void it.`;

  const asksApproval = typed.kind !== 'slip' && typed.approvesOvertime;
  if (asksApproval && !mayApprove && !stored.overtime.length)
    return 'You can’t approve this person’s overtime. Leave out “OT”, and someone who can may add it.';
  return {
    approvesOvertime: asksApproval && mayApprove,
    cell: {
      date: plan.date,
      clockings: meant.filter((each) => !punched.some((punch) => isSameClocking(each, punch))),
      absence: typed.kind === 'absent' && plan.workday ? (stored.absence ?? { note: null }) : null,
      overtime: mayApprove ? [] : stored.overtime,
    },
  };
}

const dayOn = (days: AttendanceDay[], date: CalendarDate) => days.find(({ plan }) => plan.date === date);

/** An approval widens the day, which can bring more overtime into it. */
function withOvertimeApproved(wanted: Wanted[], sheet: PersonSheet, now: Minute, rounds = 2): Wanted[] {
  if (!rounds || !wanted.some(({ approvesOvertime }) => approvesOvertime)) return wanted;
  const cells = wanted.map(({ cell }) => cell);
  const days = daysWith(sheet, cells, now);
  const approved = wanted.map(({ cell, approvesOvertime }) => {
    const more = approvesOvertime ? overtimeToApprove(dayOn(days, cell.date)!, sheet) : [];
    return { approvesOvertime, cell: { ...cell, overtime: unite(cell.overtime, more) } };
  });
  return withOvertimeApproved(approved, sheet, now, rounds - 1);
}

/** Once stored, typed times are paired like any punches. They must then stay in their own day, and out of its neighbours'. */
function faultAmong(days: AttendanceDay[], { date, clockings }: TypedCell): Fault | undefined {
  if (!clockings.length) return undefined;
  const from = clockings[0]!.at;
  const to = clockings.at(-1)!.at;
  const others = days.filter(({ plan }) => plan.date !== date);
  const isInside = (minute: Minute) => from < minute && minute < to;
  const all = days.flatMap(clockedPunchesOf);
  const overlapped = others.find(
    (day) =>
      clockedPunchesOf(day).some((punch) => isInside(punch.at) && !isTypedOn(date, punch)) ||
      all.some((punch) => isInside(punch.at) && isTypedOn(day.plan.date, punch)),
  );
  if (overlapped) return `These times overlap those of ${formatDay(overlapped.plan.date)}.`;
  const taker = others.find((day) => day.punches.some((punch) => isTypedOn(date, punch)));
  return (
    taker &&
    `This would count on ${formatDay(taker.plan.date)}. Check AM and PM, or first roster the shift or approve the overtime.`
  );
}

/** What typing these texts makes of one person's days. A day with a fault stays as it is, and holds up no other. */
export function retype(sheet: PersonSheet, entries: TypedEntry[], typist: Typist) {
  const { now } = typist;
  const before = daysWith(sheet, [], now);
  const faults = new Map<CalendarDate, Fault>();
  const read = entries.map((entry) => {
    const { date, text, seen } = entry;
    const day = dayOn(before, date);
    const savedText = day ? shownAs(day, sheet).text : '';
    const changedMeanwhile = seen !== null && seen !== savedText && text.trim() !== savedText;
    const wanted = changedMeanwhile
      ? `This day has changed meanwhile, to ${savedText ? `“${savedText}”` : 'a blank'}. Type yours again to replace it.`
      : day
        ? readEntry(text, day, sheet, typist)
        : 'They have no shift yet.';
    if (typeof wanted === 'string') faults.set(date, wanted);
    return { entry, savedText, changedMeanwhile, wanted };
  });

  function settle(): { cells: TypedCell[]; days: AttendanceDay[] } {
    const sound = read.flatMap(({ entry, wanted }) =>
      typeof wanted === 'string' || faults.has(entry.date) ? [] : wanted,
    );
    const cells = withOvertimeApproved(sound, sheet, now).map(({ cell }) => cell);
    const days = daysWith(sheet, cells, now);
    const known = faults.size;
    for (const cell of cells) {
      const fault = faultAmong(days, cell);
      if (fault) faults.set(cell.date, fault);
    }
    return faults.size > known ? settle() : { cells, days };
  }

  const { cells, days } = settle();
  return read.map(({ entry, savedText, changedMeanwhile }) => {
    const cell = cells.find(({ date }) => date === entry.date);
    const fault = faults.get(entry.date) ?? null;
    return { entry, savedText, changedMeanwhile, fault, cell, day: cell && dayOn(days, entry.date) };
  });
}
